import {
  COLORS,
  drawGroup,
  drawStroke,
  ENERGY_COLORS,
  type Frame,
  getProgress,
  getPulse,
  listArcPoints,
  type Point,
} from '../../../scripts/video';

const WAVE_COUNT = 3;
const WAVE_INTERVAL_SEC = 0.09;
const START_RADIUS = 90;
const HALF_ANGLE = 0.5;

/** (`x`, `y`) is the vibrating surface. */
export interface SoundWavesOptions extends Point {
  atSec: number;
  angle: number;
  distance: number;
  travelSec: number;
  /** 0 to 1. */
  loudness?: number;
}

/** Draws the wavefronts of one strike, which spread at a constant speed and fade. */
export function drawSoundWaves(frame: Frame, options: SoundWavesOptions): void {
  const { x, y, atSec, angle, distance, travelSec, loudness = 1 } = options;
  for (let index = 0; index < WAVE_COUNT; index++) {
    const startSec = atSec + index * WAVE_INTERVAL_SEC;
    const progress = getProgress(frame.timeSec, startSec, travelSec, 'linear');
    const radius = START_RADIUS + distance * progress;
    const points = listArcPoints({ x: -START_RADIUS, y: 0 }, radius, -HALF_ANGLE, HALF_ANGLE);
    const opacity = 2 * getPulse(progress, 0, 1);
    drawGroup(frame, { x, y, rotation: angle, opacity }, () => {
      drawStroke(frame, { points, color: COLORS.surface, width: 12 * loudness + 6 });
      drawStroke(frame, { points, color: ENERGY_COLORS.sound, width: 12 * loudness });
    });
  }
}
