import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { TRAIL_COLORS } from '../../config/theme';
import { ClayImage } from './ClayImage';

// Heights in the scenery pictures, as fractions of their width.
const HORIZON_FRACTION = 0.56;
const GRASS_STRIDE_FRACTION = 0.6;
const FLOWER_BED_FRACTION = 0.5;
const TRAIL_WIDTH = 40;

interface Point {
  x: number;
  y: number;
}

interface TrailSceneryProps {
  width: number;
  height: number;
  horizonY: number;
  /** The trail passes through these, from top to bottom. */
  waypoints: readonly Point[];
}

function createBend(from: Point, to: Point): string {
  const bend = (to.y - from.y) * 0.62;
  return `M${from.x} 0C${from.x} ${bend} ${to.x} ${to.y - from.y - bend} ${to.x} ${to.y - from.y}`;
}

/** Hills with a winding trail, as tall as the content that scrolls over them. */
export function TrailScenery({ width, height, horizonY, waypoints }: TrailSceneryProps) {
  const grassStride = width * GRASS_STRIDE_FRACTION;
  const grassCount = Math.ceil((height - horizonY) / grassStride);
  const square = { width, height: width };
  return (
    <View style={[styles.scenery, { width, height }]}>
      {Array.from({ length: grassCount }, (_, index) => (
        <ClayImage
          key={index}
          name="backgrounds/hills-middle"
          style={[
            styles.layer,
            square,
            { top: horizonY + index * grassStride },
            index % 2 === 1 && styles.mirrored,
          ]}
        />
      ))}
      <ClayImage
        name="backgrounds/hills-top"
        style={[styles.layer, square, { top: horizonY - width * HORIZON_FRACTION }]}
      />
      <ClayImage
        name="backgrounds/hills-bottom"
        style={[styles.flowerBed, { width, height: width * FLOWER_BED_FRACTION }]}
      />
      {/* One picture for each bend: Android draws an SVG into a bitmap of its whole size. */}
      {waypoints.slice(1).map((to, index) => {
        const from = waypoints[index]!;
        const bend = createBend(from, to);
        return (
          <Svg
            key={index}
            width={width}
            height={to.y - from.y}
            style={[styles.layer, { top: from.y }]}
          >
            <Path
              d={bend}
              fill="none"
              stroke={TRAIL_COLORS.edge}
              strokeWidth={TRAIL_WIDTH + 7}
              strokeLinecap="square"
            />
            <Path
              d={bend}
              fill="none"
              stroke={TRAIL_COLORS.sand}
              strokeWidth={TRAIL_WIDTH}
              strokeLinecap="square"
            />
            <Path
              d={bend}
              fill="none"
              stroke={TRAIL_COLORS.dots}
              strokeWidth={5}
              strokeLinecap="round"
              strokeDasharray="1 15"
            />
          </Svg>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  scenery: { position: 'absolute', overflow: 'hidden', backgroundColor: TRAIL_COLORS.grass },
  layer: { position: 'absolute' },
  mirrored: { transform: [{ scaleX: -1 }] },
  flowerBed: { position: 'absolute', bottom: 0 },
});
