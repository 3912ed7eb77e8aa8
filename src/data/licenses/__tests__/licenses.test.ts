import { dependencies } from '../../../../package.json';
import { getLicenseParagraphs, listLicenses } from '../licenses';

// After a change of dependencies, run `npm run generate:licenses`.
it('lists every runtime dependency', () => {
  const packageNames = listLicenses().map(license => license.packageName);
  expect(
    Object.keys(dependencies).filter(name => !packageNames.includes(name)),
  ).toEqual([]);
});

it.each([
  ['Inter', 'SIL OPEN FONT LICENSE'],
  ['scheduler', 'Copyright (c) Meta Platforms, Inc. and affiliates.'],
])('has the license text of %s', (packageName, expectedText) => {
  const license = listLicenses().find(
    candidate => candidate.packageName === packageName,
  );
  expect(getLicenseParagraphs(license).join('\n')).toContain(expectedText);
});
