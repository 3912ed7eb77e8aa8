import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ExerciseMode } from '../../domain/exercise';
import { getDailyTarget, type Goal } from '../../domain/goal';
import type { PlateThemeId } from '../../domain/unlockableIds';
import { useDeferredMount } from '../../hooks/useDeferredMount';
import { useFormatters } from '../../hooks/useFormatters';
import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../theme/spacing';
import { Barbell } from '../barbell/Barbell';
import { BARBELL_HEIGHT, BARBELL_WIDTH } from '../barbell/barbellLayout';
import { AppText } from '../common/AppText';
import { HeroCard } from '../common/HeroCard';

const REGULAR_METRICS = { targetFontSize: 56, barbellWidth: 280 };
const COMPACT_METRICS = { targetFontSize: 40, barbellWidth: 180 };

interface GoalPreviewCardProps {
  goal: Goal;
  mode: ExerciseMode;
  plateThemeId: PlateThemeId;
}

/** The daily target, above the barbell as it looks when the goal is completed. */
export function GoalPreviewCard({
  goal,
  mode,
  plateThemeId,
}: GoalPreviewCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { isCompact, isCompactLandscape } = useLayout();
  const { targetFontSize, barbellWidth } = isCompact
    ? COMPACT_METRICS
    : REGULAR_METRICS;
  const isBarbellMounted = useDeferredMount();
  const dailyTarget = getDailyTarget(goal);
  return (
    <HeroCard style={[styles.card, isCompactLandscape && styles.row]}>
      <View accessible>
        <AppText
          testID="daily-target"
          variant="display"
          fontSize={targetFontSize}
          isFigure
          align="center"
        >
          {formatNumber(dailyTarget)}
        </AppText>
        <AppText
          weight="medium"
          tone="heroTextSecondary"
          maxFontScale={1.5}
          align="center"
        >
          {t(`goal.dailyUnit.${mode}`, { count: dailyTarget })}
        </AppText>
      </View>
      <View style={[styles.barbell, { width: barbellWidth }]}>
        {isBarbellMounted && (
          <Barbell
            plateThemeId={plateThemeId}
            setCount={goal.setsPerDay}
            plateCount={goal.setsPerDay}
            width={barbellWidth}
          />
        )}
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.sm },
  barbell: { aspectRatio: BARBELL_WIDTH / BARBELL_HEIGHT },
  row: {
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    paddingVertical: spacing.sm,
  },
});
