import type { ComponentType } from 'react';
import type { RouteName, ScreenProps } from './routes';

type ScreenLoaders = { [Name in RouteName]: () => ComponentType<ScreenProps<Name>> };

/** A screen's modules are evaluated when it first opens, which keeps them out of the launch. */
export const SCREEN_LOADERS: ScreenLoaders = {
  Home: () => require('../components/home/HomeScreen').HomeScreen,
  Lab: () => require('../components/labs/LabScreen').LabScreen,
  Experiments: () => require('../components/experiments/ExperimentsScreen').ExperimentsScreen,
  Experiment: () => require('../components/experiments/ExperimentScreen').ExperimentScreen,
  Parent: () => require('../components/parent/ParentScreen').ParentScreen,
  Learn: () => require('../components/learn/LearnScreen').LearnScreen,
  Topic: () => require('../components/learn/TopicScreen').TopicScreen,
  LessonChapter: () => require('../components/learn/LessonChapterScreen').LessonChapterScreen,
  Quiz: () => require('../components/quiz/QuizScreen').QuizScreen,
  QuizResult: () => require('../components/quiz/QuizResultScreen').QuizResultScreen,
  Review: () => require('../components/quiz/ReviewScreen').ReviewScreen,
  Games: () => require('../components/games/hub/GamesScreen').GamesScreen,
  LevelMap: () => require('../components/games/hub/LevelMapScreen').LevelMapScreen,
  QuizGame: () => require('../components/games/quizGame/QuizGameScreen').QuizGameScreen,
  Download: () => require('../components/packs/DownloadScreen').DownloadScreen,
  Glossary: () => require('../components/glossary/GlossaryScreen').GlossaryScreen,
  GlossaryEntry: () => require('../components/glossary/GlossaryEntryScreen').GlossaryEntryScreen,
  Favourites: () => require('../components/favourites/FavouritesScreen').FavouritesScreen,
  ToolPuzzle: () => require('../components/games/toolPuzzle/ToolPuzzleScreen').ToolPuzzleScreen,
  CandyToss: () => require('../components/games/candyToss/CandyTossScreen').CandyTossScreen,
  Balloon: () => require('../components/games/balloon/BalloonScreen').BalloonScreen,
};
