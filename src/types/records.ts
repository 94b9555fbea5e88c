// Records that the app stores on the device. src/store/documentSchemas.ts validates them on load.
import type { Game, QuizType } from './content';

export interface TopicProgress {
  topicId: string;
  animationWatched: boolean;
  oxBest: number;
  wordBest: number;
  stars: number;
  updatedAt: string;
  lastPositionSec: number;
}

export interface ExperimentView {
  experimentId: string;
  watched: boolean;
  lastPositionSec: number;
  safetyNoteSeen: boolean;
  checkedMaterialIndices: number[];
  predictedChoiceIndex: number | null;
  triedAtHome: boolean;
}

export type FavouriteTargetType = 'experiment' | 'glossary';

export interface Favourite {
  id: string;
  targetType: FavouriteTargetType;
  targetId: string;
  createdAt: string;
}

export interface QuizAttempt {
  id: string;
  topicId: string | null;
  type: QuizType | 'game';
  correct: number;
  total: number;
  score: number;
  createdAt: string;
}

export interface GameProgress {
  game: Game;
  levelsCleared: number;
  bestScore: number;
  lastLevel: number;
  /** The best score of each cleared level, starting with level 1. */
  levelBestScores: number[];
}

export interface LabProgress {
  topicId: string;
  completedChallengeIds: string[];
}

export interface MissedQuestion {
  questionId: string;
  missCount: number;
  /** True from a wrong answer until the next correct one. */
  needsReview: boolean;
}

export interface Settings {
  soundOn: boolean;
  hapticsOn: boolean;
  captionsOn: boolean;
  readAloudOn: boolean;
}

export type PackStatus = 'absent' | 'downloading' | 'ready' | 'failed';

export interface ContentPack {
  id: string;
  title: string;
  version: number;
  sizeBytes: number;
  status: PackStatus;
  progress: number;
  /** Relative to the document directory, whose absolute path changes on an iOS update. */
  localPath: string | null;
  checksum: string;
}

/** Each property is one stored JSON document. */
export interface Documents {
  topicProgress: TopicProgress[];
  experimentViews: ExperimentView[];
  favourites: Favourite[];
  quizAttempts: QuizAttempt[];
  gameProgress: GameProgress[];
  labProgress: LabProgress[];
  missedQuestions: MissedQuestion[];
  /** The ids of the first-time demonstrations that the child has seen. */
  seenDemonstrations: string[];
  settings: Settings;
  contentPacks: ContentPack[];
}

export type DocumentName = keyof Documents;
