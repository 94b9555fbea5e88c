import range from 'lodash-es/range';
import { StyleSheet } from 'react-native';
import type { ImageName } from '../../../types/content';
import { ClayImage } from '../../common/ClayImage';

/** Hides the seam that rounding to pixels would leave between two tiles. */
const TILE_OVERLAP = 1;

interface TileRowProps {
  image: ImageName;
  tileWidth: number;
  tileHeight: number;
  /** The width to cover. */
  width: number;
  top: number;
}

/** Repeats a seamless picture from the left edge of its parent. */
export function TileRow({ image, tileWidth, tileHeight, width, top }: TileRowProps) {
  return range(0, width, tileWidth).map(left => (
    <ClayImage
      key={left}
      name={image}
      resizeMode="stretch"
      style={[styles.tile, { left, top, width: tileWidth + TILE_OVERLAP, height: tileHeight }]}
    />
  ));
}

const styles = StyleSheet.create({
  tile: { position: 'absolute' },
});
