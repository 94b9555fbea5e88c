import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SIZES, SPACING } from '../../config/theme';
import { isLastQuestion } from '../../domain/quizSession';
import type { QuizController } from '../../hooks/useQuizSession';
import { Entrance } from '../common/Entrance';
import { Pill } from '../common/Pill';
import { ProgressBar } from '../common/ProgressBar';
import { Screen } from '../common/Screen';
import { TopBar } from '../common/TopBar';
import { Typography } from '../common/Typography';
import { ExplanationPanel } from './ExplanationPanel';
import { OxQuestion } from './OxQuestion';
import { WordQuestion } from './WordQuestion';

interface QuestionScreenProps {
  quiz: QuizController;
  /** Further top-bar controls. */
  controls?: ReactNode;
  /** Shown above the question. */
  banner?: ReactNode;
  /** A dialog. */
  overlay?: ReactNode;
}

/** The current question of a topic quiz, the quiz game or the review, and its explanation. */
export function QuestionScreen({ quiz, controls, banner, overlay }: QuestionScreenProps) {
  const { t } = useTranslation();
  const { session, question, submitAnswer, dismissExplanation } = quiz;
  const answer = session.answers[session.questionIndex];
  const Question = question.type === 'ox' ? OxQuestion : WordQuestion;
  return (
    <Screen
      background={question.type === 'ox' ? 'backgrounds/dusk' : 'backgrounds/workshop'}
      topBar={
        <TopBar exit="close">
          <Pill style={styles.progress}>
            <ProgressBar
              fraction={session.answers.length / session.questions.length}
              accessibilityLabel={t('quiz.progress')}
              style={styles.progressBar}
            />
            <Typography variant="label">{`${session.questionIndex + 1} / ${session.questions.length}`}</Typography>
          </Pill>
          {controls}
        </TopBar>
      }
      overlay={
        <>
          {answer !== undefined && (
            <ExplanationPanel
              question={question}
              answer={answer}
              isLast={isLastQuestion(session)}
              onDismiss={dismissExplanation}
            />
          )}
          {overlay}
        </>
      }
    >
      {banner}
      <Entrance key={question.id} style={styles.question}>
        <Question question={question} answer={answer} onAnswer={submitAnswer} />
      </Entrance>
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { flex: 1, gap: SPACING.md },
  progressBar: { flex: 1 },
  question: { gap: SIZES.gridGap },
});
