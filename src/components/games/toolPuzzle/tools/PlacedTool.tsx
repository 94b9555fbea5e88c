import { memo, useEffect, type ComponentType } from 'react';
import {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  type SharedValue,
} from 'react-native-reanimated';
import { SPRINGS } from '../../../../config/theme';
import { hasEqualFields } from '../../../../domain/hasEqualFields';
import { INITIAL_TOOL_POSE } from '../../../../domain/toolPuzzle/dimensions';
import type {
  BoardPose,
  Placement,
  PuzzleConfig,
  ToolKind,
} from '../../../../domain/toolPuzzle/types';
import { Anchor } from '../board/Sprite';
import { FanView } from './FanView';
import { LeverView } from './LeverView';
import { PulleyView } from './PulleyView';
import { RampView } from './RampView';
import { SpringView } from './SpringView';
import type { ToolViewProps } from './toolParts';

const TOOL_VIEWS: Record<ToolKind, ComponentType<ToolViewProps>> = {
  ramp: RampView,
  lever: LeverView,
  pulley: PulleyView,
  spring: SpringView,
  fan: FanView,
};
const INITIAL_SIZE = 0.6;
const FADED_OPACITY = 0.62;

interface PlacedToolProps {
  config: PuzzleConfig;
  placement: Placement;
  pose: SharedValue<BoardPose>;
  /** For a hint, and for a tool that is being dragged away. */
  isFaded?: boolean;
}

/** A tool that pops into its slot and swings round when it is flipped. */
export const PlacedTool = memo(function PlacedToolView({
  config,
  placement,
  pose,
  isFaded = false,
}: PlacedToolProps) {
  const { slotIndex, tool, direction } = placement;
  const toolPose = useSharedValue(INITIAL_TOOL_POSE);
  // Every frame brings a new pose object, but a resting tool must not update its views.
  useAnimatedReaction(
    () => pose.value.toolPoses[slotIndex]!,
    (next, previous) => {
      if (!previous || !hasEqualFields(next, previous)) {
        toolPose.set(next);
      }
    },
  );
  const size = useSharedValue(INITIAL_SIZE);
  const facing = useSharedValue<number>(direction);
  useEffect(() => size.set(withSpring(1, SPRINGS.release)), [size]);
  useEffect(() => facing.set(withSpring(direction, SPRINGS.sheet)), [facing, direction]);
  const toolStyle = useAnimatedStyle(() => ({
    transform: [{ scale: size.value }, { scaleX: facing.value }],
  }));
  const ToolView = TOOL_VIEWS[tool];

  return (
    <Anchor
      {...config.slots[slotIndex]}
      testID={`${isFaded ? 'faded' : 'placed'}-${tool}`}
      style={[{ opacity: isFaded ? FADED_OPACITY : undefined }, toolStyle]}
    >
      <ToolView config={config} placement={placement} pose={toolPose} />
    </Anchor>
  );
});
