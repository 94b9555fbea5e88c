import type { PuzzleLevel } from '../../domain/toolPuzzle/types';
import levels from './toolPuzzle.json';

export const TOOL_PUZZLE_LEVELS = levels as PuzzleLevel[];

export function getToolPuzzleLevel(levelIndex: number): PuzzleLevel {
  const level = TOOL_PUZZLE_LEVELS[levelIndex - 1];
  if (!level) {
    throw new RangeError(`No such tool puzzle level: levelIndex=${levelIndex}`);
  }
  return level;
}
