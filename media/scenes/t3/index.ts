import type { Scene } from '../../../scripts/video';
import { LIFTING_THE_BOULDER, REPLAY, SUMMARY } from './boulder';
import { THROWING_CANDY } from './candy';
import { BALANCING, TIPPING } from './seesaw';

export const SCENE: Scene = {
  kind: 'lesson',
  music: 'playful',
  chapters: [TIPPING, BALANCING, LIFTING_THE_BOULDER, REPLAY, THROWING_CANDY, SUMMARY],
};
