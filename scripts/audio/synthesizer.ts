const ATTACK_SEC = 0.004;
const RELEASE_SEC = 0.02;
const VIBRATO_HZ = 15;
const PEAK_AMPLITUDE = 0.7;

/** One voice of an effect. Its frequency glides exponentially from `fromHz` to `toHz`. */
export interface Layer {
  /** For `noise`, the frequency is the cutoff of a low-pass filter. */
  source: 'sine' | 'chime' | 'noise';
  /** `strike` decays exponentially; `swell` rises and falls. */
  envelope: 'strike' | 'swell';
  startSec: number;
  durationSec: number;
  fromHz: number;
  toHz: number;
  gain: number;
  /** Frequency deviation as a fraction of the frequency. */
  vibratoDepth?: number;
}

/** Returns a deterministic generator of numbers from 0 up to, but excluding, 1. */
export function createSeededRandom(seed: number): () => number {
  let state = seed >>> 0;
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
}

function computeEnvelope({ envelope, durationSec }: Layer, timeSec: number): number {
  const progress = timeSec / durationSec;
  const shape = envelope === 'swell' ? Math.sin(Math.PI * progress) : Math.exp(-5 * progress);
  return shape * Math.min(1, timeSec / ATTACK_SEC, (durationSec - timeSec) / RELEASE_SEC);
}

/** Returns a function that produces the next sample at the given frequency. */
function createOscillator(source: Layer['source'], sampleRate: number): (hz: number) => number {
  const getRandom = createSeededRandom(1);
  let phase = 0;
  let firstStage = 0;
  let secondStage = 0;
  return hz => {
    const phaseStep = (2 * Math.PI * hz) / sampleRate;
    if (source === 'noise') {
      const smoothing = 1 - Math.exp(-phaseStep);
      firstStage += smoothing * (2 * getRandom() - 1 - firstStage);
      secondStage += smoothing * (firstStage - secondStage);
      return secondStage / Math.sqrt(smoothing);
    }
    phase += phaseStep;
    const overtones = 0.3 * Math.sin(2 * phase) + 0.08 * Math.sin(4 * phase);
    return Math.sin(phase) + (source === 'chime' ? overtones : 0);
  };
}

/** Renders `layers` as mono samples whose peak is `volume` times the standard effect peak. */
export function synthesizeLayers(
  layers: readonly Layer[],
  sampleRate: number,
  volume: number,
): Float32Array {
  const endSec = Math.max(...layers.map(layer => layer.startSec + layer.durationSec));
  const samples = new Float32Array(Math.ceil(endSec * sampleRate));
  for (const layer of layers) {
    const getSample = createOscillator(layer.source, sampleRate);
    const offset = Math.floor(layer.startSec * sampleRate);
    for (let index = 0; index < Math.floor(layer.durationSec * sampleRate); index++) {
      const timeSec = index / sampleRate;
      const glideHz = layer.fromHz * (layer.toHz / layer.fromHz) ** (timeSec / layer.durationSec);
      const vibrato = (layer.vibratoDepth ?? 0) * Math.sin(2 * Math.PI * VIBRATO_HZ * timeSec);
      const amplitude = layer.gain * computeEnvelope(layer, timeSec);
      samples[offset + index]! += amplitude * getSample(glideHz * (1 + vibrato));
    }
  }
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  return samples.map(sample => (sample * volume * PEAK_AMPLITUDE) / peak);
}
