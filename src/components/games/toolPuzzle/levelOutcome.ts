import type { TFunction } from 'i18next';
import { findLastWorkingTool } from '../../../domain/toolPuzzle/replay';
import { getPuzzleScore, type PuzzleSession } from '../../../domain/toolPuzzle/session';
import type { LevelOutcome } from '../shared/LevelResult';

/** Returns null until a run has ended, and again once the child returns to the cards. */
export function getLevelOutcome(session: PuzzleSession, t: TFunction): LevelOutcome | null {
  const { phase, placements, lastRun } = session;
  if (!lastRun || phase === 'building' || phase === 'running') {
    return null;
  }
  if (lastRun.outcome !== 'bell') {
    const reason = placements.length === 0 ? 'noCards' : lastRun.outcome;
    return { isCleared: false, message: t(`toolPuzzle.failures.${reason}`) };
  }
  // A ramp is the only tool that gives the ball no energy.
  const tool = findLastWorkingTool(lastRun.frames) ?? 'ramp';
  return {
    isCleared: true,
    score: getPuzzleScore(session),
    message: t(`toolPuzzle.lessons.${tool}`),
  };
}
