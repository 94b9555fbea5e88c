import { type Scene } from '../../../scripts/video';
import { MATERIALS, PREDICTION, SAFETY } from './briefing';
import { GRIPPING, HOOKING, PRESSING_THE_MIDDLE, RESULT } from './opening';
import { PRINCIPLE } from './principle';

export const SCENE: Scene = {
  kind: 'experiment',
  music: 'curious',
  chapters: [
    SAFETY,
    MATERIALS,
    PREDICTION,
    GRIPPING,
    HOOKING,
    PRESSING_THE_MIDDLE,
    RESULT,
    PRINCIPLE,
  ],
};
