import { useRef, useState } from 'react';
import { TIME_STEP_SEC } from '../domain/timeStep';
import { useJsFixedStepLoop } from './useJsFixedStepLoop';

interface CountdownOptions {
  durationSec: number;
  isRunning: boolean;
  /** The countdown restarts when this changes. */
  runIndex: number;
  onTimeout: () => void;
}

/** Returns the whole seconds left, and renders once a second. */
export function useCountdown({
  durationSec,
  isRunning,
  runIndex,
  onTimeout,
}: CountdownOptions): number {
  const elapsedRef = useRef({ runIndex, stepCount: 0 });
  const [shown, setShown] = useState({ runIndex, remainingSec: durationSec });

  useJsFixedStepLoop(stepCount => {
    const previousCount =
      elapsedRef.current.runIndex === runIndex ? elapsedRef.current.stepCount : 0;
    elapsedRef.current = { runIndex, stepCount: previousCount + stepCount };
    const exactRemainingSec = durationSec - elapsedRef.current.stepCount * TIME_STEP_SEC;
    const remainingSec = Math.max(0, Math.floor(exactRemainingSec));
    if (shown.runIndex !== runIndex || shown.remainingSec !== remainingSec) {
      setShown({ runIndex, remainingSec });
    }
    if (exactRemainingSec <= 0) {
      onTimeout();
    }
  }, isRunning);

  return shown.runIndex === runIndex ? shown.remainingSec : durationSec;
}
