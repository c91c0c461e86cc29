const { cleanup } = require('@testing-library/react-native');

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

require('react-native-reanimated').setUpTests();

beforeEach(() => jest.useFakeTimers());

afterEach(async () => {
  cleanup();
  // Reanimated removes a frame callback on a timer, and starts no new frame loop while a stale callback remains.
  await jest.advanceTimersByTimeAsync(100);
  jest.clearAllTimers();
});
