import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';

// Every path is relative to the working directory, which is the project root.

export const ANDROID_MAIN_DIRECTORY = 'android/app/src/main';
export const ANDROID_RESOURCE_DIRECTORY = `${ANDROID_MAIN_DIRECTORY}/res`;
export const ANDROID_SOURCE_DIRECTORY = `${ANDROID_MAIN_DIRECTORY}/java/app/tallybell`;
export const ANDROID_MANIFEST_PATH = `${ANDROID_MAIN_DIRECTORY}/AndroidManifest.xml`;
export const IOS_APP_DIRECTORY = 'ios/Tallybell';
export const IOS_WIDGET_DIRECTORY = 'ios/TallybellWidget';
export const IOS_SOURCE_DIRECTORIES = [
  IOS_APP_DIRECTORY,
  IOS_WIDGET_DIRECTORY,
  'ios/Shared',
];

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

/** Sorted paths under `directory`, at any depth. A missing directory has none. */
export function listFiles(
  directory: string,
  ...extensions: string[]
): string[] {
  if (!existsSync(directory)) {
    return [];
  }
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(filePath => extensions.includes(path.extname(filePath)))
    .map(filePath => path.join(directory, filePath))
    .sort();
}

export function writeFile(filePath: string, content: string | Buffer): void {
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, content);
}

/** The distinct matches of `pattern`, which must have the `g` flag, in all of `filePaths`. */
export function findMatches(filePaths: string[], pattern: RegExp): string[] {
  const matches = filePaths.flatMap(
    filePath => readFileSync(filePath, 'utf8').match(pattern) ?? [],
  );
  return [...new Set(matches)];
}
