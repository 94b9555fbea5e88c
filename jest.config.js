const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@dr.pogodin',
  'expo',
  '@expo',
  'lodash-es',
  'uuid',
];
const NODE_TEST_DIRECTORIES = ['content', 'scripts', 'server', 'native'].map(
  directory => `<rootDir>/__tests__/${directory}`,
);

const sharedConfig = {
  testMatch: ['**/*.test.ts?(x)'],
  modulePathIgnorePatterns: ['<rootDir>/build/'],
  transformIgnorePatterns: [`node_modules/(?!(${ESM_PACKAGES.join('|')}))`],
};

const createPhoneProject = platform => ({
  ...sharedConfig,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/__tests__'],
  testPathIgnorePatterns: NODE_TEST_DIRECTORIES,
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setUpJest.ts'],
});

module.exports = {
  testTimeout: 60_000,
  // The default leaves one core idle, which doubles the run time on two.
  maxWorkers: '100%',
  projects: [
    createPhoneProject('ios'),
    createPhoneProject('android'),
    {
      ...sharedConfig,
      displayName: 'node',
      testEnvironment: 'node',
      roots: ['<rootDir>/__tests__'],
      testMatch: NODE_TEST_DIRECTORIES.map(directory => `${directory}/**/*.test.ts`),
    },
  ],
};
