import { createContext, useContext } from 'react';
import type { PackManager } from '../packs/packManager';
import type { DeviceServices } from '../services/deviceServices';
import type { DocumentStore } from '../store/documentStore';

/** Constant for the life of the app, so reading it causes no render. */
export interface AppContextValue {
  services: DeviceServices;
  store: DocumentStore;
  packManager: PackManager;
}

export const AppContext = createContext<AppContextValue | null>(null);

export function useAppContext(): AppContextValue {
  const value = useContext(AppContext);
  if (!value) {
    throw new Error('useAppContext was called outside AppContextProvider');
  }
  return value;
}
