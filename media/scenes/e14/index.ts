import type { Scene } from '../../../scripts/video';
import { MATERIALS, PREDICTION, SAFETY } from './introduction';
import { PRINCIPLE } from './principle';
import { RESULT } from './result';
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
