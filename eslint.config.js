const expoConfig = require('eslint-config-expo/flat');
const {defineConfig, globalIgnores} = require('eslint/config');
const globals = require('globals');

// A feature imports only features of an earlier layer, through their index.js.
const FEATURE_LAYERS = [
  ['preferences', 'account'],
  ['cadLink', 'quantityFields'],
  ['models'],
  ['snapshots'],
  ['structure', 'inspection'],
  ['comments'],
  ['pins', 'views'],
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
    target: './src/features',
    from: ['./src/outbox', './src/queries'],
    except: ['./index.js'],
    message: 'Import the outbox and the queries through their index.js.',
  },
  {
    target: [
      './src/components',
      './src/queries',
      './src/services',
      './src/theme',
    ],
    from: ['./src/features', './src/navigation', './src/store'],
    message:
      'Shared code does not import features, the navigator or the store.',
  },
  {
    target: './src/outbox',
    from: './src',
    except: ['./outbox'],
    message: 'The outbox receives everything through its options.',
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
const HERMES_PROPERTIES = [
  {property: 'toSorted'},
  {property: 'throwIfAborted'},
  {object: 'Object', property: 'groupBy'},
  {object: 'Map', property: 'groupBy'},
  {object: 'Array', property: 'fromAsync'},
  {object: 'crypto', property: 'randomUUID'},
].map(restriction => ({...restriction, message: HERMES_MESSAGE}));
// These download into the phone's files, or query those files.
const FILE_CACHE_FILES = [
  'src/features/models/**/*.js',
  'src/features/settings/hooks/use{CrashEntries,Downloads}.js',
];

const APPEARANCE_SETTERS = [
  'setDecals',
  'setDraft',
  'setExplode',
  'setExplodePlan',
  'setHiddenParts',
  'setMechanismPose',
  'setOpacity',
  'setPartTints',
  'setPartTransform',
  'setSectionPlane',
  'setSelectedParts',
  'setWallPlanes',
  'setXray',
];
const STORE_SETTERS = ['setModels', 'setOrigin', 'setSelection'];
const SCENE_MEMBER =
  "MemberExpression:matches([object.name='scene'], [object.property.name='scene'])";

function restrictSetters(names) {
  return {
    selector: `MemberExpression[property.name=/^(${names.join('|')})$/]`,
    message:
      "Only connectStore changes a model's appearance. Dispatch an action.",
  };
}

const sceneRestrictions = [
  restrictSetters(APPEARANCE_SETTERS),
  ...[
    `${SCENE_MEMBER}:not(.callee)`,
    `${SCENE_MEMBER}[property.name=/Nodes?$/].callee`,
    "VariableDeclarator[init.name='scene'] > ObjectPattern",
  ].map(selector => ({
    selector,
    message: 'Read the scene through the methods of QueryableScene.',
  })),
];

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
      'no-restricted-properties': ['error', ...HERMES_PROPERTIES],
    },
  },
  {
    files: ['src/{components,features,navigation}/**/*.{js,jsx}'],
    ignores: [...TEST_FILES, ...FILE_CACHE_FILES],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: '@tanstack/react-query',
          importNames: ['useInfiniteQuery', 'useQueries', 'useQuery'],
          message: 'Use a hook from src/queries.',
        },
      ],
      // Only src/queries names a cadProxy operation.
      'no-restricted-properties': [
        'error',
        ...HERMES_PROPERTIES,
        {
          property: 'callOperation',
          message: 'Use a function from src/queries.',
        },
      ],
    },
  },
  {
    files: ['src/features/**/*.{js,jsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        ...sceneRestrictions,
        restrictSetters(STORE_SETTERS),
      ],
    },
  },
  {
    files: ['src/features/space/scene/connectStore.js'],
    rules: {'no-restricted-syntax': ['error', ...sceneRestrictions]},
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
