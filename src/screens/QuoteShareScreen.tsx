import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../components/common/Button';
import { DetailHeader } from '../components/common/DetailHeader';
import { IconButton } from '../components/common/IconButton';
import { Screen } from '../components/common/Screen';
import { QUOTE_IMAGE_SIZE } from '../components/quotes/QuoteCard';
import { QuoteCardPreview } from '../components/quotes/QuoteCardPreview';
import { QuoteColorPicker } from '../components/quotes/QuoteColorPicker';
import { formatCardQuote } from '../components/quotes/quoteText';
import { getQuoteId, QUOTE_IDS } from '../data/quotes';
import { useLayout } from '../hooks/useLayout';
import { useServices } from '../hooks/useServices';
import { useStores } from '../hooks/useStores';
import type { RootScreenProps } from '../navigation/routes';
import type { QuoteCardColorId } from '../theme/gradients';
import { sizes, spacing } from '../theme/spacing';

export function QuoteShareScreen({
  navigation,
  route,
}: RootScreenProps<'QuoteShare'>): ReactElement {
  const { t } = useTranslation();
  const { imageSharing } = useServices();
  const { toastStore } = useStores();
  const { width, isCompactLandscape } = useLayout();
  const cardRef = useRef<View>(null);
  const [quoteIndex, setQuoteIndex] = useState(() =>
    QUOTE_IDS.findIndex(quoteId => quoteId === route.params.quoteId),
  );
  const [colorId, setColorId] = useState<QuoteCardColorId>('mint');
  const [isSharing, setIsSharing] = useState(false);
  const colorPicker = (
    <QuoteColorPicker value={colorId} onChange={setColorId} />
  );

  async function shareCard(): Promise<void> {
    if (!cardRef.current) {
      return;
    }
    setIsSharing(true);
    try {
      await imageSharing.shareViewImage(cardRef.current, QUOTE_IMAGE_SIZE);
    } catch {
      toastStore.getState().showToast(t('quotes.shareFailed'));
    }
    setIsSharing(false);
  }

  return (
    <Screen hasReadableWidth>
      <DetailHeader
        title={t('navigation.quoteShare')}
        onBack={() => navigation.goBack()}
        actions={
          <IconButton
            icon={RefreshCw}
            label={t('quotes.nextQuote')}
            onPress={() => setQuoteIndex(quoteIndex + 1)}
          />
        }
      />
      <View style={[styles.content, isCompactLandscape && styles.row]}>
        <View style={styles.column}>
          <QuoteCardPreview
            ref={cardRef}
            text={formatCardQuote(t, getQuoteId(quoteIndex))}
            colorId={colorId}
            width={Math.min(width, sizes.readableWidth) - 2 * spacing.gutter}
          />
          {!isCompactLandscape && colorPicker}
        </View>
        <View style={isCompactLandscape && styles.column}>
          {isCompactLandscape && colorPicker}
          <Button
            label={t('quotes.shareImage')}
            icon={Share}
            isDisabled={isSharing}
            onPress={() => void shareCard()}
          />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
  },
  row: { flexDirection: 'row' },
  column: { flex: 1, justifyContent: 'center', gap: spacing.lg },
});
