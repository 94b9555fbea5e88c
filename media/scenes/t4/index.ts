import type { Scene } from '../../../scripts/video';
import { COMPARING_WORK } from './comparison';
import { GEOJUNGGI } from './geojunggi';
import { LIFTING_STRAIGHT } from './lifting';
import { FIXED_PULLEY, MOVABLE_PULLEY } from './pulleys';
import { RAMPS } from './ramps';

export const SCENE: Scene = {
  kind: 'lesson',
  music: 'breezy',
  chapters: [LIFTING_STRAIGHT, RAMPS, FIXED_PULLEY, MOVABLE_PULLEY, COMPARING_WORK, GEOJUNGGI],
};
