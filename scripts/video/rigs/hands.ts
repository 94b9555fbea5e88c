import type { SKRSContext2D } from '@napi-rs/canvas';
import { rotatePoint, translatePoint, type Point, type Side } from './geometry';
import { HAND_SHAPES, type HandShapeName } from './handShapes';
import { createFill, createStroke, drawLumps, type Lump } from './lumps';

const FINGER_WIDTH = 20;
const PALM_ROUNDING = 10;

export interface HandStyle {
  finish: 'gloss' | 'matte';
  color: string;
  creaseColor: string;
  cuff?: { color: string; width: number };
}

export interface Hand {
  wrist: Point;
  shape: HandShapeName;
  rotation: number;
  /** 1 for a hand that has its thumb up when it points right. */
  mirror: Side;
  scale: number;
}

function createHandLumps(shapeName: HandShapeName, style: HandStyle): Lump[] {
  const { backFingers, palm, fingers, creases, frontThumb } = HAND_SHAPES[shapeName];
  const { finish, color, creaseColor, cuff } = style;
  const createFingers = (path: string): Lump => ({
    clay: `${finish} 14`,
    shapes: createStroke(path, color, FINGER_WIDTH - 1),
  });
  const mainShapes = [
    createFill(palm, color, PALM_ROUNDING),
    createStroke(fingers, color, FINGER_WIDTH),
    creases ? createStroke(creases, creaseColor, 2.4) : '',
  ];
  const lumps = backFingers ? [createFingers(backFingers)] : [];
  lumps.push({ clay: `${finish} 30`, shapes: mainShapes.join('') });
  if (frontThumb) {
    lumps.push(createFingers(frontThumb));
  }
  if (cuff) {
    const halfLength = (cuff.width - FINGER_WIDTH) / 2;
    const shapes = createStroke(`M-3 ${-halfLength}V${halfLength}`, cuff.color, FINGER_WIDTH);
    lumps.push({ clay: `${finish} 9`, shapes });
  }
  return lumps;
}

/** Returns the vector from the wrist to the point of the hand that touches things. */
export function getContactOffset({ shape, rotation, mirror, scale }: Omit<Hand, 'wrist'>): Point {
  const { contact } = HAND_SHAPES[shape];
  return rotatePoint({ x: contact.x * scale, y: contact.y * scale * mirror }, rotation);
}

export function getContactPoint(hand: Hand): Point {
  const { x, y } = getContactOffset(hand);
  return translatePoint(hand.wrist, x, y);
}

export function drawHandShape(context: SKRSContext2D, hand: Hand, style: HandStyle): void {
  drawLumps(context, createHandLumps(hand.shape, style), { ...hand, ...hand.wrist });
}
