import { spawnSync } from 'node:child_process';
import {
  cpSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const BUILD_OUTPUT_NAMES = ['.cxx', '.gradle', 'build', 'Pods'];

/** A temporary copy of both native projects and assets/, in which the real scripts run. */
export function createProjectCopy() {
  const directory = mkdtempSync(path.join(tmpdir(), 'tallybell-native-'));
  const resolvePath = filePath => path.join(directory, filePath);
  for (const name of ['android', 'assets', 'ios']) {
    cpSync(name, resolvePath(name), {
      recursive: true,
      filter: source => !BUILD_OUTPUT_NAMES.includes(path.basename(source)),
    });
  }

  const readFile = filePath => readFileSync(resolvePath(filePath), 'utf8');
  const writeFile = (filePath, content) =>
    writeFileSync(resolvePath(filePath), content);
  return {
    readFile,
    writeFile,
    replaceText: (filePath, pattern, replacement) =>
      writeFile(filePath, readFile(filePath).replace(pattern, replacement)),
    removeFile: filePath => rmSync(resolvePath(filePath)),
    removeCopy: () => rmSync(directory, { recursive: true }),
    runScript(scriptName, ...scriptArguments) {
      const { status, stderr } = spawnSync(
        path.resolve('node_modules/.bin/tsx'),
        [path.resolve('scripts/native', scriptName), ...scriptArguments],
        { cwd: directory, encoding: 'utf8' },
      );
      return { status, stderr };
    },
  };
}
