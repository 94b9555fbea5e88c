import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import type { EnergyKind } from '../../../config/theme';
import { ClayImage } from '../../common/ClayImage';
import type { PartProps } from './stageGeometry';

/** The frames of labs/energy-blocks, from the top. Null is an empty space. */
const BLOCK_FRAMES: readonly (EnergyKind | null)[] = [
  'kinetic',
  'potential',
  'elastic',
  'thermal',
  'light',
  'sound',
  'electrical',
  'chemical',
  null,
];

/** Lies before the first frame, so the reel shows nothing. */
export const BLANK_FRAME_INDEX = -1;

export function getBlockFrameIndex(kind: EnergyKind | null): number {
  'worklet';
  return BLOCK_FRAMES.indexOf(kind);
}

interface FrameProps<Part extends string | number> extends PartProps<Part, number> {
  /** The side of one square frame, in points. */
  size: number;
}

interface ReelProps<Part extends string | number> extends FrameProps<Part> {
  frameCount: number;
  /** A column of `frameCount` frames. */
  children: ReactNode;
}

/** Shows the frame whose index is the part's value. A change needs no React render. */
export function Reel<Part extends string | number>(props: ReelProps<Part>) {
  const { layout, part, size, frameCount, children } = props;
  const frameIndex = useDerivedValue(() => layout.value[part]);
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -frameIndex.value * size }],
  }));
  return (
    <View style={[styles.clip, { width: size, height: size }]}>
      <Animated.View style={[{ height: frameCount * size }, offsetStyle]}>{children}</Animated.View>
    </View>
  );
}

/** An energy block. The part's value is a result of `getBlockFrameIndex`. */
export function LiveBlock<Part extends string | number>(props: FrameProps<Part>) {
  return (
    <Reel {...props} frameCount={BLOCK_FRAMES.length}>
      <ClayImage name="labs/energy-blocks" resizeMode="stretch" style={styles.frames} />
    </Reel>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  frames: { width: '100%', height: '100%' },
});
