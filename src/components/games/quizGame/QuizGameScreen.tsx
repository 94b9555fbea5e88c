import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { applyQuizRound } from '../../../domain/gameProgress';
import { countCorrect } from '../../../domain/quizScoring';
import { getOutcomes, type QuizSession } from '../../../domain/quizSession';
import { useGameProgress } from '../../../hooks/useGameProgress';
import { useQuizRecording } from '../../../hooks/useQuizRecording';
import type { ScreenProps } from '../../../navigation/routes';
import { Button } from '../../common/Button';
import { EmptyState } from '../../common/EmptyState';
import { Screen } from '../../common/Screen';
import { Tag } from '../../common/Tag';
import { TopBar } from '../../common/TopBar';
import { QuizSummary } from '../../quiz/QuizSummary';
import { QuizGameRound } from './QuizGameRound';

interface RoundResult {
  outcomes: boolean[];
  points: number;
  isNewBest: boolean;
}

export function QuizGameScreen({ navigation }: ScreenProps<'QuizGame'>) {
  const { t } = useTranslation();
  const { progress, updateProgress } = useGameProgress('quiz');
  const { recordAttempt } = useQuizRecording();
  const [roundCount, setRoundCount] = useState(0);
  const [result, setResult] = useState<RoundResult | null>(null);
  const bestScoreText = t('games.bestScore', { score: progress.bestScore });

  function startRound() {
    setResult(null);
    setRoundCount(roundCount + 1);
  }

  function finishRound(session: QuizSession, points: number) {
    const outcomes = getOutcomes(session);
    setResult({ outcomes, points, isNewBest: points > progress.bestScore });
    updateProgress(current => applyQuizRound(current, countCorrect(outcomes), points));
    recordAttempt(session, { topicId: null, type: 'game', score: points });
  }

  if (result) {
    return (
      <QuizSummary
        outcomes={result.outcomes}
        score={result.points}
        note={result.isNewBest ? t('quizGame.newBest') : bestScoreText}
      >
        <Button label={t('quizGame.nextRound')} icon="refresh" onPress={startRound} />
        <Button label={t('quizGame.backToGames')} variant="plain" onPress={navigation.goBack} />
      </QuizSummary>
    );
  }
  if (roundCount > 0) {
    return <QuizGameRound key={roundCount} onRestart={startRound} onFinish={finishRound} />;
  }
  return (
    <Screen background="backgrounds/workshop" topBar={<TopBar title={t('games.names.quiz')} />}>
      <View style={styles.center}>
        <EmptyState
          image="characters/owl-cheer"
          title={t('quizGame.introTitle')}
          message={t('quizGame.rules')}
        >
          <Tag label={bestScoreText} icon="trophy" tone="warning" style={styles.bestScore} />
          <Button label={t('quizGame.start')} icon="play" onPress={startRound} />
        </EmptyState>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  center: { flexGrow: 1, justifyContent: 'center' },
  bestScore: { alignSelf: 'center' },
});
