import { checkBundle } from '../checks/bundle';

const modulePaths = [
  'index.js',
  'src/App.tsx',
  'node_modules/example/dev/index.js',
];

it('accepts 6,000,000 bytes of bytecode', () => {
  expect(checkBundle({ bytecodeBytes: 6_000_000, modulePaths })).toEqual([]);
});

it('rejects 6,000,001 bytes of bytecode', () => {
  expect(checkBundle({ bytecodeBytes: 6_000_001, modulePaths })).toEqual([
    'bundle: bytecodeBytes must be at most 6000000, received 6000001',
  ]);
});

it.each([
  'dev/fakes/clock.ts',
  'src/test-utils/renderApp.tsx',
  'src/widget/__tests__/widgetFixtures.ts',
])('rejects a bundle that contains %s', modulePath => {
  expect(
    checkBundle({
      bytecodeBytes: 1,
      modulePaths: [...modulePaths, modulePath],
    }),
  ).toEqual([`bundle: unexpected development module ${modulePath}`]);
});
