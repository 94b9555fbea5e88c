import shuffle from 'lodash-es/shuffle';
import { getQuizQuestion, QUIZ_QUESTIONS } from '../../src/content/quizQuestions';
import {
  applyAnswerOutcome,
  findMostMissedIdea,
  getReviewQuestionIds,
} from '../../src/domain/missedQuestions';
import { drawGameQuestions, drawTopicQuestions } from '../../src/domain/quizDraw';
import { getAnswerPoints } from '../../src/domain/quizGameRules';
import {
  createQuizSession,
  isCorrectAnswer,
  reduceQuizSession,
  splitSyllables,
  type QuizAction,
} from '../../src/domain/quizSession';

const QUESTION = getQuizQuestion('t1-ox-1');

describe('drawing', () => {
  test('a topic quiz has five distinct questions of its topic and type', () => {
    const questions = drawTopicQuestions(QUIZ_QUESTIONS, { topicId: 't3', type: 'word' }, shuffle);

    expect(new Set(questions).size).toBe(5);
    expect(questions.filter(({ topicId, type }) => topicId !== 't3' || type !== 'word')).toEqual(
      [],
    );
  });

  test('the quiz game has seven O/X and three short word questions', () => {
    const questions = drawGameQuestions(QUIZ_QUESTIONS, shuffle);

    expect(questions.filter(({ type }) => type === 'ox')).toHaveLength(7);
    expect(
      questions.filter(({ type, answer }) => type === 'word' && splitSyllables(answer).length <= 4),
    ).toHaveLength(3);
  });

  test('the quiz game covers every topic without a repeat', () => {
    const questions = drawGameQuestions(QUIZ_QUESTIONS, shuffle);

    expect(new Set(questions).size).toBe(10);
    expect(new Set(questions.map(({ topicId }) => topicId)).size).toBe(8);
  });
});

describe('a session', () => {
  const runActions = (...actions: QuizAction[]) =>
    actions.reduce(reduceQuizSession, createQuizSession(QUIZ_QUESTIONS.slice(0, 3)));
  const answerFirst: QuizAction = { type: 'answer', questionIndex: 0, answer: 'O' };
  const advanceFirst: QuizAction = { type: 'advance', questionIndex: 0 };

  test('keeps the first answer of a double tap', () => {
    expect(runActions(answerFirst, { ...answerFirst, answer: 'X' }).answers).toEqual(['O']);
  });

  test('advances once on a double tap', () => {
    expect(runActions(answerFirst, advanceFirst, advanceFirst).questionIndex).toBe(1);
  });

  test('does not advance past an unanswered question', () => {
    expect(runActions(advanceFirst).questionIndex).toBe(0);
  });
});

describe('answers', () => {
  test('regression 13: a decomposed answer gives one tile for each syllable', () => {
    expect(splitSyllables('에너지'.normalize('NFD'))).toEqual(['에', '너', '지']);
  });

  test('spaces in the expected word are ignored', () => {
    expect(isCorrectAnswer({ ...QUESTION, answer: '운동 에너지' }, '운동에너지')).toBe(true);
  });

  test('a timeout is wrong', () => {
    expect(isCorrectAnswer(QUESTION, null)).toBe(false);
  });

  test.each([
    [true, 12.9, 22],
    [true, 0.4, 10],
    [false, 19, 0],
  ])('correct=%s with %f s left earns %i points', (isCorrect, remainingSec, expected) => {
    expect(getAnswerPoints(isCorrect, remainingSec)).toBe(expected);
  });
});

describe('missed questions', () => {
  const missed = applyAnswerOutcome([], QUESTION.id, false);

  test('a wrong answer enters the review', () => {
    expect(getReviewQuestionIds(missed)).toEqual([QUESTION.id]);
  });

  test('a correct answer leaves the review and keeps its miss count', () => {
    expect(applyAnswerOutcome(missed, QUESTION.id, true)).toEqual([
      { questionId: QUESTION.id, missCount: 1, needsReview: false },
    ]);
  });

  test('the most missed idea sums the questions of one chapter', () => {
    const questions = [
      ['a', 0],
      ['b', 1],
      ['c', 1],
    ].map(([id, chapterIndex]) => ({
      ...QUESTION,
      id: String(id),
      chapterIndex: Number(chapterIndex),
    }));
    const records = Object.entries({ a: 3, b: 2, c: 2 }).map(([questionId, missCount]) => ({
      questionId,
      missCount,
      needsReview: true,
    }));

    expect(findMostMissedIdea(records, questions)).toEqual({
      topicId: 't1',
      chapterIndex: 1,
      missCount: 4,
    });
  });

  test('there is no most missed idea without a miss', () => {
    expect(findMostMissedIdea([], QUIZ_QUESTIONS)).toBeNull();
  });
});
