import { StyleSheet } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import { BALLOON_COLORS } from '../../../config/arcadeColors';
import { RADII } from '../../../config/theme';
import { INVULNERABILITY_SEC } from '../../../domain/balloon/flight';
import { BALLOON_SIZE } from '../../../domain/balloon/hitAreas';
import type { FlightStatus } from '../../../domain/balloon/status';
import { getWave } from '../../../domain/oscillation';
import { ClayImage } from '../../common/ClayImage';
import { PoseImage } from '../shared/PoseImage';
import { getBoxStyle, ORIGIN } from '../shared/viewport';
import type { BalloonPieceProps } from './pieceProps';

const BASKET_IMAGES = {
  hello: 'games/balloon/basket-hello',
  oops: 'games/balloon/basket-oops',
  cheer: 'games/balloon/basket-cheer',
} as const;

export type BasketPose = keyof typeof BASKET_IMAGES;

const FLAME = { offScale: 0.45, flicker: 0.14, periodSec: 0.17, responseMs: 120 };
const SWAY = { radPerSpeed: 0.015, periodSec: 2.2 };
const JOLT = { amplitudeRad: 0.2, periodSec: 0.4 };
/** Two blinks a second stay under the WCAG limit of three flashes. */
const BLINK_PERIOD_SEC = 0.5;
const SHADOW = { width: 1.3, height: 0.22, maxAltitude: 5 };

export function getBasketPose({ phase, isInvulnerable }: FlightStatus): BasketPose {
  if (phase === 'landing' || phase === 'cleared') {
    return 'cheer';
  }
  return isInvulnerable || phase === 'returning' ? 'oops' : 'hello';
}

interface BalloonProps extends BalloonPieceProps {
  basketPose: BasketPose;
}

export function Balloon({ motion, viewport, basketPose }: BalloonProps) {
  const { flight, isHeating, clockSec } = motion;
  const { scale } = viewport;
  const heat = useDerivedValue(() =>
    withTiming(isHeating.value ? 1 : 0, { duration: FLAME.responseMs }),
  );

  const balloonStyle = useAnimatedStyle(() => {
    const { y, velocityX, timeSec, invulnerableSec } = flight.value;
    const joltFraction = (invulnerableSec / INVULNERABILITY_SEC) ** 2;
    const joltRad = JOLT.amplitudeRad * joltFraction * getWave(invulnerableSec, JOLT.periodSec);
    const swayRad = SWAY.radPerSpeed * velocityX * (0.5 + getWave(timeSec, SWAY.periodSec));
    return {
      opacity: getWave(invulnerableSec, BLINK_PERIOD_SEC) > 0 ? 0.4 : 1,
      transform: [{ translateY: -y * scale }, { rotate: `${swayRad + joltRad}rad` }],
    };
  });
  const flameStyle = useAnimatedStyle(() => {
    const size = interpolate(heat.value, [0, 1], [FLAME.offScale, 1]);
    const flicker = FLAME.flicker * getWave(clockSec.value, FLAME.periodSec);
    return { transform: [{ scaleX: size * (1 - flicker / 2) }, { scaleY: size * (1 + flicker) }] };
  });
  const glowStyle = useAnimatedStyle(() => ({ opacity: heat.value }));
  const shadowStyle = useAnimatedStyle(() => ({
    opacity: interpolate(flight.value.y, [0, SHADOW.maxAltitude], [1, 0], 'clamp'),
  }));

  const { width, height } = BALLOON_SIZE;
  const shadowBox = getBoxStyle(viewport, ORIGIN, SHADOW.width, SHADOW.height);
  return (
    <>
      <Animated.View style={[shadowBox, styles.shadow, shadowStyle]} />
      <Animated.View
        testID="balloon"
        style={[getBoxStyle(viewport, { x: 0, y: height / 2 }, width, height), balloonStyle]}
      >
        <PoseImage images={BASKET_IMAGES} pose={basketPose} />
        <ClayImage name="games/balloon/envelope" style={styles.fill} />
        <Animated.View style={[styles.glow, glowStyle]}>
          <ClayImage name="games/shared/glow" style={styles.fill} />
        </Animated.View>
        <Animated.View style={[styles.flame, flameStyle]}>
          <ClayImage name="icons/flame" style={styles.fill} />
        </Animated.View>
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', width: '100%', height: '100%' },
  shadow: { borderRadius: RADII.pill, backgroundColor: BALLOON_COLORS.shadow },
  flame: {
    position: 'absolute',
    left: '30%',
    top: '51%',
    width: '40%',
    height: '20%',
    transformOrigin: 'bottom',
  },
  glow: { position: 'absolute', left: '10%', top: '24%', width: '80%', height: '48%' },
});
