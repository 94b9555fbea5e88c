import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../config/theme';
import { getBalloonLevel } from '../../../content/gameLevels/balloonLevels';
import { LIFE_COUNT } from '../../../domain/balloon/flight';
import { getLevelScore } from '../../../domain/gameProgress';
import { useBalloonFlight } from '../../../hooks/useBalloonFlight';
import { useDemonstration } from '../../../hooks/useDemonstration';
import { useFeedback } from '../../../hooks/useFeedback';
import { useGamePause } from '../../../hooks/useGamePause';
import { useMeasuredSize } from '../../../hooks/useMeasuredSize';
import type { ScreenProps } from '../../../navigation/routes';
import { CounterPill } from '../shared/CounterPill';
import type { LevelOutcome } from '../shared/LevelResult';
import { LevelScreen } from '../shared/LevelScreen';
import { TipCard } from '../shared/TipCard';
import { getBasketPose } from './Balloon';
import { BalloonBoard } from './BalloonBoard';
import { getBalloonViewport } from './balloonViewport';
import { FlightBar } from './FlightBar';
import { HeatButton } from './HeatButton';

/** On later levels the landing tip would cover obstacles. */
const LAST_LANDING_LESSON_INDEX = 2;

export function BalloonScreen({ route }: ScreenProps<'Balloon'>) {
  const { levelIndex } = route.params;
  const { title, config } = getBalloonLevel(levelIndex);
  const { t } = useTranslation();
  const playFeedback = useFeedback();
  const pause = useGamePause();
  const game = useBalloonFlight(config, pause.isPaused);
  const { phase, lifeCount, isNearGoal, windLayerIndex } = game.status;
  const [boardSize, handleBoardLayout] = useMeasuredSize();
  const viewport = useMemo(() => boardSize && getBalloonViewport(boardSize), [boardSize]);
  const [hasFailed, setHasFailed] = useState(false);
  const { isVisible: isDemonstrating, reportAction } = useDemonstration(
    'balloon-heat',
    phase === 'ready' && !pause.isPaused,
  );

  const handleHeatStart = useCallback(() => {
    reportAction();
    playFeedback('burner');
  }, [reportAction, playFeedback]);

  function getOutcome(): LevelOutcome | null {
    if (!game.isOver) {
      return null;
    }
    const score = getLevelScore(LIFE_COUNT - lifeCount);
    return phase === 'cleared'
      ? { isCleared: true, score, message: config.successMessage }
      : { isCleared: false, message: t('balloon.failed') };
  }

  function handleRetry() {
    setHasFailed(hasFailed || phase === 'failed');
    game.restart();
  }

  const isLandingTaught = levelIndex <= LAST_LANDING_LESSON_INDEX;
  return (
    <LevelScreen
      game="balloon"
      levelIndex={levelIndex}
      background={`games/balloon/${config.scenery}-sky`}
      resultBackground={config.scenery === 'snow' ? undefined : 'backgrounds/dusk'}
      hasDarkScene={config.scenery === 'snow'}
      pause={pause}
      outcome={getOutcome()}
      onRetry={handleRetry}
      status={
        <CounterPill
          image="icons/heart"
          remainingCount={lifeCount}
          totalCount={LIFE_COUNT}
          accessibilityLabel={t('balloon.livesLeft', { lifeCount })}
        />
      }
      footer={
        <HeatButton
          isHeating={game.motion.isHeating}
          isDemonstrating={isDemonstrating}
          onHeatStart={handleHeatStart}
        />
      }
    >
      <FlightBar config={config} motion={game.motion} windLayerIndex={windLayerIndex} />
      <View testID="balloon-board" style={styles.board} onLayout={handleBoardLayout}>
        {viewport && (
          <BalloonBoard
            config={config}
            motion={game.motion}
            viewport={viewport}
            basketPose={getBasketPose(game.status)}
            hasSafeRoute={hasFailed || levelIndex === 1}
          />
        )}
        <View style={styles.tip}>
          {phase === 'ready' && <TipCard title={title} message={config.tip} />}
          {phase === 'returning' && <TipCard message={t('balloon.notices.missed')} />}
          {isLandingTaught && phase === 'flying' && isNearGoal && (
            <TipCard message={t('balloon.notices.landNow')} />
          )}
        </View>
      </View>
    </LevelScreen>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1, pointerEvents: 'none' },
  tip: { marginTop: SPACING.sm },
});
