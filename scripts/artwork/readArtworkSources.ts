import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const SOURCE_DIRECTORY = 'assets/artwork';

/** Returns each SVG document by file name without the extension, in sorted order. */
export function readArtworkSources(): Record<string, string> {
  return Object.fromEntries(
    readdirSync(SOURCE_DIRECTORY)
      .filter(fileName => fileName.endsWith('.svg'))
      .sort()
      .map(fileName => [
        path.basename(fileName, '.svg'),
        readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'),
      ]),
  );
}
