import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../package.json';
import {
  compileLicenses,
  findPackageDirectory,
  type LicenseSource,
} from './licenses/compileLicenses';
import { PLATFORMS } from './native/projectFiles';
import { buildReleaseBundle } from './native/releaseBundle';
import { runCommand } from './native/runCommand';

const OUTPUT_PATH = 'src/data/licenses/licenseData.json';
const FONT_LICENSE_PATH = 'assets/fonts/LICENSE.txt';
const LICENSE_FILE_PATTERN = /^(licen[cs]e|copying|notice)/i;

interface PackageManifest {
  name: string;
  license?: string;
  author?: string | { name: string };
}

/** The direct dependencies, which include all linked native modules, and every package in a release bundle. */
function listPackageDirectories(): string[] {
  const directDirectories = Object.keys(dependencies).map(
    packageName => `node_modules/${packageName}`,
  );
  const bundledDirectories = PLATFORMS.flatMap(
    platform => buildReleaseBundle(platform).modulePaths,
  ).flatMap(modulePath => findPackageDirectory(modulePath) ?? []);
  return [...new Set([...directDirectories, ...bundledDirectories])];
}

function readLicenseSource(packageDirectory: string): LicenseSource {
  const readPackageFile = (fileName: string): string =>
    readFileSync(path.join(packageDirectory, fileName), 'utf8');
  const { name, license, author } = JSON.parse(
    readPackageFile('package.json'),
  ) as PackageManifest;
  if (!license) {
    throw new Error(`${packageDirectory}/package.json has no "license" field`);
  }
  const texts = readdirSync(packageDirectory)
    .filter(fileName => LICENSE_FILE_PATTERN.test(fileName))
    .map(readPackageFile);
  if (texts.length === 0) {
    // The package is published without a license file, so its manifest is the only source.
    const authorName = typeof author === 'object' ? author.name : author;
    texts.push(
      authorName ? `Author: ${authorName}` : '',
      `License: ${license} (https://spdx.org/licenses/${license}.html)`,
    );
  }
  return { packageName: name, licenseId: license, text: texts.join('\n\n') };
}

const licenseData = compileLicenses([
  ...listPackageDirectories().map(readLicenseSource),
  {
    packageName: 'Inter',
    licenseId: 'OFL-1.1',
    text: readFileSync(FONT_LICENSE_PATH, 'utf8'),
  },
]);
writeFileSync(OUTPUT_PATH, JSON.stringify(licenseData));
runCommand('npx', ['prettier', '--write', OUTPUT_PATH]);
console.log(`Wrote ${OUTPUT_PATH} (${licenseData.licenses.length} packages)`);
