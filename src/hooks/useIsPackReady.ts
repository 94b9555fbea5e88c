import { useStore } from 'zustand';
import { isPackReady } from '../packs/packRecords';
import { useAppContext } from './useAppContext';

export function useIsPackReady(packId: string): boolean {
  const { store } = useAppContext();
  return useStore(store, state => isPackReady(state.documents.contentPacks, packId));
}
