import { useAnimatedStyle } from 'react-native-reanimated';
import { LEVER } from '../../../../domain/toolPuzzle/dimensions';
import { Anchor, Sprite, usePointsPerMetre } from '../board/Sprite';
import { Cup, Weight, type ToolViewProps } from './toolParts';

const { pivot, landing, freeFall } = LEVER;
const WEIGHT_SIZE = 0.58;

export function LeverView({ config, pose }: ToolViewProps) {
  const scale = usePointsPerMetre();
  const beamStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${pose.value.rotation}rad` }],
  }));
  const weightStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: pose.value.weightDrop * scale }],
  }));
  const hookY = landing.y + freeFall + WEIGHT_SIZE;

  return (
    <>
      <Sprite image="games/tool-puzzle/fulcrum" x={pivot.x} y={-0.38} width={0.7} height={0.6} />
      <Anchor {...pivot} style={beamStyle}>
        <Anchor x={-pivot.x} y={-pivot.y}>
          <Sprite image="games/tool-puzzle/beam" x={0.5} y={-0.205} width={1.4} height={0.7} />
          <Cup color="yellow" />
        </Anchor>
      </Anchor>
      <Sprite image="games/tool-puzzle/hook" x={landing.x} y={hookY} width={0.44} height={0.33} />
      <Anchor x={landing.x} y={landing.y + freeFall} style={weightStyle}>
        <Weight config={config} size={WEIGHT_SIZE} />
      </Anchor>
    </>
  );
}
