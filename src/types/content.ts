// Records that ship inside the app as JSON. src/content/schemas.ts validates them in tests.
import type { IMAGE_LOADERS } from '../../assets/images';

/** The name of a bundled picture, such as `props/crate`. */
export type ImageName = keyof typeof IMAGE_LOADERS;

export type TintName = 'yellow' | 'mint' | 'violet' | 'pink' | 'sky';

export interface Topic {
  id: string;
  order: number;
  title: string;
  /** At most seven characters, for filter chips and cards. */
  shortTitle: string;
  /** The file name inside the pack. */
  animationAsset: string;
  packId: string;
  image: ImageName;
  tint: TintName;
  /** The lesson in one sentence. */
  takeaway: string;
  /** Formulas and units for ages 10-12, one paragraph each. */
  advancedNotes: string[];
  /** For each chapter of the lesson: its idea, and a question that a parent can ask about it. */
  ideas: { title: string; parentQuestion: string }[];
}

export type QuizType = 'ox' | 'word';

export interface QuizQuestion {
  id: string;
  topicId: string;
  type: QuizType;
  prompt: string;
  /** `O`, `X`, or a word whose spaces are not tiles. */
  answer: string;
  explanation: string;
  image: ImageName;
  /** The zero-based lesson chapter that teaches the answer. */
  chapterIndex: number;
  /** Extra tiles of a word question, one syllable each. */
  distractors?: string[];
}

export type AdultRole = 'none' | 'required' | 'performs';

export interface Experiment {
  id: string;
  order: number;
  title: string;
  topicId: string;
  /** The file name inside the topic's pack. */
  videoAsset: string;
  /** The file name inside the topic's pack. */
  thumbnail: string;
  /** The bundled illustration. */
  image: ImageName;
  adultRole: AdultRole;
  /** One rule per line. */
  safetyNote: string;
  prediction: {
    question: string;
    /** `response` is shown in the result chapter to a child who picked that choice. */
    choices: { label: string; response: string }[];
    correctChoiceIndex: number;
  };
  summary: { materials: string[]; steps: string[]; principle: string };
}

export type Speaker = 'degul' | 'jjirit' | 'owl' | 'adult';

export interface VideoCue {
  startSec: number;
  endSec: number;
  speaker: Speaker;
  text: string;
}

/** The timing of one video. Its id is the id of its topic or experiment. */
export interface VideoTimeline {
  id: string;
  durationSec: number;
  chapters: { title: string; startSec: number }[];
  cues: VideoCue[];
  /** The start of the pause that follows the prediction question. */
  predictionSec: number;
}

export type GlossaryKind = 'term' | 'scientist' | 'story';

export interface GlossaryEntry {
  id: string;
  kind: GlossaryKind;
  title: string;
  /** Shown under the title in lists; a scientist's second line holds the dates. */
  subtitle: string;
  /** A term's definition, or a tale whose paragraphs are separated by a blank line. */
  body: string;
  example?: string;
  advancedNote?: string;
  /** The owl's closing remark on a tale. */
  takeaway?: string;
  image: ImageName;
  topicId: string;
  relatedIds: string[];
  aliases: string[];
}

export type LevelGame = 'tools' | 'toss' | 'balloon';
export type Game = LevelGame | 'quiz';

export interface GameLevel<Config> {
  id: string;
  game: LevelGame;
  /** One-based. */
  index: number;
  title: string;
  config: Config;
}
