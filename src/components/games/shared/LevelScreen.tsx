import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { applyLevelScore } from '../../../domain/gameProgress';
import type { GamePause } from '../../../hooks/useGamePause';
import { useGameProgress } from '../../../hooks/useGameProgress';
import { useScreenGeometry } from '../../../hooks/useScreenGeometry';
import type { ImageName, LevelGame } from '../../../types/content';
import { RoundButton } from '../../common/RoundButton';
import { Screen, type ScreenLayoutProps } from '../../common/Screen';
import { TopBar } from '../../common/TopBar';
import { LevelResult, type LevelOutcome } from './LevelResult';
import { PauseDialog } from './PauseDialog';

interface LevelScreenProps extends Omit<ScreenLayoutProps, 'topBar' | 'layout'> {
  game: LevelGame;
  levelIndex: number;
  /** Lives, tries or a hint button, in the top bar. */
  status?: ReactNode;
  pause: GamePause;
  /** Null while the level is being played. A cleared outcome is saved at once. */
  outcome: LevelOutcome | null;
  /** Holds the result back while the game shows its own reaction or a replay. */
  isResultHidden?: boolean;
  resultActions?: ReactNode;
  /** For a game whose `background` is bare without the board. */
  resultBackground?: ImageName;
  onRetry: () => void;
}

/** What every level shares: the top bar, pausing, saving the score and the result. */
export function LevelScreen({
  game,
  levelIndex,
  status,
  pause,
  outcome,
  isResultHidden = false,
  resultActions,
  resultBackground,
  onRetry,
  overlay,
  ...screenProps
}: LevelScreenProps) {
  const { t } = useTranslation();
  const { isNarrow } = useScreenGeometry();
  const { updateProgress } = useGameProgress(game);
  const clearedScore = outcome?.isCleared ? outcome.score : null;

  useEffect(() => {
    if (clearedScore !== null) {
      updateProgress(progress => applyLevelScore(progress, levelIndex, clearedScore));
    }
  }, [updateProgress, levelIndex, clearedScore]);

  function handleRetry() {
    // Leaving the app while the result shows has paused the game.
    pause.setIsPaused(false);
    onRetry();
  }

  return (
    <Screen
      layout="bleed"
      {...screenProps}
      isOverlayModal={outcome !== null && !isResultHidden}
      topBar={
        <TopBar title={t(isNarrow ? 'games.levelShort' : 'games.level', { levelIndex })}>
          {status}
          <RoundButton
            icon="pause"
            accessibilityLabel={t('games.pause')}
            disabled={outcome !== null}
            onPress={() => pause.setIsPaused(true)}
          />
        </TopBar>
      }
      overlay={
        <>
          {overlay}
          {outcome && !isResultHidden && (
            <LevelResult
              game={game}
              levelIndex={levelIndex}
              outcome={outcome}
              background={resultBackground ?? screenProps.background}
              onRetry={handleRetry}
            >
              {resultActions}
            </LevelResult>
          )}
          {pause.isPaused && !outcome && (
            <PauseDialog onResume={() => pause.setIsPaused(false)} onRetry={onRetry} />
          )}
        </>
      }
    />
  );
}
