import type { Scene } from '../../../scripts/video';
import { MATERIALS, PREDICTION, SAFETY } from './introduction';
import { FILLING, HANGING, RELEASING } from './steps';
import { PRINCIPLE, RESULT } from './swinging';

export const SCENE: Scene = {
  kind: 'experiment',
  music: 'dreamy',
  chapters: [SAFETY, MATERIALS, PREDICTION, FILLING, HANGING, RELEASING, RESULT, PRINCIPLE],
};
