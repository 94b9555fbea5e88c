import { StyleSheet, View } from 'react-native';
import { CANDY_TOSS_COLORS } from '../../../config/arcadeColors';
import { GROUND_Y } from '../../../domain/candyToss/lever';
import { useScreenGeometry } from '../../../hooks/useScreenGeometry';
import { TileRow } from '../shared/TileRow';
import { toBoardPoint, type Viewport } from '../shared/viewport';

const TILE_WIDTH = 10;
const TILE_HEIGHT = 5.2;
/** From the top of the picture to the line on which the pieces stand. */
const GROUND_DEPTH = 3.4;

interface CakeGroundProps {
  viewport: Viewport;
}

/** The mountains and the cake, which continues under the controls to the bottom of the screen. */
export function CakeGround({ viewport }: CakeGroundProps) {
  const { height } = useScreenGeometry();
  const { scale, width } = viewport;
  const top = toBoardPoint(viewport, { x: 0, y: GROUND_Y + GROUND_DEPTH }).y;
  return (
    <>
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
}

const styles = StyleSheet.create({
  cake: { position: 'absolute', backgroundColor: CANDY_TOSS_COLORS.cake },
});
