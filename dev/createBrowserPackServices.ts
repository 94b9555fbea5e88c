import { PACK_HOST_PORT } from '../src/config/packs';
import type { PackServices } from '../src/packs/transferPack';
import { createHttpPackSource } from '../src/services/httpPackSource';
import { createBrowserCrypto } from './browserCrypto';
import { createBrowserFileSystem } from './browserFileSystem';
import { addNetworkFaults, addStorageFaults, faultStore, type FaultName } from './faults';

declare global {
  interface Window {
    /** For Playwright and the browser console. */
    packTools: {
      setFault(name: FaultName, isEnabled: boolean): void;
      listFiles(): Promise<string[]>;
      getFileSize(path: string): Promise<number | null>;
      deletePath(path: string): Promise<void>;
    };
  }
}

function getPackHostUrl(): string {
  const { hostname, search } = window.location;
  return new URLSearchParams(search).get('packHost') ?? `http://${hostname}:${PACK_HOST_PORT}`;
}

export function createBrowserPackServices(): PackServices {
  const fileSystem = createBrowserFileSystem();
  window.packTools = {
    setFault: (name, isEnabled) => faultStore.setState({ [name]: isEnabled }),
    listFiles: fileSystem.listAllFiles,
    getFileSize: fileSystem.getFileSize,
    deletePath: fileSystem.deletePath,
  };
  return {
    packSource: addNetworkFaults(createHttpPackSource({ baseURL: getPackHostUrl() })),
    fileSystem: addStorageFaults(fileSystem),
    crypto: createBrowserCrypto(),
  };
}
