import {
  applyCamera,
  type ClayPlacement,
  drawArtPart,
  drawDistanceLine,
  drawGroup,
  drawHand,
  drawLabel,
  drawSetting,
  type Frame,
  getProgress,
  type HandShapeName,
  offsetPoint,
  type Point,
  type Transform,
  type Visibility,
} from '../../../scripts/video';
import { simulateBalance } from '../shared/balance';

export const CENTIMETRE = 37;
/** The centre of the ruler's top face. */
export const PIVOT = { x: 640, y: 480 };
export const PENCIL = { x: PIVOT.x, y: PIVOT.y + 20 };
export const TAPE_OFFSETS = [-118, 62];
/** The ruler's mark that lies on the pencil. */
export const CENTER_MARK_CM = 15;
export const SINGLE_COIN_CM = -12;
export const COIN = { radius: 44, thickness: 20 };
const PENCIL_HEIGHT = 44;
export const MAX_ANGLE = PENCIL_HEIGHT / (CENTER_MARK_CM * CENTIMETRE);
/** The imbalance, in coins times centimetres, that holds one end on the table. */
const TIPPING_TORQUE = 2;
const HAND_ENTRY = { x: 320, y: -620 };
const HAND_TRAVEL_SEC = 0.8;

export interface CoinStack {
  count: number;
  /** From the pencil; negative is to the left. */
  centimetres: number;
}

export function getBalancedStack(count: number): CoinStack {
  return { count, centimetres: -SINGLE_COIN_CM / count };
}

export const SINGLE_COIN: CoinStack = { count: 1, centimetres: SINGLE_COIN_CM };

/** Returns the ruler's angle as a function of time, for the stacks that lie on it. */
export function simulateRuler(listStacks: (timeSec: number) => CoinStack[], startAngle = 0) {
  const getTorque = (timeSec: number) =>
    listStacks(timeSec).reduce((sum, { count, centimetres }) => sum + count * centimetres, 0) /
    TIPPING_TORQUE;
  return simulateBalance({ getTorque, maxAngle: MAX_ANGLE, startAngle });
}

export function drawPart(frame: Frame, groupId: string, placement: ClayPlacement = {}): void {
  drawArtPart(frame.context, 'video/e3/parts', groupId, placement);
}

/** Draws the kitchen enlarged, so that the table fills the lower half. */
export function drawTable(frame: Frame): void {
  drawGroup(frame, {}, () => {
    applyCamera(frame, { x: 604, y: 462, zoom: 1.7 });
    drawSetting(frame, 'kitchen');
  });
}

export function drawTapedPencil(frame: Frame): void {
  drawPart(frame, 'pencil', PENCIL);
  TAPE_OFFSETS.forEach(offset => drawPart(frame, 'tape', { x: PENCIL.x, y: PENCIL.y + offset }));
}

export function getRulerPoint(centimetres: number, angle = 0): Point {
  return offsetPoint(PIVOT, { x: centimetres * CENTIMETRE, y: 0 }, angle);
}

/** (`x`, `y`) is the centre of the lowest coin's base. */
export function drawCoins(frame: Frame, count: number, placement: Transform): void {
  drawGroup(frame, placement, () => {
    for (let index = 0; index < count; index++) {
      drawPart(frame, 'coin', { y: -index * COIN.thickness });
    }
  });
}

export function drawRulerShadow(frame: Frame, angle: number, opacity = 1): void {
  const { context } = frame;
  const halfLength = CENTER_MARK_CM * CENTIMETRE;
  // An end that sinks meets its shadow, which stays level on the table.
  drawGroup(frame, { x: PIVOT.x + 6, y: PIVOT.y + PENCIL_HEIGHT, opacity }, () => {
    context.fillStyle = '#6B3A1E30';
    context.beginPath();
    context.roundRect(-halfLength * Math.cos(angle) - 12, -36, 2 * halfLength + 24, 92, 18);
    context.fill();
  });
}

export function drawSeesaw(frame: Frame, angle: number, stacks: readonly CoinStack[]): void {
  drawRulerShadow(frame, angle);
  drawTapedPencil(frame);
  drawPart(frame, 'ruler', { ...PIVOT, rotation: angle });
  for (const { count, centimetres } of stacks) {
    drawCoins(frame, count, { ...getRulerPoint(centimetres, angle), rotation: angle });
  }
}

/** Draws the distance from the pencil to a stack, in front of the ruler. */
export function drawDistance(frame: Frame, centimetres: number, timing: Visibility = {}): void {
  const y = PIVOT.y + 112;
  const { x } = getRulerPoint(centimetres);
  // The left distance is long enough to carry its label; the right one is not.
  const labelX = centimetres < 0 ? (x + PIVOT.x) / 2 : x + 104;
  drawDistanceLine(frame, { from: { x: PIVOT.x, y }, to: { x, y }, ...timing });
  const text = `${Math.abs(centimetres)} cm`;
  drawLabel(frame, { text, tone: 'distance', x: labelX, y, ...timing });
}

export interface Reach {
  target: Point;
  /** The side from which the arm enters: -1 is left. */
  side: number;
  arriveSec: number;
  leaveSec: number;
  shape?: HandShapeName;
}

/** Draws a hand that comes to `target` and leaves. `drawCarried` draws its load on the way in. */
export function drawReach(frame: Frame, reach: Reach, drawCarried?: (offset: Point) => void) {
  const { timeSec } = frame;
  const { target, side, arriveSec, leaveSec, shape = 'pinch' } = reach;
  const approach = getProgress(timeSec, arriveSec - HAND_TRAVEL_SEC, HAND_TRAVEL_SEC, 'out');
  const away = 1 - approach + getProgress(timeSec, leaveSec, HAND_TRAVEL_SEC, 'in');
  if (away >= 1) {
    return;
  }
  const offset = { x: side * HAND_ENTRY.x * away, y: HAND_ENTRY.y * away };
  if (timeSec < arriveSec) {
    drawCarried?.(offset);
  }
  const armAngle = side > 0 ? -0.75 : Math.PI + 0.75;
  drawHand(frame.context, { ...offsetPoint(target, offset), shape, armAngle });
}
