import { getQuizQuestion, QUIZ_QUESTIONS } from '../../src/content/quizQuestions';
import { quizQuestionSchema } from '../../src/content/schemas';
import { TOPICS } from '../../src/content/topics';
import type { QuizQuestion, Topic } from '../../src/types/content';
import {
  findDuplicates,
  findInvalidIds,
  findSchemaErrors,
  getHangulSyllables,
  hasBundledImage,
} from '../../test/content/contentRules';

const OX_QUESTIONS = QUIZ_QUESTIONS.filter(question => question.type === 'ox');
const WORD_QUESTIONS = QUIZ_QUESTIONS.filter(question => question.type === 'word');

const NEGATION_PATTERN = /않|없|못|아니|(^| )안 /;

// Other words that a child could defend as an answer. The tiles must not spell them.
const SYNONYMS_BY_ANSWER: Record<string, string[]> = {
  거리: ['길이'],
  거중기: ['기중기', '녹로'],
  기준면: ['기준점', '기준선', '바닥'],
  단열: ['보온'],
  마찰: ['마찰력', '저항'],
  무게: ['질량', '중력'],
  빗면: ['경사면', '비탈'],
  속력: ['속도', '빠르기'],
  수평: ['균형', '평형'],
  아래: ['밑'],
  영: ['공'],
  용수철: ['스프링'],
  절약: ['절전'],
  지레: ['지렛대'],
  태양: ['해'],
};

function countQuestions(questions: QuizQuestion[], topic: Topic): number {
  return questions.filter(question => question.topicId === topic.id).length;
}

function getTiles(question: QuizQuestion): string[] {
  return [...getHangulSyllables(question.answer), ...(question.distractors ?? [])];
}

function canSpellWord(tiles: string[], word: string): boolean {
  const syllables = getHangulSyllables(word);
  return syllables.every(syllable => {
    const isSameSyllable = (candidate: string) => candidate === syllable;
    return tiles.filter(isSameSyllable).length >= syllables.filter(isSameSyllable).length;
  });
}

describe('QUIZ_QUESTIONS', () => {
  test('matches the schema', () => {
    expect(findSchemaErrors(QUIZ_QUESTIONS, quizQuestionSchema)).toEqual([]);
  });

  test('has unique ids', () => {
    expect(findDuplicates(QUIZ_QUESTIONS.map(question => question.id))).toEqual([]);
  });

  test('has unique prompts', () => {
    expect(findDuplicates(QUIZ_QUESTIONS.map(question => question.prompt))).toEqual([]);
  });

  test('references existing topics', () => {
    expect(
      findInvalidIds(QUIZ_QUESTIONS, ({ topicId }) => TOPICS.some(topic => topic.id === topicId)),
    ).toEqual([]);
  });

  test('references bundled images', () => {
    expect(findInvalidIds(QUIZ_QUESTIONS, hasBundledImage)).toEqual([]);
  });
});

describe('O/X questions', () => {
  test('number at least 14 per topic', () => {
    expect(findInvalidIds(TOPICS, topic => countQuestions(OX_QUESTIONS, topic) >= 14)).toEqual([]);
  });

  test('have as many true as false statements per topic', () => {
    const trueQuestions = OX_QUESTIONS.filter(question => question.answer === 'O');
    const falseQuestions = OX_QUESTIONS.filter(question => question.answer === 'X');
    expect(
      findInvalidIds(
        TOPICS,
        topic => countQuestions(trueQuestions, topic) === countQuestions(falseQuestions, topic),
      ),
    ).toEqual([]);
  });

  test('contain no negation', () => {
    expect(findInvalidIds(OX_QUESTIONS, ({ prompt }) => !NEGATION_PATTERN.test(prompt))).toEqual(
      [],
    );
  });
});

describe('word questions', () => {
  test('number at least 10 per topic', () => {
    expect(findInvalidIds(TOPICS, topic => countQuestions(WORD_QUESTIONS, topic) >= 10)).toEqual(
      [],
    );
  });

  test('include at least four per topic that are short enough for the quiz game', () => {
    const shortQuestions = WORD_QUESTIONS.filter(
      ({ answer }) => getHangulSyllables(answer).length <= 4,
    );
    expect(findInvalidIds(TOPICS, topic => countQuestions(shortQuestions, topic) >= 4)).toEqual([]);
  });

  test('have distinct answers within a topic', () => {
    const keys = WORD_QUESTIONS.map(({ topicId, answer }) => `${topicId} ${answer}`);
    expect(findDuplicates(keys)).toEqual([]);
  });

  test('do not contain the answer in the prompt', () => {
    expect(
      findInvalidIds(
        WORD_QUESTIONS,
        ({ prompt, answer }) => !prompt.replaceAll(' ', '').includes(answer.replaceAll(' ', '')),
      ),
    ).toEqual([]);
  });

  test('have at most 10 tiles', () => {
    expect(findInvalidIds(WORD_QUESTIONS, question => getTiles(question).length <= 10)).toEqual([]);
  });

  test('have tiles that spell the answer', () => {
    expect(
      findInvalidIds(WORD_QUESTIONS, question => canSpellWord(getTiles(question), question.answer)),
    ).toEqual([]);
  });

  test('have no distractor that repeats another tile', () => {
    expect(
      findInvalidIds(WORD_QUESTIONS, question =>
        findDuplicates(getTiles(question)).every(tile => !question.distractors?.includes(tile)),
      ),
    ).toEqual([]);
  });

  test('have tiles that spell no synonym of the answer', () => {
    expect(
      findInvalidIds(WORD_QUESTIONS, question => {
        const synonyms = SYNONYMS_BY_ANSWER[question.answer] ?? [];
        return synonyms.every(synonym => !canSpellWord(getTiles(question), synonym));
      }),
    ).toEqual([]);
  });
});

describe('getQuizQuestion', () => {
  test('returns the question with the given id', () => {
    expect(getQuizQuestion('t3-word-1').answer).toBe('지레');
  });

  test('throws on an unknown id', () => {
    expect(() => getQuizQuestion('t99-ox-1')).toThrow('Unknown question id: t99-ox-1');
  });
});
