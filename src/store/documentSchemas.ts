import { z } from 'zod/v3';
import type { DocumentName, Documents } from '../types/records';

const count = z.number().int().safe().nonnegative();
const percentage = z.number().int().gte(0).lte(100);

export const DOCUMENT_SCHEMAS: { [Name in DocumentName]: z.ZodType<Documents[Name]> } = {
  topicProgress: z.array(
    z.object({
      topicId: z.string(),
      animationWatched: z.boolean(),
      oxBest: percentage,
      wordBest: percentage,
      stars: z.number().int().gte(0).lte(3),
      updatedAt: z.string(),
      lastPositionSec: count,
    }),
  ),
  experimentViews: z.array(
    z.object({
      experimentId: z.string(),
      watched: z.boolean(),
      lastPositionSec: count,
      safetyNoteSeen: z.boolean(),
      checkedMaterialIndices: z.array(count),
      predictedChoiceIndex: z.nullable(count),
      triedAtHome: z.boolean(),
    }),
  ),
  favourites: z.array(
    z.object({
      id: z.string(),
      targetType: z.enum(['experiment', 'glossary']),
      targetId: z.string(),
      createdAt: z.string(),
    }),
  ),
  quizAttempts: z.array(
    z.object({
      id: z.string(),
      topicId: z.nullable(z.string()),
      type: z.enum(['ox', 'word', 'game']),
      correct: count,
      total: count,
      score: count,
      createdAt: z.string(),
    }),
  ),
  gameProgress: z.array(
    z.object({
      game: z.enum(['tools', 'toss', 'balloon', 'quiz']),
      levelsCleared: count,
      bestScore: count,
      lastLevel: count,
      levelBestScores: z.array(count),
    }),
  ),
  labProgress: z.array(
    z.object({ topicId: z.string(), completedChallengeIds: z.array(z.string()) }),
  ),
  missedQuestions: z.array(
    z.object({ questionId: z.string(), missCount: count, needsReview: z.boolean() }),
  ),
  seenDemonstrations: z.array(z.string()),
  settings: z.object({
    soundOn: z.boolean(),
    hapticsOn: z.boolean(),
    captionsOn: z.boolean(),
    readAloudOn: z.boolean(),
  }),
  contentPacks: z.array(
    z.object({
      id: z.string(),
      title: z.string(),
      version: count,
      sizeBytes: count,
      status: z.enum(['absent', 'downloading', 'ready', 'failed']),
      progress: z.number().gte(0).lte(1),
      localPath: z.nullable(z.string()),
      checksum: z.string(),
    }),
  ),
};
