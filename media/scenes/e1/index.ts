import type { Scene } from '../../../scripts/video';
import { PRINCIPLE, RESULT } from './conclusion';
import { MATERIALS, PREDICTION, SAFETY } from './introduction';
import { BOX_HOLD, BOX_PUSH, SETTING_UP, WALL_PUSH } from './steps';

export const SCENE: Scene = {
  kind: 'experiment',
  music: 'playful',
  chapters: [
    SAFETY,
    MATERIALS,
    PREDICTION,
    WALL_PUSH,
    SETTING_UP,
    BOX_PUSH,
    BOX_HOLD,
    RESULT,
    PRINCIPLE,
  ],
};
