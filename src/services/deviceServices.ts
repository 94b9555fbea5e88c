import type { CryptoService } from './crypto';
import type { HapticsService, SoundService, SpeechService } from './feedback';
import type { FileSystemService } from './fileSystem';
import type { PackSource } from './packSource';

/** Everything that the phone provides and that a test or the preview replaces. */
export interface DeviceServices {
  packSource: PackSource;
  fileSystem: FileSystemService;
  crypto: CryptoService;
  sound: SoundService;
  haptics: HapticsService;
  speech: SpeechService;
}
