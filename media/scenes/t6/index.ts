import { type Scene } from '../../../scripts/video';
import { DOUBLING_THE_SPEED, ROLLING_A_HEAVY_BALL, ROLLING_SLOWLY } from './rolling';
import { LIFTING_TO_BRANCHES } from './branches';
import { SQUEEZING_THE_SPRING } from './spring';
import { SUMMARY } from './summary';

export const SCENE: Scene = {
  kind: 'lesson',
  music: 'breezy',
  rateFactor: 29,
  chapters: [
    ROLLING_SLOWLY,
    DOUBLING_THE_SPEED,
    ROLLING_A_HEAVY_BALL,
    LIFTING_TO_BRANCHES,
    SQUEEZING_THE_SPRING,
    SUMMARY,
  ],
};
