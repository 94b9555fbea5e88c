import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { COLORS, getEdgeShadow, RADII, type Finish } from '../../config/theme';
import { useLoopFraction } from '../../hooks/useLoopFraction';
import { Gradient } from './Gradient';

const PULSE_DURATION_MS = 800;

function PulseRing() {
  const fraction = useLoopFraction(PULSE_DURATION_MS);
  const pulseStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1.1 + fraction.value * 0.1 }],
  }));
  return <Animated.View style={[styles.ring, pulseStyle]} />;
}

interface MedallionProps {
  size: number;
  finish: Finish;
  /** Marks the next stop with a pulsing ring. */
  isCurrent: boolean;
  children: ReactNode;
}

/** The round marker of a stop on a trail. */
export function Medallion({ size, finish, isCurrent, children }: MedallionProps) {
  return (
    <View style={{ width: size, height: size }}>
      {isCurrent && <PulseRing />}
      <View style={[styles.disc, { boxShadow: getEdgeShadow(finish.edge) }]}>
        <Gradient colors={finish.gradient} borderRadius={size / 2} />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    ...StyleSheet.absoluteFill,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.highlight,
    opacity: 0.75,
  },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 4,
    borderColor: COLORS.surface,
    backgroundColor: COLORS.surface,
  },
});
