// These have side effects as they load. Testing Library registers Jest hooks, which Jest refuses
// once a test has begun.
const EAGER_IMPORTS = ['expo', 'expo-asset', 'expo-task-manager', '@testing-library/react-native'];

const JEST_OPTIONS = {
  // Each test file loads its modules anew, and uses a fraction of those that it imports.
  lazyImports: (specifier) => !EAGER_IMPORTS.includes(specifier),
  // Reanimated is mocked, so no worklet runs.
  reanimated: false,
};

module.exports = (api) => ({
  presets: [['babel-preset-expo', api.env('test') ? JEST_OPTIONS : {}]],
});
