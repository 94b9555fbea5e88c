import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue } from 'react';
import { useIsAppActive } from './useIsAppActive';

/** Covered screens stay mounted, so timers, speech and animations must stop when this is false. */
export function useIsScreenActive(): boolean {
  // Deferred, so that the covered screen's render does not delay the next screen's first frame.
  const isFocused = useDeferredValue(useIsFocused());
  const isAppActive = useIsAppActive();
  return isFocused && isAppActive;
}
