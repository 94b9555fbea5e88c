import { useDeferredValue, useEffect } from 'react';
import { useStore } from 'zustand';
import { getPackListItems } from '../packs/packListItems';
import { useAppContext } from './useAppContext';
import { useDocument } from './useDocument';
import { useIsScreenActive } from './useIsScreenActive';

/** Lists every pack, and checks the host and the storage whenever the screen becomes active. */
export function usePackList() {
  const { packManager } = useAppContext();
  const state = useStore(packManager.state);
  const records = useDocument('contentPacks');
  // False at first, so that the request starts after the screen's first frame.
  const isScreenActive = useDeferredValue(useIsScreenActive(), false);

  useEffect(() => {
    if (isScreenActive) {
      void packManager.refreshStatus();
    }
  }, [packManager, isScreenActive]);

  const { downloadPack, cancelDownload, deletePack, refreshStatus } = packManager;
  return {
    packs: getPackListItems(state, records),
    hostStatus: state.hostStatus,
    downloadPack,
    cancelDownload,
    deletePack,
    refreshStatus,
  };
}
