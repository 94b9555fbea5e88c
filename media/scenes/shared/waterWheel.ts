import {
  CLAY_COLORS,
  drawArt,
  drawDisc,
  drawStroke,
  type Frame,
  getNoise,
  listArcPoints,
  type Point,
} from '../../../scripts/video';

const WHEEL_ART_WIDTH = 280;
const JET_SEGMENT_COUNT = 16;
const JET_COLORS = { edge: '#2F9BF0', body: '#6CCBFF', foam: '#FFFFFF' };
const JET_PIXELS_PER_SEC = 300;
const DROP_COUNT = 8;
const DROP_FLIGHT_SEC = 0.6;
const BELT_COLOR = '#4A4678';

/** The paddles reach 128 px from the axle. */
export function drawWaterWheel(frame: Frame, axle: Point, rotation: number): void {
  drawArt(frame.context, 'video/props/water-wheel', { ...axle, rotation, width: WHEEL_ART_WIDTH });
}

type Pulley = Point & { radius: number };

interface WaterJetOptions {
  from: Point;
  to: Point;
  width: number;
  /** The fraction of the fall that the front of the jet has completed. */
  progress?: number;
}

/** Draws the parabola of water that leaves `from` horizontally, and its splash at `to`. */
export function drawWaterJet(frame: Frame, { from, to, width, progress = 1 }: WaterJetOptions) {
  if (width < 1 || progress <= 0) {
    return;
  }
  const points = Array.from({ length: JET_SEGMENT_COUNT + 1 }, (_, index) => {
    const fall = (progress * index) / JET_SEGMENT_COUNT;
    return { x: from.x + (to.x - from.x) * fall, y: from.y + (to.y - from.y) * fall ** 2 };
  });
  const dashOffset = -JET_PIXELS_PER_SEC * frame.timeSec;
  drawStroke(frame, { points, color: JET_COLORS.edge, width });
  drawStroke(frame, { points, color: JET_COLORS.body, width: width * 0.72 });
  drawStroke(frame, {
    points,
    color: JET_COLORS.foam,
    width: width * 0.2,
    dash: [24, 44],
    dashOffset,
  });
  for (let index = 0; progress === 1 && index < DROP_COUNT; index++) {
    const age = (frame.timeSec / DROP_FLIGHT_SEC + index / DROP_COUNT) % 1;
    drawDisc(frame, {
      x: to.x + age * width * (3 * getNoise(index) - 0.8),
      y: to.y + width * age * (4 * age - 3),
      radius: width * 0.28 * (1 - age),
      color: index % 2 === 0 ? JET_COLORS.foam : JET_COLORS.body,
    });
  }
}

/** Draws a belt that runs clockwise round two pulleys and has moved by `travel` pixels. */
export function drawBelt(frame: Frame, pulleys: readonly [Pulley, Pulley], travel: number): void {
  const [first, second] = pulleys;
  const normal = Math.atan2(second.y - first.y, second.x - first.x) + Math.PI / 2;
  const loop = [
    ...listArcPoints(first, first.radius, normal, normal + Math.PI),
    ...listArcPoints(second, second.radius, normal - Math.PI, normal),
  ];
  const points = [...loop, loop[0]!];
  drawStroke(frame, { points, color: BELT_COLOR, width: 9 });
  drawStroke(frame, {
    points,
    color: CLAY_COLORS.steel,
    width: 3,
    dash: [8, 22],
    dashOffset: -travel,
  });
}
