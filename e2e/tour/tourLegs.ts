import { tourGames } from './gameLegs';
import { tourExperiments, tourLabs, tourLessons, tourQuizzes } from './learningLegs';
import { tourDownloadFaults, tourGlossary, tourParentSettings } from './referenceLegs';
import type { TourLeg } from './tourContext';

/** Together these reach every screen and state. Each starts from a fresh install. */
export const TOUR_LEGS: Record<string, TourLeg> = {
  lessons: tourLessons,
  quizzes: tourQuizzes,
  experiments: tourExperiments,
  labs: tourLabs,
  games: tourGames,
  glossary: tourGlossary,
  parent: tourParentSettings,
  downloads: tourDownloadFaults,
};
