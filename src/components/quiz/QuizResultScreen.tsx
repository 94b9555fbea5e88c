import { useTranslation } from 'react-i18next';
import { getQuizScore } from '../../domain/quizScoring';
import { getLimitingQuiz } from '../../domain/topicProgress';
import { useTopicProgress } from '../../hooks/useTopicProgress';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../common/Button';
import { QuizSummary } from './QuizSummary';

export function QuizResultScreen({ route, navigation }: ScreenProps<'QuizResult'>) {
  const { t } = useTranslation();
  const { topicId, type, outcomes } = route.params;
  const limitingQuiz = getLimitingQuiz(useTopicProgress(topicId).progress);
  const isOtherQuizNeeded = limitingQuiz !== null && limitingQuiz !== type;
  const isPerfect = outcomes.every(Boolean);
  return (
    <QuizSummary
      outcomes={outcomes}
      score={getQuizScore(outcomes)}
      note={isOtherQuizNeeded ? t(`learn.status.${limitingQuiz}Needed`) : undefined}
    >
      <Button
        label={t('quiz.retry')}
        icon="refresh"
        variant={isPerfect ? 'plain' : 'primary'}
        onPress={() => navigation.replace('Quiz', { topicId, type })}
      />
      <Button
        label={t('quiz.backToTopic')}
        variant={isPerfect ? 'primary' : 'plain'}
        onPress={navigation.goBack}
      />
    </QuizSummary>
  );
}
