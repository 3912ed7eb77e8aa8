import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import type { Platform } from './projectFiles';
import { runCommand, runReactNativeCli } from './runCommand';

export const MAX_BYTECODE_BYTES = 6_000_000;

const OUTPUT_DIRECTORY = 'output/native/bundles';
const HERMESC_DIRECTORY =
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`;

export interface ReleaseBundle {
  bytecodeBytes: number;
  /** Every bundled module, relative to the project root. */
  modulePaths: string[];
}

/** Bundles index.js and compiles it to Hermes bytecode, with the flags of a release build. */
export function buildReleaseBundle(platform: Platform): ReleaseBundle {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.bundle`;
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  runCommand(HERMESC_PATH, [
    '-emit-binary',
    '-O',
    '-output-source-map',
    '-w',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);

  const sourceMap = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as {
    sources: string[];
  };
  return {
    bytecodeBytes: statSync(bytecodePath).size,
    modulePaths: sourceMap.sources.map(source => path.relative('.', source)),
  };
}
