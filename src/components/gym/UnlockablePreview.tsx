import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { spacing } from '../../theme/spacing';
import { AppText } from '../common/AppText';
import { HeroCard } from '../common/HeroCard';
import { ProgressBar } from '../common/ProgressBar';
import { EffectPlayer } from './EffectPlayer';
import {
  formatRewardName,
  formatRewardRule,
  formatRuleProgress,
} from './rewardText';
import {
  UnlockableSample,
  type UnlockableSampleProps,
} from './UnlockableSample';
import type { UnlockableStatus } from './UnlockableTile';

interface UnlockablePreviewProps extends UnlockableSampleProps {
  status: UnlockableStatus;
  metricValue: number;
}

export function UnlockablePreview({
  status,
  metricValue,
  ...sampleProps
}: UnlockablePreviewProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { unlockable, playCount } = sampleProps;
  const isLocked = status === 'locked';
  return (
    <HeroCard testID="unlockable-preview" style={styles.card}>
      <UnlockableSample {...sampleProps} />
      {unlockable.kind === 'effect' && (
        <EffectPlayer effectId={unlockable.itemId} playCount={playCount} />
      )}

      <View style={styles.titleRow}>
        <AppText variant="name" maxFontScale={1.5}>
          {formatRewardName(t, unlockable)}
        </AppText>
        <AppText
          variant="caption"
          weight="bold"
          tone="heroAccent"
          maxFontScale={1.5}
          isFigure={isLocked}
        >
          {isLocked
            ? formatRuleProgress(t, unlockable.rule, metricValue)
            : t(`gym.${status}`)}
        </AppText>
      </View>
      <ProgressBar
        fraction={isLocked ? metricValue / unlockable.rule.threshold : 1}
        trackColor={colors.heroTrack}
        height={4}
      />
      <AppText variant="caption" tone="heroTextSecondary" maxFontScale={1.5}>
        {formatRewardRule(t, unlockable)}
      </AppText>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingVertical: spacing.md },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
