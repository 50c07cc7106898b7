const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{js,jsx}', 'tests/**'];

const USER_INTERFACE = ['navigation', 'screens', 'components', 'hooks'];

/** For each directory of src/, the directories of src/ that it must not import. */
const FORBIDDEN_DEPENDENCIES = {
  navigation: ['api', 'services'],
  screens: ['navigation', 'services'],
  // A screen directory reaches data through hooks, which may lie beside it.
  'screens/**/!(use*).{js,jsx}': ['sync', 'queries', 'stores', 'api'],
  components: ['navigation', 'screens', 'hooks', 'sync', 'queries', 'stores', 'api', 'services'],
  hooks: ['navigation', 'screens', 'services'],
  sync: [...USER_INTERFACE, 'services'],
  queries: [...USER_INTERFACE, 'sync', 'services'],
  stores: [...USER_INTERFACE, 'sync', 'queries', 'services'],
  api: [...USER_INTERFACE, 'sync', 'queries', 'stores', 'services'],
  services: ['navigation', 'screens', 'hooks', 'queries', 'stores', 'api'],
  utils: [...USER_INTERFACE, 'sync', 'queries', 'stores', 'api', 'services'],
};

const LAYER_ZONES = Object.entries(FORBIDDEN_DEPENDENCIES).map(([layer, dependencies]) => ({
  target: `./src/${layer}`,
  from: dependencies.map((dependency) => `./src/${dependency}`),
  message: `src/${layer} must not import ${dependencies.join(', ')}.`,
}));

const DEVICE_MODULES = [
  '@react-native-async-storage/*',
  '@react-native-community/*',
  'expo-background-task',
  'expo-clipboard',
  'expo-crypto',
  'expo-file-system',
  'expo-haptics',
  'expo-image-manipulator',
  'expo-image-picker',
  'expo-localization',
  'expo-notifications',
  'expo-secure-store',
  'expo-splash-screen',
  'expo-task-manager',
];
const DEVICE_MODULE_MESSAGE = 'Only src/services imports device modules; use the services object.';

const PUSH_TOKEN_FUNCTIONS =
  /PushToken|TopicAsync|setAutoServerRegistrationEnabledAsync|unregisterForNotificationsAsync/;

module.exports = defineConfig([
  globalIgnores(['server/', 'android/', 'ios/', '**/dist/', '**/.expo/', 'src/api/schema.d.ts']),
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      // axios, i18next and others document their default export's members.
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['*.config.js', 'plugins/**', 'dev/**'],
    languageOptions: { globals: globals.node },
  },
  { files: TEST_FILES, languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    files: ['index.js', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            {
              target: ['./index.js', './src'],
              from: ['./dev', './tests'],
              message: 'The release must build with dev/ and tests/ deleted.',
            },
            ...LAYER_ZONES,
          ],
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: `Identifier[name=${PUSH_TOKEN_FUNCTIONS}]`,
          message: 'Push-token functions contact Apple, Google or Expo; the app uses baseUrl only.',
        },
        {
          selector: 'ImportSpecifier[imported.name="useEffectEvent"]',
          message: 'React 19.2 does not update useEffectEvent inside memo; use useLatestCallback.',
        },
        {
          selector: 'Identifier[name="__DEV__"]',
          message: 'Hand a stand-in from dev/index.js instead of branching on __DEV__.',
        },
        {
          selector: ':matches(Literal[value="web"], Property[key.name="web"])',
          message: 'Hand a stand-in from dev/index.js instead of branching on the web platform.',
        },
      ],
    },
  },
  {
    files: ['src/**/*.test.{js,jsx}'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [{ target: './src', from: './dev' }] },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/services/**', ...TEST_FILES],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'react-native',
              importNames: ['Linking', 'Share'],
              message: DEVICE_MODULE_MESSAGE,
            },
          ],
          patterns: [{ group: DEVICE_MODULES, message: DEVICE_MODULE_MESSAGE }],
        },
      ],
      'no-restricted-globals': [
        'error',
        ...['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({
          name,
          message: 'Send all traffic through services.transport.',
        })),
      ],
    },
  },
]);
