// The miniature of each lifting method on the comparison cards. `progress` runs from 0 to 1.
import {
  CLAY_COLORS,
  DIRECTIONS,
  drawArrow,
  drawClay,
  drawDistanceLine,
  drawGroup,
  drawRope,
  drawStroke,
  type Frame,
  listArcPoints,
  mixValues,
  type Point,
} from '../../../scripts/video';
import { drawPulley } from './haul';
import { drawCart } from './ramps';
import { drawPart, JAR } from './treeHouse';

/** The height of the deck in a card's picture, whose origin is on its ground. */
const MODEL_RISE = 70;
const MODEL_SCALE = 0.6;
const MODEL_UNIT_LENGTH = 24;
const MODEL_WHEEL = { radius: 22, fixedY: -186 };
const MODEL_BEAM_Y = MODEL_WHEEL.fixedY - 30;
const MODEL_ROPE_START_Y = MODEL_WHEEL.fixedY + 6;

function drawModelArrow(frame: Frame, tail: Point, angle: number, unitCount: number): void {
  drawArrow(frame, { ...tail, angle, length: unitCount * MODEL_UNIT_LENGTH, thickness: 22 });
}

function drawLiftModel(frame: Frame, progress: number): void {
  const y = -MODEL_RISE * progress;
  drawDistanceLine(frame, { from: { x: 70, y: 0 }, to: { x: 70, y } });
  drawPart(frame, 'jar', { y, scale: MODEL_SCALE });
  drawModelArrow(frame, { x: 0, y: y - 50 }, DIRECTIONS.up, JAR.weightUnits);
}

function drawRampModel(frame: Frame, progress: number): void {
  const length = 4 * MODEL_RISE;
  const rotation = -Math.asin(MODEL_RISE / length);
  const halfRun = Math.round((length * Math.cos(rotation)) / 2);
  const wedge = `<path d="M${-halfRun} 0H${halfRun}v${-MODEL_RISE}Z" fill="${CLAY_COLORS.woodShade}"/>`;
  drawClay(frame.context, `<g data-clay="matte 8">${wedge}</g>`);
  drawGroup(frame, { x: -halfRun, rotation }, () => {
    const x = mixValues(26, length - 44, progress);
    drawDistanceLine(frame, { from: { x: 0, y: 12 }, to: { x: length * progress, y: 12 } });
    drawGroup(frame, { x, scale: MODEL_SCALE }, () => drawCart(frame, x / MODEL_SCALE));
    drawModelArrow(frame, { x: x + 34, y: -64 }, DIRECTIONS.right, JAR.weightUnits / 4);
  });
}

/** Draws the beam, the jar, and the force and distance at the rope's free `end`. */
function drawHoistDetails(frame: Frame, hoist: { rise: number; end: Point; unitCount: number }) {
  const { rise, end, unitCount } = hoist;
  const beam = [-70, 70].map(x => ({ x, y: MODEL_BEAM_Y }));
  drawStroke(frame, { points: beam, color: CLAY_COLORS.woodEdge, width: 12 });
  drawPart(frame, 'jar', { x: MODEL_WHEEL.radius, y: -rise, scale: MODEL_SCALE });
  drawDistanceLine(frame, { from: { x: -96, y: MODEL_ROPE_START_Y }, to: { x: -96, y: end.y } });
  drawModelArrow(frame, end, DIRECTIONS.down, unitCount);
}

function drawFixedPulleyModel(frame: Frame, progress: number): void {
  const rise = MODEL_RISE * progress;
  const wheel = { x: 0, y: MODEL_WHEEL.fixedY };
  const { radius } = MODEL_WHEEL;
  const end = { x: -radius, y: MODEL_ROPE_START_Y + rise };
  const lid = { x: radius, y: -rise - JAR.height * MODEL_SCALE };
  drawPulley(frame, 'fixed', { ...wheel, radius, travel: -rise });
  drawRope(frame, { points: [lid, ...listArcPoints(wheel, radius, 0, -Math.PI), end], width: 7 });
  drawHoistDetails(frame, { rise, end, unitCount: JAR.weightUnits });
}

function drawMovablePulleyModel(frame: Frame, progress: number): void {
  const { radius, fixedY } = MODEL_WHEEL;
  const rise = MODEL_RISE * progress;
  const movable = { x: radius, y: -86 - rise };
  const fixed = { x: -radius, y: fixedY };
  const end = { x: -2 * radius, y: MODEL_ROPE_START_Y + 2 * rise };
  drawPulley(frame, 'fixed', { ...fixed, radius, travel: -2 * rise });
  drawPulley(frame, 'movable', { ...movable, radius, travel: rise });
  const points = [
    { x: 2 * radius, y: MODEL_BEAM_Y },
    ...listArcPoints(movable, radius, 0, Math.PI),
    ...listArcPoints(fixed, radius, 0, -Math.PI),
    end,
  ];
  drawRope(frame, { points, width: 7 });
  drawHoistDetails(frame, { rise, end, unitCount: JAR.weightUnits / 2 });
}

export const METHODS = [
  { name: '곧장 들기', metres: 1, drawModel: drawLiftModel },
  { name: '고정 도르래', metres: 1, drawModel: drawFixedPulleyModel },
  { name: '움직도르래', metres: 2, drawModel: drawMovablePulleyModel },
  { name: '완만한 빗면', metres: 4, drawModel: drawRampModel },
];
