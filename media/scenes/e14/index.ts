import type { Scene } from '../../../scripts/video';
import { PRINCIPLE, RESULT } from './conclusion';
import { MATERIALS, PREDICTION, SAFETY } from './introduction';
import { BAGGING, UNWRAPPING, WAITING, WRAPPING } from './steps';

export const SCENE: Scene = {
  kind: 'experiment',
  music: 'dreamy',
  chapters: [
    SAFETY,
    MATERIALS,
    PREDICTION,
    BAGGING,
    WRAPPING,
    WAITING,
    UNWRAPPING,
    RESULT,
    PRINCIPLE,
  ],
};
