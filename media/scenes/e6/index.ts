import { type Scene } from '../../../scripts/video';
import { MATERIALS, PREDICTION, SAFETY } from './briefing';
import { PRINCIPLE } from './principle';
import { FIRST_PULL, ONE_TURN, RESULT, THREE_TURNS } from './pulling';

export const SCENE: Scene = {
  kind: 'experiment',
  music: 'busy',
  chapters: [SAFETY, MATERIALS, PREDICTION, ONE_TURN, FIRST_PULL, THREE_TURNS, RESULT, PRINCIPLE],
};
