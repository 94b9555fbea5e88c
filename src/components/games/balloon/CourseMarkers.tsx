import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import { CLAY_COLORS, COLORS, RADII, SPACING } from '../../../config/theme';
import { OBSTACLE_SHAPES } from '../../../domain/balloon/hitAreas';
import type { Point } from '../../../domain/oscillation';
import type { ImageName } from '../../../types/content';
import { ClayImage } from '../../common/ClayImage';
import { toBoardPoint, type Viewport } from '../shared/viewport';
import { getViewDistance } from './balloonViewport';
import { ISLAND_SIZE } from './Course';
import { OBSTACLE_IMAGES } from './obstacleImages';
import type { BalloonPieceProps } from './pieceProps';

const MARKER_SIZE = 50;
const PICTURE_SIZE = 38;
/** How far beyond the right edge of the screen an obstacle is announced, in metres. */
const WARNING_DISTANCE = 4;
const GOAL_WARNING_DISTANCE = 10;

interface MarkerProps {
  image: ImageName;
  color: string;
  center: Point;
  /** Of the announced picture, in metres. */
  width: number;
  warningDistance: number;
  /** The course position of the right edge of the screen, in whole metres. */
  viewEdgeX: DerivedValue<number>;
  viewport: Viewport;
}

function Marker({ center, width, warningDistance, viewEdgeX, ...props }: MarkerProps) {
  const nearEdgeX = center.x - width / 2;
  const visibilityStyle = useAnimatedStyle(() => {
    const distance = nearEdgeX - viewEdgeX.value;
    return { opacity: distance >= 0 && distance <= warningDistance ? 1 : 0 };
  });
  const top = toBoardPoint(props.viewport, center).y - MARKER_SIZE / 2;
  return (
    <Animated.View style={[styles.marker, { top, borderColor: props.color }, visibilityStyle]}>
      <ClayImage name={props.image} size={PICTURE_SIZE} />
    </Animated.View>
  );
}

/** Bubbles at the right edge that show what comes next, and at which height. */
export const CourseMarkers = memo(function CourseMarkersView(props: BalloonPieceProps) {
  const { config, viewport } = props;
  const { flight } = props.motion;
  const viewDistance = getViewDistance(viewport);
  const viewEdgeX = useDerivedValue(() => Math.floor(flight.value.x + viewDistance));
  return (
    <>
      <Marker
        image="props/island"
        color={CLAY_COLORS.green}
        center={config.goal}
        width={ISLAND_SIZE.width}
        warningDistance={GOAL_WARNING_DISTANCE}
        viewEdgeX={viewEdgeX}
        viewport={viewport}
      />
      {config.obstacles
        // A mill and its sails share one marker.
        .filter(({ kind }) => kind !== 'sails')
        .map((obstacle, index) => (
          <Marker
            key={index}
            image={obstacle.kind === 'mill' ? 'props/windmill' : OBSTACLE_IMAGES[obstacle.kind]}
            color={CLAY_COLORS.coral}
            center={obstacle}
            width={OBSTACLE_SHAPES[obstacle.kind].size}
            warningDistance={WARNING_DISTANCE}
            viewEdgeX={viewEdgeX}
            viewport={viewport}
          />
        ))}
    </>
  );
});

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    right: SPACING.sm,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 3,
    backgroundColor: COLORS.pill,
  },
});
