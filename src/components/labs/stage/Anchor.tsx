import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useStageScale, type PartProps, type Pose } from './stageGeometry';
import { usePart } from './usePart';

interface AnchorProps<Part extends string> extends PartProps<Part, Pose> {
  children: ReactNode;
}

/** An origin that follows a pose. Its children position themselves around it. */
export function Anchor<Part extends string>(props: AnchorProps<Part>) {
  const stageScale = useStageScale();
  const pose = usePart<Part, Pose>(props);
  const poseStyle = useAnimatedStyle(() => {
    const { x, y, rotationRad = 0, scale = 1, isMirrored, isHidden } = pose.value;
    return {
      opacity: isHidden ? 0 : 1,
      transform: [
        { translateX: x * stageScale },
        { translateY: y * stageScale },
        { rotate: `${rotationRad}rad` },
        { scaleX: isMirrored ? -scale : scale },
        { scaleY: scale },
      ],
    };
  });
  return <Animated.View style={[styles.anchor, poseStyle]}>{props.children}</Animated.View>;
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', left: 0, top: 0, width: 0, height: 0, pointerEvents: 'none' },
});
