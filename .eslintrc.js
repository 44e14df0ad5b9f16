// Each layer of src/ may import only from the layers after it.
const APP_LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['store'],
  ['services'],
  ['platform'],
  ['types', 'theme', 'utils', 'assets'],
];

const layerZones = APP_LAYERS.slice(1).map((layer, index) => ({
  target: layer.map(directory => `./src/${directory}`),
  from: APP_LAYERS.slice(0, index + 1)
    .flat()
    .map(directory => `./src/${directory}`),
  message: 'A layer of src/ may import only from lower layers (docs/architecture.md).',
}));

const APP_SOURCES = ['./App.tsx', './index.js', './index.web.js', './src'];

const boundaryZones = [
  {
    target: [...APP_SOURCES, './server/src', './packages', './translations'],
    from: ['./dev', './test', './bench'],
    message: 'Release code must not import from dev/, test/ or bench/.',
  },
  {target: APP_SOURCES, from: './server', message: 'Share code through packages/.'},
  {target: './server', from: './src', message: 'Share code through packages/.'},
  {target: './packages', from: ['./src', './server'], message: 'Packages are self-contained.'},
];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  env: {es2022: true},
  ignorePatterns: ['dist/', 'android/', 'ios/', 'test-results/'],
  rules: {
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/no-duplicates': 'error',
    'import/no-restricted-paths': ['error', {zones: [...layerZones, ...boundaryZones]}],
    'no-console': 'error',
    'react-native/no-inline-styles': 'off',
    'no-void': ['error', {allowAsStatement: true}],
  },
  settings: {'import/ignore': ['node_modules']},
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
        '@typescript-eslint/no-unused-vars': [
          'error',
          {argsIgnorePattern: '^_', ignoreRestSiblings: true},
        ],
      },
    },
    {
      // Shared app code runs on phones, which have no DOM.
      files: ['App.tsx', 'src/**'],
      excludedFiles: ['src/platform/web/**'],
      rules: {
        'no-restricted-globals': ['error', 'window', 'document', 'navigator', 'localStorage'],
        'no-restricted-imports': [
          'error',
          {
            name: 'react-native',
            importNames: ['Alert', 'Modal'],
            message: 'Native modals cover the bubbles. Use Sheet or Dialog from src/components.',
          },
        ],
      },
    },
    {files: ['*.test.ts', '*.test.tsx'], rules: {'import/no-restricted-paths': 'off'}},
    {
      files: ['bench/**', 'dev/**', 'scripts/**', 'test/**', '*.config.js'],
      env: {node: true},
      rules: {'no-console': 'off'},
    },
  ],
};
