import type { PackageLicense } from '../../src/data/licenses/licenses';

export interface LicenseSource {
  packageName: string;
  licenseId: string;
  text: string;
}

interface LicenseData {
  licenses: PackageLicense[];
  paragraphs: string[];
}

/** The directory of the innermost package that contains `modulePath`, if there is one. */
export function findPackageDirectory(modulePath: string): string | undefined {
  return /^.*node_modules\/(@[^/]+\/)?[^/]+/.exec(modulePath)?.[0];
}

/** Removes line wrapping and horizontal rules, so that the text fits any screen width. */
function splitParagraphs(text: string): string[] {
  return text
    .replace(/^\s*[-=*]{3,}\s*$/gm, '\n')
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .filter(paragraph => paragraph !== '');
}

/** Stores each distinct paragraph once. Of sources with one `packageName`, the last is kept. */
export function compileLicenses(
  sources: readonly LicenseSource[],
): LicenseData {
  const uniqueSources = [
    ...new Map(sources.map(source => [source.packageName, source])).values(),
  ].sort((first, second) =>
    first.packageName.localeCompare(second.packageName, 'en'),
  );
  const paragraphs = [
    ...new Set(uniqueSources.flatMap(({ text }) => splitParagraphs(text))),
  ];
  return {
    licenses: uniqueSources.map(({ packageName, licenseId, text }) => ({
      packageName,
      licenseId,
      paragraphIndexes: splitParagraphs(text).map(paragraph =>
        paragraphs.indexOf(paragraph),
      ),
    })),
    paragraphs,
  };
}
