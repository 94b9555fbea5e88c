import { useEffect, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { COLORS, RADII, SHADOWS, SPACING, SPRINGS } from '../../config/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useScreenGeometry } from '../../hooks/useScreenGeometry';
import { Badge } from '../common/Badge';
import { Character } from '../common/Character';
import { Gradient } from '../common/Gradient';
import { Typography } from '../common/Typography';

const SLIDE_DISTANCE = 320;
/** The extra height under the screen edge that the spring's overshoot reveals. */
const OVERSHOOT_MARGIN = 48;
const MAX_MESSAGE_HEIGHT_FRACTION = 0.3;

interface ReactionPanelProps {
  isSuccess: boolean;
  title: string;
  /** What the screen reader says after the title. */
  announcement: string;
  actions: ReactNode;
  children: ReactNode;
}

/** Slides over the bottom of a screen, led by 데굴이, and stays until one of its actions is taken. */
export function ReactionPanel({
  isSuccess,
  title,
  announcement,
  actions,
  children,
}: ReactionPanelProps) {
  const { insets, contentWidth, height, isCompact } = useScreenGeometry();
  const offset = useSharedValue(SLIDE_DISTANCE);
  useEffect(() => offset.set(withSpring(0, SPRINGS.sheet)), [offset]);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.value }] }));
  useAnnouncement(`${title} ${announcement}`);
  const characterSize = isCompact ? 88 : 124;
  const frame = {
    width: contentWidth + 2 * SPACING.lg,
    paddingBottom: Math.max(insets.bottom, SPACING.md) + OVERSHOOT_MARGIN,
  };

  return (
    <Animated.View style={[styles.panel, frame, slideStyle]}>
      <Gradient
        colors={[isSuccess ? COLORS.successSurface : COLORS.warningSurface, COLORS.surface]}
        borderRadius={RADII.sheet}
      />
      <Character
        image={isSuccess ? 'characters/degul-cheer' : 'characters/degul-oops'}
        size={characterSize}
        style={[styles.character, { top: 62 - characterSize }]}
      />
      <View style={[styles.header, { paddingRight: characterSize - SPACING.lg }]}>
        <Badge kind={isSuccess ? 'tick' : 'cross'} />
        <Typography
          role="heading"
          variant={isCompact ? 'row' : 'question'}
          color={isSuccess ? 'success' : 'warning'}
          style={styles.title}
        >
          {title}
        </Typography>
      </View>
      <ScrollView
        style={{ maxHeight: height * MAX_MESSAGE_HEIGHT_FRACTION }}
        contentContainerStyle={styles.message}
      >
        {children}
      </ScrollView>
      <View style={styles.actions}>{actions}</View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    bottom: -OVERSHOOT_MARGIN,
    alignSelf: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.lg + SPACING.xs,
    paddingHorizontal: SPACING.lg + SPACING.xs,
    borderRadius: RADII.sheet,
    backgroundColor: COLORS.surface,
    boxShadow: SHADOWS.sheet,
  },
  character: { position: 'absolute', right: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flexShrink: 1 },
  message: { gap: SPACING.xs },
  actions: { gap: SPACING.sm, marginTop: SPACING.xs },
});
