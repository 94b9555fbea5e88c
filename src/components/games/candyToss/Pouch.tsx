import range from 'lodash-es/range';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { getLandedSec, getPouchBounce } from '../../../domain/candyToss/choreography';
import { getPouchX } from '../../../domain/candyToss/shot';
import { ClayImage } from '../../common/ClayImage';
import { getBoxStyle, getTranslation, ORIGIN, type Viewport } from '../shared/viewport';
import { GroundShadow } from './GroundShadow';
import type { TossPieceProps } from './pieceProps';

// The fractions of the picture that the mouth spans, and by which it lies above the centre.
const MOUTH_WIDTH_FRACTION = 0.64;
const MOUTH_OFFSET_FRACTION = 0.3;
const GLOW_SIZE = 2.6;
const IDLE_GLOW_OPACITY = 0.65;
const MISS_SHAKE_RAD = 0.6;
const BURST = { starCount: 7, starSize: 0.6, radius: 2.2, durationSec: 0.9 };

interface BurstStarProps {
  index: number;
  /** The time since a candy fell in; 0 otherwise. */
  caughtSec: SharedValue<number>;
  viewport: Viewport;
}

function BurstStar({ index, caughtSec, viewport }: BurstStarProps) {
  const directionRad = (Math.PI * (index + 1)) / (BURST.starCount + 1);
  const burstStyle = useAnimatedStyle(() => {
    const fraction = interpolate(caughtSec.value, [0, BURST.durationSec], [0, 1], 'clamp');
    const distance = BURST.radius * Math.sqrt(fraction);
    const offset = { x: distance * Math.cos(directionRad), y: distance * Math.sin(directionRad) };
    return {
      transform: [...getTranslation(viewport, offset), { scale: Math.sin(Math.PI * fraction) }],
    };
  });
  return (
    <Animated.View style={[getBoxStyle(viewport, ORIGIN, BURST.starSize), burstStyle]}>
      <ClayImage name="icons/star" size={BURST.starSize * viewport.scale} />
    </Animated.View>
  );
}

/** Its mouth is as wide as the range that hits. It bounces at a hit and shakes at a miss. */
export const Pouch = memo(function PouchView({ config, toss, viewport }: TossPieceProps) {
  const { activeShot, clockSec, shotSec } = toss;
  const size = config.pouch.width / MOUTH_WIDTH_FRACTION;

  const landedSec = useDerivedValue(() =>
    activeShot.value ? Math.max(0, getLandedSec(activeShot.value, shotSec.value)) : 0,
  );
  const caughtSec = useDerivedValue(() =>
    activeShot.value?.result === 'hit' ? landedSec.value : 0,
  );
  const pouchX = useDerivedValue(() => getPouchX(config, clockSec.value));
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: pouchX.value * viewport.scale }],
  }));
  const glowStyle = useAnimatedStyle(() => ({
    opacity: caughtSec.value > 0 ? 1 : IDLE_GLOW_OPACITY,
  }));
  const reactionStyle = useAnimatedStyle(() => {
    const gulp = getPouchBounce(caughtSec.value);
    const shake = getPouchBounce(landedSec.value) - gulp;
    return {
      transform: [
        { rotate: `${shake * MISS_SHAKE_RAD}rad` },
        { scaleX: 1 + gulp },
        { scaleY: 1 - gulp },
      ],
    };
  });

  const box = getBoxStyle(viewport, { x: 0, y: -MOUTH_OFFSET_FRACTION * size }, size);
  return (
    <Animated.View style={[StyleSheet.absoluteFill, positionStyle]}>
      <GroundShadow viewport={viewport} x={0} width={config.pouch.width} />
      <Animated.View style={[getBoxStyle(viewport, ORIGIN, GLOW_SIZE), glowStyle]}>
        <ClayImage name="games/shared/glow" size={GLOW_SIZE * viewport.scale} />
      </Animated.View>
      <Animated.View style={[box, styles.pouch, reactionStyle]}>
        <ClayImage name="props/pouch" size={box.width} />
      </Animated.View>
      {toss.isHit &&
        range(BURST.starCount).map(index => (
          <BurstStar key={index} index={index} caughtSec={caughtSec} viewport={viewport} />
        ))}
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  pouch: { transformOrigin: 'bottom' },
});
