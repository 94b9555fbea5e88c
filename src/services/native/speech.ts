import { getAvailableVoicesAsync, speak, stop, type Voice } from 'expo-speech';
import type { SpeechService } from '../feedback';

const SPEECH_RATE = 0.95;

/**
 * Voice records have no network flag, so the identifier decides: Apple's voices run on the
 * device, Google's offline voices end in `-local`, and Samsung's installed ones contain `SMT`.
 */
const ON_DEVICE_VOICE_PATTERN = /^com\.apple\.|-local$|-SMT/;
/** Apple lists these novelty voices for every language. */
const NOVELTY_VOICE_PATTERN = /eloquence/;

function isUsableVoice({ language, identifier }: Voice): boolean {
  return (
    /^ko(-|_|$)/.test(language) &&
    ON_DEVICE_VOICE_PATTERN.test(identifier) &&
    !NOVELTY_VOICE_PATTERN.test(identifier)
  );
}

function stopSpeech(): void {
  void stop();
}

export function createNativeSpeech(): SpeechService {
  let voiceId: string | undefined;

  async function hasKoreanVoice(): Promise<boolean> {
    // Some Android engines reject the request for their voices; that means no usable voice.
    const voices = await getAvailableVoicesAsync().catch(() => []);
    voiceId = voices.find(isUsableVoice)?.identifier;
    return voiceId !== undefined;
  }

  function speakText(text: string, onEnd?: () => void): void {
    if (voiceId === undefined) {
      onEnd?.();
      return;
    }
    stopSpeech();
    // Android's locale parser rejects `ko-KR` and then speaks in the device language.
    speak(text, {
      language: 'ko',
      voice: voiceId,
      rate: SPEECH_RATE,
      onDone: onEnd,
      onStopped: onEnd,
      onError: onEnd,
    });
  }

  return { hasKoreanVoice, speakText, stopSpeech };
}
