import { useEffect } from 'react';
import {
  cancelAnimation,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useIsScreenActive } from './useIsScreenActive';

/** Eases from 0 to 1 in `durationMs` and back, while the screen is active and motion is allowed. */
export function useLoopFraction(durationMs: number): SharedValue<number> {
  const fraction = useSharedValue(0);
  const isScreenActive = useIsScreenActive();
  useEffect(() => {
    if (!isScreenActive) {
      return;
    }
    fraction.set(0);
    fraction.set(withRepeat(withTiming(1, { duration: durationMs }), -1, true));
    return () => cancelAnimation(fraction);
  }, [fraction, durationMs, isScreenActive]);
  return fraction;
}
