import type { Scene } from '../../../scripts/video';
import { MATERIALS, PREDICTION, SAFETY } from './introduction';
import { PRINCIPLE } from './principle';
import { RESULT } from './result';
import { HEAVY_LIFT, HIGH_LIFT, MARKING, UNIT_LIFT } from './steps';

export const SCENE: Scene = {
  kind: 'experiment',
  music: 'busy',
  chapters: [
    SAFETY,
    MATERIALS,
    PREDICTION,
    MARKING,
    UNIT_LIFT,
    HEAVY_LIFT,
    HIGH_LIFT,
    RESULT,
    PRINCIPLE,
  ],
};
