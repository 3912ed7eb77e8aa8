import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { calculateMascotProgress } from '../../domain/rewards/mascot';
import { useLayout } from '../../hooks/useLayout';
import { useTheme } from '../../hooks/useTheme';
import { spacing } from '../../theme/spacing';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { HeroCard } from '../common/HeroCard';
import { ProgressBar } from '../common/ProgressBar';
import { AnimatedMascot } from './AnimatedMascot';

const MASCOT_SIZES = { regular: 160, wide: 220, tall: 320 };
const COMPACT_MASCOT_SIZE = 124;

/** `wide` puts the button beside the mascot, and `tall` puts the texts below it. */
export type MascotCardLayout = keyof typeof MASCOT_SIZES;

interface MascotCardProps {
  checkInCount: number;
  isCheckedIn: boolean;
  layout: MascotCardLayout;
  onCheckIn: () => void;
}

export function MascotCard({
  checkInCount,
  isCheckedIn,
  layout,
  onCheckIn,
}: MascotCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isCompact, isLargeText } = useLayout();
  const [reactionCount, setReactionCount] = useState(0);
  const { stage, next, fraction } = calculateMascotProgress(checkInCount);
  const isWide = layout === 'wide';
  const isStacked = layout === 'tall' || (isLargeText && !isWide);

  function handleCheckIn(): void {
    onCheckIn();
    setReactionCount(reactionCount + 1);
  }

  const button = (
    <Button
      label={t(isCheckedIn ? 'gym.checkedIn' : 'gym.checkIn')}
      icon={isCheckedIn ? Check : CalendarCheck}
      isDisabled={isCheckedIn}
      onPress={handleCheckIn}
      style={styles.button}
    />
  );

  return (
    <HeroCard>
      <View style={[styles.summary, !isStacked && styles.row]}>
        <AnimatedMascot
          stage={stage}
          size={isCompact ? COMPACT_MASCOT_SIZE : MASCOT_SIZES[layout]}
          jumpCount={reactionCount}
        />
        <View
          style={[styles.details, isStacked ? styles.fullWidth : styles.fill]}
        >
          <AppText variant="value" fontSize={isCompact ? 20 : 25}>
            {t(`rewards.mascotStages.${stage}`)}
          </AppText>
          <AppText variant="caption" tone="heroTextSecondary">
            {t('rewards.targets.checkInCount', { count: checkInCount })}
          </AppText>
          <ProgressBar fraction={fraction} trackColor={colors.heroTrack} />
          <AppText variant="caption" tone="heroTextSecondary">
            {next
              ? t('gym.nextStage', {
                  remaining: next.remainingCheckIns,
                  stage: t(`rewards.mascotStages.${next.stage}`),
                })
              : t('gym.lastStage')}
          </AppText>
          {isWide && button}
        </View>
      </View>
      {!isWide && button}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.md },
  row: { flexDirection: 'row' },
  details: { gap: 6 },
  fill: { flex: 1 },
  fullWidth: { alignSelf: 'stretch' },
  button: { marginTop: spacing.md },
});
