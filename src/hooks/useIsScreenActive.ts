import { useIsFocused } from '@react-navigation/native';
import { useIsAppActive } from './useIsAppActive';

/** Covered screens stay mounted, so timers, speech and animations must stop when this is false. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  return isFocused && isAppActive;
}
