import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getCandyTossLevel } from '../../../content/gameLevels/candyTossLevels';
import { getTossHint } from '../../../domain/candyToss/hints';
import { getLoadArmCm } from '../../../domain/candyToss/lever';
import { TRY_COUNT } from '../../../domain/candyToss/shot';
import type { Aim } from '../../../domain/candyToss/types';
import { getLevelScore } from '../../../domain/gameProgress';
import { useCandyToss } from '../../../hooks/useCandyToss';
import { useDemonstration } from '../../../hooks/useDemonstration';
import { useGamePause } from '../../../hooks/useGamePause';
import { useMeasuredSize } from '../../../hooks/useMeasuredSize';
import type { ScreenProps } from '../../../navigation/routes';
import { CounterPill } from '../shared/CounterPill';
import type { LevelOutcome } from '../shared/LevelResult';
import { LevelScreen } from '../shared/LevelScreen';
import { TipCard } from '../shared/TipCard';
import { TossBoard } from './TossBoard';
import { TossControls } from './TossControls';
import { getTossViewport } from './tossViewport';

export function CandyTossScreen({ route }: ScreenProps<'CandyToss'>) {
  const { levelIndex } = route.params;
  const { title, config } = getCandyTossLevel(levelIndex);
  const { t } = useTranslation();
  const pause = useGamePause();
  const toss = useCandyToss(config, pause.isPaused);
  const [boardSize, handleBoardLayout] = useMeasuredSize();
  const [hasFailed, setHasFailed] = useState(false);
  // The angle drag is demonstrated on the first level that cannot be cleared without it.
  const taughtControl = config.lockedControl === 'fulcrumRatio' ? 'angle' : 'fulcrum';
  const demonstration = useDemonstration(`toss-${taughtControl}`, toss.isAiming && !pause.isPaused);

  const lastShot = toss.landedShots.at(-1);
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

  function handleAimChange(change: Partial<Aim>) {
    demonstration.reportAction();
    toss.changeAim(change);
  }

  function handleLaunch() {
    demonstration.reportAction();
    toss.launch();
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
      layout="bleed"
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
      footer={
        <TossControls
          config={config}
          toss={toss}
          isDemonstrating={demonstration.isVisible && taughtControl === 'fulcrum'}
          onAimChange={handleAimChange}
          onLaunch={handleLaunch}
        />
      }
    >
      <View testID="toss-board" style={styles.board} onLayout={handleBoardLayout}>
        {boardSize && (
          <TossBoard
            config={config}
            toss={toss}
            viewport={getTossViewport(config, boardSize)}
            hasFullPreview={hasFailed || config.hasFullPreview === true}
            isDemonstrating={demonstration.isVisible && taughtControl === 'angle'}
            onAngleChange={angleDeg => handleAimChange({ angleDeg })}
          />
        )}
        {toss.isAiming && !lastShot && <TipCard title={title} message={config.tip} />}
        {toss.isAiming && lastShot && (
          <TipCard
            message={t(`candyToss.hints.${getTossHint(config, lastShot, toss.shots.length)}`, {
              lengthCm: getLoadArmCm(config.solution.fulcrumRatio),
              angleDeg: config.solution.angleDeg,
            })}
          />
        )}
      </View>
    </LevelScreen>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1 },
});
