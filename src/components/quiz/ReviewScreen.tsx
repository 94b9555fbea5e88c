import shuffle from 'lodash-es/shuffle';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { QUIZ_QUESTIONS } from '../../content/quizQuestions';
import { getReviewQuestionIds } from '../../domain/missedQuestions';
import { useDocument } from '../../hooks/useDocument';
import { useQuizRecording } from '../../hooks/useQuizRecording';
import { useQuizSession } from '../../hooks/useQuizSession';
import type { ScreenProps } from '../../navigation/routes';
import type { QuizQuestion } from '../../types/content';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';
import { TopBar } from '../common/TopBar';
import { Confetti } from '../feedback/Confetti';
import { QuestionScreen } from './QuestionScreen';

const ROUND_LENGTH = 5;

interface ReviewRoundProps {
  questions: readonly QuizQuestion[];
  onFinish: () => void;
}

/** Saves each answer at once, so leaving in the middle loses nothing. */
function ReviewRound({ questions, onFinish }: ReviewRoundProps) {
  const { recordOutcomes } = useQuizRecording();
  const quiz = useQuizSession({
    drawQuestions: () => shuffle(questions).slice(0, ROUND_LENGTH),
    onAnswer: (question, isCorrect) => recordOutcomes([question.id], [isCorrect]),
    onFinish,
  });
  return <QuestionScreen quiz={quiz} />;
}

export function ReviewScreen({ navigation }: ScreenProps<'Review'>) {
  const { t } = useTranslation();
  const [phase, setPhase] = useState<'before' | 'answering' | 'after'>('before');
  const questionIds = getReviewQuestionIds(useDocument('missedQuestions'));
  const questions = QUIZ_QUESTIONS.filter(question => questionIds.includes(question.id));

  if (phase === 'answering') {
    return <ReviewRound questions={questions} onFinish={() => setPhase('after')} />;
  }
  const isCleared = phase === 'after' && questions.length === 0;
  return (
    <Screen
      background="backgrounds/workshop"
      topBar={<TopBar title={t('review.title')} />}
      overlay={isCleared && <Confetti />}
    >
      <View style={styles.center}>
        {questions.length > 0 ? (
          <EmptyState
            image="characters/owl-explain"
            title={t('review.remaining', { reviewCount: questions.length })}
            message={t('review.rules')}
          >
            <Button label={t('review.start')} icon="play" onPress={() => setPhase('answering')} />
          </EmptyState>
        ) : (
          <EmptyState
            image={isCleared ? 'characters/degul-cheer' : 'characters/degul-sleep'}
            title={t(isCleared ? 'review.cleared' : 'review.empty')}
            message={t('review.emptyHint')}
          >
            <Button label={t('review.backToLearn')} onPress={navigation.goBack} />
          </EmptyState>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  center: { flexGrow: 1, justifyContent: 'center' },
});
