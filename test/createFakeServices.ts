import type { SpeechService } from '../src/services/feedback';
import { createFakeCrypto } from './createFakeCrypto';
import { FakeFileSystem } from './FakeFileSystem';
import { FakePackSource } from './FakePackSource';

export function createFakeServices() {
  return {
    packSource: new FakePackSource(),
    fileSystem: new FakeFileSystem(),
    crypto: createFakeCrypto(),
    sound: { playSound: jest.fn(), restoreAudioMode: jest.fn() },
    haptics: { triggerHaptic: jest.fn() },
    speech: {
      hasKoreanVoice: jest.fn(async () => true),
      speakText: jest.fn<void, Parameters<SpeechService['speakText']>>(),
      stopSpeech: jest.fn(),
    },
  };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
