const expoConfig = require('eslint-config-expo/flat');
const {defineConfig, globalIgnores} = require('eslint/config');
const globals = require('globals');

// A feature imports only features of an earlier layer, through their index.js.
const FEATURE_LAYERS = [
  ['preferences', 'account'],
  ['cadLink'],
  ['models'],
  ['pins', 'comments', 'structure', 'inspection'],
  ['session'],
  ['documents'],
  ['space', 'settings'],
];

const featureZones = FEATURE_LAYERS.flatMap((layer, layerIndex) => {
  const earlierEntries = FEATURE_LAYERS.slice(0, layerIndex)
    .flat()
    .map(feature => `./${feature}/index.js`);
  return layer.map(feature => ({
    target: `./src/features/${feature}`,
    from: './src/features',
    except: [`./${feature}`, ...earlierEntries],
    message: 'Import only the index.js of a feature in an earlier layer.',
  }));
});

const layerZones = [
  {
    target: ['./src', './App.jsx', './index.js', './functions'],
    from: ['./dev', './tests', './bench'],
    message: 'Production code does not import development code.',
  },
  {
    target: ['./src', './App.jsx', './index.js', './functions'],
    from: './**/__fixtures__/**',
    message: 'Production code does not import test fixtures.',
  },
  {
    target: './src/engine',
    from: './src',
    except: ['./engine'],
    message: 'The engine has no React, store or I/O.',
  },
  {
    target: './src/features',
    from: ['./src/store', './src/navigation'],
    message: 'The store and the navigator import features, not the reverse.',
  },
  {
    target: './src/features',
    from: './src/services',
    except: ['./index.js'],
    message: 'Reach services through useServices() or the thunk argument.',
  },
  {
    target: ['./src/components', './src/theme', './src/services'],
    from: './src/features',
    message: 'Shared code does not import features.',
  },
  {
    target: './src',
    from: './functions',
    except: ['./shared'],
    message: 'The app imports only dryfit-functions/shared.',
  },
];

const PHONE_FILES = ['App.jsx', 'index.js', 'src/**', 'functions/shared/**'];
const TEST_FILES = ['**/*.test.{js,jsx}', '**/__fixtures__/**/*.{js,jsx}'];
const HERMES_MESSAGE = 'React Native 0.86 on Hermes lacks this API.';

module.exports = defineConfig([
  globalIgnores(['android', 'ios', '**/dist', '**/.expo', '**/.cache']),
  expoConfig,
  {
    linterOptions: {reportUnusedDisableDirectives: 'error'},
    rules: {
      curly: 'error',
      'max-lines': ['error', 300],
      // React Three Fiber elements take three.js properties.
      'react/no-unknown-property': 'off',
    },
  },
  {ignores: PHONE_FILES, languageOptions: {globals: globals.node}},
  {
    files: [...TEST_FILES, 'jest.setup.js', 'tests/**'],
    languageOptions: {globals: {...globals.jest, ...globals.node}},
  },
  {
    files: PHONE_FILES.map(pattern => [pattern, '**/*.{js,jsx}']),
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {basePath: __dirname, zones: [...layerZones, ...featureZones]},
      ],
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...['FinalizationRegistry', 'WebAssembly', 'Iterator', 'Buffer'].map(
          name => ({name, message: HERMES_MESSAGE}),
        ),
        {name: '__DEV__', message: 'Pass differences in through services.'},
      ],
      'no-restricted-properties': [
        'error',
        ...[
          {property: 'toSorted'},
          {property: 'throwIfAborted'},
          {object: 'Object', property: 'groupBy'},
          {object: 'Map', property: 'groupBy'},
          {object: 'Array', property: 'fromAsync'},
          {object: 'crypto', property: 'randomUUID'},
        ].map(restriction => ({...restriction, message: HERMES_MESSAGE})),
      ],
    },
  },
  {
    files: ['src/engine/**/*.js'],
    rules: {
      'no-restricted-imports': [
        'error',
        {patterns: ['react', 'react-*', '@react-*', 'expo', 'expo-*']},
      ],
    },
  },
]);
