import { checkDemonstration } from '../../../domain/figure/checks/checkDemonstration';
import { BUILT_IN_EXERCISES } from '../../catalog/builtInExercises';
import {
  DEMONSTRATION_ENTRIES,
  findDemonstration,
  getExerciseAppearance,
} from '../findDemonstration';
import { findThumbnail } from '../findThumbnail';

const entries = BUILT_IN_EXERCISES.map(({ id, category }) => ({
  id,
  category,
  entry: DEMONSTRATION_ENTRIES[id],
}));

describe.each(entries.filter(({ entry }) => entry?.keyframes))(
  '$id',
  ({ id, category, entry }) => {
    it('passes every check that it does not skip', () => {
      expect(checkDemonstration(entry)).toEqual([]);
    });

    it('has at least two keyframes', () => {
      expect(entry.keyframes.length).toBeGreaterThanOrEqual(2);
    });

    it('has a keyframe at its keyPoseIndex', () => {
      expect(entry.keyframes[entry.keyPoseIndex ?? 0]).toBeDefined();
    });

    it('draws a thumbnail with finite coordinates', () => {
      const { paths } = findThumbnail(id, category);

      expect(paths.map(path => path.d).join('')).toMatch(/^[MLCZ\d -]+$/);
    });
  },
);

describe('skippedChecks', () => {
  it.each(entries.filter(({ entry }) => entry?.skippedChecks))(
    'of $id lists only checks that fail',
    ({ entry }) => {
      const violations = checkDemonstration({ ...entry, skippedChecks: {} });

      expect(new Set(violations.map(({ check }) => check))).toEqual(
        new Set(Object.keys(entry.skippedChecks)),
      );
    },
  );
});

describe('findDemonstration', () => {
  it('has an entry for every built-in exercise', () => {
    expect(entries.filter(({ entry }) => !entry)).toEqual([]);
  });

  it.each(entries.filter(({ entry }) => entry?.sameAs))(
    'resolves $id in one step to the demonstration that it shares',
    ({ id, entry }) => {
      expect(findDemonstration(id).keyframes).toBe(
        DEMONSTRATION_ENTRIES[entry.sameAs].keyframes,
      );
    },
  );

  it.each(['custom-1', 'constructor'])('returns undefined for "%s"', id => {
    expect(findDemonstration(id)).toBeUndefined();
  });
});

describe('findThumbnail', () => {
  it('returns the cached picture on the second call', () => {
    expect(findThumbnail('squats', 'lowerBody')).toBe(
      findThumbnail('squats', 'lowerBody'),
    );
  });
});

describe('getExerciseAppearance', () => {
  const appearances = entries.map(({ id, category }) => ({
    category,
    ...getExerciseAppearance(id, category),
  }));

  it.each([
    ['body', 2],
    ['hair', 4],
    ['complexion', 6],
  ])('varies %s over %i styles', (field, expectedCount) => {
    expect(new Set(appearances.map(item => item[field])).size).toBe(
      expectedCount,
    );
  });

  it('gives bare feet only to pilates and yoga', () => {
    const barefoot = appearances.filter(item => item.isBarefoot);

    expect([...new Set(barefoot.map(item => item.category))]).toEqual([
      'pilates',
      'yoga',
    ]);
  });

  it('gives the top the colour of the category', () => {
    expect(getExerciseAppearance('plank', 'core').topColor).toBe('#F0B830');
  });
});
