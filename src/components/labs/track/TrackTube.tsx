import range from 'lodash-es/range';
import { memo } from 'react';
import Svg, { Line, Path } from 'react-native-svg';
import { CLAY_COLORS, COLORS, TINTS } from '../../../config/theme';
import { sampleTrack } from '../../../domain/labs/trackCurve';
import { TRACK_LENGTH_M } from '../../../domain/labs/trackModel';
import { StageBox } from '../stage/StageBox';
import { GROUND_Y, isSameJson, STAGE_HEIGHT, STAGE_WIDTH } from '../stage/stageGeometry';
import { getTrackPoint } from './trackLayout';

const SAMPLE_COUNT = 96;
const SAMPLES_PER_POST = 12;
const TUBE_WIDTH = 50;
const ROUND_STROKE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

interface TrackTubeProps {
  heightsM: readonly number[];
  hasFriction: boolean;
}

/** The track as a tube on posts, and a dashed line at the height of its start. */
export const TrackTube = memo(function TrackTubeView({ heightsM, hasFriction }: TrackTubeProps) {
  const points = range(SAMPLE_COUNT + 1).map(index => {
    const xM = (index / SAMPLE_COUNT) * TRACK_LENGTH_M;
    return getTrackPoint(xM, sampleTrack(heightsM, xM).heightM);
  });
  const tube = `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
  const posts = points
    .filter((_, index) => index % SAMPLES_PER_POST === 0)
    .map(({ x, y }) => `M${x} ${y}V${GROUND_Y}`)
    .join('');
  const startY = points[0]!.y;
  const { gradient, edge } = hasFriction ? TINTS.yellow : TINTS.violet;
  const layers = [
    { d: posts, stroke: CLAY_COLORS.woodEdge, strokeWidth: 9 },
    { d: posts, stroke: CLAY_COLORS.wood, strokeWidth: 6 },
    { d: tube, stroke: hasFriction ? CLAY_COLORS.woodEdge : COLORS.work, strokeWidth: TUBE_WIDTH },
    { d: tube, stroke: edge, strokeWidth: TUBE_WIDTH - 3 },
    { d: tube, stroke: gradient[1], strokeWidth: TUBE_WIDTH - 10 },
    { d: tube, stroke: gradient[0], strokeWidth: TUBE_WIDTH - 18, opacity: 0.5 },
    { d: tube, stroke: gradient[0], strokeWidth: TUBE_WIDTH - 28 },
  ];

  return (
    <StageBox width={STAGE_WIDTH} height={STAGE_HEIGHT} anchorX={0} anchorY={0}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${STAGE_WIDTH} ${STAGE_HEIGHT}`}>
        {layers.map((layer, index) => (
          <Path key={index} {...ROUND_STROKE} {...layer} />
        ))}
        {hasFriction && (
          <Path
            {...ROUND_STROKE}
            d={tube}
            stroke={CLAY_COLORS.woodShade}
            strokeWidth={5}
            strokeDasharray="0.1 10"
          />
        )}
        <Line
          x1={0}
          y1={startY}
          x2={STAGE_WIDTH}
          y2={startY}
          stroke={COLORS.distance}
          strokeWidth={2}
          strokeDasharray="6 6"
        />
      </Svg>
    </StageBox>
  );
}, isSameJson);
