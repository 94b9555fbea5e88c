import shuffle from 'lodash-es/shuffle';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../../config/theme';
import { QUIZ_QUESTIONS } from '../../../content/quizQuestions';
import { drawGameQuestions } from '../../../domain/quizDraw';
import { getAnswerPoints, QUESTION_TIME_LIMIT_SEC } from '../../../domain/quizGameRules';
import { isCurrentQuestionAnswered, type QuizSession } from '../../../domain/quizSession';
import { useCountdown } from '../../../hooks/useCountdown';
import { useFeedback } from '../../../hooks/useFeedback';
import { useGamePause } from '../../../hooks/useGamePause';
import { useQuizSession } from '../../../hooks/useQuizSession';
import { Icon } from '../../common/Icon';
import { Pill } from '../../common/Pill';
import { ProgressBar } from '../../common/ProgressBar';
import { RoundButton } from '../../common/RoundButton';
import { Tag } from '../../common/Tag';
import { Typography } from '../../common/Typography';
import { LeaveQuizGuard } from '../../quiz/LeaveQuizGuard';
import { QuestionScreen } from '../../quiz/QuestionScreen';
import { PauseDialog } from '../shared/PauseDialog';

const HURRY_THRESHOLD_SEC = 5;

interface QuizGameRoundProps {
  onRestart: () => void;
  onFinish: (session: QuizSession, points: number) => void;
}

export function QuizGameRound({ onRestart, onFinish }: QuizGameRoundProps) {
  const { t } = useTranslation();
  const playFeedback = useFeedback();
  const { isPaused, setIsPaused } = useGamePause();
  const [isLeaveDialogOpen, setIsLeaveDialogOpen] = useState(false);
  const [points, setPoints] = useState(0);
  const quiz = useQuizSession({
    drawQuestions: () => drawGameQuestions(QUIZ_QUESTIONS, shuffle),
    onAnswer: (_, isCorrect) => setPoints(points + getAnswerPoints(isCorrect, remainingSec)),
    onFinish: session => onFinish(session, points),
  });
  const isAnswered = isCurrentQuestionAnswered(quiz.session);
  const remainingSec: number = useCountdown({
    durationSec: QUESTION_TIME_LIMIT_SEC,
    isRunning: !isAnswered && !isPaused && !isLeaveDialogOpen,
    runIndex: quiz.session.questionIndex,
    onTimeout: () => quiz.submitAnswer(null),
  });
  const isHurried = remainingSec <= HURRY_THRESHOLD_SEC;

  useEffect(() => {
    if (remainingSec <= HURRY_THRESHOLD_SEC) {
      playFeedback('tick');
    }
  }, [playFeedback, remainingSec]);

  function handleLeaveDialogChange(isOpen: boolean) {
    // This dialog stands in for the pause dialog, because iOS presents one modal at a time.
    setIsPaused(false);
    setIsLeaveDialogOpen(isOpen);
  }

  function dismissExplanation() {
    // Visiting a glossary entry or a lesson from the explanation has paused the game.
    setIsPaused(false);
    quiz.dismissExplanation();
  }

  return (
    <QuestionScreen
      quiz={{ ...quiz, dismissExplanation }}
      controls={
        <RoundButton
          icon="pause"
          accessibilityLabel={t('games.pause')}
          disabled={isAnswered}
          onPress={() => setIsPaused(true)}
        />
      }
      banner={
        <Pill style={styles.timer}>
          <Icon name="stopwatch" color={isHurried ? 'error' : 'link'} />
          <Typography
            testID="seconds-left"
            variant="title"
            color={isHurried ? 'error' : 'text'}
            style={styles.seconds}
          >
            {remainingSec}
          </Typography>
          <ProgressBar
            fraction={remainingSec / QUESTION_TIME_LIMIT_SEC}
            color={isHurried ? 'yellow' : 'blue'}
            accessibilityLabel={t('quizGame.timeLeft', { remainingSec })}
            style={styles.timerBar}
          />
          <Tag label={t('common.points', { score: points })} tone="warning" style={styles.points} />
        </Pill>
      }
      overlay={
        isPaused && !isAnswered && !isLeaveDialogOpen ? (
          <PauseDialog onResume={() => setIsPaused(false)} onRetry={onRestart} />
        ) : (
          <LeaveQuizGuard
            hasUnsavedAnswers={quiz.session.answers.length > 0}
            onDialogChange={handleLeaveDialogChange}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  timer: { minHeight: 40, paddingRight: SPACING.sm },
  seconds: { minWidth: 28 },
  timerBar: { flex: 1 },
  points: { alignSelf: 'center' },
});
