import { StyleSheet } from 'react-native';
import { COLORS, getEdgeShadow, RADII, SPACING, TINTS } from '../../config/theme';
import type { TintName } from '../../types/content';
import { Gradient } from './Gradient';
import { SpringPressable, type SpringPressableProps } from './SpringPressable';

const BORDER_WIDTH = 4;

interface TintedTileProps extends SpringPressableProps {
  tint: TintName;
}

/** The large coloured card that opens a section or a game. */
export function TintedTile({ tint, style, children, ...pressableProps }: TintedTileProps) {
  return (
    <SpringPressable
      {...pressableProps}
      style={[styles.tile, { boxShadow: getEdgeShadow(TINTS[tint].edge) }, style]}
    >
      <Gradient colors={TINTS[tint].gradient} borderRadius={RADII.card} />
      {children}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: SPACING.xs,
    borderRadius: RADII.card + BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderColor: COLORS.surface,
    backgroundColor: COLORS.surface,
  },
});
