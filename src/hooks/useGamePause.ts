import { useState } from 'react';
import { useIsScreenActive } from './useIsScreenActive';

export interface GamePause {
  isPaused: boolean;
  setIsPaused: (isPaused: boolean) => void;
}

/** Pauses on blur and in the background, and stays paused until the child resumes. */
export function useGamePause(): GamePause {
  const isScreenActive = useIsScreenActive();
  const [isPaused, setIsPaused] = useState(false);
  if (!isScreenActive && !isPaused) {
    setIsPaused(true);
  }
  return { isPaused, setIsPaused };
}
