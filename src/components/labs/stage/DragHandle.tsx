import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { SIZES, SPRINGS } from '../../../config/theme';
import { useFeedback } from '../../../hooks/useFeedback';
import { StageImage } from './Sprite';
import { useStageScale, type PartProps, type StagePoint } from './stageGeometry';
import { usePart } from './usePart';

const KNOB_SIZE = 34;
const HELD_SCALE = 1.25;

interface DragHandleProps<Part extends string> extends PartProps<Part, StagePoint> {
  /** Identifies the handle in tests. Defaults to `part`. */
  name?: string;
  /** In stage units. The touch target never gets smaller than the app's minimum. */
  size?: number;
  /** Draws a knob whose arrows show the directions of the drag. */
  knob?: 'horizontal' | 'vertical' | 'diagonal';
  /** A worklet. It receives the point to which the finger asks the handle's centre to go. */
  onDrag: (point: StagePoint) => void;
  /** Both are worklets. */
  onGrab?: () => void;
  onRelease?: () => void;
  /** Positioned around the handle's centre. */
  children?: ReactNode;
}

/** A touch target that follows a part. Screen readers use the lab's buttons instead. */
export function DragHandle<Part extends string>(props: DragHandleProps<Part>) {
  const { name = props.part, size = 0, knob, onGrab, onDrag, onRelease, children } = props;
  const center = usePart<Part, StagePoint>(props);
  const scale = useStageScale();
  const playFeedback = useFeedback();
  const side = Math.max(SIZES.touchTarget, size * scale);
  const grabOffset = useSharedValue({ x: 0, y: 0 });
  const pressScale = useSharedValue(1);
  const followStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: center.value.x * scale - side / 2 },
      { translateY: center.value.y * scale - side / 2 },
      { scale: pressScale.value },
    ],
  }));

  const pan = Gesture.Pan()
    .minDistance(0)
    .onBegin(({ absoluteX, absoluteY }) => {
      const { x, y } = center.value;
      grabOffset.set({ x: x - absoluteX / scale, y: y - absoluteY / scale });
      pressScale.set(withSpring(HELD_SCALE, SPRINGS.release));
      scheduleOnRN(playFeedback, 'place');
      onGrab?.();
      onDrag({ x, y });
    })
    .onUpdate(({ absoluteX, absoluteY }) => {
      const { x, y } = grabOffset.value;
      onDrag({ x: x + absoluteX / scale, y: y + absoluteY / scale });
    })
    .onFinalize(() => {
      pressScale.set(withSpring(1, SPRINGS.release));
      onRelease?.();
    });

  return (
    <GestureDetector gesture={pan}>
      <Animated.View
        testID={`lab-handle-${name}`}
        style={[styles.handle, { width: side, height: side }, followStyle]}
      >
        <View>
          {knob && <StageImage image={`labs/knob-${knob}`} width={KNOB_SIZE} />}
          {children}
        </View>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: { position: 'absolute', left: 0, top: 0, alignItems: 'center', justifyContent: 'center' },
});
