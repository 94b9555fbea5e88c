import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import { COLORS, RADII, SHADOWS, SPACING } from '../../../config/theme';
import { clampNumber } from '../../../domain/numbers';
import { useScreenGeometry } from '../../../hooks/useScreenGeometry';
import { ClayImage } from '../../common/ClayImage';
import { Icon } from '../../common/Icon';
import { Pill } from '../../common/Pill';
import { Typography } from '../../common/Typography';
import type { BalloonPieceProps } from './pieceProps';
import { WindArrows } from './WindArrows';

const MARKER_SIZE = 32;
const TRACK_HEIGHT = 12;

interface FlightBarProps extends Omit<BalloonPieceProps, 'viewport'> {
  windLayerIndex: number;
}

/** The progress to the flag, and the wind at the balloon's height. */
export function FlightBar({ config, motion, windLayerIndex }: FlightBarProps) {
  const { t } = useTranslation();
  const { contentWidth } = useScreenGeometry();
  const { flight } = motion;
  const goalX = config.goal.x;
  const { wind } = config.windLayers[windLayerIndex]!;
  const trackWidth = useSharedValue(0);
  // Whole points change a few times a second, not in every frame.
  const progressWidth = useDerivedValue(() =>
    Math.round(clampNumber(flight.value.x / goalX, 0, 1) * trackWidth.value),
  );
  const progressStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: progressWidth.value }],
  }));
  return (
    <View style={[styles.row, { width: contentWidth }]}>
      <Pill aria-hidden style={[styles.pill, styles.progressPill]}>
        <View
          style={styles.course}
          onLayout={event => trackWidth.set(event.nativeEvent.layout.width)}
        >
          <View style={styles.track}>
            <Animated.View style={[styles.fill, progressStyle]} />
          </View>
          <Animated.View style={[styles.marker, progressStyle]}>
            <ClayImage name="props/balloon" size={MARKER_SIZE} />
          </Animated.View>
        </View>
        <Icon name="flag" size={20} color="link" />
      </Pill>
      <Pill
        accessible
        role="img"
        accessibilityLabel={t(wind > 0 ? 'balloon.tailwind' : 'balloon.headwind')}
        style={styles.pill}
      >
        <Typography variant="tag">{t('balloon.wind')}</Typography>
        <WindArrows wind={wind} />
      </Pill>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { zIndex: 1, alignSelf: 'center', flexDirection: 'row', gap: SPACING.sm },
  pill: { minHeight: 40 },
  progressPill: { flex: 1, paddingLeft: SPACING.xl },
  course: { flex: 1, justifyContent: 'center' },
  track: {
    height: TRACK_HEIGHT,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.track,
    overflow: 'hidden',
  },
  // Starts left of the track and slides in, so that no frame needs a layout.
  fill: {
    left: '-100%',
    height: TRACK_HEIGHT,
    backgroundColor: COLORS.highlight,
    boxShadow: SHADOWS.shine,
  },
  marker: { position: 'absolute', left: -MARKER_SIZE / 2 },
});
