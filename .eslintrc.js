const TOOLING = ['./dev', './test', './server', './scripts', './media', './e2e', './__tests__'];

// Layers from the top to the bottom. A layer imports only the layers below it and its own group.
const LAYER_GROUPS = [
  ['components', 'navigation'],
  ['hooks'],
  ['store', 'packs'],
  ['domain', 'content', 'services', 'i18n'],
  ['config', 'types'],
].map(group => group.map(layer => `./src/${layer}`));

const layerZones = LAYER_GROUPS.slice(1).map((group, index) => ({
  target: group,
  from: LAYER_GROUPS.slice(0, index + 1).flat(),
  message: 'Imports go one way: see docs/architecture.md.',
}));

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['build/', 'android/', 'ios/'],
  settings: { 'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js', '.json'] } } },
  rules: {
    'react/react-in-jsx-scope': 'off',
    'react-hooks/exhaustive-deps': 'error',
    'no-void': ['error', { allowAsStatement: true }],
    'no-restricted-imports': [
      'error',
      { name: 'lodash-es', message: 'Import one function: lodash-es/<name>.' },
      ...['zod', 'zod/mini'].map(name => ({
        name,
        message:
          'Import zod/v3: Metro would bundle every locale of Zod 4, about 200 KB of bytecode.',
      })),
    ],
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          ...layerZones,
          { target: ['./src', './App.tsx'], from: TOOLING },
          {
            target: ['./App.tsx', './src/!(services)/**', './src/services/*.ts'],
            from: './src/services/native',
            message: 'Only index.js creates the native services.',
          },
        ],
      },
    ],
  },
  overrides: [
    {
      files: ['src/**', 'App.tsx'],
      rules: {
        'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'navigator'],
        'no-restricted-properties': [
          'error',
          { object: 'Math', property: 'random', message: 'Take a random source as a parameter.' },
        ],
      },
    },
    {
      files: ['src/components/**'],
      rules: {
        'no-restricted-syntax': [
          'error',
          {
            selector: 'Literal[value=/#[0-9a-fA-F]{6}/]',
            message: 'Colour values belong in src/config.',
          },
          {
            selector: 'Property[key.name="fontWeight"]',
            message: 'Android replaces a bundled font with the system font when fontWeight is set.',
          },
        ],
      },
    },
    {
      files: ['src/domain/**'],
      rules: {
        'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo*', 'node:*'] }],
        'no-restricted-globals': ['error', 'Date', 'performance', 'setTimeout', 'setInterval'],
      },
    },
    { files: ['scripts/**', 'server/**', 'media/**', 'test/**'], env: { node: true } },
    { files: ['dev/**', 'e2e/**'], env: { browser: true, node: true } },
    { files: ['test/**'], env: { jest: true } },
    { files: ['scripts/**'], rules: { 'no-bitwise': 'off' } },
  ],
};
