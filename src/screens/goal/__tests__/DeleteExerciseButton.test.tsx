import { screen } from '@testing-library/react-native';
import { countReps, saveGoal } from '../../../test-utils/launchStores';
import { pressControl, renderApp } from '../../../test-utils/renderApp';

async function openCustomGoal(repCount) {
  const services = await renderApp({
    seedData: app => {
      const exerciseId = app.exerciseStore.getState().createCustomExercise({
        name: 'Wall sit',
        category: 'lowerBody',
        mode: 'reps',
      });
      saveGoal(app, exerciseId);
      countReps(app, exerciseId, repCount);
      app.rewardStore.getState().dismissCelebration();
    },
  });
  await pressControl('Options for Wall sit');
  await pressControl('Edit goal');
  return services;
}

it('deletes a custom exercise without a history', async () => {
  const { storage } = await openCustomGoal(0);
  await pressControl('Delete exercise');
  await pressControl('Delete');
  expect(storage.data.primary.get('v1/customExercises')).toBe('[]');
});

it('is not offered once the exercise has reps', async () => {
  await openCustomGoal(1);
  expect(screen.queryByRole('button', { name: 'Delete exercise' })).toBeNull();
});
