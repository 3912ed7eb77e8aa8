import { BUILT_IN_EXERCISES, findBuiltInExercise } from '../builtInExercises';

const EXERCISE_IDS = BUILT_IN_EXERCISES.map(({ id }) => id);

describe('BUILT_IN_EXERCISES', () => {
  it('holds exactly 199 exercises', () => {
    expect(BUILT_IN_EXERCISES).toHaveLength(199);
  });

  it.each([
    ['upperBody', 28],
    ['lowerBody', 30],
    ['core', 28],
    ['cardio', 24],
    ['pilates', 22],
    ['yoga', 27],
    ['weights', 30],
    ['running', 10],
  ])('fills %s with %i exercises', (category, expectedCount) => {
    expect(
      BUILT_IN_EXERCISES.filter(exercise => exercise.category === category),
    ).toHaveLength(expectedCount);
  });

  it('has unique ids', () => {
    expect(new Set(EXERCISE_IDS).size).toBe(199);
  });

  it('has kebab-case ids', () => {
    expect(EXERCISE_IDS.filter(id => !/^[a-z]+(-[a-z\d]+)*$/.test(id))).toEqual(
      [],
    );
  });

  it.each([
    ['repsPerSet', 300],
    ['setsPerDay', 20],
  ])('defaults %s to an integer from 1 to %i', (field, maximum) => {
    const invalidExercises = BUILT_IN_EXERCISES.filter(({ defaultGoal }) => {
      const value = defaultGoal[field];
      return !Number.isInteger(value) || value < 1 || value > maximum;
    });

    expect(invalidExercises).toEqual([]);
  });

  it('lists 1 to 3 distinct muscles per exercise', () => {
    const invalidExercises = BUILT_IN_EXERCISES.filter(
      ({ muscles }) =>
        muscles.length < 1 ||
        muscles.length > 3 ||
        new Set(muscles).size !== muscles.length,
    );

    expect(invalidExercises).toEqual([]);
  });
});

describe('findBuiltInExercise', () => {
  it('returns the exercise with its category', () => {
    expect(findBuiltInExercise('push-ups')).toEqual({
      id: 'push-ups',
      category: 'upperBody',
      mode: 'reps',
      muscles: ['chest', 'triceps'],
      equipment: 'none',
      defaultGoal: { repsPerSet: 10, setsPerDay: 3 },
    });
  });

  it.each(['running', 'jogging', 'hiking', 'plank', 'dead-hang'])(
    'returns %s as a timed exercise',
    id => {
      expect(findBuiltInExercise(id)?.mode).toBe('timed');
    },
  );

  it.each(['wall-sit', 'constructor', ''])('returns undefined for %j', id => {
    expect(findBuiltInExercise(id)).toBeUndefined();
  });
});
