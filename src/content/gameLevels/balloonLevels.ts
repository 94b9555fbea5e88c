import type { BalloonConfig } from '../../domain/balloon/types';
import type { GameLevel } from '../../types/content';
import levels from './balloon.json';

export const BALLOON_LEVELS = levels as GameLevel<BalloonConfig>[];

export function getBalloonLevel(levelIndex: number): GameLevel<BalloonConfig> {
  const level = BALLOON_LEVELS[levelIndex - 1];
  if (!level) {
    throw new RangeError(`No such balloon level: levelIndex=${levelIndex}`);
  }
  return level;
}
