import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AdBannerView } from '../../components/ads/AdBannerView';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import { useToastInset } from '../../navigation/useToastInset';
import type { AdBanner } from '../../services/Ads';

/** Loads a banner on mount and on every resume. Any failure renders nothing. */
export function HomeAdBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { ads } = useServices();
  const { toastStore } = useStores();
  const isAppActive = useIsAppActive();
  const handleLayout = useToastInset();
  const [banner, setBanner] = useState<AdBanner | null>(null);

  useEffect(() => {
    let isCancelled = false;
    if (isAppActive) {
      void ads
        .loadBanner()
        .catch(() => null)
        .then(loadedBanner => {
          if (!isCancelled) {
            setBanner(loadedBanner);
          }
        });
    }
    return () => {
      isCancelled = true;
    };
  }, [ads, isAppActive]);

  function handleLinkError(): void {
    toastStore.getState().showToast(t('ads.openFailed'));
  }

  return (
    banner && (
      <View onLayout={handleLayout}>
        <AdBannerView
          key={banner.imageUrl}
          banner={banner}
          onPress={() => void ads.openBannerLink(banner).catch(handleLinkError)}
          onFailure={() => setBanner(null)}
        />
      </View>
    )
  );
}
