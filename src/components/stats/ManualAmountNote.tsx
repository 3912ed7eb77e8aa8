import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ExerciseMode } from '../../domain/exercise';
import { sumValues } from '../../domain/numbers';
import { formatAmount } from '../../i18n/formatAmounts';
import { AppText } from '../common/AppText';

interface ManualAmountNoteProps {
  totalReps: number;
  repsByHour: readonly number[];
  mode: ExerciseMode;
}

/** States the part of `totalReps` that an hourly chart omits: manual reps belong to no hour. */
export function ManualAmountNote({
  totalReps,
  repsByHour,
  mode,
}: ManualAmountNoteProps): ReactElement | null {
  const { t } = useTranslation();
  const manualReps = totalReps - sumValues(repsByHour);

  return manualReps > 0 ? (
    <AppText variant="caption" tone="textSecondary">
      {t('stats.manualAmount', { amount: formatAmount(t, mode, manualReps) })}
    </AppText>
  ) : null;
}
