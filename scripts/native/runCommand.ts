import { execFileSync } from 'node:child_process';

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Returns the standard output. A non-zero exit code throws an error that holds the standard error. */
export function runCommand(
  executablePath: string,
  commandArguments: string[],
): string {
  return execFileSync(executablePath, commandArguments, {
    encoding: 'utf8',
    maxBuffer: MAX_OUTPUT_BYTES,
    stdio: 'pipe',
  });
}

export function runReactNativeCli(commandArguments: string[]): string {
  return runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    ...commandArguments,
  ]);
}
