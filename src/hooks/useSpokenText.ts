import { useEffect } from 'react';
import { useAppContext } from './useAppContext';
import { useIsScreenActive } from './useIsScreenActive';

/** Speaks Korean `text` until it changes, becomes null or the screen is left. `onEnd` must be stable. */
export function useSpokenText(text: string | null, onEnd?: () => void): void {
  const { speech } = useAppContext().services;
  const isScreenActive = useIsScreenActive();

  useEffect(() => {
    if (text === null) {
      return;
    }
    if (!isScreenActive) {
      onEnd?.();
      return;
    }
    speech.speakText(text, onEnd);
    return () => speech.stopSpeech();
  }, [speech, text, onEnd, isScreenActive]);
}
