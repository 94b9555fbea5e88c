import { type Scene } from '../../../scripts/video';
import { HEATING_THE_BALLOON } from './balloon';
import { LIGHT_AND_ELECTRICITY } from './lightAndElectricity';
import { MOTION_AND_SOUND } from './motionAndSound';
import { WHAT_ENERGY_IS } from './dominoes';
import { STORED_ENERGY } from './storedEnergy';
import { SUMMARY } from './summary';

export const SCENE: Scene = {
  kind: 'lesson',
  music: 'playful',
  rateFactor: 30,
  chapters: [
    WHAT_ENERGY_IS,
    MOTION_AND_SOUND,
    LIGHT_AND_ELECTRICITY,
    HEATING_THE_BALLOON,
    STORED_ENERGY,
    SUMMARY,
  ],
};
