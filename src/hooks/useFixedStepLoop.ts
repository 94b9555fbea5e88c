import { useCallback, useEffect } from 'react';
import { useFrameCallback, useSharedValue, type FrameInfo } from 'react-native-reanimated';
import { scheduleSteps } from '../domain/timeStep';
import { useIsScreenActive } from './useIsScreenActive';

/**
 * Calls the memoized worklet `advance` on the UI thread with the number of fixed steps that are
 * due in each frame, while `isRunning` is true and the screen is active.
 */
export function useFixedStepLoop(advance: (stepCount: number) => void, isRunning: boolean): void {
  const isScreenActive = useIsScreenActive();
  const remainderSec = useSharedValue(0);
  const handleFrame = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      const schedule = scheduleSteps(remainderSec.value, timeSincePreviousFrame);
      remainderSec.set(schedule.remainderSec);
      if (schedule.stepCount > 0) {
        advance(schedule.stepCount);
      }
    },
    [advance, remainderSec],
  );
  const frameCallback = useFrameCallback(handleFrame, false);
  useEffect(() => {
    frameCallback.setActive(isRunning && isScreenActive);
  }, [frameCallback, isRunning, isScreenActive]);
}
