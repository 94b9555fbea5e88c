import { useCallback } from 'react';
import type { HapticName, SoundEffectName } from '../services/feedback';
import { useAppContext } from './useAppContext';

const HAPTICS_BY_SOUND: Partial<Record<SoundEffectName, HapticName>> = {
  correct: 'success',
  celebrate: 'success',
  bell: 'success',
  wrong: 'warning',
  bump: 'warning',
  launch: 'impact',
  spring: 'impact',
  place: 'selection',
  star: 'selection',
};

/** Returns a stable function that plays an event's sound and haptic, each behind its setting. */
export function useFeedback(): (name: SoundEffectName) => void {
  const { services, store } = useAppContext();
  return useCallback(
    name => {
      const { soundOn, hapticsOn } = store.getState().documents.settings;
      const hapticName = HAPTICS_BY_SOUND[name];
      if (soundOn) {
        services.sound.playSound(name);
      }
      if (hapticsOn && hapticName) {
        services.haptics.triggerHaptic(hapticName);
      }
    },
    [services, store],
  );
}
