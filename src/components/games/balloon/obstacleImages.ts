import type { ObstacleKind } from '../../../domain/balloon/types';
import type { ImageName } from '../../../types/content';

export const OBSTACLE_IMAGES: Record<ObstacleKind, ImageName> = {
  storm: 'props/storm',
  bird: 'props/bird',
  kite: 'games/balloon/kite',
  lantern: 'games/balloon/lantern',
  tree: 'games/balloon/tree',
  crag: 'games/balloon/crag',
  mill: 'games/balloon/mill',
  sails: 'games/balloon/sails',
};
