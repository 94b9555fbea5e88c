import { type Scene } from '../../../scripts/video';
import { MATERIALS, PREDICTION, SAFETY } from './briefing';
import { RESULT } from './launch';
import { LOADING } from './loading';
import { MISFIRE } from './misfire';
import { PRINCIPLE } from './principle';
import { STANDING_UP } from './standingUp';

export const SCENE: Scene = {
  kind: 'experiment',
  music: 'breezy',
  chapters: [SAFETY, MATERIALS, PREDICTION, LOADING, STANDING_UP, MISFIRE, RESULT, PRINCIPLE],
};
