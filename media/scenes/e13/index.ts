import type { Scene } from '../../../scripts/video';
import { MATERIALS, PREDICTION, SAFETY } from './introduction';
import { PRINCIPLE, RESULT } from './result';
import { FILLING, MEASURING, SEALING, SHAKING } from './steps';

export const SCENE: Scene = {
  kind: 'experiment',
  music: 'playful',
  chapters: [
    SAFETY,
    MATERIALS,
    PREDICTION,
    FILLING,
    MEASURING,
    SEALING,
    SHAKING,
    RESULT,
    PRINCIPLE,
  ],
};
