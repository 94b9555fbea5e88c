import { type Scene } from '../../../scripts/video';
import { BUILDING_THE_SLIDE } from './building';
import { PRINCIPLE, RESULT } from './findings';
import { MATERIALS, PREDICTION, SAFETY } from './introduction';
import { ROLLING_THE_MARBLE } from './rolling';

export const SCENE: Scene = {
  kind: 'experiment',
  music: 'curious',
  chapters: [
    SAFETY,
    MATERIALS,
    PREDICTION,
    BUILDING_THE_SLIDE,
    ROLLING_THE_MARBLE,
    RESULT,
    PRINCIPLE,
  ],
};
