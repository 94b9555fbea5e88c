import type { Scene } from '../../../scripts/video';
import { RACE } from './race';
import { BOTH_DOUBLED, DOUBLE_DISTANCE, DOUBLE_FORCE, ONE_BLOCK } from './shelves';
import { SUMMARY } from './summary';

export const SCENE: Scene = {
  kind: 'lesson',
  music: 'breezy',
  chapters: [ONE_BLOCK, DOUBLE_FORCE, DOUBLE_DISTANCE, BOTH_DOUBLED, RACE, SUMMARY],
};
