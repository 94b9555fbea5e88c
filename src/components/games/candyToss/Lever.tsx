import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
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
import type { LeverPieceProps } from './pieceProps';

const PLATFORM_WIDTH = LEVER_LENGTH + 0.5;
/** The plank extends a little beyond the two points on which the forces act. */
const PLANK_OVERHANG = 0.2;
const PLANK_THICKNESS = 0.36;
const FULCRUM_PICTURE_SIZE = 0.9;

export const Lever = memo(function LeverView({ toss, viewport, fulcrumRatio }: LeverPieceProps) {
  const { shotSec } = toss;
  const { scale } = viewport;
  const centerX = LEVER_LENGTH / 2;
  const loadArm = getLoadArm(fulcrumRatio);
  const pivotOffset = (loadArm - centerX) * scale;

  const tiltRad = useDerivedValue(() => getTiltRad(fulcrumRatio, getSwing(shotSec.value)));
  const tiltStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: pivotOffset },
      { rotate: `${-tiltRad.value}rad` },
      { translateX: -pivotOffset },
    ],
  }));

  const platformCenter = { x: centerX, y: PLATFORM_Y - PLATFORM_HEIGHT / 2 };
  const fulcrumCenter = { x: loadArm, y: PLATFORM_Y + FULCRUM_HEIGHT * 0.62 };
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
});

const styles = StyleSheet.create({
  plank: { flexDirection: 'row', alignItems: 'center' },
  picture: { position: 'absolute', left: 0, top: 0 },
  arm: { height: '32%', borderRadius: RADII.pill },
  loadArm: { backgroundColor: CLAY_COLORS.blue },
  effortArm: { backgroundColor: CLAY_COLORS.cream },
});
