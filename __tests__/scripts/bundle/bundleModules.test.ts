import { findToolingPaths, listPackageDirectories } from '../../../scripts/bundle/bundleModules';

describe('findToolingPaths', () => {
  test.each([
    'dev/index.tsx',
    'test/fake.ts',
    'server/main.ts',
    'scripts/paths.ts',
    'index.web.js',
  ])('reports %s', modulePath => {
    expect(findToolingPaths(['index.js', modulePath])).toEqual([modulePath]);
  });

  test('accepts the app and its assets', () => {
    expect(findToolingPaths(['App.tsx', 'src/config/theme.ts', 'assets/a.webp'])).toEqual([]);
  });

  test("accepts a package's own scripts directory", () => {
    expect(findToolingPaths(['node_modules/reanimated/scripts/validate.js'])).toEqual([]);
  });
});

describe('listPackageDirectories', () => {
  test('lists a package once', () => {
    const modulePaths = ['src/a.ts', 'node_modules/uuid/v1.js', 'node_modules/uuid/v4.js'];

    expect(listPackageDirectories(modulePaths)).toEqual(['node_modules/uuid']);
  });

  test('returns the innermost package, with its scope', () => {
    expect(listPackageDirectories(['node_modules/expo/node_modules/@expo/cli/a.js'])).toEqual([
      'node_modules/expo/node_modules/@expo/cli',
    ]);
  });
});
