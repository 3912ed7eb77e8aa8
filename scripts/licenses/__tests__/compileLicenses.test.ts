import { compileLicenses, findPackageDirectory } from '../compileLicenses';

it.each([
  ['node_modules/zod/v4/core.js', 'node_modules/zod'],
  ['node_modules/@noble/hashes/sha2.js', 'node_modules/@noble/hashes'],
  ['node_modules/a/node_modules/b/index.js', 'node_modules/a/node_modules/b'],
  ['src/App.tsx', undefined],
])('maps %s to the package directory %s', (modulePath, expectedDirectory) => {
  expect(findPackageDirectory(modulePath)).toBe(expectedDirectory);
});

it('shares a paragraph that differs only in its line wrapping', () => {
  expect(
    compileLicenses([
      {
        packageName: 'b',
        licenseId: 'MIT',
        text: '© B\r\n\r\nFree to\r\nuse.',
      },
      { packageName: 'a', licenseId: 'MIT', text: '© A\n---\nFree to use.\n' },
    ]),
  ).toEqual({
    licenses: [
      { packageName: 'a', licenseId: 'MIT', paragraphIndexes: [0, 1] },
      { packageName: 'b', licenseId: 'MIT', paragraphIndexes: [2, 1] },
    ],
    paragraphs: ['© A', 'Free to use.', '© B'],
  });
});
