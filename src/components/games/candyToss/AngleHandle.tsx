import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { BUTTON_FINISHES, CLAY_COLORS, COLORS, getEdgeShadow, RADII } from '../../../config/theme';
import { getAimVector } from '../../../domain/candyToss/ballistics';
import type { Point } from '../../../domain/oscillation';
import { Gradient } from '../../common/Gradient';
import { Icon } from '../../common/Icon';
import { toBoardPoint, type Viewport } from '../shared/viewport';

const HANDLE_SIZE = 48;
const HANDLE_DISTANCE = 2.6;
const WEDGE_RADIUS = 1.3;

export function getHandlePoint(viewport: Viewport, angleDeg: number): Point {
  return toBoardPoint(viewport, getAimVector(angleDeg, HANDLE_DISTANCE));
}

interface AngleHandleProps {
  viewport: Viewport;
  angleDeg: number;
}

/** Only marks the direction: the whole board takes the drag. */
export const AngleHandle = memo(function AngleHandleView({ viewport, angleDeg }: AngleHandleProps) {
  const { x, y } = getHandlePoint(viewport, angleDeg);
  const { origin } = viewport;
  const radius = WEDGE_RADIUS * viewport.scale;
  const wedgeEnd = toBoardPoint(viewport, getAimVector(angleDeg, WEDGE_RADIUS));
  const start = `M${origin.x} ${origin.y}`;
  return (
    <>
      <Svg width={viewport.width} height={viewport.height} style={StyleSheet.absoluteFill}>
        <Path
          d={`${start}h${radius}A${radius} ${radius} 0 0 0 ${wedgeEnd.x} ${wedgeEnd.y}Z`}
          fill={CLAY_COLORS.yellow}
          fillOpacity={0.35}
        />
        <Path
          d={`${start}L${x} ${y}`}
          stroke={CLAY_COLORS.yellow}
          strokeWidth={3}
          strokeLinecap="round"
        />
      </Svg>
      <View testID="angle-handle" style={[styles.handle, { left: x, top: y }]}>
        <Gradient colors={BUTTON_FINISHES.primary.gradient} borderRadius={HANDLE_SIZE / 2} />
        <View style={{ transform: [{ rotate: `${-angleDeg}deg` }] }}>
          <Icon name="swap-vertical" size={22} color="textOnPrimary" />
        </View>
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    margin: -HANDLE_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 3,
    borderColor: COLORS.surface,
    boxShadow: getEdgeShadow(BUTTON_FINISHES.primary.edge),
  },
});
