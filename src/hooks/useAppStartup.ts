import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { createPackManager } from '../packs/packManager';
import type { DeviceServices } from '../services/deviceServices';
import { loadDocumentStore } from '../store/documentStore';
import type { AppContextValue } from './useAppContext';
import { useIsAppActive } from './useIsAppActive';

/** Loads the stored documents and checks the packs on disk. Returns null until both are done. */
export function useAppStartup(
  services: DeviceServices,
  queryClient: QueryClient,
): AppContextValue | null {
  const [context, setContext] = useState<AppContextValue | null>(null);
  const isAppActive = useIsAppActive();

  useEffect(() => {
    async function startApp() {
      // The default store is the one that iOS reliably excludes from backups.
      const store = await loadDocumentStore(AsyncStorage);
      const packManager = createPackManager({ services, store, queryClient });
      await packManager.reconcile();
      setContext({ services, store, packManager });
    }
    void startApp();
  }, [services, queryClient]);

  useEffect(() => {
    context?.packManager.setAppActive(isAppActive);
  }, [context, isAppActive]);

  return context;
}
