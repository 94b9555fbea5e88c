import { useReducer, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../config/theme';
import {
  getToolPuzzleLevel,
  TOOL_PUZZLE_LEVELS,
} from '../../../content/gameLevels/toolPuzzleLevels';
import { canRequestHint } from '../../../domain/toolPuzzle/hints';
import {
  createSession,
  reduceSession,
  type PuzzleAction,
  type PuzzleRun,
} from '../../../domain/toolPuzzle/session';
import { useDemonstration } from '../../../hooks/useDemonstration';
import { useFeedback } from '../../../hooks/useFeedback';
import { useGamePause } from '../../../hooks/useGamePause';
import { useMeasuredSize } from '../../../hooks/useMeasuredSize';
import { usePuzzleRun } from '../../../hooks/usePuzzleRun';
import { useScreenGeometry } from '../../../hooks/useScreenGeometry';
import { useTimeout } from '../../../hooks/useTimeout';
import type { ScreenProps } from '../../../navigation/routes';
import type { SoundEffectName } from '../../../services/feedback';
import { Button } from '../../common/Button';
import { ClayImage } from '../../common/ClayImage';
import { Pill } from '../../common/Pill';
import { Typography } from '../../common/Typography';
import { LevelScreen } from '../shared/LevelScreen';
import { InventionDialog } from './InventionDialog';
import { getLevelOutcome } from './levelOutcome';
import { PuzzleStage } from './PuzzleStage';
import { getStageLayout } from './stageLayout';

/** How long the bell and 데굴이 react before the result covers them. */
const REACTION_DURATION_MS = { cleared: 1200, failed: 600 };
const ACTION_SOUNDS: Partial<Record<PuzzleAction['type'], SoundEffectName>> = {
  tapCard: 'tap',
  tapSlot: 'place',
  dropCard: 'place',
};

export function ToolPuzzleScreen({ route }: ScreenProps<'ToolPuzzle'>) {
  const { levelIndex } = route.params;
  const { title, config } = getToolPuzzleLevel(levelIndex);
  const { t } = useTranslation();
  const playFeedback = useFeedback();
  const pause = useGamePause();
  const { isCompact, insets } = useScreenGeometry();
  const [stageSize, handleStageLayout] = useMeasuredSize();
  const [session, dispatch] = useReducer(reduceSession, config, createSession);
  const pose = usePuzzleRun(session, pause.isPaused, run => dispatch({ type: 'finish', run }));

  const isFirstOfTheme = TOOL_PUZZLE_LEVELS[levelIndex - 2]?.config.theme !== config.theme;
  const [isIntroducing, setIsIntroducing] = useState(isFirstOfTheme && config.theme !== 'workshop');
  const demonstration = useDemonstration(
    'toolPuzzle',
    session.phase === 'building' && !pause.isPaused && !isIntroducing,
  );

  const outcome = getLevelOutcome(session, t);
  const [reactedRun, setReactedRun] = useState<PuzzleRun | null>(null);
  const isReacting = outcome !== null && reactedRun !== session.lastRun;
  const reactionMs = REACTION_DURATION_MS[outcome?.isCleared ? 'cleared' : 'failed'];
  useTimeout(() => setReactedRun(session.lastRun), isReacting ? reactionMs : null);
  const isReplaying = session.phase === 'replaying';

  function handleAction(action: PuzzleAction) {
    const sound = ACTION_SOUNDS[action.type];
    if (sound) {
      playFeedback(sound);
    }
    demonstration.reportAction();
    dispatch(action);
  }

  function closeIntroduction() {
    pause.setIsPaused(false);
    setIsIntroducing(false);
  }

  function handleResultHint() {
    pause.setIsPaused(false);
    dispatch({ type: 'requestHint' });
  }

  const cardCount = config.solution.length;
  return (
    <LevelScreen
      game="tools"
      levelIndex={levelIndex}
      background="backgrounds/laboratory"
      // iOS presents one modal at a time, so the pause dialog must not join the introduction.
      pause={{ ...pause, isPaused: pause.isPaused && !isIntroducing }}
      outcome={outcome}
      isResultHidden={isReacting || isReplaying}
      onRetry={() => dispatch({ type: 'retry' })}
      status={
        <Pill
          accessible
          accessibilityLabel={t('toolPuzzle.targetLabel', { cardCount })}
          style={styles.target}
        >
          <ClayImage name="icons/star" size={20} />
          <Typography variant="tag">{t('toolPuzzle.target', { cardCount })}</Typography>
        </Pill>
      }
      resultActions={
        <>
          {!outcome?.isCleared && canRequestHint(session.failureCount, session.hintCount) && (
            <Button
              label={t('toolPuzzle.showHint')}
              icon="bulb"
              variant="plain"
              isSmall
              onPress={handleResultHint}
            />
          )}
          <Button
            label={t('toolPuzzle.replay.open')}
            icon="flash"
            variant="secondary"
            isSmall
            onPress={() => dispatch({ type: 'openReplay' })}
          />
        </>
      }
      overlay={
        isIntroducing &&
        config.theme !== 'workshop' && (
          <InventionDialog theme={config.theme} onClose={closeIntroduction} />
        )
      }
    >
      <View
        testID="puzzle-stage"
        onLayout={handleStageLayout}
        style={[styles.stage, { marginBottom: Math.max(insets.bottom, SPACING.md) }]}
      >
        {stageSize && (
          <PuzzleStage
            title={isCompact ? null : title}
            session={session}
            pose={pose}
            layout={getStageLayout(config, stageSize, { isCompact, isReplaying })}
            isDemonstrating={demonstration.isVisible}
            onAction={handleAction}
          />
        )}
      </View>
    </LevelScreen>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, marginTop: SPACING.xs, marginHorizontal: SPACING.lg },
  target: { gap: 2, paddingHorizontal: SPACING.xs + 2 },
});
