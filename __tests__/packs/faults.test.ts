// Each test injects one kind of fault at every I/O step of an operation in turn.
import fc from 'fast-check';
import type { PackManager } from '../../src/packs/packManager';
import { isArchivePath } from '../../src/packs/packStorage';
import { createTestPack, type TestPack } from '../../test/createTestPack';
import {
  createPackEnvironment,
  getInstalledPaths,
  hasIntactFiles,
  PACK_ID,
  startPackManager,
  type PackEnvironment,
  type PackHarness,
} from '../../test/startPackManager';

// Two chunks each.
const OLD_PACK = createTestPack(PACK_ID, { fileBytes: 90_000 });
const NEW_PACK = createTestPack(PACK_ID, { fileBytes: 90_000, version: 2 });

interface Scenario {
  name: string;
  hasOldVersion: boolean;
  runOperation(manager: PackManager): Promise<void>;
}

const SCENARIOS: Scenario[] = [
  { name: 'download', hasOldVersion: false, runOperation: m => m.downloadPack(PACK_ID) },
  { name: 'update', hasOldVersion: true, runOperation: m => m.downloadPack(PACK_ID) },
  { name: 'deletion', hasOldVersion: true, runOperation: m => m.deletePack(PACK_ID) },
];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startScenario({
  hasOldVersion,
}: Pick<Scenario, 'hasOldVersion'>): Promise<PackHarness> {
  const app = await startPackManager(createPackEnvironment());
  if (hasOldVersion) {
    app.packSource.publishPack(OLD_PACK);
    await app.manager.downloadPack(PACK_ID);
  }
  app.packSource.publishPack(NEW_PACK);
  return app;
}

/** Runs `beforeStep` before each request, file operation and stored write, until it is removed. */
function interceptSteps(environment: PackEnvironment, beforeStep: () => void | Promise<void>) {
  const { packSource, fileSystem, storage } = environment;
  const setMany = storage.setMany.bind(storage);
  packSource.beforeRequest = beforeStep;
  fileSystem.beforeOperation = beforeStep;
  storage.setMany = async entries => {
    await beforeStep();
    await setMany(entries);
  };
  return function removeInterception() {
    packSource.beforeRequest = () => {};
    fileSystem.beforeOperation = () => {};
    storage.setMany = setMany;
  };
}

async function listStepNumbers(scenario: Scenario): Promise<number[]> {
  const app = await startScenario(scenario);
  const stepNumbers: number[] = [];
  interceptSteps(app, () => {
    stepNumbers.push(stepNumbers.length + 1);
  });
  await scenario.runOperation(app.manager);
  expect(stepNumbers.length).toBeGreaterThan(1);
  return stepNumbers;
}

function getReadyPack({ getRecord }: PackHarness): TestPack | undefined {
  const record = getRecord();
  const isReady = record?.status === 'ready';
  return [OLD_PACK, NEW_PACK].find(({ entry }) => isReady && entry.checksum === record.checksum);
}

/** Restarts offline, checks that records and files agree, then checks that a download succeeds. */
async function expectRecovery(environment: PackEnvironment, scenario: Pick<Scenario, 'name'>) {
  environment.packSource.isOffline = true;
  const app = await startPackManager(environment);
  await jest.runAllTimersAsync();
  const readyPack = getReadyPack(app);

  expect(app.getStatus()).not.toBe('downloading');
  expect(!readyPack || hasIntactFiles(app.fileSystem, readyPack)).toBe(true);
  expect(scenario.name !== 'update' || readyPack !== undefined).toBe(true);
  expect(app.fileSystem.listAllFiles().filter(path => !isArchivePath(path))).toEqual(
    readyPack ? getInstalledPaths(readyPack) : [],
  );

  environment.packSource.isOffline = false;
  await app.manager.downloadPack(PACK_ID);
  await startPackManager(environment);
  expect(app.fileSystem.listAllFiles()).toEqual(getInstalledPaths(NEW_PACK));
  expect(hasIntactFiles(app.fileSystem, NEW_PACK)).toBe(true);
}

describe.each(SCENARIOS)('a $name', scenario => {
  test('recovers from process death at every I/O step', async () => {
    for (const stepNumber of await listStepNumbers(scenario)) {
      const app = await startScenario(scenario);
      let stepCount = 0;
      const removeInterception = interceptSteps(app, () =>
        ++stepCount >= stepNumber ? new Promise(() => {}) : undefined,
      );

      void scenario.runOperation(app.manager);
      await jest.advanceTimersByTimeAsync(0);
      jest.clearAllTimers();
      removeInterception();

      await expectRecovery(app, scenario);
    }
  });

  test('recovers from an error at every I/O step', async () => {
    for (const stepNumber of await listStepNumbers(scenario)) {
      const app = await startScenario(scenario);
      let stepCount = 0;
      interceptSteps(app, () => {
        if (++stepCount === stepNumber) {
          throw new Error(`Injected error: stepNumber=${stepNumber}`);
        }
      });

      await scenario.runOperation(app.manager);

      expect(app.manager.state.getState().transfers[PACK_ID]).toBeUndefined();
      await expectRecovery(app, scenario);
    }
  });

  test('leaves no file when the pack is deleted at any I/O step', async () => {
    for (const stepNumber of await listStepNumbers(scenario)) {
      const app = await startScenario(scenario);
      let stepCount = 0;
      interceptSteps(app, () => {
        if (++stepCount === stepNumber) {
          void app.manager.deletePack(PACK_ID);
        }
      });

      void scenario.runOperation(app.manager);
      await jest.runAllTimersAsync();

      expect([app.getStatus(), app.fileSystem.listAllFiles()]).toEqual(['absent', []]);
    }
  });
});

test('a disk that fills up at any point fails the download and leaves no file', async () => {
  const extractedBytes = Object.values(NEW_PACK.files).reduce((sum, file) => sum + file.length, 0);
  const capacities = fc.integer({ min: 0, max: NEW_PACK.entry.sizeBytes + extractedBytes - 1 });

  await fc.assert(
    fc.asyncProperty(capacities, async capacityBytes => {
      const { manager, fileSystem, getStatus, getErrorCode } = await startScenario({
        hasOldVersion: false,
      });
      fileSystem.reportedFreeBytes = fileSystem.capacityBytes;
      fileSystem.capacityBytes = capacityBytes;

      await manager.downloadPack(PACK_ID);

      expect([getStatus(), getErrorCode()]).toEqual(['failed', 'fileSystem']);
      expect(fileSystem.listAllFiles()).toEqual([]);
    }),
    { seed: 1, numRuns: 30 },
  );
});
