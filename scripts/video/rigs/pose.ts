import type { ExpressionName } from './expressions';
import type { Point } from './geometry';
import type { GestureName, GestureWeights } from './gestures';
import type { HandShapeName } from './handShapes';

/** Positions and lengths are stage pixels, angles clockwise radians, and times seconds. */
export interface HandTarget extends Point {
  shape?: HandShapeName;
  /** The direction of the fingers: 0 is right and π/2 is down. */
  rotation?: number;
  /** 0 leaves the hand to the gesture and 1 puts it on the target. */
  weight?: number;
}

/** A walk in progress. The footprints are fixed between both ends and `x` selects the step. */
export interface Walk {
  fromX: number;
  toX: number;
  isRunning?: boolean;
}

export interface CharacterAnchors {
  leftHand: Point;
  rightHand: Point;
  betweenHands: Point;
  headTop: Point;
  face: Point;
  center: Point;
}

export interface CharacterPose extends Point {
  /** Drives breathing, blinking, talking and looping gestures. */
  time: number;
  /** The standing height. */
  size?: number;
  /** From -1 (left) through 0 (the viewer) to 1 (right). */
  facing?: number;
  expression?: ExpressionName;
  isTalking?: boolean;
  lookAt?: Point;
  gesture?: GestureName | GestureWeights;
  /** What `point`, `push`, `pull` and `lift` act on. */
  target?: Point;
  /** The distance between the hands in `lift` and `carry`. */
  gripWidth?: number;
  /** The hand on the left of the screen. It overrides the gesture. */
  leftHand?: HandTarget;
  rightHand?: HandTarget;
  /** Tilts the body over the feet. */
  lean?: number;
  /** Tilts the character and its ground about (`x`, `y`), for slopes. */
  rotation?: number;
  /** 0.1 is 10% flatter and -0.1 is 10% taller. */
  squash?: number;
  /** The height above the ground, where the shadow stays. */
  jump?: number;
  opacity?: number;
  hasShadow?: boolean;
  hasGoggles?: boolean;
  /** Draws a prop in stage coordinates, in front of the body and behind the hands. */
  drawHeld?: (anchors: CharacterAnchors) => void;
}

export interface WalkerPose extends CharacterPose {
  walk?: Walk;
  /** 0 to 1. */
  crouch?: number;
  /** 0 to 1. `y` is the surface of the seat. */
  sit?: number;
}
