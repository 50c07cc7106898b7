// The Jest stand-ins that these libraries publish for their native halves.
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Reanimated's own stand-in loads the whole library in each test file, for the toast's fade alone.
jest.mock('react-native-reanimated', () => {
  const animation = { duration: () => animation };
  const { View } = require('react-native');
  return { __esModule: true, default: { View }, FadeInUp: animation, FadeOut: animation };
});

// The preset's jest.fn() would record each of the scheduler's many calls.
global.performance.now = Date.now;
// React captures a stack for each element that it creates, and Jest's limit is 100 frames.
Error.stackTraceLimit = 12;

// The dropdown opens only after its trigger has been measured.
require('@react-native/jest-preset/jest/MockNativeMethods').default.measureInWindow.mockImplementation(
  (onMeasure) => onMeasure(0, 0, 320, 44),
);
