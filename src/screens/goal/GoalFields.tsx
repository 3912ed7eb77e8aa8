import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/common/Card';
import { Stepper } from '../../components/common/Stepper';
import { GoalPreviewCard } from '../../components/goal/GoalPreviewCard';
import { TrainingDaysCard } from '../../components/goal/TrainingDaysCard';
import type { ExerciseMode } from '../../domain/exercise';
import {
  MAX_REPS_PER_SET,
  MAX_SETS_PER_DAY,
  type Goal,
} from '../../domain/goal';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import { useStoreValue } from '../../hooks/useStoreValue';
import { spacing } from '../../theme/spacing';
import { ScheduleShortcuts } from './ScheduleShortcuts';

interface GoalFieldsProps {
  goal: Goal;
  mode: ExerciseMode;
  onChange: (changes: Partial<Goal>) => void;
}

export function GoalFields({
  goal,
  mode,
  onChange,
}: GoalFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { deviceLocale } = useServices();
  const plateThemeId = useStoreValue(
    useStores().settingsStore,
    state => state.settings.plateThemeId,
  );
  return (
    <>
      <GoalPreviewCard goal={goal} mode={mode} plateThemeId={plateThemeId} />
      <Card style={styles.stepperCard}>
        <Stepper
          label={t(`goal.amountPerSet.${mode}`)}
          value={goal.repsPerSet}
          min={1}
          max={MAX_REPS_PER_SET}
          onChange={repsPerSet => onChange({ repsPerSet })}
        />
      </Card>
      <Card style={styles.stepperCard}>
        <Stepper
          label={t('goal.setsPerDay')}
          value={goal.setsPerDay}
          min={1}
          max={MAX_SETS_PER_DAY}
          onChange={setsPerDay => onChange({ setsPerDay })}
        />
      </Card>
      <TrainingDaysCard
        scheduledWeekdays={goal.scheduledWeekdays}
        firstWeekday={deviceLocale.getFirstWeekday()}
        onChange={scheduledWeekdays => onChange({ scheduledWeekdays })}
      />
      <ScheduleShortcuts
        scheduledWeekdays={goal.scheduledWeekdays}
        onChange={scheduledWeekdays => onChange({ scheduledWeekdays })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  stepperCard: { paddingVertical: spacing.md },
});
