import { type Scene } from '../../../scripts/video';
import { MATERIALS, PREDICTION, SAFETY } from './briefing';
import { BANDING, CUTTING } from './crafting';
import { FULL_TRIAL, HALF_TRIAL, RESULT } from './jumping';
import { PRINCIPLE } from './principle';

export const SCENE: Scene = {
  kind: 'experiment',
  music: 'playful',
  chapters: [
    SAFETY,
    MATERIALS,
    PREDICTION,
    CUTTING,
    BANDING,
    HALF_TRIAL,
    FULL_TRIAL,
    RESULT,
    PRINCIPLE,
  ],
};
