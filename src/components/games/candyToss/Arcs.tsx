import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { CLAY_COLORS, COLORS } from '../../../config/theme';
import {
  getArcPoint,
  getFlightDuration,
  getLaunchVelocity,
} from '../../../domain/candyToss/ballistics';
import { MAX_FLIGHT_SEC } from '../../../domain/candyToss/shot';
import type { Point } from '../../../domain/oscillation';
import { toBoardPoint, type Viewport } from '../shared/viewport';
import type { AimedPieceProps } from './pieceProps';

const PARTIAL_PREVIEW_FRACTION = 0.45;
const SHOT_COLORS = [CLAY_COLORS.sky, CLAY_COLORS.mint, CLAY_COLORS.yellow];

interface DottedArcProps {
  viewport: Viewport;
  velocity: Point;
  durationSec: number;
  color: string;
  /** In metres. */
  dotSize: number;
  hasEndMark: boolean;
}

function DottedArc({ viewport, velocity, durationSec, color, ...props }: DottedArcProps) {
  const drawnSec = Math.min(durationSec, MAX_FLIGHT_SEC);
  const dotSize = props.dotSize * viewport.scale;
  const start = viewport.origin;
  // A parabola is exactly the quadratic Bézier curve with this control point.
  const control = toBoardPoint(viewport, {
    x: (velocity.x * drawnSec) / 2,
    y: (velocity.y * drawnSec) / 2,
  });
  const end = toBoardPoint(viewport, getArcPoint(velocity, drawnSec));
  return (
    <G fill="none" stroke={color}>
      <Path
        d={`M${start.x} ${start.y}Q${control.x} ${control.y} ${end.x} ${end.y}`}
        strokeWidth={dotSize}
        strokeLinecap="round"
        strokeDasharray={[0.1, dotSize * 2.4]}
      />
      {props.hasEndMark && <Circle cx={end.x} cy={end.y} r={dotSize * 1.4} strokeWidth={2.5} />}
    </G>
  );
}

interface ArcsProps extends AimedPieceProps {
  hasFullPreview: boolean;
}

/** The arcs of this attempt's earlier shots, and the preview of the next one. */
export function Arcs({ config, toss, viewport, aim, hasFullPreview }: ArcsProps) {
  const velocity = getLaunchVelocity(config.speedFactor, aim);
  const previewSec = getFlightDuration(velocity) * (hasFullPreview ? 1 : PARTIAL_PREVIEW_FRACTION);
  const isPreviewShown = toss.isAiming || toss.landedShots.length < toss.shots.length;
  return (
    <Svg width={viewport.width} height={viewport.height} style={StyleSheet.absoluteFill}>
      {toss.landedShots.map((shot, index) => (
        <G key={index} testID="shot-arc">
          <DottedArc
            viewport={viewport}
            velocity={shot.velocity}
            durationSec={shot.flightSec}
            color={SHOT_COLORS[index]!}
            dotSize={0.11}
            hasEndMark
          />
        </G>
      ))}
      {isPreviewShown && (
        <DottedArc
          viewport={viewport}
          velocity={velocity}
          durationSec={previewSec}
          color={COLORS.surface}
          dotSize={0.15}
          hasEndMark={hasFullPreview}
        />
      )}
    </Svg>
  );
}
