import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { getEdgeShadow, RADII, SHADOWS } from '../../../../config/theme';
import { BOARD_GRADIENTS, PUZZLE_COLORS } from '../../../../config/toolPuzzleColors';
import { BOARD } from '../../../../domain/toolPuzzle/dimensions';
import { getPreviewTrail, getTrail } from '../../../../domain/toolPuzzle/replay';
import type { PuzzleSession } from '../../../../domain/toolPuzzle/session';
import type { BoardPose, Placement } from '../../../../domain/toolPuzzle/types';
import { ClayImage } from '../../../common/ClayImage';
import { Gradient } from '../../../common/Gradient';
import { Tag } from '../../../common/Tag';
import { INVENTION_IMAGES } from '../artwork';
import type { StageLayout } from '../stageLayout';
import { PlacedTool } from '../tools/PlacedTool';
import { BallSprite } from './BallSprite';
import { BellSprite } from './BellSprite';
import { BoardDrawing } from './BoardDrawing';
import { DegulSprite, type DegulMood } from './DegulSprite';
import { ObstacleSprites } from './ObstacleSprites';
import { Anchor, BoardScaleContext } from './Sprite';

const NONE = [] as const;

function getDegulMood({ phase, lastRun }: PuzzleSession): DegulMood {
  if (phase === 'finished') {
    return lastRun?.outcome === 'bell' ? 'happy' : 'sorry';
  }
  return phase === 'running' ? 'pushing' : 'ready';
}

interface PuzzleBoardProps {
  title: string | null;
  session: PuzzleSession;
  pose: SharedValue<BoardPose>;
  layout: StageLayout;
  hintedPlacements: readonly Placement[];
  draggedSlotIndex: number | null;
}

/** The picture of the board. It takes no touches: `SlotTarget` views lie over it. */
export function PuzzleBoard({
  title,
  session,
  pose,
  layout,
  hintedPlacements,
  draggedSlotIndex,
}: PuzzleBoardProps) {
  const { config, phase, placements, lastRun } = session;
  const trail = useMemo(
    () => (lastRun ? getTrail(lastRun.frames) : getPreviewTrail(config, placements)),
    [config, placements, lastRun],
  );
  const mood = getDegulMood(session);
  const innerRadius = RADII.tile - layout.frameThickness;

  return (
    <View
      testID="puzzle-board"
      style={[styles.frame, layout.board, { padding: layout.frameThickness }]}
    >
      <Gradient colors={PUZZLE_COLORS.frame} borderRadius={RADII.tile} />
      <View style={[styles.pegboard, { borderRadius: innerRadius }]}>
        <Gradient colors={BOARD_GRADIENTS[config.theme]} borderRadius={0} />
        {config.theme !== 'workshop' && (
          <ClayImage name={INVENTION_IMAGES[config.theme]} style={styles.mural} />
        )}
        <View style={[styles.innerShadow, { borderRadius: innerRadius }]} />
        <BoardDrawing
          config={config}
          trail={phase === 'running' ? NONE : trail}
          aimedPlacements={phase === 'building' ? [...placements, ...hintedPlacements] : NONE}
        />
        <BoardScaleContext value={layout.pointsPerMetre}>
          <Anchor y={-BOARD.height}>
            <ObstacleSprites obstacles={config.obstacles} />
            <DegulSprite ball={config.ball} mood={mood} />
            <BellSprite position={config.bell} isRinging={mood === 'happy'} />
            <BallSprite pose={pose} />
            {placements.map(placement => (
              <PlacedTool
                key={`${placement.slotIndex} ${placement.tool}`}
                config={config}
                placement={placement}
                pose={pose}
                isFaded={placement.slotIndex === draggedSlotIndex}
              />
            ))}
            {hintedPlacements.map(placement => (
              <PlacedTool
                key={placement.slotIndex}
                config={config}
                placement={placement}
                pose={pose}
                isFaded
              />
            ))}
          </Anchor>
        </BoardScaleContext>
      </View>
      {title && <Tag label={title} tone="warning" style={styles.title} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    borderRadius: RADII.tile,
    boxShadow: getEdgeShadow(PUZZLE_COLORS.frameEdge),
    pointerEvents: 'none',
  },
  title: { position: 'absolute', top: -12, alignSelf: 'center', boxShadow: SHADOWS.pill },
  pegboard: { flex: 1, overflow: 'hidden' },
  innerShadow: { ...StyleSheet.absoluteFill, boxShadow: PUZZLE_COLORS.boardShadow },
  mural: { position: 'absolute', left: '4%', width: '92%', height: '100%', opacity: 0.2 },
});
