import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { MAX_ALTITUDE, SKY_HEIGHT } from '../../../domain/balloon/flight';
import { Balloon, type BasketPose } from './Balloon';
import { Course } from './Course';
import { CourseMarkers } from './CourseMarkers';
import type { BalloonPieceProps } from './pieceProps';
import { Scenery } from './Scenery';
import { WindLayers } from './WindLayers';

interface BalloonBoardProps extends BalloonPieceProps {
  basketPose: BasketPose;
  hasSafeRoute: boolean;
}

/** The camera rises in proportion to the balloon, and reaches the top of the sky with it. */
export const BalloonBoard = memo(function BalloonBoardView(props: BalloonBoardProps) {
  const { basketPose, hasSafeRoute, ...pieceProps } = props;
  const { flight } = props.motion;
  const { scale, origin } = props.viewport;
  const hiddenSkyHeight = Math.max(0, SKY_HEIGHT * scale - origin.y);
  const cameraStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (flight.value.y / MAX_ALTITUDE) * hiddenSkyHeight }],
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, cameraStyle]}>
      <Scenery {...pieceProps} />
      <Course {...pieceProps} hasSafeRoute={hasSafeRoute} />
      <WindLayers {...pieceProps} />
      <CourseMarkers {...pieceProps} />
      <Balloon {...pieceProps} basketPose={basketPose} />
    </Animated.View>
  );
});
