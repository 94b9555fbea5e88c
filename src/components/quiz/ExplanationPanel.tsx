import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import { getTopic } from '../../content/topics';
import { isCorrectAnswer, type QuizAnswer } from '../../domain/quizSession';
import { useIsPackReady } from '../../hooks/useIsPackReady';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { QuizQuestion } from '../../types/content';
import { Button } from '../common/Button';
import { ReadAloudButton } from '../common/ReadAloudButton';
import { Typography } from '../common/Typography';
import { ReactionPanel } from '../feedback/ReactionPanel';
import { LinkedText } from '../glossary/LinkedText';

interface ExplanationPanelProps {
  question: QuizQuestion;
  answer: QuizAnswer;
  isLast: boolean;
  onDismiss: () => void;
}

export function ExplanationPanel({ question, answer, isLast, onDismiss }: ExplanationPanelProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { topicId, chapterIndex, explanation } = question;
  const isLessonInstalled = useIsPackReady(getTopic(topicId).packId);
  const isCorrect = isCorrectAnswer(question, answer);
  const failureTitle = t(answer === null ? 'quiz.timeUp' : 'quiz.wrong');
  const rightAnswer = t('quiz.rightAnswer', {
    answer:
      question.type === 'word'
        ? question.answer
        : t(question.answer === 'O' ? 'quiz.choices.O' : 'quiz.choices.X'),
  });

  return (
    <ReactionPanel
      isSuccess={isCorrect}
      title={isCorrect ? t('quiz.correct') : failureTitle}
      announcement={isCorrect ? explanation : `${rightAnswer}. ${explanation}`}
      actions={
        <>
          {!isCorrect && isLessonInstalled && (
            <Button
              label={t('quiz.watchChapter')}
              icon="play-circle"
              variant="plain"
              isSmall
              onPress={() => navigation.navigate('LessonChapter', { topicId, chapterIndex })}
            />
          )}
          <View style={styles.mainRow}>
            <ReadAloudButton text={explanation} />
            <Button
              label={t(isLast ? 'quiz.seeResult' : 'quiz.next')}
              onPress={onDismiss}
              style={styles.mainButton}
            />
          </View>
        </>
      }
    >
      {!isCorrect && <Typography variant="noteBold">{rightAnswer}</Typography>}
      <LinkedText text={explanation} />
    </ReactionPanel>
  );
}

const styles = StyleSheet.create({
  mainRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  mainButton: { flex: 1 },
});
