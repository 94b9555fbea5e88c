import shuffle from 'lodash-es/shuffle';
import { QUIZ_QUESTIONS } from '../../content/quizQuestions';
import { drawTopicQuestions } from '../../domain/quizDraw';
import { getQuizScore } from '../../domain/quizScoring';
import { getOutcomes } from '../../domain/quizSession';
import { applyQuizScore } from '../../domain/topicProgress';
import { useQuizRecording } from '../../hooks/useQuizRecording';
import { useQuizSession } from '../../hooks/useQuizSession';
import { useTopicProgress } from '../../hooks/useTopicProgress';
import type { ScreenProps } from '../../navigation/routes';
import { LeaveQuizGuard } from './LeaveQuizGuard';
import { QuestionScreen } from './QuestionScreen';

export function QuizScreen({ route, navigation }: ScreenProps<'Quiz'>) {
  const { topicId, type } = route.params;
  const { updateProgress } = useTopicProgress(topicId);
  const { recordAttempt } = useQuizRecording();
  const quiz = useQuizSession({
    drawQuestions: () => drawTopicQuestions(QUIZ_QUESTIONS, route.params, shuffle),
    // The score is saved even when the child leaves during the last explanation.
    onLastAnswer(session) {
      const score = getQuizScore(getOutcomes(session));
      updateProgress(progress => applyQuizScore(progress, type, score));
      recordAttempt(session, { topicId, type, score });
    },
    onFinish: session =>
      navigation.replace('QuizResult', { topicId, type, outcomes: getOutcomes(session) }),
  });
  const { answers, questions } = quiz.session;

  return (
    <QuestionScreen
      quiz={quiz}
      overlay={
        <LeaveQuizGuard
          hasUnsavedAnswers={answers.length > 0 && answers.length < questions.length}
        />
      }
    />
  );
}
