import type { Scene } from '../../../scripts/video';
import { SAVING_AT_HOME } from './homes';
import { ENDLESS_MILL } from './mill';
import { FINDING_THE_BLOCKS, ROLLING_TO_A_STOP } from './rolling';
import { ENERGY_SOURCES } from './sources';
import { SUMMARY } from './summary';

export const SCENE: Scene = {
  kind: 'lesson',
  music: 'gentle',
  rateFactor: 30,
  chapters: [
    ROLLING_TO_A_STOP,
    FINDING_THE_BLOCKS,
    ENDLESS_MILL,
    ENERGY_SOURCES,
    SAVING_AT_HOME,
    SUMMARY,
  ],
};
