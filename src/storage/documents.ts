import * as z from 'zod';
import { EXERCISE_CATEGORIES, EXERCISE_MODES } from '../domain/exercise';
import {
  MAX_REPS_PER_SET,
  MAX_SETS_PER_DAY,
  sortGoalRevisions,
} from '../domain/goal';
import { LANGUAGES } from '../domain/language';
import { WEEKDAYS } from '../domain/localDate';
import {
  COUNT_GESTURES,
  REMINDER_HOURS,
  REST_TIMER_SECONDS,
  THEME_PREFERENCES,
} from '../domain/settings';
import {
  PLATE_THEME_IDS,
  REP_SOUND_IDS,
  TOUCH_EFFECT_IDS,
} from '../domain/unlockableIds';
import { WIDGET_STATES } from '../domain/widgetSnapshot';
import { getDocumentKey, getReplicaKey, type StorageEntries } from './keys';
import {
  checkInsSchema,
  countSchema,
  exerciseIdSchema,
  localDateSchema,
  timestampSchema,
} from './schemas';

export const documentsSchema = z.object({
  goalRevisions: z
    .array(
      z.object({
        exerciseId: exerciseIdSchema,
        effectiveDate: localDateSchema,
        repsPerSet: z.int().min(1).max(MAX_REPS_PER_SET),
        setsPerDay: z.int().min(1).max(MAX_SETS_PER_DAY),
        scheduledWeekdays: z
          .array(z.literal(WEEKDAYS))
          .min(1)
          .max(7)
          .readonly(),
        active: z.boolean(),
      }),
    )
    .transform(sortGoalRevisions),
  customExercises: z.array(
    z.object({
      id: exerciseIdSchema,
      name: z.string().min(1),
      category: z.enum(EXERCISE_CATEGORIES),
      mode: z.enum(EXERCISE_MODES),
      createdAt: timestampSchema,
    }),
  ),
  checkIns: checkInsSchema,
  restDays: z.array(localDateSchema),
  rewards: z.array(
    z.object({
      rewardId: z.string(),
      unlockedAt: timestampSchema,
      localDate: localDateSchema,
      isCelebrated: z.boolean(),
    }),
  ),
  settings: z.object({
    reminderOn: z.boolean(),
    reminderHour: z.literal(REMINDER_HOURS),
    sound: z.boolean(),
    haptics: z.boolean(),
    countGesture: z.enum(COUNT_GESTURES),
    restTimerSeconds: z.literal(REST_TIMER_SECONDS),
    theme: z.enum(THEME_PREFERENCES),
    language: z.enum(['system', ...LANGUAGES]),
    lockOn: z.boolean(),
    biometrics: z.boolean(),
    plateThemeId: z.enum(PLATE_THEME_IDS),
    soundId: z.enum(REP_SOUND_IDS),
    effectId: z.enum(TOUCH_EFFECT_IDS),
  }),
  exerciseOrder: z.array(exerciseIdSchema),
  timerSessions: z.array(
    z.object({
      exerciseId: exerciseIdSchema,
      state: z.enum(['running', 'paused']),
      startedAt: timestampSchema,
      accumulatedMs: countSchema,
      creditedMinutes: countSchema,
    }),
  ),
  shownStamps: z.array(
    z.object({ localDate: localDateSchema, exerciseId: exerciseIdSchema }),
  ),
  lockoutState: z.object({
    failureCount: countSchema,
    waitStartedAt: timestampSchema.nullable(),
  }),
  widgetSnapshot: z
    .object({
      title: z.string(),
      expiredText: z.string(),
      entries: z.array(
        z.object({
          localDate: localDateSchema,
          state: z.enum(WIDGET_STATES),
          percentage: z.int().min(0).max(100),
          percentageText: z.string(),
          summaryText: z.string(),
          segments: z.array(
            z.object({
              category: z.enum(EXERCISE_CATEGORIES),
              fraction: z.number().min(0).max(1),
            }),
          ),
        }),
      ),
    })
    .nullable(),
});

export type Documents = z.infer<typeof documentsSchema>;
export type DocumentName = keyof Documents;

export const DOCUMENT_NAMES = documentsSchema.keyof().options;

export const DEFAULT_DOCUMENTS: Documents = {
  goalRevisions: [],
  customExercises: [],
  checkIns: [],
  restDays: [],
  rewards: [],
  settings: {
    reminderOn: false,
    reminderHour: 20,
    sound: true,
    haptics: true,
    countGesture: 'doubleTap',
    restTimerSeconds: 0,
    theme: 'system',
    language: 'system',
    lockOn: false,
    biometrics: false,
    plateThemeId: PLATE_THEME_IDS[0],
    soundId: REP_SOUND_IDS[0],
    effectId: TOUCH_EFFECT_IDS[0],
  },
  exerciseOrder: [],
  timerSessions: [],
  shownStamps: [],
  lockoutState: { failureCount: 0, waitStartedAt: null },
  widgetSnapshot: null,
};

/** The documents that neither events nor defaults can replace. */
const REPLICATED_DOCUMENT_NAMES: readonly DocumentName[] = [
  'goalRevisions',
  'customExercises',
  'checkIns',
  'restDays',
  'rewards',
];

export function listDocumentKeys(documentName: DocumentName): string[] {
  return REPLICATED_DOCUMENT_NAMES.includes(documentName)
    ? [getDocumentKey(documentName), getReplicaKey(documentName)]
    : [getDocumentKey(documentName)];
}

/** The entries for a document and its replica, if it has one. */
export function serializeDocument<Name extends DocumentName>(
  documentName: Name,
  value: Documents[Name],
): StorageEntries {
  const text = JSON.stringify(value);
  return Object.fromEntries(
    listDocumentKeys(documentName).map(key => [key, text]),
  );
}
