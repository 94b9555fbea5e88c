import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { CANDY_TOSS_COLORS } from '../../../config/arcadeColors';
import { GROUND_Y } from '../../../domain/candyToss/lever';
import { useScreenGeometry } from '../../../hooks/useScreenGeometry';
import { ClayImage } from '../../common/ClayImage';
import { TileRow } from '../shared/TileRow';
import { toBoardPoint, type Viewport } from '../shared/viewport';

const TILE_WIDTH = 10;
const TILE_HEIGHT = 5.2;
/** From the top of the picture to the line on which the pieces stand. */
const GROUND_DEPTH = 3.4;
/** The clusters stand behind the mountains, and `overhang` of each is off screen. */
const LOLLIPOPS = { width: 3.2, height: 6.1, overhang: 0.7, rightDrop: 0.7 };

interface CakeGroundProps {
  viewport: Viewport;
}

/** The mountains and the cake, which continues under the controls to the bottom of the screen. */
export const CakeGround = memo(function CakeGroundView({ viewport }: CakeGroundProps) {
  const { height } = useScreenGeometry();
  const { scale, width } = viewport;
  const top = toBoardPoint(viewport, { x: 0, y: GROUND_Y + GROUND_DEPTH }).y;
  const lollipopSize = { width: LOLLIPOPS.width * scale, height: LOLLIPOPS.height * scale };
  const lollipopTop = top + (GROUND_DEPTH - LOLLIPOPS.height) * scale;
  return (
    <>
      <ClayImage
        name="games/candy-toss/lollipops"
        style={[
          styles.lollipops,
          lollipopSize,
          { top: lollipopTop, left: -LOLLIPOPS.overhang * scale },
        ]}
      />
      <ClayImage
        name="games/candy-toss/lollipops"
        style={[
          styles.lollipops,
          styles.mirrored,
          lollipopSize,
          { top: lollipopTop + LOLLIPOPS.rightDrop * scale, right: -LOLLIPOPS.overhang * scale },
        ]}
      />
      <View style={[styles.cake, { top: top + GROUND_DEPTH * scale, width, height }]} />
      <TileRow
        image="games/candy-toss/cake"
        tileWidth={TILE_WIDTH * scale}
        tileHeight={TILE_HEIGHT * scale}
        width={width}
        top={top}
      />
    </>
  );
});

const styles = StyleSheet.create({
  // Hazy, so that nobody takes one for the candy or an obstacle.
  lollipops: { position: 'absolute', opacity: 0.55 },
  mirrored: { transform: [{ scaleX: -1 }] },
  cake: { position: 'absolute', backgroundColor: CANDY_TOSS_COLORS.cake },
});
