import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { ImageName } from '../../../types/content';
import { TileRow } from '../shared/TileRow';
import type { BalloonPieceProps } from './pieceProps';

const TILE_WIDTH = 16;

interface ParallaxLayerProps extends BalloonPieceProps {
  image: ImageName;
  /** The altitude of the picture's upper edge, and its height, in metres. */
  top: number;
  height: number;
  /** The layer's speed as a fraction of the ground's. */
  speedFraction: number;
}

function ParallaxLayer({ motion, viewport, speedFraction, ...layer }: ParallaxLayerProps) {
  const { flight } = motion;
  const { scale, origin, width } = viewport;
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -((flight.value.x * speedFraction) % TILE_WIDTH) * scale }],
  }));
  const box = {
    top: origin.y - layer.top * scale,
    width: width + TILE_WIDTH * scale,
    height: layer.height * scale,
  };
  return (
    <Animated.View style={[styles.layer, box, scrollStyle]}>
      <TileRow
        image={layer.image}
        tileWidth={TILE_WIDTH * scale}
        tileHeight={box.height}
        width={box.width}
        top={0}
      />
    </Animated.View>
  );
}

export const Scenery = memo(function SceneryView(props: BalloonPieceProps) {
  const { scenery } = props.config;
  return (
    <>
      {scenery !== 'snow' && (
        <ParallaxLayer
          {...props}
          image="games/balloon/clouds"
          top={11}
          height={6}
          speedFraction={0.1}
        />
      )}
      <ParallaxLayer
        {...props}
        image={`games/balloon/${scenery}-far`}
        top={4.9}
        height={5}
        speedFraction={0.2}
      />
      <ParallaxLayer
        {...props}
        image={`games/balloon/${scenery}-near`}
        top={2.6}
        height={3}
        speedFraction={0.5}
      />
      <ParallaxLayer
        {...props}
        image={`games/balloon/${scenery}-ground`}
        top={0.65}
        height={5}
        speedFraction={1}
      />
    </>
  );
});

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0 },
});
