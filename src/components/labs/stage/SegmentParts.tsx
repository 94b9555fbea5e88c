import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { CLAY_COLORS, COLORS, SHADOWS } from '../../../config/theme';
import { Anchor } from './Anchor';
import { Sprite } from './Sprite';
import { StageBox } from './StageBox';
import {
  getSegmentAngleRad,
  getSegmentLength,
  memoizePart,
  useStageScale,
  type PartProps,
  type Segment,
} from './stageGeometry';

const MAX_SEGMENT_LENGTH = 280;
const ARROW_HEAD_SIZE = 28;
/** The length that the head adds beyond the end of the shaft. */
const ARROW_TIP_LENGTH = 14;
const ARROW_THICKNESS = 12;
const ROPE_THICKNESS = 4;
const DOT_SIZE = 9;
const DOT_SPACING = 14;

type SegmentProps<Part extends string> = PartProps<Part, Segment>;

interface StripProps<Part extends string> extends SegmentProps<Part> {
  thickness: number;
  endInset?: number;
  color?: string;
  children?: ReactNode;
}

/** Slides a full-length strip through a clipping view, so a length change needs no layout. */
function Strip<Part extends string>(props: StripProps<Part>) {
  const { layout, part, thickness, endInset = 0, color, children } = props;
  const scale = useStageScale();
  const poses = useDerivedValue(() => {
    const segment = layout.value[part];
    return { start: { ...segment.from, rotationRad: getSegmentAngleRad(segment) } };
  });
  const length = useDerivedValue(() => getSegmentLength(layout.value[part]) - endInset);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (length.value - MAX_SEGMENT_LENGTH) * scale }],
  }));
  return (
    <Anchor layout={poses} part="start">
      <StageBox width={MAX_SEGMENT_LENGTH} height={thickness} anchorX={0} style={styles.clip}>
        <Animated.View
          style={[
            StyleSheet.absoluteFill,
            color !== undefined && [styles.solid, { backgroundColor: color }],
            slideStyle,
          ]}
        >
          {children}
        </Animated.View>
      </StageBox>
    </Anchor>
  );
}

/** An arrow from the segment's start to its end. It is hidden at zero length. */
export const ForceArrow = memoizePart(function ForceArrowView<Part extends string>(
  props: SegmentProps<Part>,
) {
  const { layout, part } = props;
  const poses = useDerivedValue(() => {
    const segment = layout.value[part];
    const scale = Math.min(1, getSegmentLength(segment) / ARROW_HEAD_SIZE);
    const rotationRad = getSegmentAngleRad(segment);
    return { head: { ...segment.to, rotationRad, scale, isHidden: scale === 0 } };
  });
  return (
    <>
      <Strip
        {...props}
        thickness={ARROW_THICKNESS}
        endInset={ARROW_TIP_LENGTH}
        color={COLORS.force}
      />
      <Sprite
        layout={poses}
        part="head"
        image="labs/arrow-head"
        width={ARROW_HEAD_SIZE}
        anchorX={0.92}
      />
    </>
  );
});

interface DottedDistanceProps<Part extends string> extends SegmentProps<Part> {
  /** In stage units. */
  dotSpacing?: number;
}

export const DottedDistance = memoizePart(function DottedDistanceView<Part extends string>(
  props: DottedDistanceProps<Part>,
) {
  const { dotSpacing = DOT_SPACING } = props;
  // It runs from the strip's end, so that the last dot marks the end of the segment.
  const dots = {
    d: `M${MAX_SEGMENT_LENGTH - DOT_SIZE / 2} ${DOT_SIZE / 2}H0`,
    strokeDasharray: [0.1, dotSpacing - 0.1],
    strokeLinecap: 'round' as const,
  };
  return (
    <Strip {...props} thickness={DOT_SIZE}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${MAX_SEGMENT_LENGTH} ${DOT_SIZE}`}>
        <Path {...dots} stroke={COLORS.surface} strokeWidth={DOT_SIZE} />
        <Path {...dots} stroke={COLORS.distance} strokeWidth={DOT_SIZE - 2} />
      </Svg>
    </Strip>
  );
});

export const Rope = memoizePart(function RopeView<Part extends string>(props: SegmentProps<Part>) {
  return <Strip {...props} thickness={ROPE_THICKNESS} color={CLAY_COLORS.woodEdge} />;
});

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  solid: { boxShadow: SHADOWS.shine },
});
