/** In code points, after `normalizeCustomName`. */
export const MAX_CUSTOM_NAME_LENGTH = 40;

interface ExistingName {
  exerciseId: string;
  name: string;
}

export type CustomNameError =
  | { status: 'empty' }
  | { status: 'tooLong' }
  | ({ status: 'duplicate' } & ExistingName);

type CustomNameValidation = { status: 'valid'; name: string } | CustomNameError;

/** Returns the form in which a custom name is stored and shown. */
export function normalizeCustomName(input: string): string {
  return input.normalize('NFC').trim().replace(/\s+/g, ' ');
}

/** Returns the length that `MAX_CUSTOM_NAME_LENGTH` limits. */
export function getCustomNameLength(input: string): number {
  return Array.from(normalizeCustomName(input)).length;
}

function getComparisonKey(name: string): string {
  return normalizeCustomName(name).normalize('NFKC').toLowerCase();
}

/**
 * `existingNames` holds the built-in names of the current language and the
 * custom names, without that of an exercise being renamed. A `duplicate` result
 * carries the existing exercise's id and spelling.
 */
export function validateCustomName(
  input: string,
  existingNames: readonly ExistingName[],
): CustomNameValidation {
  const name = normalizeCustomName(input);
  if (name === '') {
    return { status: 'empty' };
  }
  if (getCustomNameLength(name) > MAX_CUSTOM_NAME_LENGTH) {
    return { status: 'tooLong' };
  }
  const comparisonKey = getComparisonKey(name);
  const duplicate = existingNames.find(
    existing => getComparisonKey(existing.name) === comparisonKey,
  );
  return duplicate
    ? {
        status: 'duplicate',
        exerciseId: duplicate.exerciseId,
        name: duplicate.name,
      }
    : { status: 'valid', name };
}
