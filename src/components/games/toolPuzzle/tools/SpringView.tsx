import { useAnimatedStyle } from 'react-native-reanimated';
import { SPRING } from '../../../../domain/toolPuzzle/dimensions';
import { Anchor, Sprite, usePointsPerMetre } from '../board/Sprite';
import { Cup, type ToolViewProps } from './toolParts';

const BASE_Y = -0.64;
const COMPRESSED_LENGTH = 0.34;
const FREE_LENGTH = COMPRESSED_LENGTH + SPRING.stroke;
const TILT_STYLE = { transform: [{ rotate: `${SPRING.tiltRad}rad` }] };

export function SpringView({ pose }: ToolViewProps) {
  const scale = usePointsPerMetre();
  const coilStyle = useAnimatedStyle(() => ({
    transform: [{ scaleY: (COMPRESSED_LENGTH + pose.value.travel) / FREE_LENGTH }],
  }));
  const cupStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -pose.value.travel * scale }],
  }));

  return (
    <Anchor style={TILT_STYLE}>
      <Anchor y={BASE_Y} style={coilStyle}>
        <Sprite
          image="games/tool-puzzle/coil"
          y={FREE_LENGTH / 2}
          width={0.66}
          height={FREE_LENGTH}
        />
      </Anchor>
      <Sprite image="games/tool-puzzle/spring-base" y={BASE_Y - 0.03} width={0.9} height={0.25} />
      <Anchor style={cupStyle}>
        <Cup color="coral" />
      </Anchor>
    </Anchor>
  );
}
