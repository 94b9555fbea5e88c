import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMeasuredSize } from '../../../hooks/useMeasuredSize';
import type { ImageName } from '../../../types/content';
import { DemonstrationHand } from '../../feedback/DemonstrationHand';
import { StageImage } from '../stage/Sprite';
import {
  SCENE_BOUNDS,
  STAGE_HEIGHT,
  STAGE_WIDTH,
  StageScaleContext,
  type Segment,
} from '../stage/stageGeometry';

interface StageProps {
  scene: ImageName;
  /** The stroke of the demonstration hand's fingertip, or null to hide it. */
  gesture: Segment | null;
  children: ReactNode;
}

/** Fits the playable area into the free space. Its scene extends behind the rest of the screen. */
export function Stage({ scene, gesture, children }: StageProps) {
  const [size, handleLayout] = useMeasuredSize();
  const scale = size && Math.min(size.width / STAGE_WIDTH, size.height / STAGE_HEIGHT);
  return (
    <View testID="lab-stage-area" style={styles.area} onLayout={handleLayout}>
      <View style={styles.content}>
        <View style={styles.spaceAbove} />
        {!!scale && (
          <View
            testID="lab-stage"
            style={{ width: STAGE_WIDTH * scale, height: STAGE_HEIGHT * scale }}
          >
            <StageScaleContext value={scale}>
              <StageImage
                image={scene}
                at={SCENE_BOUNDS}
                width={SCENE_BOUNDS.width}
                height={SCENE_BOUNDS.height}
                anchorX={0}
                anchorY={0}
              />
              {children}
            </StageScaleContext>
            {gesture && (
              <DemonstrationHand
                from={{ x: gesture.from.x * scale, y: gesture.from.y * scale }}
                to={{ x: gesture.to.x * scale, y: gesture.to.y * scale }}
              />
            )}
          </View>
        )}
        <View style={styles.spaceBelow} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  // Out of the flow, so that the stage's size cannot change the area that it was measured from.
  content: { ...StyleSheet.absoluteFill, alignItems: 'center' },
  spaceAbove: { flex: 2 },
  spaceBelow: { flex: 1 },
});
