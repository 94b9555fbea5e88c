import { useEffect } from 'react';
import {
  StyleSheet,
  View,
  type AccessibilityActionEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { BUTTON_FINISHES, CLAY_COLORS, COLORS, RADII, SHADOWS, SIZES } from '../../config/theme';
import { clampNumber, roundToStep } from '../../domain/numbers';
import type { ImageName } from '../../types/content';
import { ClayImage } from './ClayImage';
import { Gradient } from './Gradient';

export const THUMB_SIZE = 30;
const TRACK_HEIGHT = 14;
const DRAG_THRESHOLD = 4;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export interface SliderProps {
  value: number;
  min: number;
  max: number;
  step: number;
  /** Runs each time the stepped value changes. */
  onChange: (value: number) => void;
  /** Runs when the finger lifts. */
  onChangeEnd?: (value: number) => void;
  accessibilityLabel: string;
  /** The value as a screen reader says it. */
  valueText?: string;
  /** The change of one screen-reader swipe. Defaults to `step`. */
  accessibilityStep?: number;
  /** A picture of the thing that the slider moves. */
  thumbImage?: ImageName;
  disabled?: boolean;
  /** Also names the pan gesture. */
  testID?: string;
  style?: StyleProp<ViewStyle>;
}

export function Slider(props: SliderProps) {
  const {
    value,
    min,
    max,
    step,
    onChange,
    onChangeEnd,
    disabled = false,
    testID = 'slider',
  } = props;
  const travelWidth = useSharedValue(0);
  const shownValue = useSharedValue(value);
  const isDragging = useSharedValue(false);

  useEffect(() => {
    if (!isDragging.get()) {
      shownValue.set(value);
    }
  }, [value, shownValue, isDragging]);

  const moveThumb = ({ x }: { x: number }) => {
    'worklet';
    const fraction = (x - THUMB_SIZE / 2) / Math.max(1, travelWidth.value);
    const nextValue = clampNumber(roundToStep(min + fraction * (max - min), step), min, max);
    if (nextValue !== shownValue.value) {
      shownValue.set(nextValue);
      scheduleOnRN(onChange, nextValue);
    }
  };
  const releaseThumb = (event: { x: number }) => {
    'worklet';
    moveThumb(event);
    isDragging.set(false);
    if (onChangeEnd) {
      scheduleOnRN(onChangeEnd, shownValue.value);
    }
  };
  // The horizontal threshold leaves vertical drags to an enclosing scroll view.
  const pan = Gesture.Pan()
    .withTestId(testID)
    .enabled(!disabled)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onStart(() => isDragging.set(true))
    .onUpdate(moveThumb)
    .onEnd(releaseThumb);
  const tap = Gesture.Tap().enabled(!disabled).onEnd(releaseThumb);

  const thumbStyle = useAnimatedStyle(() => {
    const fraction = clampNumber((shownValue.value - min) / (max - min), 0, 1);
    return { transform: [{ translateX: fraction * travelWidth.value }] };
  });

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    const change =
      (props.accessibilityStep ?? step) * (nativeEvent.actionName === 'increment' ? 1 : -1);
    const nextValue = clampNumber(roundToStep(value + change, step), min, max);
    onChange(nextValue);
    onChangeEnd?.(nextValue);
  }

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <View
        accessible
        testID={testID}
        accessibilityRole="adjustable"
        accessibilityLabel={props.accessibilityLabel}
        aria-valuetext={props.valueText ?? String(value)}
        aria-disabled={disabled}
        accessibilityActions={disabled ? undefined : ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={event => travelWidth.set(event.nativeEvent.layout.width - THUMB_SIZE)}
        style={[styles.slider, disabled && styles.disabled, props.style]}
      >
        <View style={styles.track}>
          <Animated.View style={[styles.fill, thumbStyle]} />
        </View>
        <Animated.View style={[styles.thumb, thumbStyle]}>
          <Gradient colors={BUTTON_FINISHES.primary.gradient} borderRadius={THUMB_SIZE / 2} />
          {props.thumbImage && <ClayImage name={props.thumbImage} style={styles.thumbImage} />}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: { height: SIZES.touchTarget, justifyContent: 'center' },
  disabled: { opacity: 0.55 },
  track: {
    height: TRACK_HEIGHT,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.track,
    overflow: 'hidden',
  },
  // Starts left of the track and slides in with the thumb, so that no frame needs a layout.
  fill: {
    width: '100%',
    left: '-100%',
    marginLeft: THUMB_SIZE / 2,
    height: TRACK_HEIGHT,
    backgroundColor: CLAY_COLORS.blue,
    boxShadow: SHADOWS.shine,
  },
  thumbImage: { top: -2, width: '100%', height: '100%' },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADII.pill,
    borderWidth: 3,
    borderColor: COLORS.surface,
    boxShadow: `0 2px 6px ${COLORS.scrim}`,
  },
});
