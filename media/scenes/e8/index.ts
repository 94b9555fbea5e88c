import type { Scene } from '../../../scripts/video';
import { PRINCIPLE, RESULT } from './conclusion';
import { MATERIALS, PREDICTION, SAFETY } from './introduction';
import { POURING } from './pouring';
import { MEASURING, WAITING, WRAPPING } from './steps';

export const SCENE: Scene = {
  kind: 'experiment',
  music: 'sunny',
  chapters: [
    SAFETY,
    MATERIALS,
    PREDICTION,
    WRAPPING,
    POURING,
    MEASURING,
    WAITING,
    RESULT,
    PRINCIPLE,
  ],
};
