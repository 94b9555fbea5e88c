export type SoundEffectName =
  | 'tap'
  | 'correct'
  | 'wrong'
  | 'star'
  | 'celebrate'
  | 'place'
  | 'bell'
  | 'launch'
  | 'bounce'
  | 'spring'
  | 'bump'
  | 'burner'
  | 'tick';

export interface SoundService {
  playSound(name: SoundEffectName): void;
  /** Restores the audio session for effects, which a video player changes on iOS. */
  restoreAudioMode(): void;
}

export type HapticName = 'selection' | 'impact' | 'success' | 'warning';

export interface HapticsService {
  triggerHaptic(name: HapticName): void;
}

export interface SpeechService {
  /** Resolves to true when the device has a Korean voice that works offline. */
  hasKoreanVoice(): Promise<boolean>;
  /** Interrupts any current speech. `onEnd` runs when `text` ends, fails or is interrupted. */
  speakText(text: string, onEnd?: () => void): void;
  stopSpeech(): void;
}
