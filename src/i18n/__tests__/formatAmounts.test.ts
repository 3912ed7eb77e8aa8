import { createI18n } from '../createI18n';
import { formatGoal } from '../formatAmounts';

describe('formatGoal', () => {
  it.each([
    ['en', 'reps', 20, 5, '20 reps × 5 sets'],
    ['en', 'reps', 1, 1, '1 rep × 1 set'],
    ['en', 'timed', 20, 1, '20 min × 1 set'],
    ['ko', 'timed', 20, 2, '20분 × 2세트'],
  ])(
    'formats a %s %s goal of %d by %d as "%s"',
    (language, mode, repsPerSet, setsPerDay, expectedText) => {
      const { t } = createI18n(language);
      expect(formatGoal(t, mode, { repsPerSet, setsPerDay })).toBe(
        expectedText,
      );
    },
  );
});
