import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CategoryIcon } from '../components/artwork/CategoryIcon';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { DetailHeader } from '../components/common/DetailHeader';
import { Screen } from '../components/common/Screen';
import { ScreenFooter } from '../components/common/ScreenFooter';
import { ScrollContent } from '../components/common/ScrollContent';
import { useActiveGoal } from '../hooks/useActiveGoal';
import { useExerciseResolver } from '../hooks/useExerciseResolver';
import { useLayout } from '../hooks/useLayout';
import { useRemoveExercise } from '../hooks/useRemoveExercise';
import { useStores } from '../hooks/useStores';
import type { RootScreenProps } from '../navigation/routes';
import { sizes } from '../theme/spacing';
import { DeleteExerciseButton } from './goal/DeleteExerciseButton';
import { GoalFields } from './goal/GoalFields';
import { RenameButton } from './goal/RenameButton';
import { useGoalDraft } from './goal/useGoalDraft';

export function GoalEditScreen({
  navigation,
  route,
}: RootScreenProps<'GoalEdit'>): ReactElement {
  const { exerciseId } = route.params;
  const { t } = useTranslation();
  const { isCompact, isLargeText, isNarrow, isTwoPane } = useLayout();
  const { exerciseStore } = useStores();
  const resolveExercise = useExerciseResolver();
  const removeExercise = useRemoveExercise();
  const exercise = resolveExercise(exerciseId);
  const { goal, updateGoal } = useGoalDraft(exercise);
  const activeGoal = useActiveGoal(exerciseId);
  // Fixed at mount, so that the buttons do not move while the screen animates out.
  const [isAdded] = useState(activeGoal !== undefined);
  const isFooterCompact = isCompact || isLargeText;

  function handleSave(): void {
    // The second press of a double-tap arrives after the screen has lost focus.
    if (!navigation.isFocused()) {
      return;
    }
    exerciseStore.getState().saveGoal(exerciseId, goal);
    if (isAdded) {
      navigation.goBack();
    } else {
      navigation.popTo('Tabs', {
        screen: 'Home',
        params: isTwoPane ? { selectedExerciseId: exerciseId } : undefined,
      });
    }
  }

  function handleRemove(): void {
    if (!navigation.isFocused()) {
      return;
    }
    removeExercise(exercise);
    returnToList();
  }

  // `goBack` could reveal the Counter of the removed exercise.
  function returnToList(): void {
    if (navigation.getState().routes.some(({ name }) => name === 'Catalog')) {
      navigation.popTo('Catalog', undefined, { merge: true });
    } else {
      navigation.popToTop();
    }
  }

  const removeButton = isAdded && (
    <Button
      label={t('home.menu.remove')}
      variant="dangerText"
      size="medium"
      onPress={handleRemove}
    />
  );

  return (
    <Screen hasReadableWidth>
      <DetailHeader
        title={t('navigation.goalEdit')}
        subtitle={exercise.name}
        onBack={() => navigation.goBack()}
        actions={
          <>
            {exercise.isCustom && <RenameButton exercise={exercise} />}
            {!(exercise.isCustom && isNarrow) && (
              <CategoryIcon category={exercise.category} size={sizes.control} />
            )}
          </>
        }
      />
      <ScrollContent>
        <GoalFields goal={goal} mode={exercise.mode} onChange={updateGoal} />
        <AppText variant="caption" tone="textSecondary" align="center">
          {t(isAdded ? 'goal.appliesFromToday' : 'goal.changeLater')}
        </AppText>
        {isFooterCompact && removeButton}
        {exercise.isCustom && (
          <DeleteExerciseButton exercise={exercise} onDeleted={returnToList} />
        )}
      </ScrollContent>
      <ScreenFooter>
        <Button label={t('common.save')} onPress={handleSave} />
        {!isFooterCompact && removeButton}
      </ScreenFooter>
    </Screen>
  );
}
