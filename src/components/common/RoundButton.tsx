import { StyleSheet } from 'react-native';
import { BUTTON_FINISHES, RADII, SHADOWS, SIZES, type ColorName } from '../../config/theme';
import type { ImageName } from '../../types/content';
import { ClayImage } from './ClayImage';
import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import { SpringPressable, type SpringPressableProps } from './SpringPressable';

interface RoundButtonProps extends Omit<SpringPressableProps, 'children'> {
  /** Give either a glyph or a clay picture. */
  icon?: IconName;
  image?: ImageName;
  iconColor?: ColorName;
  variant?: 'primary' | 'secondary' | 'plain';
  size?: number;
}

export function RoundButton({
  icon,
  image,
  iconColor,
  variant = 'plain',
  size = SIZES.touchTarget,
  style,
  ...pressableProps
}: RoundButtonProps) {
  const finish = BUTTON_FINISHES[pressableProps.disabled ? 'disabled' : variant];
  const boxShadow = `0 3px 0 ${finish.edge}, ${SHADOWS.pill}`;
  return (
    <SpringPressable
      {...pressableProps}
      style={[styles.button, { width: size, height: size, boxShadow }, style]}
    >
      <Gradient colors={finish.gradient} borderRadius={size / 2} />
      {icon && <Icon name={icon} size={size * 0.52} color={iconColor ?? finish.label} />}
      {image && <ClayImage name={image} size={size * 0.64} />}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
