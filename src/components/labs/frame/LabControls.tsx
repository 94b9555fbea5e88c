import { StyleSheet } from 'react-native';
import {
  COLORS,
  getEdgeShadow,
  RADII,
  SIZES,
  SPACING,
  TINTS,
  type ColorName,
} from '../../../config/theme';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useScreenGeometry } from '../../../hooks/useScreenGeometry';
import type { ImageName } from '../../../types/content';
import { ClayImage } from '../../common/ClayImage';
import { Gradient } from '../../common/Gradient';
import type { IconName } from '../../common/Icon';
import { RoundButton } from '../../common/RoundButton';
import { SpringPressable } from '../../common/SpringPressable';
import { Typography } from '../../common/Typography';

interface PictureButtonProps {
  image: ImageName;
  label: string;
  isSelected?: boolean;
  /** Replaces the tint, for a white picture. */
  backgroundColor?: string;
  onPress: () => void;
}

/** A clay picture that takes an equal share of the control row. */
export function PictureButton(props: PictureButtonProps) {
  const { image, label, isSelected, backgroundColor, onPress } = props;
  const { isCompact } = useScreenGeometry();
  const tint = isSelected ? TINTS.mint : TINTS.sky;
  return (
    <SpringPressable
      accessibilityLabel={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[
        styles.pictureButton,
        isSelected && styles.selected,
        { backgroundColor, boxShadow: getEdgeShadow(backgroundColor ? COLORS.border : tint.edge) },
      ]}
    >
      {!backgroundColor && <Gradient colors={tint.gradient} borderRadius={RADII.small - 3} />}
      <ClayImage name={image} size={isCompact ? 42 : 52} />
    </SpringPressable>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  isPrimary?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function IconButton({ label, isPrimary = false, ...buttonProps }: IconButtonProps) {
  const { isCompact } = useScreenGeometry();
  return (
    <RoundButton
      {...buttonProps}
      accessibilityLabel={label}
      variant={isPrimary ? 'primary' : 'plain'}
      size={isPrimary && !isCompact ? SIZES.mainButton : SIZES.touchTarget}
    />
  );
}

interface StatusLineProps {
  text: string;
  color?: ColorName;
}

/** Says in words what the stage shows. */
export function StatusLine({ text, color }: StatusLineProps) {
  const { isCompact } = useScreenGeometry();
  useAnnouncement(text);
  return (
    <Typography
      variant={isCompact ? 'tag' : 'label'}
      color={color}
      isCentered
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {text}
    </Typography>
  );
}

const styles = StyleSheet.create({
  pictureButton: {
    flex: 1,
    minWidth: SIZES.touchTarget,
    alignItems: 'center',
    marginBottom: SPACING.xs,
    borderRadius: RADII.small,
    borderWidth: 3,
    borderColor: COLORS.surface,
  },
  selected: { borderColor: COLORS.successFill },
});
