import { useCallback } from 'react';
import { useAppContext } from './useAppContext';

/** Returns a function that discards a pack with a missing or unplayable file and downloads it. */
export function usePackRepair(packId: string): () => void {
  const { packManager } = useAppContext();
  return useCallback(() => {
    void packManager.deletePack(packId);
    void packManager.downloadPack(packId);
  }, [packManager, packId]);
}
