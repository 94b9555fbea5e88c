import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { BUTTON_FINISHES, COLORS, getEdgeShadow, RADII, SPACING } from '../../../config/theme';
import { useScreenGeometry } from '../../../hooks/useScreenGeometry';
import { ClayImage } from '../../common/ClayImage';
import { Gradient } from '../../common/Gradient';
import { Typography } from '../../common/Typography';
import { DemonstrationHand } from '../../feedback/DemonstrationHand';

/** A finger may slide anywhere on the screen without ending the hold. */
const MAX_FINGER_TRAVEL = 10_000;
/** The label is already large, and a second line would shrink the sky. */
const MAX_LABEL_FONT_SCALE = 1.1;
const PRESS_DEPTH = 4;
const PRESSED_SCALE = 0.96;
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];
/** Beside the flame, so that the hand leaves the label readable. */
const DEMONSTRATION_POINT = { x: 14, y: 34 };

interface HeatButtonProps {
  isHeating: SharedValue<boolean>;
  isDemonstrating: boolean;
  /** Must be memoized. */
  onHeatStart: () => void;
}

export function HeatButton({ isHeating, isDemonstrating, onHeatStart }: HeatButtonProps) {
  const { t } = useTranslation();
  const { isCompact } = useScreenGeometry();
  const hold = useMemo(
    () =>
      Gesture.LongPress()
        .withTestId('heat-hold')
        .minDuration(0)
        .maxDistance(MAX_FINGER_TRAVEL)
        .shouldCancelWhenOutside(false)
        .onBegin(() => {
          isHeating.set(true);
          scheduleOnRN(onHeatStart);
        })
        .onFinalize(() => isHeating.set(false)),
    [isHeating, onHeatStart],
  );
  const pressStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: isHeating.value ? PRESS_DEPTH : 0 },
      { scale: isHeating.value ? PRESSED_SCALE : 1 },
    ],
  }));

  // A screen reader cannot hold a button, so its double tap toggles the burner. TalkBack sends that
  // as the `activate` action, and VoiceOver as an accessibility tap.
  function toggleHeat() {
    const isStarting = !isHeating.get();
    isHeating.set(isStarting);
    if (isStarting) {
      onHeatStart();
    }
  }

  return (
    <GestureDetector gesture={hold}>
      <Animated.View
        accessible
        role="button"
        accessibilityLabel={t('balloon.heat')}
        accessibilityHint={t('balloon.heatHint')}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={toggleHeat}
        onAccessibilityTap={toggleHeat}
        style={[styles.button, isCompact && styles.compactButton, pressStyle]}
      >
        <Gradient colors={BUTTON_FINISHES.primary.gradient} borderRadius={RADII.pill} />
        <ClayImage name="icons/flame" size={isCompact ? 42 : 54} />
        <View style={styles.labels}>
          <Typography
            variant={isCompact ? 'title' : 'question'}
            color="textOnPrimary"
            maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
          >
            {t('balloon.heat')}
          </Typography>
          <Typography variant="caption" color="textOnPrimary">
            {t('balloon.release')}
          </Typography>
        </View>
        {isDemonstrating && <DemonstrationHand from={DEMONSTRATION_POINT} />}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'center',
    width: 280,
    minHeight: 86,
    marginBottom: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    borderRadius: RADII.pill,
    borderWidth: 4,
    borderColor: COLORS.surface,
    boxShadow: getEdgeShadow(BUTTON_FINISHES.primary.edge),
  },
  compactButton: { minHeight: 66, marginBottom: SPACING.xs },
  labels: { flexShrink: 1, pointerEvents: 'none' },
});
