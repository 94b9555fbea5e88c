import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { type EffectName, synthesizeEffect } from './effects';
import { encodeMidi } from './midi';
import { composeMusic, type MusicMood } from './music';
import { encodeWav } from './wav';

const SOUND_FONT_PATH = process.env.SOUND_FONT_PATH ?? '/usr/share/sounds/sf2/FluidR3_GM.sf2';
const SAMPLE_RATE_HZ = 32_000;
const MUSIC_RMS = 0.06;
const EFFECT_GAIN = 0.6;
const FADE_OUT_SEC = 1.2;
const TARGET_LUFS = -20;

const runProgram = promisify(execFile);

export interface SoundCue {
  atSec: number;
  name: EffectName;
}

export interface Soundtrack {
  /** Selects the key and the tune. */
  id: string;
  mood: MusicMood;
  durationSec: number;
  sounds: readonly SoundCue[];
}

async function renderMusic(soundtrack: Soundtrack, directory: string): Promise<Float32Array> {
  const { id, mood, durationSec } = soundtrack;
  const seed = createHash('sha256').update(id).digest().readUInt32LE();
  const midiPath = path.join(directory, 'music.mid');
  const pcmPath = path.join(directory, 'music.pcm');
  await fs.writeFile(midiPath, encodeMidi(composeMusic(mood, seed, durationSec)));
  const options = `-niq -T raw -O float -E little -r ${SAMPLE_RATE_HZ}`.split(' ');
  await runProgram('fluidsynth', [...options, '-F', pcmPath, SOUND_FONT_PATH, midiPath]);
  const stereo = new Float32Array(new Uint8Array(await fs.readFile(pcmPath)).buffer);
  const mono = new Float32Array(Math.round(durationSec * SAMPLE_RATE_HZ)).map(
    (_, index) => (stereo[2 * index] ?? 0) + (stereo[2 * index + 1] ?? 0),
  );
  const rms = Math.sqrt(mono.reduce((sum, sample) => sum + sample * sample, 0) / mono.length);
  return mono.map((sample, index) => {
    const fade = Math.min(1, (mono.length - index) / (FADE_OUT_SEC * SAMPLE_RATE_HZ));
    return (sample * fade * MUSIC_RMS) / rms;
  });
}

async function measureLufs(wavPath: string): Promise<number> {
  const options = '-nostats -af ebur128=framelog=verbose -f null -'.split(' ');
  const { stderr } = await runProgram('ffmpeg', ['-i', wavPath, ...options]);
  const lufs = stderr.match(/I:\s+(-?[\d.]+) LUFS/)?.[1];
  if (!lufs) {
    throw new Error(`ffmpeg reported no integrated loudness: wavPath=${wavPath}`);
  }
  return Number(lufs);
}

/** Mixes music and effects at `TARGET_LUFS` into a WAV file in `directory`; returns its path. */
export async function writeSoundtrack(soundtrack: Soundtrack, directory: string): Promise<string> {
  const mix = await renderMusic(soundtrack, directory);
  for (const { atSec, name } of soundtrack.sounds) {
    const target = mix.subarray(Math.round(atSec * SAMPLE_RATE_HZ));
    const effect = synthesizeEffect(name, SAMPLE_RATE_HZ).subarray(0, target.length);
    effect.forEach((sample, index) => {
      target[index]! += EFFECT_GAIN * sample;
    });
  }
  const wavPath = path.join(directory, 'soundtrack.wav');
  await fs.writeFile(wavPath, encodeWav(mix, SAMPLE_RATE_HZ));
  const gain = 10 ** ((TARGET_LUFS - (await measureLufs(wavPath))) / 20);
  // The hyperbolic tangent limits the peaks of overlapping effects without hard clipping.
  const normalized = mix.map(sample => Math.tanh(sample * gain));
  await fs.writeFile(wavPath, encodeWav(normalized, SAMPLE_RATE_HZ));
  return wavPath;
}
