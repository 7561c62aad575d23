const reactNativeConfig = require('@react-native/eslint-config/flat');
const { createNodeResolver, importX } = require('eslint-plugin-import-x');

// A layer imports only from the layers after it.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'store',
  'services',
  'platform',
];
const DEVELOPMENT_DIRECTORIES = [
  'dev',
  'e2e',
  'test',
  'server/bench',
  'server/dev',
  'server/test',
];
const TEST_CASES = ['**/*.{test,spec}.{ts,tsx}'];

const layerZones = LAYERS.slice(0, -1).map((layer, index) => ({
  from: `src/${layer}`,
  target: LAYERS.slice(index + 1).map(lowerLayer => `src/${lowerLayer}`),
  except: layer === 'navigation' ? ['types.ts'] : [],
  message: `Imports point down: ${LAYERS.join(' > ')}.`,
}));

const platformZone = {
  from: ['src/platform/native', 'web'],
  target: ['App.tsx', ...LAYERS.slice(0, -1).map(layer => `src/${layer}`)],
  message:
    'An entry point passes platform implementations in through Services.',
};

const developmentZone = {
  from: DEVELOPMENT_DIRECTORIES,
  target: '.',
  message: 'Production code must not import development or test code.',
};

module.exports = [
  {
    ignores: [
      '**/dist/',
      '**/coverage/',
      'android/',
      'build/',
      'ios/',
      'vendor/',
      'src/services/api/schema.d.ts',
    ],
  },
  ...reactNativeConfig,
  {
    linterOptions: { noInlineConfig: true },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/ignore': ['node_modules'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [
        createNodeResolver({
          extensions: ['.ts', '.tsx', '.js'],
        }),
      ],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message:
            'Import from lucide-react-native/icons/<name>: Metro bundles every icon of the index module.',
        },
      ],
      'no-void': ['error', { allowAsStatement: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    // Drizzle derives row types from the inferred types of its column builders.
    ignores: [...TEST_CASES, 'server/src/db/schema/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
    },
  },
  {
    ignores: [
      ...TEST_CASES,
      ...DEVELOPMENT_DIRECTORIES.map(directory => `${directory}/**`),
    ],
    rules: {
      'import-x/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [...layerZones, platformZone, developmentZone],
        },
      ],
    },
  },
  {
    files: ['admin/**'],
    rules: { 'react-native/no-inline-styles': 'off' },
  },
];
