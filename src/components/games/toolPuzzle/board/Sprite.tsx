// Board pictures are positioned in metres with y up, like the simulation.
import { createContext, useContext, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import type { ImageName } from '../../../../types/content';
import { ClayImage } from '../../../common/ClayImage';
import { getBoxStyle, ORIGIN } from '../../shared/viewport';

export const BoardScaleContext = createContext(1);

export function usePointsPerMetre(): number {
  return useContext(BoardScaleContext);
}

interface AnchorProps {
  x?: number;
  y?: number;
  style?: ComponentProps<typeof Animated.View>['style'];
  testID?: string;
  children: ReactNode;
}

/** A point that is the origin of its children and the centre of its transform. */
export function Anchor({ x = 0, y = 0, style, testID, children }: AnchorProps) {
  const scale = usePointsPerMetre();
  return (
    <Animated.View
      testID={testID}
      style={[styles.absolute, { left: x * scale, top: -y * scale }, style]}
    >
      {children}
    </Animated.View>
  );
}

/** `x` and `y` are the centre. */
interface Bounds {
  x?: number;
  y?: number;
  width: number;
  height?: number;
}

export function useBoundsStyle({ x = 0, y = 0, width, height = width }: Bounds) {
  return getBoxStyle({ scale: usePointsPerMetre(), origin: ORIGIN }, { x, y }, width, height);
}

interface SpriteProps extends Bounds {
  image: ImageName;
}

export function Sprite({ image, ...bounds }: SpriteProps) {
  return <ClayImage name={image} resizeMode="stretch" style={useBoundsStyle(bounds)} />;
}

interface BarProps extends Bounds {
  color: string;
}

/** A flat shape with round ends, such as a rope. */
export function Bar({ color, ...bounds }: BarProps) {
  return <View style={[useBoundsStyle(bounds), styles.bar, { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({
  absolute: { position: 'absolute', width: 0, height: 0 },
  bar: { borderRadius: 2 },
});
