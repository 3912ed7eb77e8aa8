import { MAX_BYTECODE_BYTES, type ReleaseBundle } from '../releaseBundle';
import { checkIncludes } from './comparisons';

const DEVELOPMENT_MODULE_PATTERN =
  /^(dev|e2e|benchmarks|scripts|src\/test-utils|src\/(.+\/)?__tests__|node_modules\/react-native-web)\//;

export function checkBundle({
  bytecodeBytes,
  modulePaths,
}: ReleaseBundle): string[] {
  const errors = [
    // Confirms that `modulePaths` has the form that the pattern expects.
    ...checkIncludes('bundle', modulePaths, ['src/App.tsx']),
    ...modulePaths
      .filter(modulePath => DEVELOPMENT_MODULE_PATTERN.test(modulePath))
      .map(modulePath => `bundle: unexpected development module ${modulePath}`),
  ];
  if (bytecodeBytes > MAX_BYTECODE_BYTES) {
    errors.push(
      `bundle: bytecodeBytes must be at most ${MAX_BYTECODE_BYTES}, received ${bytecodeBytes}`,
    );
  }
  return errors;
}
