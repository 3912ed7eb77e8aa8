// Metro inlines named imports at their use, so the data is evaluated on the first call.
import { licenses, paragraphs } from './licenseData.json';

export interface PackageLicense {
  packageName: string;
  /** An SPDX expression. */
  licenseId: string;
  /** Indexes into the paragraphs that all licenses share. */
  paragraphIndexes: number[];
}

/** Sorted by `packageName`. `npm run generate:licenses` writes the data. */
export function listLicenses(): readonly PackageLicense[] {
  return licenses;
}

export function getLicenseParagraphs(license: PackageLicense): string[] {
  return license.paragraphIndexes.flatMap(index => paragraphs[index] ?? []);
}
