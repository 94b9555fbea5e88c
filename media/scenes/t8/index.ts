import type { Scene } from '../../../scripts/video';
import { SAVING_AT_HOME } from './homes';
import { ENDLESS_MILL } from './mill';
import { ROLLING_TO_A_STOP } from './rolling';
import { FINDING_THE_BLOCKS } from './search';
import { ENERGY_SOURCES } from './sources';
import { SUMMARY } from './summary';

export const SCENE: Scene = {
  kind: 'lesson',
  music: 'gentle',
  chapters: [
    ROLLING_TO_A_STOP,
    FINDING_THE_BLOCKS,
    ENDLESS_MILL,
    ENERGY_SOURCES,
    SAVING_AT_HOME,
    SUMMARY,
  ],
};
