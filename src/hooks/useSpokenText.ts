import { useEffect } from 'react';
import { useAppContext } from './useAppContext';
import { useIsScreenActive } from './useIsScreenActive';

/**
 * Speaks Korean `text` until it changes, becomes null or the screen becomes inactive. `onEnd` must
 * be stable.
 */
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
    // The app has one voice. After this utterance ends, a stop would cut off another component's.
    let isSpeaking = true;
    speech.speakText(text, () => {
      if (isSpeaking) {
        isSpeaking = false;
        onEnd?.();
      }
    });
    return () => {
      if (isSpeaking) {
        isSpeaking = false;
        speech.stopSpeech();
      }
    };
  }, [speech, text, onEnd, isScreenActive]);
}
