import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { getAvailableVoicesAsync, speak, stop, type Voice } from 'expo-speech';
import { trigger } from 'react-native-haptic-feedback';
import { createNativeHaptics } from '../../../src/services/native/haptics';
import { createNativeSound } from '../../../src/services/native/sound';
import { createNativeSpeech } from '../../../src/services/native/speech';

const mockPlayerCalls: string[] = [];

jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(),
  createAudioPlayer: jest.fn(() => ({
    seekTo: async (positionSec: number) => mockPlayerCalls.push(`seekTo ${positionSec}`),
    play: () => mockPlayerCalls.push('play'),
  })),
}));
jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(),
}));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

describe('sound', () => {
  test('regression 8: an effect keeps the audio session active', () => {
    createNativeSound().playSound('correct');

    expect(createAudioPlayer).toHaveBeenCalledWith(expect.anything(), {
      keepAudioSessionActive: true,
    });
  });

  test('an effect has one player', () => {
    const sound = createNativeSound();

    sound.playSound('tap');
    sound.playSound('tap');

    expect(createAudioPlayer).toHaveBeenCalledTimes(1);
  });

  test('an effect rewinds before it plays', async () => {
    await Promise.resolve();
    mockPlayerCalls.length = 0;

    createNativeSound().playSound('tap');
    await Promise.resolve();

    expect(mockPlayerCalls).toEqual(['seekTo 0', 'play']);
  });

  test('effects mix with other audio', () => {
    createNativeSound();

    expect(setAudioModeAsync).toHaveBeenCalledWith(
      expect.objectContaining({ interruptionMode: 'mixWithOthers' }),
    );
  });
});

describe('speech', () => {
  async function createSpeechWithVoice(identifier: string, language: string) {
    jest.mocked(getAvailableVoicesAsync).mockResolvedValue([{ identifier, language } as Voice]);
    const speech = createNativeSpeech();
    return { speech, hasVoice: await speech.hasKoreanVoice() };
  }

  test.each([
    ['com.apple.voice.compact.ko-KR.Yuna', 'ko-KR', true],
    ['ko-kr-x-ism-local', 'ko-KR', true],
    ['ko-KR-SMTf00', 'ko-KR', true],
    ['ko-kr-x-ism-network', 'ko-KR', false],
    ['kok-in-x-kno-local', 'kok-IN', false],
  ])('voice %s (%s) is usable: %s', async (identifier, language, expected) => {
    expect((await createSpeechWithVoice(identifier, language)).hasVoice).toBe(expected);
  });

  test('speaks with the on-device voice and the language code that Android accepts', async () => {
    const { speech } = await createSpeechWithVoice('ko-kr-x-ism-local', 'ko-KR');

    speech.speakText('영차');

    expect(speak).toHaveBeenCalledWith(
      '영차',
      expect.objectContaining({ language: 'ko', voice: 'ko-kr-x-ism-local' }),
    );
  });

  test('interrupts earlier speech instead of queueing', async () => {
    const { speech } = await createSpeechWithVoice('ko-kr-x-ism-local', 'ko-KR');

    speech.speakText('영차');

    expect(jest.mocked(stop).mock.invocationCallOrder[0]).toBeLessThan(
      jest.mocked(speak).mock.invocationCallOrder[0]!,
    );
  });

  test('never hands text to a network voice', async () => {
    const { speech } = await createSpeechWithVoice('ko-kr-x-ism-network', 'ko-KR');

    speech.speakText('영차');

    expect(speak).not.toHaveBeenCalled();
  });
});

test('a success haptic uses the notification pattern', () => {
  createNativeHaptics().triggerHaptic('success');

  expect(trigger).toHaveBeenCalledWith('notificationSuccess');
});
