import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { LevelGame, QuizType } from '../types/content';

export type RouteParams = {
  Home: undefined;
  Download: { highlightedPackId?: string } | undefined;
  Learn: undefined;
  Topic: { topicId: string };
  LessonChapter: { topicId: string; chapterIndex: number };
  Quiz: { topicId: string; type: QuizType };
  QuizResult: { topicId: string; type: QuizType; outcomes: boolean[] };
  Review: undefined;
  Lab: { topicId: string };
  Experiments: { topicId?: string } | undefined;
  Experiment: { experimentId: string };
  Glossary: undefined;
  GlossaryEntry: { entryId: string };
  Favourites: undefined;
  Games: undefined;
  LevelMap: { game: LevelGame };
  ToolPuzzle: { levelIndex: number };
  CandyToss: { levelIndex: number };
  Balloon: { levelIndex: number };
  QuizGame: undefined;
  Parent: undefined;
};

export type RouteName = keyof RouteParams;
export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RouteParams, Name>;
export type AppNavigation = NativeStackNavigationProp<RouteParams>;
