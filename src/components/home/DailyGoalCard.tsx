import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DayProgress } from '../../domain/dayProgress';
import type { ExerciseCategory } from '../../domain/exercise';
import { useFormatters } from '../../hooks/useFormatters';
import { useTheme } from '../../hooks/useTheme';
import { formatAmount } from '../../i18n/formatAmounts';
import { spacing } from '../../theme/spacing';
import { AppText } from '../common/AppText';
import { HeroCard } from '../common/HeroCard';
import { ProgressRing } from '../common/ProgressRing';
import { SegmentedBar } from '../common/SegmentedBar';
import { SUMMARY_ARTWORK_SIZE, SummaryHeading } from './SummaryHeading';

interface DailyGoalCardProps {
  progress: DayProgress;
  getCategory: (exerciseId: string) => ExerciseCategory;
  reps: number;
  timedMinutes: number;
}

export function DailyGoalCard({
  progress,
  getCategory,
  reps,
  timedMinutes,
}: DailyGoalCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatPercent } = useFormatters();
  const { completedCount, dueCount, percentage, segments } = progress;
  const isAllDone = completedCount === dueCount;
  const amounts = [
    reps > 0 && formatAmount(t, 'reps', reps),
    timedMinutes > 0 && formatAmount(t, 'timed', timedMinutes),
  ]
    .filter(Boolean)
    .join(' · ');
  const amountsText = t(isAllDone ? 'home.amountsDone' : 'home.amountsSoFar', {
    amounts,
  });

  return (
    <HeroCard style={styles.card}>
      <SummaryHeading
        label={t('home.dailyGoal')}
        title={
          isAllDone
            ? t('home.allDone')
            : t('home.doneCount', { done: completedCount, total: dueCount })
        }
        caption={amounts ? amountsText : t('home.nothingYet')}
      >
        <ProgressRing
          fraction={percentage / 100}
          size={SUMMARY_ARTWORK_SIZE}
          strokeWidth={7}
          trackColor={colors.heroTrack}
        >
          {isAllDone ? (
            <View>
              <Check color={colors.heroAccent} size={32} strokeWidth={3} />
            </View>
          ) : (
            <AppText
              variant="name"
              weight="extraBold"
              fontSize={17}
              maxFontScale={1}
              isFigure
            >
              {formatPercent(percentage)}
            </AppText>
          )}
        </ProgressRing>
      </SummaryHeading>
      <SegmentedBar
        label={t('home.dailyGoal')}
        trackColor={colors.heroTrack}
        segments={segments.map(({ exerciseId, fraction }) => ({
          fraction,
          color: colors.categories[getCategory(exerciseId)],
        }))}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
