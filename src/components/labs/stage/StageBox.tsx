import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { COLORS, RADII, SHADOWS } from '../../../config/theme';
import { useStageScale, type StagePoint } from './stageGeometry';

export interface StageBoxProps {
  /** Defaults to the origin of the parent. */
  at?: StagePoint;
  width: number;
  height?: number;
  /** The fractions of the width and height that lie left of and above `at`. */
  anchorX?: number;
  anchorY?: number;
  isInteractive?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A view that is positioned and sized in stage units. */
export function StageBox(props: StageBoxProps) {
  const { at = { x: 0, y: 0 }, width, height = width, anchorX = 0.5, anchorY = 0.5 } = props;
  const scale = useStageScale();
  const frame = {
    left: (at.x - width * anchorX) * scale,
    top: (at.y - height * anchorY) * scale,
    width: width * scale,
    height: height * scale,
  };
  return (
    <View style={[props.isInteractive ? styles.interactive : styles.passive, frame, props.style]}>
      {props.children}
    </View>
  );
}

/** A white card on the stage. */
export function StagePanel(props: StageBoxProps) {
  return <StageBox {...props} style={styles.panel} />;
}

const styles = StyleSheet.create({
  panel: { borderRadius: RADII.tile, backgroundColor: COLORS.surface, boxShadow: SHADOWS.pill },
  passive: { position: 'absolute', pointerEvents: 'none' },
  interactive: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});
