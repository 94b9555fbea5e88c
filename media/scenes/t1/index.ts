import type { Scene } from '../../../scripts/video';
import { PUSHING_THE_BOULDER, ZERO_WORK } from './boulder';
import { CARRYING_THE_CRATE } from './carrying';
import { HOMEWORK } from './homework';
import { MOVING_THINGS, SUMMARY } from './moving';

export const SCENE: Scene = {
  kind: 'lesson',
  music: 'sunny',
  chapters: [HOMEWORK, PUSHING_THE_BOULDER, ZERO_WORK, MOVING_THINGS, CARRYING_THE_CRATE, SUMMARY],
};
