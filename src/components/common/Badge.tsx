import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { COLORS, RADII, SHADOWS } from '../../config/theme';
import { ClayImage } from './ClayImage';
import { Icon } from './Icon';

interface BadgeProps {
  /** `download` is the lock of missing content; `lock` is a level that is not yet unlocked. */
  kind: 'tick' | 'cross' | 'lock' | 'download';
  size?: number;
  style?: StyleProp<ViewStyle>;
}

const BADGE_COLORS = {
  tick: COLORS.successFill,
  cross: COLORS.error,
  lock: COLORS.surface,
  download: COLORS.surface,
};

/** Decorative: the label of the control that it marks must state the same status. */
export function Badge({ kind, size = 32, style }: BadgeProps) {
  return (
    <View
      testID={`badge-${kind}`}
      style={[
        styles.badge,
        { width: size, height: size, backgroundColor: BADGE_COLORS[kind] },
        style,
      ]}
    >
      {kind === 'tick' && <Icon name="checkmark-sharp" size={size * 0.62} color="textInverse" />}
      {kind === 'cross' && <Icon name="close-sharp" size={size * 0.62} color="textInverse" />}
      {(kind === 'lock' || kind === 'download') && (
        <ClayImage name="icons/lock" size={size * 0.7} />
      )}
      {kind === 'download' && (
        <View style={styles.downloadMark}>
          <Icon name="arrow-down-circle" size={size * 0.52} color="link" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: COLORS.surface,
    boxShadow: SHADOWS.pill,
  },
  downloadMark: {
    position: 'absolute',
    right: -6,
    bottom: -6,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.surface,
  },
});
