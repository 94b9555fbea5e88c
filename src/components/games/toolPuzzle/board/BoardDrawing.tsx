import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import { CLAY_COLORS, COLORS } from '../../../../config/theme';
import { PUZZLE_COLORS } from '../../../../config/toolPuzzleColors';
import { BOARD, getLiftHeight } from '../../../../domain/toolPuzzle/dimensions';
import type { Obstacle, Placement, Point, PuzzleConfig } from '../../../../domain/toolPuzzle/types';

/** SVG units per metre. Native renderers flatten curves coarsely in a very small view box. */
const UNITS = 100;
const PEG_SPACING_M = 0.5;
const BELL_GLOW_RADIUS = 100;
const SCREW_INSET = 18;

/** Returns one path of zero-length segments, which a round line cap draws as dots. */
function getDotsPath(points: readonly Point[]): string {
  return points.map(({ x, y }) => `M${x * UNITS} ${(BOARD.height - y) * UNITS}h0.01`).join('');
}

const PEG_COLUMN_COUNT = BOARD.width / PEG_SPACING_M - 1;
const PEG_ROW_COUNT = BOARD.height / PEG_SPACING_M - 1;
const PEG_HOLES_PATH = getDotsPath(
  Array.from({ length: PEG_COLUMN_COUNT * PEG_ROW_COUNT }, (_, index) => ({
    x: ((index % PEG_COLUMN_COUNT) + 1) * PEG_SPACING_M,
    y: (Math.floor(index / PEG_COLUMN_COUNT) + 1) * PEG_SPACING_M,
  })),
);

function getTranslation({ x, y }: Point): string {
  return `translate(${x * UNITS} ${(BOARD.height - y) * UNITS})`;
}

/** Returns an arrow along the start of the path on which a tool sends the ball. */
function getAimPath({ tool }: Placement, slot: Point): string | null {
  const top = -getLiftHeight(slot) * UNITS;
  return {
    ramp: 'M10 -16L84 26m-7 -19l7 19l-21 4',
    lever: 'M14 -30Q80 -108 170 -106m-15 -15l15 15l-16 14',
    spring: 'M5 -26L24 -130m-17 14l17 -14l11 19',
    pulley: `M0 -26V${top + 30}Q4 ${top - 10} 60 ${top + 26}m-6 -20l6 20l-21 3`,
    fan: null,
  }[tool];
}

function Ledge({ angleDeg = 0, ...obstacle }: Obstacle) {
  const [width, height] = [obstacle.width * UNITS, obstacle.height * UNITS];
  const box = { x: -width / 2, y: -height / 2, width, height, rx: height * 0.42 };
  return (
    <G transform={`${getTranslation(obstacle)} rotate(${-angleDeg})`}>
      <Rect {...box} y={box.y + 7} fill={PUZZLE_COLORS.pegHole} />
      <Rect {...box} y={box.y + 2} fill={PUZZLE_COLORS.frameEdge} />
      <Rect {...box} height={height - 2} fill="url(#ledge)" />
      {[box.x + SCREW_INSET, -box.x - SCREW_INSET].map(screwX => (
        <Circle key={screwX} cx={screwX} cy={-1} r={4.5} fill={CLAY_COLORS.woodEdge} />
      ))}
    </G>
  );
}

interface BoardDrawingProps {
  config: PuzzleConfig;
  trail: readonly Point[];
  /** The tools whose direction an arrow shows. */
  aimedPlacements: readonly Placement[];
}

/** The parts of the board that do not move during a run. */
export const BoardDrawing = memo(function BoardDrawingView({
  config,
  trail,
  aimedPlacements,
}: BoardDrawingProps) {
  return (
    <Svg
      style={StyleSheet.absoluteFill}
      viewBox={`0 0 ${BOARD.width * UNITS} ${BOARD.height * UNITS}`}
    >
      <Defs>
        <LinearGradient id="ledge" x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={PUZZLE_COLORS.ledge[0]} />
          <Stop offset={1} stopColor={PUZZLE_COLORS.ledge[1]} />
        </LinearGradient>
        <RadialGradient id="glow">
          <Stop offset={0.2} stopColor={CLAY_COLORS.cream} stopOpacity={0.7} />
          <Stop offset={1} stopColor={CLAY_COLORS.cream} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d={PEG_HOLES_PATH} stroke={PUZZLE_COLORS.pegHole} strokeWidth={8} />
        <Path d={getDotsPath(trail)} stroke={COLORS.surface} strokeOpacity={0.85} strokeWidth={9} />
        {aimedPlacements.map((placement, index) => {
          const slot = config.slots[placement.slotIndex]!;
          const aimPath = getAimPath(placement, slot);
          return (
            aimPath && (
              <Path
                key={index}
                d={aimPath}
                transform={`${getTranslation(slot)} scale(${placement.direction} 1)`}
                stroke={CLAY_COLORS.yellow}
                strokeWidth={6}
              />
            )
          );
        })}
      </G>
      <Circle transform={getTranslation(config.bell)} r={BELL_GLOW_RADIUS} fill="url(#glow)" />
      {config.obstacles.map(
        (obstacle, index) => obstacle.kind === 'ledge' && <Ledge key={index} {...obstacle} />,
      )}
    </Svg>
  );
});
