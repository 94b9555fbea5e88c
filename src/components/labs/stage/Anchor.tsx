import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { ImageName } from '../../../types/content';
import { useStageScale, type PartProps, type Pose } from './stageGeometry';

interface AnchorProps<Part extends string> extends PartProps<Part, Pose> {
  /** Compared with the pose's `image`. */
  image?: ImageName;
  children: ReactNode;
}

/** An origin that follows a pose. Its children position themselves around it. */
export function Anchor<Part extends string>({ layout, part, image, children }: AnchorProps<Part>) {
  const stageScale = useStageScale();
  const poseStyle = useAnimatedStyle(() => {
    const pose = layout.value[part];
    const scale = pose.scale ?? 1;
    const hasOtherImage = image !== undefined && (pose.image ?? image) !== image;
    return {
      opacity: pose.isHidden || hasOtherImage ? 0 : 1,
      transform: [
        { translateX: pose.x * stageScale },
        { translateY: pose.y * stageScale },
        { rotate: `${pose.rotationRad ?? 0}rad` },
        { scaleX: pose.isMirrored ? -scale : scale },
        { scaleY: scale },
      ],
    };
  });
  return <Animated.View style={[styles.anchor, poseStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', left: 0, top: 0, width: 0, height: 0, pointerEvents: 'none' },
});
