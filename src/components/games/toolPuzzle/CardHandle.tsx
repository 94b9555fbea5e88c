import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { SPRINGS } from '../../../config/theme';
import type { Rectangle } from './stageLayout';
import type { CardDrag, DraggedCard } from './useCardDrag';

const DRAG_THRESHOLD = 10;
/** A child's tap can be slow; only movement turns it into a drag. */
const MAX_TAP_DURATION_MS = 3000;
const PRESSED_SCALE = 0.92;
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

interface CardHandleProps {
  rectangle: Rectangle;
  /** The card that a drag from here carries; null when there is none. */
  card: DraggedCard | null;
  drag: CardDrag;
  accessibilityLabel: string;
  isSelected?: boolean;
  isDisabled?: boolean;
  /** Also the prefix of the gestures' test ids. */
  testID: string;
  onTap: () => void;
  children: ReactNode;
}

/** The touch target of a tray card or a slot. It stays in place while its card is dragged. */
export function CardHandle(props: CardHandleProps) {
  const { rectangle, card, isDisabled = false, testID, onTap } = props;
  const { position, liftCard, dropCard } = props.drag;
  const scale = useSharedValue(1);
  const pressStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.value }] }));

  const trackFinger = ({ x, y }: { x: number; y: number }) => {
    'worklet';
    position.set({ x: rectangle.left + x, y: rectangle.top + y });
  };
  const pan = Gesture.Pan()
    .withTestId(`${testID}-pan`)
    .enabled(!isDisabled && card !== null)
    .minDistance(DRAG_THRESHOLD)
    .onStart(event => {
      trackFinger(event);
      if (card) {
        scheduleOnRN(liftCard, card);
      }
    })
    .onUpdate(trackFinger)
    .onEnd((event, isCompleted) => {
      trackFinger(event);
      if (card) {
        scheduleOnRN(dropCard, card, isCompleted ? position.value : null);
      }
    });
  const tap = Gesture.Tap()
    .withTestId(`${testID}-tap`)
    .enabled(!isDisabled)
    .maxDuration(MAX_TAP_DURATION_MS)
    .onBegin(() => scale.set(withSpring(PRESSED_SCALE, SPRINGS.release)))
    .onStart(() => scheduleOnRN(onTap))
    .onFinalize(() => scale.set(withSpring(1, SPRINGS.release)));

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <View
        accessible
        role="button"
        testID={testID}
        accessibilityLabel={props.accessibilityLabel}
        aria-selected={props.isSelected}
        aria-disabled={isDisabled}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={onTap}
        onAccessibilityTap={onTap}
        style={[styles.handle, rectangle]}
      >
        <Animated.View style={[styles.content, pressStyle]}>{props.children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: { position: 'absolute' },
  content: { flex: 1, pointerEvents: 'none' },
});
