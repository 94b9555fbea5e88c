import { StyleSheet } from 'react-native';
import { BUTTON_FINISHES, getEdgeShadow, RADII, SIZES, SPACING } from '../../config/theme';
import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import { SpringPressable, type SpringPressableProps } from './SpringPressable';
import { Typography } from './Typography';

interface ButtonProps extends Omit<SpringPressableProps, 'children' | 'accessibilityLabel'> {
  label: string;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  icon?: IconName;
  variant?: 'primary' | 'secondary' | 'plain' | 'danger';
  isSmall?: boolean;
}

export function Button({
  label,
  accessibilityLabel = label,
  icon,
  variant = 'primary',
  isSmall = false,
  style,
  ...pressableProps
}: ButtonProps) {
  const finish = BUTTON_FINISHES[pressableProps.disabled ? 'disabled' : variant];
  const borderRadius = isSmall ? RADII.small : RADII.button;
  return (
    <SpringPressable
      {...pressableProps}
      accessibilityLabel={accessibilityLabel}
      style={[
        styles.button,
        isSmall && styles.small,
        { borderRadius, boxShadow: getEdgeShadow(finish.edge) },
        style,
      ]}
    >
      <Gradient colors={finish.gradient} borderRadius={borderRadius} />
      {icon && <Icon name={icon} size={isSmall ? 20 : 24} color={finish.label} />}
      <Typography
        variant={isSmall ? 'label' : 'title'}
        color={finish.label}
        isCentered
        style={styles.label}
      >
        {label}
      </Typography>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.mainButton,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs + 2,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    // Reserves the space of the solid lower edge.
    marginBottom: SPACING.xs,
  },
  small: { minHeight: SIZES.touchTarget },
  label: { flexShrink: 1 },
});
