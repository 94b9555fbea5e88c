import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { SOUND_SOURCES } from '../../content/sounds';
import type { SoundEffectName, SoundService } from '../feedback';

function restoreAudioMode(): void {
  // The native defaults differ between iOS and Android, so every field is explicit.
  void setAudioModeAsync({
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
    allowsRecording: false,
    shouldPlayInBackground: false,
    shouldRouteThroughEarpiece: false,
  });
}

export function createNativeSound(): SoundService {
  const players: Partial<Record<SoundEffectName, AudioPlayer>> = {};
  restoreAudioMode();

  function playSound(name: SoundEffectName): void {
    // Without keepAudioSessionActive, iOS stops a playing video when an effect ends.
    const player = (players[name] ??= createAudioPlayer(SOUND_SOURCES[name], {
      keepAudioSessionActive: true,
    }));
    // The seek is asynchronous, and a player that is still at its end would ignore `play`.
    void player.seekTo(0).then(() => player.play());
  }

  return { playSound, restoreAudioMode };
}
