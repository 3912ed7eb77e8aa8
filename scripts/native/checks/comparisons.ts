import { existsSync, readFileSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';

// Each function returns one error message per difference. `location` starts the message.

export function checkIncludes(
  location: string,
  actualItems: readonly unknown[],
  expectedItems: readonly string[],
): string[] {
  return expectedItems
    .filter(item => !actualItems.includes(item))
    .map(item => `${location}: missing ${item}`);
}

/** Ignores the keys that `expectedValues` does not have. */
export function checkValues(
  location: string,
  actualValues: Record<string, unknown>,
  expectedValues: Record<string, unknown>,
): string[] {
  return Object.entries(expectedValues)
    .filter(
      ([key, expected]) => !isDeepStrictEqual(actualValues[key], expected),
    )
    .map(
      ([key, expected]) =>
        `${location}: ${key} must be ${JSON.stringify(expected)}, received ${JSON.stringify(actualValues[key])}`,
    );
}

export function checkFilesExist(filePaths: string[]): string[] {
  return filePaths
    .filter(filePath => !existsSync(filePath))
    .map(filePath => `${filePath}: file does not exist`);
}

/** Ignores lines that are commented out with `//` or `#`. */
export function checkFileContains(
  filePath: string,
  expectedSnippets: string[],
): string[] {
  const code = readFileSync(filePath, 'utf8').replace(/^\s*(\/\/|#).*$/gm, '');
  return expectedSnippets
    .filter(snippet => !code.includes(snippet))
    .map(snippet => `${filePath}: missing ${snippet}`);
}
