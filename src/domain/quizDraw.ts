import type { QuizQuestion, QuizType } from '../types/content';
import { splitSyllables } from './quizSession';

const TOPIC_QUIZ_LENGTH = 5;
const GAME_OX_COUNT = 7;
const GAME_WORD_COUNT = 3;
const GAME_MAX_SYLLABLE_COUNT = 4;

export type Shuffle = <Item>(items: readonly Item[]) => Item[];

export function drawTopicQuestions(
  pool: readonly QuizQuestion[],
  { topicId, type }: { topicId: string; type: QuizType },
  shuffle: Shuffle,
): QuizQuestion[] {
  const candidates = pool.filter(
    question => question.topicId === topicId && question.type === type,
  );
  return shuffle(candidates).slice(0, TOPIC_QUIZ_LENGTH);
}

/** Draws the quiz game's mix, with at least one question from every topic. */
export function drawGameQuestions(pool: readonly QuizQuestion[], shuffle: Shuffle): QuizQuestion[] {
  const candidates = shuffle(pool).filter(
    ({ answer }) => splitSyllables(answer).length <= GAME_MAX_SYLLABLE_COUNT,
  );
  const topicIds = shuffle([...new Set(pool.map(question => question.topicId))]);
  const drawn: QuizQuestion[] = [];
  for (let index = 0; index < GAME_OX_COUNT + GAME_WORD_COUNT; index++) {
    const type = index < GAME_OX_COUNT ? 'ox' : 'word';
    const topicId = topicIds[index % topicIds.length];
    drawn.push(
      candidates.find(question => question.type === type && question.topicId === topicId)!,
    );
  }
  return shuffle(drawn);
}
