import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { NamedExercise } from '../../data/resolveExercise';
import type { ExerciseTotal } from '../../domain/statistics/overallStats';
import { useTheme } from '../../hooks/useTheme';
import { formatAmount } from '../../i18n/formatAmounts';
import { spacing } from '../../theme/spacing';
import { Card } from '../common/Card';
import { ExerciseAmount } from './ExerciseAmount';

interface ExerciseTotalRowProps {
  exercise: NamedExercise;
  total: ExerciseTotal;
  /** The exercise is no longer on the trainee's list. */
  isRemoved: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function ExerciseTotalRow({
  exercise,
  total,
  isRemoved,
  isSelected,
  onPress,
}: ExerciseTotalRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const setsText = t('common.sets', { count: total.setCount });
  const caption = isRemoved ? `${setsText} · ${t('stats.removed')}` : setsText;
  return (
    <Card
      aria-label={`${exercise.name}, ${formatAmount(t, exercise.mode, total.reps)}, ${caption}`}
      aria-selected={isSelected}
      isSelected={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      <ExerciseAmount exercise={exercise} reps={total.reps} caption={caption} />
      <ChevronRight color={colors.textSecondary} size={18} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.cardGap,
  },
});
