import { StyleSheet, View } from 'react-native';
import { CANDY_TOSS_COLORS } from '../../../config/arcadeColors';
import { RADII } from '../../../config/theme';
import { GROUND_Y } from '../../../domain/candyToss/lever';
import { getBoxStyle, type Viewport } from '../shared/viewport';

const SHADOW_HEIGHT = 0.16;

interface GroundShadowProps {
  viewport: Viewport;
  x: number;
  width: number;
}

export function GroundShadow({ viewport, x, width }: GroundShadowProps) {
  const box = getBoxStyle(viewport, { x, y: GROUND_Y }, width, SHADOW_HEIGHT);
  return <View style={[styles.shadow, box]} />;
}

const styles = StyleSheet.create({
  shadow: {
    borderRadius: RADII.pill,
    backgroundColor: CANDY_TOSS_COLORS.shadow,
    boxShadow: `0 0 5px ${CANDY_TOSS_COLORS.shadow}`,
  },
});
