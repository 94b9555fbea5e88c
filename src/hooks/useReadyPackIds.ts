import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { PACK_DEFINITIONS } from '../config/packs';
import { isPackReady } from '../packs/packRecords';
import { useAppContext } from './useAppContext';

/** The array keeps its identity until a pack is installed or deleted. */
export function useReadyPackIds(): string[] {
  const { store } = useAppContext();
  return useStore(
    store,
    useShallow(({ documents }) =>
      PACK_DEFINITIONS.map(({ id }) => id).filter(id => isPackReady(documents.contentPacks, id)),
    ),
  );
}
