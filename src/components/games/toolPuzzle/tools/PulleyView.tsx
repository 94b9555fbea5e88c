import { useAnimatedStyle } from 'react-native-reanimated';
import { PUZZLE_COLORS } from '../../../../config/toolPuzzleColors';
import { getLiftHeight, PULLEY } from '../../../../domain/toolPuzzle/dimensions';
import { Anchor, Bar, Sprite, usePointsPerMetre } from '../board/Sprite';
import { Cup, Weight, type ToolViewProps } from './toolParts';

const { basketRopeX, weightRopeX, sheaveClearance, hinge } = PULLEY;
const SHEAVE_RADIUS = (basketRopeX - weightRopeX) / 2;
const WEIGHT_SIZE = 0.5;
const INITIAL_WEIGHT_ROPE_LENGTH = 0.32;
const BASKET_RIM_Y = -0.08;

/** One metre long, so that a vertical scale factor sets its length. */
function Rope() {
  return <Bar color={PUZZLE_COLORS.rope} y={-0.5} width={0.05} height={1} />;
}

export function PulleyView({ config, placement, pose }: ToolViewProps) {
  const scale = usePointsPerMetre();
  const liftHeight = getLiftHeight(config.slots[placement.slotIndex]!);
  const sheaveY = liftHeight + sheaveClearance;
  const basketRopeStyle = useAnimatedStyle(() => ({
    transform: [{ scaleY: sheaveY - BASKET_RIM_Y - pose.value.travel }],
  }));
  const weightRopeStyle = useAnimatedStyle(() => ({
    transform: [{ scaleY: INITIAL_WEIGHT_ROPE_LENGTH + pose.value.weightDrop }],
  }));
  const sheaveStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-pose.value.travel / SHEAVE_RADIUS}rad` }],
  }));
  const weightStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: pose.value.weightDrop * scale }],
  }));
  const basketStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: -pose.value.travel * scale },
      { rotate: `${pose.value.rotation}rad` },
    ],
  }));
  const weightY = sheaveY - INITIAL_WEIGHT_ROPE_LENGTH - WEIGHT_SIZE * 0.88;

  return (
    <>
      <Anchor x={basketRopeX} y={sheaveY} style={basketRopeStyle}>
        <Rope />
      </Anchor>
      <Anchor x={weightRopeX} y={sheaveY} style={weightRopeStyle}>
        <Rope />
      </Anchor>
      <Anchor x={weightRopeX + SHEAVE_RADIUS} y={sheaveY} style={sheaveStyle}>
        <Sprite image="games/tool-puzzle/sheave" width={0.6} />
      </Anchor>
      <Anchor x={weightRopeX} y={weightY} style={weightStyle}>
        <Weight config={config} size={WEIGHT_SIZE} />
      </Anchor>
      <Anchor {...hinge} style={basketStyle}>
        <Anchor x={-hinge.x} y={-hinge.y}>
          <Cup color="mint" />
        </Anchor>
      </Anchor>
    </>
  );
}
