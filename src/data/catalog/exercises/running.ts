import type { ExerciseDefinition } from '../exerciseDefinition';

export const RUNNING_EXERCISES = [
  {
    id: 'running',
    mode: 'timed',
    muscles: ['quads', 'hamstrings', 'calves'],
    equipment: 'none',
    defaultGoal: { repsPerSet: 20, setsPerDay: 1 },
  },
  {
    id: 'walking',
    mode: 'timed',
    muscles: ['calves', 'glutes'],
    equipment: 'none',
    defaultGoal: { repsPerSet: 30, setsPerDay: 1 },
  },
  {
    id: 'jogging',
    mode: 'timed',
    muscles: ['quads', 'calves'],
    equipment: 'none',
    defaultGoal: { repsPerSet: 20, setsPerDay: 1 },
  },
  {
    id: 'hiking',
    mode: 'timed',
    muscles: ['glutes', 'quads', 'calves'],
    equipment: 'none',
    defaultGoal: { repsPerSet: 60, setsPerDay: 1 },
  },
  {
    id: 'treadmill-running',
    mode: 'timed',
    muscles: ['quads', 'hamstrings', 'calves'],
    equipment: 'treadmill',
    defaultGoal: { repsPerSet: 20, setsPerDay: 1 },
  },
  {
    id: 'interval-running',
    mode: 'timed',
    muscles: ['quads', 'hamstrings', 'calves'],
    equipment: 'none',
    defaultGoal: { repsPerSet: 3, setsPerDay: 5 },
  },
  {
    id: 'trail-running',
    mode: 'timed',
    muscles: ['quads', 'glutes', 'calves'],
    equipment: 'none',
    defaultGoal: { repsPerSet: 25, setsPerDay: 1 },
  },
  {
    id: 'sprints',
    mode: 'reps',
    muscles: ['hamstrings', 'glutes', 'calves'],
    equipment: 'none',
    defaultGoal: { repsPerSet: 4, setsPerDay: 1 },
  },
  {
    id: 'hill-repeats',
    mode: 'reps',
    muscles: ['glutes', 'calves', 'quads'],
    equipment: 'none',
    defaultGoal: { repsPerSet: 4, setsPerDay: 1 },
  },
  {
    id: 'tempo-run',
    mode: 'timed',
    muscles: ['quads', 'hamstrings', 'calves'],
    equipment: 'none',
    defaultGoal: { repsPerSet: 15, setsPerDay: 1 },
  },
] as const satisfies readonly ExerciseDefinition[];
