import { findPlacement } from './placements';
import type { Placement, PuzzleConfig } from './types';

const FAILURE_COUNT_BEFORE_HINT = 3;

/** From the weakest to the strongest. */
export const HINT_GRADES = ['slots', 'firstTool', 'allTools'] as const;
export type HintGrade = (typeof HINT_GRADES)[number];

export interface Hint {
  grade: HintGrade;
  slotIndices: number[];
  /** The revealed cards that the child has not yet placed as shown. */
  missingPlacements: Placement[];
}

export function canRequestHint(failureCount: number, hintCount: number): boolean {
  return failureCount >= FAILURE_COUNT_BEFORE_HINT && hintCount < HINT_GRADES.length;
}

/** Returns what the board reveals after `hintCount` requests, or null before the first. */
export function getHint(
  { solution }: PuzzleConfig,
  placements: readonly Placement[],
  hintCount: number,
): Hint | null {
  const grade = HINT_GRADES[hintCount - 1];
  if (!grade) {
    return null;
  }
  const revealedCount = { slots: 0, firstTool: 1, allTools: solution.length }[grade];
  return {
    grade,
    slotIndices: solution.map(({ slotIndex }) => slotIndex),
    missingPlacements: solution.slice(0, revealedCount).filter(({ slotIndex, tool, direction }) => {
      const placed = findPlacement(placements, slotIndex);
      return placed?.tool !== tool || placed.direction !== direction;
    }),
  };
}
