require('react-native-reanimated').setUpTests();
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// An unexpected console error fails the test that caused it.
let consoleErrorSpy;

beforeEach(() => {
  consoleErrorSpy = jest.spyOn(console, 'error');
});

afterEach(() => {
  const errorCalls = consoleErrorSpy.mock.calls;
  consoleErrorSpy.mockRestore();
  expect(errorCalls).toEqual([]);
});
