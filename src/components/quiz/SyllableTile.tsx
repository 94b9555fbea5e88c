import { StyleSheet } from 'react-native';
import { BUTTON_FINISHES, getEdgeShadow } from '../../config/theme';
import { Gradient } from '../common/Gradient';
import { SpringPressable, type SpringPressableProps } from '../common/SpringPressable';
import { Typography } from '../common/Typography';

const LARGE_TILE_SIZE = 60;

export function getTileFrame(size: number) {
  return { width: size, minHeight: size, borderRadius: size * 0.28 };
}

interface SyllableTileProps extends Pick<
  SpringPressableProps,
  'accessibilityLabel' | 'disabled' | 'hitSlop' | 'onPress'
> {
  syllable: string;
  size: number;
  variant: 'primary' | 'plain';
}

export function SyllableTile({ syllable, size, variant, ...pressableProps }: SyllableTileProps) {
  const finish = BUTTON_FINISHES[variant];
  const frame = getTileFrame(size);
  return (
    <SpringPressable
      {...pressableProps}
      sound="place"
      style={[styles.tile, frame, { boxShadow: getEdgeShadow(finish.edge) }]}
    >
      <Gradient colors={finish.gradient} borderRadius={frame.borderRadius} />
      <Typography variant={size >= LARGE_TILE_SIZE ? 'syllable' : 'question'} color={finish.label}>
        {syllable}
      </Typography>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
