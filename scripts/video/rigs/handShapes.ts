import type { Point } from './geometry';

/** Paths in hand units: the wrist is the origin, the fingers point right and the thumb is up. */
export interface HandShape {
  /** The point that lands on a hand target. */
  contact: Point;
  /** The direction of the fingers relative to the ground. Without it they follow the forearm. */
  rotation?: number;
  backFingers?: string;
  palm: string;
  fingers: string;
  creases?: string;
  frontThumb?: string;
}

const ROUND_PALM = 'M3 0a22 24 0 1 0 44 0a22 24 0 1 0 -44 0Z';

const FLAT_HAND = {
  contact: { x: 46, y: 17 },
  palm: 'M0 -16Q18 -26 44 -30Q74 -34 76 -14Q76 0 56 6Q30 30 0 20Z',
  fingers: 'M16 -14L34 -42',
  creases: 'M79 -12l-26 7',
};

const FIST = {
  contact: { x: 36, y: 0 },
  palm: ROUND_PALM,
  fingers: 'M36 -15h14M36 3h17M34 20h14',
  creases: 'M44 -6h15M43 12h14',
};

const SHAPES = {
  rest: {
    contact: { x: 32, y: 0 },
    palm: ROUND_PALM,
    fingers: 'M32 -17Q48 -19 55 -11M34 -1Q52 -2 60 6M32 13Q46 15 52 22M14 17L24 35',
    creases: 'M48 -7Q57 -6 63 -2M44 9Q53 11 59 16',
  },
  open: {
    contact: { x: 30, y: 0 },
    palm: ROUND_PALM,
    fingers: 'M34 -12L58 -23M36 3L66 4M30 17L54 31M14 -14L24 -40',
  },
  push: { ...FLAT_HAND, rotation: -0.98 },
  press: { ...FLAT_HAND, rotation: 0.59 },
  grip: { ...FIST, frontThumb: 'M18 -18Q30 -30 46 -22' },
  thumbUp: { ...FIST, rotation: -0.15, fingers: `${FIST.fingers}M22 -14Q28 -34 24 -50` },
  point: {
    contact: { x: 94, y: -17 },
    palm: ROUND_PALM,
    fingers: 'M26 -17H84M34 3h17M32 20h14',
    frontThumb: 'M16 -12Q28 -8 38 4',
    creases: 'M44 -5h13M42 13h13',
  },
  pinch: {
    contact: { x: 87, y: 5 },
    backFingers: 'M18 -18Q30 -50 56 -50M28 -16Q54 -44 78 -30',
    palm: ROUND_PALM,
    fingers: 'M30 -14Q66 -30 82 -3M22 15Q52 30 78 11',
  },
  hold: {
    contact: { x: 46, y: -10 },
    rotation: -0.25,
    backFingers: 'M34 2Q56 2 66 -14',
    palm: 'M2 2a24 16 0 1 0 48 4a24 16 0 1 0 -48 -4Z',
    fingers: 'M30 14Q62 20 80 -2M14 -4Q16 -20 26 -28',
  },
} satisfies Record<string, HandShape>;

export type HandShapeName = keyof typeof SHAPES;

export const HAND_SHAPES: Record<HandShapeName, HandShape> = SHAPES;
