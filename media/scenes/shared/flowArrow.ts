import {
  COLORS,
  drawGroup,
  drawStroke,
  type Frame,
  getPopScale,
  mixPoints,
  type Point,
  type Visibility,
} from '../../../scripts/video';

const LENGTH = 76;
const HEAD_SIZE = 15;
const WAVE_COUNT = 1.5;
const SEGMENT_COUNT = 18;
const FADE_FRACTION = 0.2;

export interface FlowArrowOptions extends Visibility {
  /** The path of the arrow's head. */
  from: Point;
  to: Point;
  color: string;
  periodSec: number;
  /** The fraction of a period by which this arrow leads. */
  phase?: number;
  /** 0 draws a straight arrow, for light. Heat is wavy. */
  amplitude?: number;
  width?: number;
}

/** Draws an arrow that travels from `from` to `to` once per period, for a flow of energy. */
export function drawFlowArrow(frame: Frame, options: FlowArrowOptions): void {
  const { from, to, color, periodSec, phase = 0, amplitude = 0, width = 11 } = options;
  const progress = (frame.timeSec / periodSec + phase) % 1;
  const fade = Math.min(1, Math.min(progress, 1 - progress) / FADE_FRACTION);
  const shaft = Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) => {
    const along = index / SEGMENT_COUNT;
    const envelope = Math.min(1, 3 * along) ** 2;
    return {
      x: -LENGTH * along,
      y: amplitude * envelope * Math.sin(2 * Math.PI * WAVE_COUNT * along),
    };
  });
  const head = [-1, 0, 1].map(side => ({ x: -Math.abs(side) * HEAD_SIZE, y: side * HEAD_SIZE }));
  const rotation = Math.atan2(to.y - from.y, to.x - from.x);
  const scale = fade * getPopScale(frame, options);
  drawGroup(frame, { ...mixPoints(from, to, progress), rotation, scale }, () => {
    [shaft, head].forEach(points =>
      drawStroke(frame, { points, color: COLORS.surface, width: width + 8 }),
    );
    [shaft, head].forEach(points => drawStroke(frame, { points, color, width }));
  });
}
