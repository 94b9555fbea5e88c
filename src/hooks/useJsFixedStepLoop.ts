import { useEffect, useEffectEvent } from 'react';
import { scheduleSteps } from '../domain/timeStep';
import { useIsScreenActive } from './useIsScreenActive';

/** Like `useFixedStepLoop` but on the JavaScript thread, for code that cannot be a worklet. */
export function useJsFixedStepLoop(advance: (stepCount: number) => void, isRunning: boolean): void {
  const isScreenActive = useIsScreenActive();
  const handleSteps = useEffectEvent(advance);
  useEffect(() => {
    if (!isRunning || !isScreenActive) {
      return;
    }
    let previousTimeMs: number | null = null;
    let remainderSec = 0;
    let frameId = requestAnimationFrame(function handleFrame(timeMs) {
      const schedule = scheduleSteps(
        remainderSec,
        previousTimeMs === null ? null : timeMs - previousTimeMs,
      );
      previousTimeMs = timeMs;
      remainderSec = schedule.remainderSec;
      frameId = requestAnimationFrame(handleFrame);
      if (schedule.stepCount > 0) {
        handleSteps(schedule.stepCount);
      }
    });
    return () => cancelAnimationFrame(frameId);
  }, [isRunning, isScreenActive]);
}
