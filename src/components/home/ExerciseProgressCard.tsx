import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { NamedExercise } from '../../data/resolveExercise';
import type { Goal } from '../../domain/goal';
import {
  calculateSetProgress,
  listSetFractions,
} from '../../domain/setProgress';
import { useFormatters } from '../../hooks/useFormatters';
import { useLayout } from '../../hooks/useLayout';
import { useTheme } from '../../hooks/useTheme';
import { formatAmount } from '../../i18n/formatAmounts';
import { sizes, spacing } from '../../theme/spacing';
import { CategoryIcon } from '../artwork/CategoryIcon';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { DoneStamp } from '../common/DoneStamp';
import { IconButton } from '../common/IconButton';
import { SegmentedBar } from '../common/SegmentedBar';

const DENSE_ICON_SIZE = 36;

interface ExerciseProgressCardProps {
  exercise: NamedExercise;
  goal: Goal;
  reps: number;
  /** Replaces the set line while a timer is running or paused. */
  timerText?: string;
  /** Replaces the set line of an exercise that is not due. */
  scheduleText?: string;
  isSelected: boolean;
  onPress: () => void;
  onOpenMenu: () => void;
}

export function ExerciseProgressCard({
  exercise,
  goal,
  reps,
  timerText,
  scheduleText,
  isSelected,
  onPress,
  onOpenMenu,
}: ExerciseProgressCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isLargeText, isNarrow } = useLayout();
  const isDense = isNarrow && !isLargeText;
  const { formatNumber } = useFormatters();
  const { name, category, mode } = exercise;
  const { currentSet, dailyTarget, isCompleted, plateCount } =
    calculateSetProgress(reps, goal);
  const setText = isCompleted
    ? `${t('common.sets', { count: plateCount })} · ${formatAmount(t, mode, reps)}`
    : t('counter.currentSet', { current: currentSet, total: goal.setsPerDay });
  const statusText = timerText ?? scheduleText ?? setText;
  const progressText = isCompleted
    ? t('common.doneStamp')
    : t('counter.progress', {
        reps,
        target: formatAmount(t, mode, dailyTarget),
      });

  return (
    <View>
      <Card
        aria-label={[name, progressText, statusText].join(', ')}
        aria-selected={isSelected}
        isSelected={isSelected}
        onPress={onPress}
        onLongPress={onOpenMenu}
        style={styles.card}
      >
        <View
          style={[
            styles.row,
            isDense && styles.denseRow,
            isLargeText && styles.column,
          ]}
        >
          <CategoryIcon
            category={category}
            size={isDense ? DENSE_ICON_SIZE : sizes.control}
          />
          <View style={isLargeText ? styles.columnTexts : styles.rowTexts}>
            <AppText variant="name" fontSize={isDense ? 15 : undefined}>
              {name}
            </AppText>
            <AppText
              variant="caption"
              fontSize={isDense ? 12 : undefined}
              tone={timerText ? 'accent' : 'textSecondary'}
            >
              {statusText}
            </AppText>
          </View>
          {isCompleted ? (
            <View>
              <DoneStamp size="small" />
            </View>
          ) : (
            <View style={isDense ? styles.stackedCount : styles.count}>
              <AppText
                variant="value"
                fontSize={isDense ? 22 : undefined}
                isFigure
              >
                {formatNumber(reps)}
              </AppText>
              <AppText variant="caption" tone="textSecondary">
                {` / ${mode === 'timed' ? formatAmount(t, mode, dailyTarget) : formatNumber(dailyTarget)}`}
              </AppText>
            </View>
          )}
        </View>
        <SegmentedBar
          height={5}
          segments={listSetFractions(reps, goal).map(fraction => ({
            fraction,
            color: colors.categories[category],
          }))}
        />
      </Card>
      <IconButton
        icon={EllipsisVertical}
        iconSize={20}
        variant="secondaryText"
        label={t('home.menu.open', { name })}
        onPress={onOpenMenu}
        style={styles.menuButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingHorizontal: 14, paddingVertical: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingRight: spacing.xxl,
  },
  denseRow: {
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingRight: spacing.xl,
  },
  column: {
    flexDirection: 'column',
    alignItems: 'flex-start',
    gap: spacing.sm,
    paddingRight: 0,
  },
  count: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline' },
  stackedCount: { alignItems: 'flex-end' },
  rowTexts: { flex: 1 },
  columnTexts: { alignSelf: 'stretch' },
  menuButton: { position: 'absolute', top: spacing.md, right: 0 },
});
