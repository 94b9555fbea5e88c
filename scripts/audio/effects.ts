import type { SoundEffectName } from '../../src/services/feedback';
import { type Layer, synthesizeLayers } from './synthesizer';

interface Effect {
  volume: number;
  layers: Layer[];
}

function createSweep(fromHz: number, toHz: number, durationSec: number, extra?: Partial<Layer>) {
  const layer = { source: 'sine', envelope: 'strike', startSec: 0, gain: 1 } as const;
  return { ...layer, fromHz, toHz, durationSec, ...extra };
}

function createNoise(fromHz: number, toHz: number, durationSec: number, extra?: Partial<Layer>) {
  return createSweep(fromHz, toHz, durationSec, { source: 'noise', ...extra });
}

/** Returns one chime for each of the MIDI note numbers in `pitches`, `stepSec` apart. */
function createArpeggio(pitches: number[], stepSec: number, ringSec: number): Layer[] {
  return pitches.map((pitch, index) => {
    const hz = 440 * 2 ** ((pitch - 69) / 12);
    return createSweep(hz, hz, ringSec, { source: 'chime', startSec: index * stepSec });
  });
}

function repeatLayer(layer: Layer, count: number, stepSec: number): Layer[] {
  return Array.from({ length: count }, (_, index) => {
    const detune = 1 + 0.18 * Math.sin(index * 2.4);
    const startSec = index * stepSec;
    return { ...layer, startSec, fromHz: layer.fromHz * detune, toHz: layer.toHz * detune };
  });
}

const SWELL = { envelope: 'swell' } as const;

export const APP_EFFECTS: Record<SoundEffectName, Effect> = {
  tap: { volume: 0.45, layers: [createSweep(520, 880, 0.08)] },
  correct: { volume: 0.8, layers: createArpeggio([76, 79, 84], 0.09, 0.5) },
  wrong: { volume: 0.55, layers: createArpeggio([64, 60], 0.16, 0.4) },
  star: { volume: 0.7, layers: createArpeggio([88, 95], 0.06, 0.5) },
  celebrate: { volume: 0.9, layers: createArpeggio([72, 76, 79, 84, 79, 84, 88], 0.11, 0.8) },
  place: { volume: 0.6, layers: [createSweep(420, 260, 0.11), createNoise(2400, 900, 0.03)] },
  bell: {
    volume: 0.8,
    layers: [...createArpeggio([88], 0, 1.1), createSweep(3640, 3640, 0.5, { gain: 0.3 })],
  },
  launch: {
    volume: 0.7,
    layers: [createSweep(240, 1100, 0.35, SWELL), createNoise(700, 3200, 0.4, SWELL)],
  },
  bounce: { volume: 0.6, layers: [createSweep(210, 480, 0.16)] },
  spring: { volume: 0.7, layers: [createSweep(220, 620, 0.5, { vibratoDepth: 0.16 })] },
  bump: { volume: 0.8, layers: [createSweep(260, 90, 0.2), createNoise(1100, 300, 0.12)] },
  burner: { volume: 0.45, layers: [createNoise(600, 1000, 0.6, SWELL)] },
  tick: { volume: 0.4, layers: [createSweep(1300, 1100, 0.05)] },
};

const EFFECTS = {
  ...APP_EFFECTS,
  pop: { volume: 0.5, layers: [createSweep(380, 1050, 0.11)] },
  whoosh: { volume: 0.4, layers: [createNoise(500, 2600, 0.45, SWELL)] },
  rise: { volume: 0.35, layers: [createSweep(330, 780, 0.8, SWELL)] },
  fall: { volume: 0.35, layers: [createSweep(900, 300, 0.7, SWELL)] },
  strain: {
    volume: 0.35,
    layers: [createSweep(190, 260, 0.8, { ...SWELL, source: 'chime', vibratoDepth: 0.05 })],
  },
  slide: { volume: 0.3, layers: [createNoise(1100, 600, 1, SWELL)] },
  roll: { volume: 0.3, layers: repeatLayer(createNoise(420, 300, 0.16), 18, 0.085) },
  steps: { volume: 0.3, layers: repeatLayer(createSweep(340, 220, 0.07), 6, 0.26) },
  question: { volume: 0.6, layers: createArpeggio([72, 74, 81], 0.13, 0.5) },
  sparkle: { volume: 0.45, layers: createArpeggio([84, 88, 91, 93, 96], 0.055, 0.35) },
  bubbles: { volume: 0.35, layers: repeatLayer(createSweep(480, 980, 0.07), 12, 0.11) },
  splash: { volume: 0.55, layers: [createNoise(4200, 900, 0.7), createSweep(300, 700, 0.12)] },
  pour: { volume: 0.3, layers: [createNoise(1400, 2600, 1.5, { ...SWELL, vibratoDepth: 0.5 })] },
  fizz: { volume: 0.25, layers: [createNoise(6000, 7000, 1.6, SWELL)] },
  shake: { volume: 0.35, layers: repeatLayer(createNoise(4500, 3000, 0.13, SWELL), 8, 0.18) },
  drum: { volume: 0.9, layers: [createSweep(190, 85, 0.45), createNoise(1500, 400, 0.06)] },
  clang: {
    volume: 0.7,
    layers: [523, 811, 1244, 1987].map(hz => createSweep(hz, hz, 0.8, { gain: 500 / hz })),
  },
  clink: { volume: 0.45, layers: [createSweep(2600, 2600, 0.2), createSweep(3900, 3900, 0.12)] },
  snip: { volume: 0.4, layers: repeatLayer(createNoise(6000, 3000, 0.05), 2, 0.08) },
  zap: { volume: 0.4, layers: [createSweep(700, 1700, 0.25, { vibratoDepth: 0.3 })] },
} satisfies Record<string, Effect>;

export type EffectName = keyof typeof EFFECTS;

export function synthesizeEffect(name: EffectName, sampleRate: number): Float32Array {
  const { layers, volume } = EFFECTS[name];
  return synthesizeLayers(layers, sampleRate, volume);
}
