import { findDeferredModules, listLaunchModules } from '../../../scripts/bundle/launchModules';

test('the launch reaches the store and the navigator', async () => {
  expect(await listLaunchModules()).toEqual(
    expect.arrayContaining(['src/store/documentStore.ts', '@react-navigation/native']),
  );
});

test('the launch imports no game, lab, video player, crypto or glossary module', async () => {
  expect(findDeferredModules(await listLaunchModules())).toEqual([]);
});

test('the check recognises deferred modules', () => {
  const modulePaths = [
    'planck',
    'src/domain/glossarySearch.ts',
    'src/components/labs/LabScreen.tsx',
  ];

  expect(findDeferredModules(modulePaths)).toEqual(modulePaths);
});
