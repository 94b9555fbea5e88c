import type { ExpressionName } from './expressions';
import {
  getAngle,
  getOscillation,
  getSmoothstep,
  mirrorAngle,
  mirrorPoint,
  movePoint,
  translatePoint,
  type Point,
  type Side,
} from './geometry';
import type { HandShapeName } from './handShapes';

const BLEND_SECONDS = 0.35;

/** Where a rig holds its right hand in each gesture, in body units. */
export interface Landmarks {
  rest: Point;
  wave: Point;
  cheer: Point;
  chin: Point;
  hip: Point;
  shrug: Point;
  overhead: Point;
  /** The default target of `push` and `pull`. */
  ahead: Point;
  /** The right hand of `lift` without a target. */
  belly: Point;
  /** `point` extends the hand this far from `pointOrigin`. */
  pointOrigin: Point;
  pointReach: number;
  /** Half the distance between two hands that work side by side. */
  handGap: number;
}

export interface HandGoal {
  point: Point;
  shape: HandShapeName;
  rotation?: number;
  /** The hand touches a prop, so it is drawn in front of it. */
  isHolding?: boolean;
}

export interface GestureInput {
  landmarks: Landmarks;
  time: number;
  side: Side;
  /** The side that the character acts towards. The hand on that side leads. */
  direction: Side;
  target?: Point;
  halfGrip?: number;
}

interface Gesture {
  /** Returns nothing for a hand that stays at rest. */
  getHandGoal: (input: GestureInput) => HandGoal | undefined;
  expression?: ExpressionName;
  /** Radians towards `direction`. */
  lean?: number;
  /** The rear foot steps back. */
  isBraced?: boolean;
  /** The goals are level with the ground, however far the body leans. */
  isLevel?: boolean;
}

function createGoal(point: Point, side: Side, shape: HandShapeName, rotation?: number): HandGoal {
  return {
    point: mirrorPoint(point, side),
    shape,
    rotation: rotation === undefined ? undefined : mirrorAngle(rotation, side),
  };
}

function limitToLeadHand(getHandGoal: Gesture['getHandGoal']): Gesture['getHandGoal'] {
  return input => (input.side === input.direction ? getHandGoal(input) : undefined);
}

function getWorkPoint({ target, landmarks, direction }: GestureInput): Point {
  return target ?? mirrorPoint(landmarks.ahead, direction);
}

const DEFINITIONS = {
  wave: {
    lean: -0.06,
    getHandGoal: limitToLeadHand(({ landmarks: { wave, handGap }, side, time }) => {
      const sway = getOscillation(time, 2);
      const point = translatePoint(wave, sway * handGap * 0.45, sway * handGap * 0.15);
      return createGoal(point, side, 'open', -1.15 + sway * 0.35);
    }),
  },
  cheer: {
    expression: 'cheer',
    getHandGoal: ({ landmarks: { cheer, handGap }, side, time }) =>
      createGoal(translatePoint(cheer, 0, getOscillation(time, 2.2) * handGap * 0.3), side, 'open'),
  },
  think: {
    expression: 'think',
    lean: 0.07,
    getHandGoal: ({ landmarks, side, direction }) =>
      side === direction
        ? { ...createGoal(landmarks.chin, side, 'grip', -2.3), isHolding: true }
        : undefined,
  },
  point: {
    isLevel: true,
    lean: 0.05,
    getHandGoal: limitToLeadHand(({ landmarks, side, target }) => {
      const origin = mirrorPoint(landmarks.pointOrigin, side);
      const rotation = target ? getAngle(origin, target) : mirrorAngle(-0.4, side);
      return { point: movePoint(origin, rotation, landmarks.pointReach), shape: 'point', rotation };
    }),
  },
  present: {
    lean: -0.04,
    getHandGoal: limitToLeadHand(({ landmarks, side }) =>
      createGoal(landmarks.shrug, side, 'hold'),
    ),
  },
  thumbUp: {
    expression: 'wink',
    lean: -0.05,
    getHandGoal: limitToLeadHand(({ landmarks, side }) =>
      createGoal(landmarks.shrug, side, 'thumbUp'),
    ),
  },
  shrug: {
    expression: 'worried',
    lean: 0.06,
    getHandGoal: ({ landmarks, side }) => createGoal(landmarks.shrug, side, 'hold'),
  },
  startle: {
    expression: 'surprised',
    lean: -0.12,
    getHandGoal: ({ landmarks, side }) => createGoal(landmarks.wave, side, 'open'),
  },
  boast: {
    expression: 'proud',
    lean: -0.07,
    getHandGoal: ({ landmarks, side }) => ({
      ...createGoal(landmarks.hip, side, 'grip', 2.5),
      isHolding: true,
    }),
  },
  push: {
    expression: 'focus',
    lean: 0.22,
    isBraced: true,
    isLevel: true,
    getHandGoal: input => {
      const offset = input.landmarks.handGap * -input.side * input.direction;
      return {
        point: translatePoint(getWorkPoint(input), 0, offset),
        shape: 'push',
        isHolding: true,
      };
    },
  },
  pull: {
    expression: 'focus',
    lean: -0.2,
    isBraced: true,
    isLevel: true,
    getHandGoal: input => ({
      point: translatePoint(getWorkPoint(input), input.landmarks.handGap * input.side, 0),
      shape: 'grip',
      isHolding: true,
    }),
  },
  lift: {
    isLevel: true,
    getHandGoal: ({ landmarks: { belly }, side, target, halfGrip }) => ({
      point: translatePoint(target ?? { x: 0, y: belly.y }, (halfGrip ?? belly.x) * side, 0),
      shape: 'grip',
      isHolding: true,
    }),
  },
  carry: {
    getHandGoal: ({ landmarks: { overhead }, side, halfGrip }) => ({
      ...createGoal({ x: halfGrip ?? overhead.x, y: overhead.y }, side, 'open', -1.75),
      isHolding: true,
    }),
  },
} satisfies Record<string, Gesture>;

export type GestureName = keyof typeof DEFINITIONS;

/** Weights from 0 to 1. What remains of 1 goes to the rest pose. */
export type GestureWeights = Partial<Record<GestureName, number>>;

export const GESTURES: Record<GestureName, Gesture> = DEFINITIONS;

/** Returns the weights at `time` of a timeline of `[startTime, gesture]` pairs in time order. */
export function blendGestures(
  time: number,
  timeline: readonly (readonly [number, GestureName | 'rest'])[],
): GestureWeights {
  const weights: GestureWeights = {};
  let remainingWeight = 1;
  for (const [startTime, name] of [...timeline].reverse()) {
    const weight = remainingWeight * getSmoothstep((time - startTime) / BLEND_SECONDS);
    remainingWeight -= weight;
    if (name !== 'rest' && weight > 0) {
      weights[name] = (weights[name] ?? 0) + weight;
    }
  }
  return weights;
}
