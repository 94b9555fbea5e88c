import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { SPACING } from '../../../config/theme';
import {
  getBlockCounts,
  getReplayKinds,
  getReplayMoment,
  REPLAY_BLOCK_COUNT,
} from '../../../domain/toolPuzzle/replay';
import type { BoardPose, PuzzleFrame } from '../../../domain/toolPuzzle/types';
import { usePuzzleReplay } from '../../../hooks/usePuzzleReplay';
import { Card } from '../../common/Card';
import { EnergyBlocks } from '../../common/EnergyBlocks';
import { RoundButton } from '../../common/RoundButton';
import { Slider } from '../../common/Slider';
import { Typography } from '../../common/Typography';
import { PuzzleSpeech } from './PuzzleSpeech';
import type { StageLayout } from './stageLayout';

const BLOCK_ROW_COUNT = 2;
const ACCESSIBILITY_STEP_FRAME_COUNT = 12;

interface EnergyReplayProps {
  frames: readonly PuzzleFrame[];
  pose: SharedValue<BoardPose>;
  layout: StageLayout;
  onClose: () => void;
}

/** Scrubs the board through the child's own run, beside blocks that show where the energy is. */
export function EnergyReplay({ frames, pose, layout, onClose }: EnergyReplayProps) {
  const { t } = useTranslation();
  const { frameIndex, isPlaying, seekToFrame, togglePlayback } = usePuzzleReplay(frames, pose);
  const kinds = useMemo(() => getReplayKinds(frames), [frames]);
  const caption = t(`toolPuzzle.replay.moments.${getReplayMoment(frames, frameIndex)}`);

  return (
    <>
      <PuzzleSpeech rectangle={layout.speech} image="characters/jjirit-hello" text={caption} />
      <Card style={[styles.panel, layout.replay]}>
        <Typography role="heading" variant="tag" isCentered numberOfLines={1} adjustsFontSizeToFit>
          {t('toolPuzzle.replay.total', { blockCount: REPLAY_BLOCK_COUNT })}
        </Typography>
        <EnergyBlocks
          kinds={kinds}
          counts={getBlockCounts(frames[frameIndex]!, kinds)}
          blockCount={REPLAY_BLOCK_COUNT / BLOCK_ROW_COUNT}
          rowCount={BLOCK_ROW_COUNT}
        />
        <View style={styles.controls}>
          <RoundButton
            icon={isPlaying ? 'pause' : 'play'}
            variant="primary"
            accessibilityLabel={t(isPlaying ? 'toolPuzzle.replay.pause' : 'toolPuzzle.replay.play')}
            onPress={togglePlayback}
          />
          <Slider
            testID="replay-slider"
            value={frameIndex}
            min={0}
            max={frames.length - 1}
            step={1}
            accessibilityStep={ACCESSIBILITY_STEP_FRAME_COUNT}
            accessibilityLabel={t('toolPuzzle.replay.time')}
            valueText={caption}
            onChange={seekToFrame}
            style={styles.slider}
          />
          <RoundButton
            icon="close"
            accessibilityLabel={t('toolPuzzle.replay.close')}
            onPress={onClose}
          />
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  controls: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  slider: { flex: 1 },
});
