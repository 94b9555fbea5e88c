import { drawGroup, type Frame, type Point } from '../../../scripts/video';
import { drawTube } from '../../../scripts/video/rigs/tube';

const SEGMENTS_PER_HALF_TURN = 10;
const COIL_TILT = 0.16;
const WIRE_COLORS = { back: '#C2338B', front: '#FF8FBF' };

/** (`x`, `y`) is the fixed end, and `angle` points to the free end. */
export interface CoilSpringOptions extends Point {
  angle: number;
  length: number;
  radius: number;
  turnCount: number;
  wireWidth: number;
}

/** Draws a helical spring. Its turns stay evenly spaced at any `length`. */
export function drawCoilSpring(frame: Frame, options: CoilSpringOptions): void {
  const { x, y, angle, length, radius, turnCount, wireWidth } = options;
  const { context } = frame;
  const halfTurnCount = 2 * turnCount;

  function traceHalfTurns(firstIndex: number): void {
    for (let index = firstIndex; index < halfTurnCount; index += 2) {
      for (let step = 0; step <= SEGMENTS_PER_HALF_TURN; step++) {
        const halfTurns = index + step / SEGMENTS_PER_HALF_TURN;
        const phase = Math.PI * halfTurns;
        const along = (length * halfTurns) / halfTurnCount - COIL_TILT * radius * Math.sin(phase);
        context[step === 0 ? 'moveTo' : 'lineTo'](along, radius * Math.cos(phase));
      }
    }
  }

  drawGroup(frame, { x, y, rotation: angle }, () => {
    const wire = { width: wireWidth, isGlossy: true };
    drawTube(context, { ...wire, color: WIRE_COLORS.back }, () => traceHalfTurns(0));
    drawTube(context, { ...wire, color: WIRE_COLORS.front }, () => traceHalfTurns(1));
  });
}
