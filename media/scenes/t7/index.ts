import type { Scene } from '../../../scripts/video';
import { CLIMBING } from './climbing';
import { WATER_POWER } from './dam';
import { SUMMARY } from './fan';
import { DESCENDING, WAITING } from './rolling';
import { BACK_TO_THE_SUN } from './sun';

export const SCENE: Scene = {
  kind: 'lesson',
  music: 'breezy',
  chapters: [WAITING, DESCENDING, CLIMBING, WATER_POWER, BACK_TO_THE_SUN, SUMMARY],
};
