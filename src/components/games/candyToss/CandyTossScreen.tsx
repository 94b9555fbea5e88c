import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getCandyTossLevel } from '../../../content/gameLevels/candyTossLevels';
import { TRY_COUNT } from '../../../domain/candyToss/shot';
import { getLevelScore } from '../../../domain/gameProgress';
import { useCandyToss } from '../../../hooks/useCandyToss';
import { useGamePause } from '../../../hooks/useGamePause';
import type { ScreenProps } from '../../../navigation/routes';
import { CounterPill } from '../shared/CounterPill';
import type { LevelOutcome } from '../shared/LevelResult';
import { LevelScreen } from '../shared/LevelScreen';
import { TossStage } from './TossStage';

export function CandyTossScreen({ route }: ScreenProps<'CandyToss'>) {
  const { levelIndex } = route.params;
  const { title, config } = getCandyTossLevel(levelIndex);
  const { t } = useTranslation();
  const pause = useGamePause();
  const toss = useCandyToss(config, pause.isPaused);
  const [hasFailed, setHasFailed] = useState(false);
  const tryCount = TRY_COUNT - toss.shots.length;

  function getOutcome(): LevelOutcome | null {
    if (!toss.isOver) {
      return null;
    }
    const score = getLevelScore(toss.shots.length - 1);
    return toss.isHit
      ? { isCleared: true, score, message: config.successMessage }
      : { isCleared: false, message: t('candyToss.failed') };
  }

  function handleRetry() {
    setHasFailed(hasFailed || (toss.isOver && !toss.isHit));
    toss.restart();
  }

  return (
    <LevelScreen
      game="toss"
      levelIndex={levelIndex}
      background="games/candy-toss/sky"
      hasDarkScene
      pause={pause}
      outcome={getOutcome()}
      onRetry={handleRetry}
      status={
        <CounterPill
          image="props/candy"
          remainingCount={tryCount}
          totalCount={TRY_COUNT}
          accessibilityLabel={t('candyToss.triesLeft', { tryCount })}
        />
      }
    >
      <TossStage
        title={title}
        config={config}
        toss={toss}
        isPaused={pause.isPaused}
        hasFullPreview={hasFailed || config.hasFullPreview === true}
      />
    </LevelScreen>
  );
}
