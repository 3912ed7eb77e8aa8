import {
  getCustomNameLength,
  normalizeCustomName,
  validateCustomName,
} from '../customExerciseName';

const EXISTING_NAMES = [
  { exerciseId: 'push-ups', name: 'Push-ups' },
  { exerciseId: 'custom-1', name: 'Wall sit' },
  { exerciseId: 'custom-2', name: 'ダンス' },
  { exerciseId: 'custom-3', name: 'Plié' },
];

describe('normalizeCustomName', () => {
  it.each([
    ['trims outer spaces', '  Wall sit ', 'Wall sit'],
    ['collapses inner whitespace', 'Wall \t\n sit', 'Wall sit'],
    ['replaces an ideographic space', '空気\u3000椅子', '空気 椅子'],
    ['composes an accent', 'Plie\u0301', 'Pli\u00e9'],
    ['composes conjoining jamo', '\u1107\u1167\u11a8', '벽'],
    ['keeps full-width letters', 'Ｖ字', 'Ｖ字'],
  ])('%s', (_, input, expectedName) => {
    expect(normalizeCustomName(input)).toBe(expectedName);
  });
});

describe('getCustomNameLength', () => {
  it.each([
    [' wall   sit ', 8],
    ['💪', 1],
    ['e\u0301', 1],
  ])('measures "%s" as %i', (input, expectedLength) => {
    expect(getCustomNameLength(input)).toBe(expectedLength);
  });
});

describe('validateCustomName', () => {
  it('returns the normalized form of a new name', () => {
    expect(validateCustomName(' Wall  sit ', [])).toEqual({
      status: 'valid',
      name: 'Wall sit',
    });
  });

  it.each(['', '   ', '\u3000\n'])('rejects %j as empty', input => {
    expect(validateCustomName(input, [])).toEqual({ status: 'empty' });
  });

  it.each([
    ['1 letter', 'valid', 'a'],
    ['40 letters', 'valid', 'a'.repeat(40)],
    ['40 letters between spaces', 'valid', ` ${'a'.repeat(40)} `],
    ['40 surrogate pairs', 'valid', '💪'.repeat(40)],
    ['40 decomposed letters', 'valid', 'e\u0301'.repeat(40)],
    ['41 letters', 'tooLong', 'a'.repeat(41)],
    ['41 Hangul syllables', 'tooLong', '벽'.repeat(41)],
  ])('reports %s as %s', (_, expectedStatus, input) => {
    expect(validateCustomName(input, []).status).toBe(expectedStatus);
  });

  it.each([
    ['wall sit', 'custom-1', 'Wall sit'],
    [' WALL   SIT ', 'custom-1', 'Wall sit'],
    ['Ｗａｌｌ\u3000ｓｉｔ', 'custom-1', 'Wall sit'],
    ['push-ups', 'push-ups', 'Push-ups'],
    ['ﾀﾞﾝｽ', 'custom-2', 'ダンス'],
    ['PLIE\u0301', 'custom-3', 'Plié'],
  ])('reports "%s" as a duplicate of %s', (input, exerciseId, name) => {
    expect(validateCustomName(input, EXISTING_NAMES)).toEqual({
      status: 'duplicate',
      exerciseId,
      name,
    });
  });

  it.each(['Plie', 'Push ups', 'Wall sits'])(
    'accepts "%s", which only resembles an existing name',
    input => {
      expect(validateCustomName(input, EXISTING_NAMES).status).toBe('valid');
    },
  );
});
