import type { Scene } from '../../../scripts/video';
import { PRINCIPLE, RESULT } from './conclusion';
import { MATERIALS, PREDICTION, SAFETY } from './introduction';
import { PREPARING } from './preparing';
import { GENTLE_RAMP, STEEP_RAMP, STRAIGHT_UP } from './steps';

export const SCENE: Scene = {
  kind: 'experiment',
  music: 'busy',
  chapters: [
    SAFETY,
    MATERIALS,
    PREDICTION,
    PREPARING,
    STRAIGHT_UP,
    STEEP_RAMP,
    GENTLE_RAMP,
    RESULT,
    PRINCIPLE,
  ],
};
