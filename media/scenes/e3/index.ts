import type { Scene } from '../../../scripts/video';
import { PRINCIPLE, RESULT } from './conclusion';
import { MATERIALS, PREDICTION, SAFETY } from './introduction';
import { SETTING_UP, THREE_COINS, TWO_COINS } from './steps';

export const SCENE: Scene = {
  kind: 'experiment',
  music: 'curious',
  chapters: [SAFETY, MATERIALS, PREDICTION, SETTING_UP, TWO_COINS, THREE_COINS, RESULT, PRINCIPLE],
};
