// Usage: npm run render:audio
import fs from 'node:fs/promises';
import path from 'node:path';
import type { SoundEffectName } from '../../src/services/feedback';
import { PROJECT_DIRECTORY } from '../paths';
import { APP_EFFECTS, synthesizeEffect } from './effects';
import { encodeWav } from './wav';

const SOUND_DIRECTORY = path.join(PROJECT_DIRECTORY, 'assets/sounds');
const SAMPLE_RATE_HZ = 22_050;

async function writeAppEffects(): Promise<void> {
  await fs.mkdir(SOUND_DIRECTORY, { recursive: true });
  for (const name of Object.keys(APP_EFFECTS) as SoundEffectName[]) {
    const wav = encodeWav(synthesizeEffect(name, SAMPLE_RATE_HZ), SAMPLE_RATE_HZ);
    await fs.writeFile(path.join(SOUND_DIRECTORY, `${name}.wav`), wav);
  }
}

void writeAppEffects();
