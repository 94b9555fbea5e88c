import { PACK_DEFINITIONS } from '../config/packs';
import { useReadyPackIds } from './useReadyPackIds';

export function useHasMissingPack(): boolean {
  return useReadyPackIds().length < PACK_DEFINITIONS.length;
}
