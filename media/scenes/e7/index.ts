import { type Scene } from '../../../scripts/video';
import { MATERIALS, PREDICTION, SAFETY } from './introduction';
import { COVERING_THE_BOWL, STRIKING_THE_TRAY } from './steps';
import { PRINCIPLE, RESULT } from './findings';

export const SCENE: Scene = {
  kind: 'experiment',
  music: 'playful',
  chapters: [
    SAFETY,
    MATERIALS,
    PREDICTION,
    COVERING_THE_BOWL,
    STRIKING_THE_TRAY,
    RESULT,
    PRINCIPLE,
  ],
};
