import type { Game } from '../types/content';
import type { GameProgress } from '../types/records';

/** Level scores from the best to the worst; they show as three, two and one stars. */
export const LEVEL_SCORES = [100, 80, 60] as const;

const QUIZ_ROUND_CLEAR_COUNT = 5;

/** Returns the stored record, or that of an unplayed game. */
export function getGameProgress(records: readonly GameProgress[], game: Game): GameProgress {
  return (
    records.find(record => record.game === game) ?? {
      game,
      levelsCleared: 0,
      bestScore: 0,
      lastLevel: 0,
      levelBestScores: [],
    }
  );
}

/** Returns the score of a cleared level; a penalty is a miss, a lost life or an extra card. */
export function getLevelScore(penaltyCount: number): number {
  return LEVEL_SCORES[Math.max(0, Math.min(penaltyCount, LEVEL_SCORES.length - 1))]!;
}

export function canPlayLevel({ levelsCleared }: GameProgress, levelIndex: number): boolean {
  return levelIndex <= levelsCleared + 1;
}

export function applyLevelScore(
  progress: GameProgress,
  levelIndex: number,
  score: number,
): GameProgress {
  if (!canPlayLevel(progress, levelIndex)) {
    return progress;
  }
  const levelBestScores = [...progress.levelBestScores];
  levelBestScores[levelIndex - 1] = Math.max(levelBestScores[levelIndex - 1] ?? 0, score);
  return {
    ...progress,
    levelsCleared: Math.max(progress.levelsCleared, levelIndex),
    bestScore: levelBestScores.reduce((sum, levelScore) => sum + levelScore, 0),
    lastLevel: levelIndex,
    levelBestScores,
  };
}

export function applyQuizRound(
  progress: GameProgress,
  correctCount: number,
  points: number,
): GameProgress {
  return {
    ...progress,
    levelsCleared: progress.levelsCleared + (correctCount >= QUIZ_ROUND_CLEAR_COUNT ? 1 : 0),
    bestScore: Math.max(progress.bestScore, points),
  };
}
