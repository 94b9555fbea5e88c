import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import { COLORS, type ColorName } from '../../config/theme';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative glyph; the control around it carries the label. */
export function Icon({ name, size = 24, color = 'text' }: IconProps) {
  return <Ionicons name={name} size={size} color={COLORS[color]} aria-hidden />;
}
