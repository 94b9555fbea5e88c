import type { TossConfig } from '../../domain/candyToss/types';
import type { GameLevel } from '../../types/content';
import levels from './candyToss.json';

export const CANDY_TOSS_LEVELS = levels as GameLevel<TossConfig>[];

export function getCandyTossLevel(levelIndex: number): GameLevel<TossConfig> {
  const level = CANDY_TOSS_LEVELS[levelIndex - 1];
  if (!level) {
    throw new RangeError(`No such candy toss level: levelIndex=${levelIndex}`);
  }
  return level;
}
