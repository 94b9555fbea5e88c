import { memo, useCallback, useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  BUTTON_FINISHES,
  COLORS,
  getEdgeShadow,
  RADII,
  SIZES,
  SPACING,
  TINTS,
  type EnergyKind,
  type Finish,
} from '../../../config/theme';
import { useScreenGeometry } from '../../../hooks/useScreenGeometry';
import type { ImageName } from '../../../types/content';
import { ClayImage } from '../../common/ClayImage';
import { EnergyBlock } from '../../common/EnergyBlocks';
import { Gradient } from '../../common/Gradient';
import { Icon, type IconName } from '../../common/Icon';
import { SpringPressable } from '../../common/SpringPressable';
import { Typography } from '../../common/Typography';

const PICTURE_SIZE = 44;
const COMPACT_PICTURE_SIZE = 30;
/** A glyph or a block fills its box, whereas a clay picture has a margin. */
const SYMBOL_FRACTION = 0.76;

interface LabButtonProps {
  /** Give one of `icon`, `image` and `energyKind`. */
  icon?: IconName;
  image?: ImageName;
  energyKind?: EnergyKind;
  label: string;
  /** A visible short form of `label`. */
  caption?: string;
  isPrimary?: boolean;
  isSelected?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

function getFinish({ disabled, isPrimary, isSelected }: LabButtonProps): Finish {
  if (disabled) {
    return BUTTON_FINISHES.disabled;
  }
  if (isPrimary) {
    return BUTTON_FINISHES.primary;
  }
  return isSelected ? TINTS.mint : TINTS.sky;
}

const ButtonTile = memo(function ButtonTileView(props: LabButtonProps) {
  const { icon, image, energyKind, label, caption = label, isSelected, disabled, onPress } = props;
  const { isCompact } = useScreenGeometry();
  const { gradient, edge } = getFinish(props);
  const pictureSize = isCompact ? COMPACT_PICTURE_SIZE : PICTURE_SIZE;
  const symbolSize = pictureSize * SYMBOL_FRACTION;
  const color = disabled ? 'textMuted' : 'text';
  return (
    <SpringPressable
      accessibilityLabel={label}
      aria-selected={isSelected}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, { boxShadow: getEdgeShadow(edge) }]}
    >
      <Gradient colors={gradient} borderRadius={RADII.small} />
      {isSelected && <View style={styles.selection} />}
      <View
        style={[
          styles.picture,
          { width: symbolSize, height: pictureSize },
          disabled && styles.faded,
        ]}
      >
        {icon && <Icon name={icon} size={symbolSize} color={color} />}
        {image && <ClayImage name={image} size={pictureSize} style={styles.image} />}
        {energyKind && <EnergyBlock kind={energyKind} />}
      </View>
      <Typography
        aria-hidden
        variant="captionBold"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1}
      >
        {caption}
      </Typography>
    </SpringPressable>
  );
});

/** A picture over a caption. A new `onPress` does not render it, as a lab renders during a drag. */
export function LabButton({ onPress, ...tileProps }: LabButtonProps) {
  const latestOnPress = useRef(onPress);
  useLayoutEffect(() => {
    latestOnPress.current = onPress;
  });
  const handlePress = useCallback(() => latestOnPress.current(), []);
  return <ButtonTile {...tileProps} onPress={handlePress} />;
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: SIZES.touchTarget,
    alignItems: 'center',
    marginBottom: SPACING.xs,
    paddingVertical: 2,
    borderRadius: RADII.small,
  },
  selection: {
    ...StyleSheet.absoluteFill,
    borderRadius: RADII.small,
    borderWidth: 2,
    borderColor: COLORS.successFill,
  },
  picture: { justifyContent: 'center' },
  image: { alignSelf: 'center' },
  faded: { opacity: 0.5 },
});
