import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { CLAY_COLORS, COLORS, RADII, SHADOWS } from '../../../config/theme';
import { Anchor } from './Anchor';
import { Sprite } from './Sprite';
import { StageBox } from './StageBox';
import { getSegmentLength, useStageScale, type PartProps, type Segment } from './stageGeometry';

const MAX_SEGMENT_LENGTH = 280;
const ARROW_HEAD_SIZE = 26;
/** The length that the head adds beyond the end of the shaft. */
const ARROW_TIP_LENGTH = 13;
const ARROW_THICKNESS = 11;
const ROPE_THICKNESS = 4;
const DOT_SIZE = 8;
const DOT_SPACING = 12;
const DOT_OFFSETS = Array.from(
  { length: Math.floor(MAX_SEGMENT_LENGTH / DOT_SPACING) },
  (_, index) => MAX_SEGMENT_LENGTH - DOT_SIZE / 2 - index * DOT_SPACING,
);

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
    const { from, to } = layout.value[part];
    return { start: { ...from, rotationRad: Math.atan2(to.y - from.y, to.x - from.x) } };
  });
  const slideStyle = useAnimatedStyle(() => {
    const length = getSegmentLength(layout.value[part]) - endInset;
    return { transform: [{ translateX: (length - MAX_SEGMENT_LENGTH) * scale }] };
  });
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
export function ForceArrow<Part extends string>({ layout, part }: SegmentProps<Part>) {
  const poses = useDerivedValue(() => {
    const { from, to } = layout.value[part];
    const rotationRad = Math.atan2(to.y - from.y, to.x - from.x);
    const scale = Math.min(1, getSegmentLength({ from, to }) / ARROW_HEAD_SIZE);
    return { head: { ...to, rotationRad, scale, isHidden: scale === 0 } };
  });
  return (
    <>
      <Strip
        layout={layout}
        part={part}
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
}

const Dots = memo(function DotsView() {
  return DOT_OFFSETS.map(x => (
    <StageBox key={x} at={{ x, y: DOT_SIZE / 2 }} width={DOT_SIZE} style={styles.dot} />
  ));
});

export function DottedDistance<Part extends string>(props: SegmentProps<Part>) {
  return (
    <Strip {...props} thickness={DOT_SIZE}>
      <Dots />
    </Strip>
  );
}

export function Rope<Part extends string>(props: SegmentProps<Part>) {
  return <Strip {...props} thickness={ROPE_THICKNESS} color={CLAY_COLORS.woodEdge} />;
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden', borderRadius: 3 },
  solid: { boxShadow: SHADOWS.shine },
  dot: {
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: COLORS.surface,
    backgroundColor: COLORS.distance,
  },
});
