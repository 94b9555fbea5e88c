import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { CLAY_COLORS, RADII } from '../../../config/theme';
import { getSwing } from '../../../domain/candyToss/choreography';
import {
  FULCRUM_HEIGHT,
  getLoadArm,
  getTiltRad,
  LEVER_LENGTH,
  PIVOT_Y,
  PLATFORM_HEIGHT,
  PLATFORM_Y,
} from '../../../domain/candyToss/lever';
import { ClayImage } from '../../common/ClayImage';
import { getBoxStyle } from '../shared/viewport';
import { GroundShadow } from './GroundShadow';
import type { TossPieceProps } from './pieceProps';

const PLATFORM_WIDTH = LEVER_LENGTH + 0.5;
/** The plank extends a little beyond the two points on which the forces act. */
const PLANK_OVERHANG = 0.2;
const PLANK_THICKNESS = 0.28;
const FULCRUM_PICTURE_SIZE = 0.72;

export function Lever({ toss, viewport }: TossPieceProps) {
  const { activeShot, clockSec } = toss;
  const { fulcrumRatio } = toss.aim;
  const { scale } = viewport;
  const centerX = LEVER_LENGTH / 2;
  const loadArm = getLoadArm(fulcrumRatio);
  const pivotOffset = (loadArm - centerX) * scale;

  const tiltStyle = useAnimatedStyle(() => {
    const shot = activeShot.value;
    const swing = shot ? getSwing(clockSec.value - shot.launchTimeSec) : -1;
    return {
      transform: [
        { translateX: pivotOffset },
        { rotate: `${-getTiltRad(fulcrumRatio, swing)}rad` },
        { translateX: -pivotOffset },
      ],
    };
  });

  const platformCenter = { x: centerX, y: PLATFORM_Y - PLATFORM_HEIGHT / 2 };
  const fulcrumCenter = { x: loadArm, y: PLATFORM_Y + FULCRUM_HEIGHT * 0.6 };
  const plankBox = getBoxStyle(
    viewport,
    { x: centerX, y: PIVOT_Y },
    LEVER_LENGTH + 2 * PLANK_OVERHANG,
    PLANK_THICKNESS,
  );
  return (
    <>
      <GroundShadow viewport={viewport} x={centerX} width={PLATFORM_WIDTH + 0.1} />
      <ClayImage
        name="games/candy-toss/wafer"
        resizeMode="stretch"
        style={getBoxStyle(viewport, platformCenter, PLATFORM_WIDTH, PLATFORM_HEIGHT)}
      />
      <Animated.View
        style={[plankBox, styles.plank, { paddingHorizontal: PLANK_OVERHANG * scale }, tiltStyle]}
      >
        <ClayImage
          name="props/plank"
          resizeMode="stretch"
          style={[styles.picture, { width: plankBox.width, height: plankBox.height }]}
        />
        <View testID="load-arm" style={[styles.arm, styles.loadArm, { flex: fulcrumRatio }]} />
        <View style={[styles.arm, styles.effortArm, { flex: 1 - fulcrumRatio }]} />
      </Animated.View>
      <ClayImage
        name="props/fulcrum"
        style={getBoxStyle(viewport, fulcrumCenter, FULCRUM_PICTURE_SIZE)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  plank: { flexDirection: 'row', alignItems: 'center' },
  picture: { position: 'absolute', left: 0, top: 0 },
  arm: { height: '32%', borderRadius: RADII.pill },
  loadArm: { backgroundColor: CLAY_COLORS.blue },
  effortArm: { backgroundColor: CLAY_COLORS.cream },
});
