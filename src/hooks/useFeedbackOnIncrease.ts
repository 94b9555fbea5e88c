import { useEffect, useRef } from 'react';
import type { SoundEffectName } from '../services/feedback';
import { useFeedback } from './useFeedback';

/** Plays `sound` whenever a number grows or a boolean becomes true, but not on mount. */
export function useFeedbackOnIncrease(value: number | boolean, sound: SoundEffectName): void {
  const playFeedback = useFeedback();
  const previousValue = useRef(value);
  useEffect(() => {
    if (value > previousValue.current) {
      playFeedback(sound);
    }
    previousValue.current = value;
  }, [value, sound, playFeedback]);
}
