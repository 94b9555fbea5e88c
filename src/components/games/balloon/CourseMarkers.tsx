import { memo, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { CLAY_COLORS, COLORS, RADII, SPACING } from '../../../config/theme';
import { OBSTACLE_SHAPES } from '../../../domain/balloon/hitAreas';
import type { BalloonConfig } from '../../../domain/balloon/types';
import type { Point } from '../../../domain/oscillation';
import type { ImageName } from '../../../types/content';
import { ClayImage } from '../../common/ClayImage';
import { toBoardPoint } from '../shared/viewport';
import { getViewDistance } from './balloonViewport';
import { ISLAND_SIZE } from './Course';
import { OBSTACLE_IMAGES } from './obstacleImages';
import type { BalloonPieceProps } from './pieceProps';

const MARKER_SIZE = 50;
const PICTURE_SIZE = 38;
/** How far beyond the right edge of the screen an obstacle is announced, in metres. */
const WARNING_DISTANCE = 4;
const GOAL_WARNING_DISTANCE = 10;

interface Marker {
  image: ImageName;
  color: string;
  /** The middle of the announced picture's left edge. */
  edge: Point;
  warningDistance: number;
}

function getMarkers({ goal, obstacles }: BalloonConfig): Marker[] {
  const obstacleMarkers = obstacles
    // A mill and its sails share one marker.
    .filter(({ kind }) => kind !== 'sails')
    .map<Marker>(({ kind, x, y }) => ({
      image: kind === 'mill' ? 'props/windmill' : OBSTACLE_IMAGES[kind],
      color: CLAY_COLORS.coral,
      edge: { x: x - OBSTACLE_SHAPES[kind].size / 2, y },
      warningDistance: WARNING_DISTANCE,
    }));
  const goalMarker: Marker = {
    image: 'props/island',
    color: CLAY_COLORS.green,
    edge: { x: goal.x - ISLAND_SIZE.width / 2, y: goal.y },
    warningDistance: GOAL_WARNING_DISTANCE,
  };
  return [goalMarker, ...obstacleMarkers];
}

/** Bubbles at the right edge that show what comes next, and at which height. */
export const CourseMarkers = memo(function CourseMarkersView(props: BalloonPieceProps) {
  const { config, viewport } = props;
  const { flight } = props.motion;
  const markers = useMemo(() => getMarkers(config), [config]);
  const viewDistance = getViewDistance(viewport);
  // The course position of the right edge of the screen, in whole metres.
  const [viewEdgeX, setViewEdgeX] = useState(Math.round(viewDistance));
  useAnimatedReaction(
    () => Math.round(flight.value.x + viewDistance),
    (next, previous) => {
      if (next !== previous) {
        scheduleOnRN(setViewEdgeX, next);
      }
    },
  );

  return markers.map(({ image, color, edge, warningDistance }, index) => {
    const distance = edge.x - viewEdgeX;
    const top = toBoardPoint(viewport, edge).y - MARKER_SIZE / 2;
    return (
      distance >= 0 &&
      distance <= warningDistance && (
        <View
          key={index}
          testID="course-marker"
          style={[styles.marker, { top, borderColor: color }]}
        >
          <ClayImage name={image} size={PICTURE_SIZE} />
        </View>
      )
    );
  });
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
