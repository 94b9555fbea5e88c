import {
  animateWalk,
  type ClayPlacement,
  DIRECTIONS,
  drawArrow,
  drawArtPart,
  drawBackground,
  drawDegul,
  drawDistanceLine,
  drawGroundShadow,
  drawGroup,
  type Frame,
  getProgress,
  getWave,
  type Point,
  type Transform,
} from '../../../scripts/video';

export const FLOOR_Y = 550;
export const WALL_X = 1000;
export const BOX = { halfWidth: 124, height: 114 };
/** The box's front edge travels from the first tape to the second, which is 50 cm. */
export const TAPE_XS = [610, 930] as const;
export const START_BOX = { x: TAPE_XS[0] - BOX.halfWidth, y: FLOOR_Y };
export const HELD_BOX = { x: 730, y: FLOOR_Y - 100 };
export const BOOKS = [
  { groupId: 'red-book', x: -50, y: -30, rotation: -0.08 },
  { groupId: 'blue-book', x: 48, y: -24, rotation: 0.1 },
];
export const WALL_SHOT = { x: 850, y: 370, zoom: 1.4 };
export const PUSH_DURATION_SEC = 2.8;
const DEGUL_SIZE = 320;
const PUSH_DISTANCE = 0.62 * DEGUL_SIZE;
const ARROW_LENGTH = 160;

export function drawPart(frame: Frame, groupId: string, placement: ClayPlacement = {}): void {
  drawArtPart(frame.context, 'video/e1/parts', groupId, placement);
}

export function drawHallway(frame: Frame): void {
  drawBackground(frame, 'video/e1/hallway');
}

export function drawWall(frame: Frame): void {
  drawGroundShadow(frame, { x: WALL_X + 170, y: FLOOR_Y + 14, width: 380 });
  drawPart(frame, 'wall', { x: WALL_X, y: FLOOR_Y + 14 });
}

/** (`x`, `y`) is the centre of the base. `bookOffsets` displace the books from their slots. */
export function drawBox(frame: Frame, placement: Transform, bookOffsets: Point[] = []): void {
  drawGroup(frame, placement, () => {
    drawPart(frame, 'box-inside');
    BOOKS.forEach(({ groupId, ...slot }, index) =>
      drawGroup(frame, bookOffsets[index] ?? {}, () => drawPart(frame, groupId, slot)),
    );
    drawPart(frame, 'box-front');
  });
}

export function drawWallPush(frame: Frame, startSec: number): void {
  const effort = getProgress(frame.timeSec, startSec, 0.5);
  const contact = { x: WALL_X, y: FLOOR_Y - 160 };
  drawWall(frame);
  drawDegul(frame, {
    x: WALL_X - PUSH_DISTANCE - 20,
    y: FLOOR_Y,
    size: DEGUL_SIZE,
    facing: 1,
    gesture: 'push',
    target: contact,
    expression: effort > 0.5 ? 'strain' : 'focus',
    lean: effort * (0.12 + 0.025 * getWave(frame.timeSec, 0.35)),
    crouch: 0.25 * effort,
    sweat: effort,
  });
  drawArrow(frame, {
    x: WALL_X + 14,
    y: contact.y,
    angle: DIRECTIONS.right,
    length: ARROW_LENGTH,
    fromSec: startSec,
  });
}

export function drawBoxPush(frame: Frame, startSec: number): void {
  const frontOffset = 2 * BOX.halfWidth + PUSH_DISTANCE;
  const walk = animateWalk(frame.timeSec, [
    [startSec, TAPE_XS[0] - frontOffset],
    [startSec + PUSH_DURATION_SEC, TAPE_XS[1] - frontOffset],
  ]);
  const frontX = walk.x + frontOffset;
  const box = { x: frontX - BOX.halfWidth, y: FLOOR_Y };
  const contact = { x: box.x - BOX.halfWidth, y: FLOOR_Y - 82 };
  const lineY = FLOOR_Y + 44;
  TAPE_XS.forEach(x => drawPart(frame, 'tape', { x, y: FLOOR_Y + 4 }));
  drawGroundShadow(frame, { ...box, width: 2.2 * BOX.halfWidth });
  drawBox(frame, box);
  drawDegul(frame, {
    ...walk,
    y: FLOOR_Y,
    size: DEGUL_SIZE,
    facing: 1,
    crouch: 0.3,
    expression: 'happy',
    leftHand: { x: contact.x, y: contact.y + 34, shape: 'push' },
    rightHand: { x: contact.x, y: contact.y + 6, shape: 'push' },
  });
  drawDistanceLine(frame, { from: { x: TAPE_XS[0], y: lineY }, to: { x: frontX, y: lineY } });
  drawArrow(frame, {
    x: contact.x + 30,
    y: contact.y + 20,
    angle: DIRECTIONS.right,
    length: ARROW_LENGTH,
    fromSec: startSec - 0.3,
    toSec: startSec + PUSH_DURATION_SEC,
  });
}

/** The hands hold the box at a fixed point while the body tires. */
export function drawBoxHold(frame: Frame, startSec: number): void {
  const fatigue = getProgress(frame.timeSec, startSec + 1.5, 1);
  const box = HELD_BOX;
  drawGroundShadow(frame, { x: box.x, y: FLOOR_Y, width: 2 * BOX.halfWidth, elevation: 200 });
  drawDegul(frame, {
    x: box.x - 235,
    y: FLOOR_Y,
    size: DEGUL_SIZE,
    facing: 0.8,
    expression: fatigue > 0.5 ? 'strain' : 'focus',
    sweat: fatigue,
    lean: -0.05 + 0.015 * fatigue * getWave(frame.timeSec, 0.3),
    leftHand: { x: box.x - 60, y: box.y, shape: 'hold' },
    rightHand: { x: box.x + 40, y: box.y, shape: 'hold' },
    drawHeld: () => drawBox(frame, box),
  });
  drawArrow(frame, {
    x: box.x,
    y: box.y - 34,
    angle: DIRECTIONS.up,
    length: ARROW_LENGTH,
    fromSec: startSec,
  });
}
