import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import type { Reward } from '../../domain/rewards/reward';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLayout } from '../../hooks/useLayout';
import { useTheme } from '../../hooks/useTheme';
import { durations } from '../../theme/motion';
import { radii } from '../../theme/radii';
import { sizes, spacing } from '../../theme/spacing';
import { AppText } from '../common/AppText';
import { RewardArtwork } from './RewardArtwork';
import { formatUnlockText } from './rewardText';

/** The banner must stay within the header's height. */
const MAX_BANNER_FONT_SCALE = 1.15;

interface UnlockBannerProps {
  rewards: readonly Reward[];
}

/** Lies over a `DetailHeader`, beside its back button, and takes no touches. */
export function UnlockBanner({ rewards }: UnlockBannerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isTwoPane } = useLayout();
  const { headline, title } = formatUnlockText(t, rewards);
  const [firstReward] = rewards;
  useAnnouncement(`${headline}, ${title}`);

  return (
    <Animated.View
      testID="unlock-notice"
      pointerEvents="none"
      entering={FadeIn.duration(durations.fast)}
      style={[
        styles.banner,
        !isTwoPane && styles.besideBackButton,
        { backgroundColor: colors.raised, borderColor: colors.heroBorder },
      ]}
    >
      {firstReward && <RewardArtwork reward={firstReward} size={38} />}
      <View style={styles.texts}>
        <AppText
          variant="label"
          tone="accent"
          maxFontScale={1}
          numberOfLines={1}
        >
          {headline}
        </AppText>
        <AppText
          variant="name"
          maxFontScale={MAX_BANNER_FONT_SCALE}
          numberOfLines={1}
        >
          {title}
        </AppText>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: 6,
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    height: 56,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  besideBackButton: { marginLeft: sizes.control + spacing.sm },
  texts: { flex: 1 },
});
