import { createStore } from 'zustand/vanilla';
import { BYTES_PER_MEGABYTE } from '../src/config/packs';
import { waitForDelay } from '../src/packs/cancellation';
import type { FileSystemService } from '../src/services/fileSystem';
import { PackError, type PackSource, type RangeRequest } from '../src/services/packSource';

export const FAULT_NAMES = ['offline', 'slow', 'corrupt', 'lowStorage'] as const;
export type FaultName = (typeof FAULT_NAMES)[number];

const LOW_STORAGE_BYTES = 12 * BYTES_PER_MEGABYTE;
const SLOW_STEP_COUNT = 4;
const SLOW_STEP_MS = 250;

function readInitialFaults(): Record<FaultName, boolean> {
  const enabledNames = new URLSearchParams(window.location.search).get('faults')?.split(',') ?? [];
  return {
    offline: enabledNames.includes('offline'),
    slow: enabledNames.includes('slow'),
    corrupt: enabledNames.includes('corrupt'),
    lowStorage: enabledNames.includes('lowStorage'),
  };
}

/** The enabled faults. `?faults=slow,corrupt` sets their initial state. */
export const faultStore = createStore(readInitialFaults);

function throwIfOffline(): void {
  if (faultStore.getState().offline) {
    throw new PackError('offline', 'The offline fault is enabled');
  }
}

async function simulateSlowLink({ length, signal, onProgress }: RangeRequest): Promise<void> {
  for (let step = 1; step <= SLOW_STEP_COUNT && faultStore.getState().slow; step += 1) {
    await waitForDelay(SLOW_STEP_MS, signal);
    onProgress(Math.floor((length * step) / SLOW_STEP_COUNT));
  }
}

export function addNetworkFaults(packSource: PackSource): PackSource {
  return {
    async fetchCatalog(signal) {
      throwIfOffline();
      return packSource.fetchCatalog(signal);
    },
    async fetchRange(request) {
      throwIfOffline();
      await simulateSlowLink(request);
      const bytes = await packSource.fetchRange(request);
      return faultStore.getState().corrupt ? bytes.reverse() : bytes;
    },
  };
}

export function addStorageFaults(fileSystem: FileSystemService): FileSystemService {
  return {
    ...fileSystem,
    getFreeBytes: async () =>
      faultStore.getState().lowStorage ? LOW_STORAGE_BYTES : fileSystem.getFreeBytes(),
  };
}
