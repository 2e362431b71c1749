const { format } = require('node:util');
const { configure } = require('@testing-library/react-native');

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
require('react-native-reanimated').setUpTests();

configure({ asyncUtilTimeout: 10_000 });

// React recovers from render errors and only logs them, so a logged error fails the test.
let consoleErrorSpy;

beforeEach(() => {
  consoleErrorSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
});

afterEach(() => {
  const messages = consoleErrorSpy.mock.calls.map((callArguments) => format(...callArguments));
  consoleErrorSpy.mockRestore();
  // Lists, tabs and the background sync have real timers, which fire between a test's awaits.
  expect(messages.filter((message) => !message.includes('not wrapped in act'))).toEqual([]);
});
