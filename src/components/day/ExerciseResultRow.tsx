import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { NamedExercise } from '../../data/resolveExercise';
import type { ExerciseResult } from '../../domain/statistics/exerciseDay';
import { formatAmount } from '../../i18n/formatAmounts';
import { spacing } from '../../theme/spacing';
import { IconButton } from '../common/IconButton';
import { ExerciseAmount } from '../stats/ExerciseAmount';

interface ExerciseResultRowProps {
  exercise: NamedExercise;
  result: ExerciseResult;
  onCorrect: () => void;
}

export function ExerciseResultRow({
  exercise,
  result: { reps, dailyTarget, isDue, isCompleted },
  onCorrect,
}: ExerciseResultRowProps): ReactElement {
  const { t } = useTranslation();
  const { name, mode } = exercise;
  const caption = isDue
    ? undefined
    : t(dailyTarget === null ? 'stats.removed' : 'day.notScheduled');
  const labelParts = [
    name,
    formatAmount(t, mode, reps),
    dailyTarget &&
      t('day.goal', { amount: formatAmount(t, mode, dailyTarget) }),
    isCompleted && t('stats.dayStatus.done'),
    caption,
  ];
  return (
    <View style={styles.row}>
      <View
        accessible
        role="group"
        aria-label={labelParts.filter(Boolean).join(', ')}
        style={styles.result}
      >
        <ExerciseAmount
          exercise={exercise}
          reps={reps}
          caption={caption}
          dailyTarget={dailyTarget}
          isCompleted={isCompleted}
        />
      </View>
      <IconButton
        icon={Pencil}
        iconSize={18}
        label={t('day.correctExercise', { name })}
        onPress={onCorrect}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  result: { flex: 1, flexDirection: 'row' },
});
