import { splitSyllables } from '../src/domain/quizSession';
import type { QuizQuestion } from '../src/types/content';

/** Returns the labels of the buttons that answer `question`, in the order to press them. */
export function getAnswerLabels(question: QuizQuestion, isCorrect: boolean): RegExp[] {
  if (question.type === 'ox') {
    return [(question.answer === 'O') === isCorrect ? /^O, / : /^X, /];
  }
  const syllables = splitSyllables(question.answer);
  if (!isCorrect) {
    syllables[0] = question.distractors!.find(distractor => distractor !== syllables[0])!;
  }
  return [...syllables.map(syllable => new RegExp(`^${syllable}$`)), /^(Check|확인)$/];
}
