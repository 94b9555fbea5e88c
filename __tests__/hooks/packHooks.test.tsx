import { act, renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { PACK_DEFINITIONS } from '../../src/config/packs';
import { AppContext } from '../../src/hooks/useAppContext';
import { useHasMissingPack } from '../../src/hooks/useHasMissingPack';
import { usePackFileUri } from '../../src/hooks/usePackFileUri';
import { usePackRepair } from '../../src/hooks/usePackRepair';
import { getPackFileNames } from '../../src/packs/packFiles';
import { createFakeServices } from '../../test/createFakeServices';
import { installPacks } from '../../test/installPacks';
import { PACK_ID, PACK_V2, startPackManager } from '../../test/startPackManager';

jest.useFakeTimers();

const ALL_PACK_IDS = PACK_DEFINITIONS.map(({ id }) => id);
const settlePromises = () => act(() => jest.advanceTimersByTimeAsync(0));

async function startApp(readyPackIds: string[]) {
  const app = await startPackManager();
  const { packSource, fileSystem, store, manager } = app;
  await installPacks(app, store, readyPackIds);
  const services = { ...createFakeServices(), packSource, fileSystem };
  const context = { services, store, packManager: manager };
  const wrapper = ({ children }: { children: ReactNode }) => (
    <AppContext value={context}>{children}</AppContext>
  );

  async function renderAppHook<Result>(useResult: () => Result) {
    const { result } = renderHook(useResult, { wrapper });
    await settlePromises();
    return result;
  }
  return { ...app, renderAppHook };
}

const useLessonFile = () => usePackFileUri(PACK_ID, 't1.mp4');

test('a pack is missing until the last one is installed', async () => {
  const { manager, renderAppHook } = await startApp(ALL_PACK_IDS.slice(1));
  const result = await renderAppHook(useHasMissingPack);
  expect(result.current).toBe(true);

  await act(() => manager.downloadPack(PACK_ID));

  expect(result.current).toBe(false);
});

test('a file becomes locked when its pack is deleted', async () => {
  const { manager, renderAppHook } = await startApp([PACK_ID]);
  const result = await renderAppHook(useLessonFile);

  await act(() => manager.deletePack(PACK_ID));

  expect(result.current).toEqual({ status: 'locked', uri: null });
});

test('a mounted file keeps its URI through an update', async () => {
  const { manager, packSource, renderAppHook } = await startApp([PACK_ID]);
  const result = await renderAppHook(useLessonFile);
  const { uri } = result.current;
  packSource.publishPack(PACK_V2);

  await act(() => manager.downloadPack(PACK_ID));

  expect(result.current).toEqual({ status: 'ready', uri });
});

test('a repair restores a missing file', async () => {
  const { fileSystem, renderAppHook } = await startApp([PACK_ID]);
  fileSystem.files.clear();
  const file = await renderAppHook(useLessonFile);
  const repairPack = await renderAppHook(() => usePackRepair(PACK_ID));
  expect(file.current.status).toBe('missing');

  act(repairPack.current);
  await settlePromises();
  await settlePromises();

  expect(file.current.status).toBe('ready');
});

test('regression 5: every file of a ready pack is local while the device is offline', async () => {
  const { packSource, renderAppHook } = await startApp(ALL_PACK_IDS);
  packSource.isOffline = true;

  for (const packId of ALL_PACK_IDS) {
    for (const fileName of getPackFileNames(packId)) {
      const result = await renderAppHook(() => usePackFileUri(packId, fileName));
      expect(result.current.uri).toMatch(/^file:\/\/\/documents\/packs\//);
    }
  }
});
