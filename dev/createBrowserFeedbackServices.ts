import { Asset } from 'expo-asset';
import { SOUND_SOURCES } from '../src/content/sounds';
import type { DeviceServices } from '../src/services/deviceServices';
import type { SoundService, SpeechService } from '../src/services/feedback';

const sound: SoundService = {
  playSound(name) {
    // A browser refuses playback before the first interaction with the page.
    new Audio(Asset.fromModule(SOUND_SOURCES[name]).uri).play().catch(() => undefined);
  },
  restoreAudioMode: () => undefined,
};

function findKoreanVoice(): SpeechSynthesisVoice | undefined {
  return speechSynthesis
    .getVoices()
    .find(voice => voice.localService && voice.lang.startsWith('ko'));
}

const speech: SpeechService = {
  hasKoreanVoice: async () => findKoreanVoice() !== undefined,
  speakText(text, onEnd) {
    const utterance = new SpeechSynthesisUtterance(text);
    utterance.voice = findKoreanVoice() ?? null;
    utterance.onend = utterance.onerror = () => onEnd?.();
    speechSynthesis.cancel();
    speechSynthesis.speak(utterance);
  },
  stopSpeech: () => speechSynthesis.cancel(),
};

export function createBrowserFeedbackServices(): Pick<
  DeviceServices,
  'sound' | 'haptics' | 'speech'
> {
  // The first call makes the browser load its voices.
  speechSynthesis.getVoices();
  return { sound, speech, haptics: { triggerHaptic: () => undefined } };
}
