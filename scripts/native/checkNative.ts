// Checks the native projects without Xcode or the Android SDK.
// With --static it only reads files, and skips autolinking, codegen and bundling.

import { parseArgs } from 'node:util';
import { checkAndroidManifest } from './checks/androidManifest';
import { checkAndroidResources } from './checks/androidResources';
import { checkAssets } from './checks/assets';
import { checkAutolinking } from './checks/autolinking';
import { checkBundle } from './checks/bundle';
import { checkCodegen } from './checks/codegen';
import { checkIosPlists } from './checks/iosPlists';
import { checkIosResources } from './checks/iosResources';
import { checkIosTargets } from './checks/iosTargets';
import { checkRequiredCode } from './checks/requiredCode';
import { checkSyntax } from './checks/syntax';
import type { Platform } from './projectFiles';
import { buildReleaseBundle } from './releaseBundle';

/** Returns one message per error. */
type Check = () => string[];

function buildAndCheckBundle(platform: Platform): string[] {
  const bundle = buildReleaseBundle(platform);
  const megabytes = (bundle.bytecodeBytes / 1_000_000).toFixed(2);
  console.log(`     ${platform} bytecode: ${megabytes} MB`);
  return checkBundle(bundle);
}

const STATIC_CHECKS: Record<string, Check> = {
  syntax: checkSyntax,
  'required code': checkRequiredCode,
  'Android manifest': checkAndroidManifest,
  'Android resources': checkAndroidResources,
  'iOS targets': checkIosTargets,
  'iOS property lists': checkIosPlists,
  'iOS resources': checkIosResources,
  'fonts, sounds and colours': checkAssets,
};

const BUILD_CHECKS: Record<string, Check> = {
  autolinking: checkAutolinking,
  codegen: checkCodegen,
  'Android release bundle': () => buildAndCheckBundle('android'),
  'iOS release bundle': () => buildAndCheckBundle('ios'),
};

function runCheck(check: Check): string[] {
  try {
    return check();
  } catch (error) {
    return [String(error)];
  }
}

const { values: options } = parseArgs({
  options: { static: { type: 'boolean' } },
});
const checks = options.static
  ? STATIC_CHECKS
  : { ...STATIC_CHECKS, ...BUILD_CHECKS };

for (const [name, check] of Object.entries(checks)) {
  const errors = runCheck(check);
  console.log(`${errors.length === 0 ? 'PASS' : 'FAIL'} ${name}`);
  for (const error of errors) {
    console.error(`     ${error}`);
    process.exitCode = 1;
  }
}
