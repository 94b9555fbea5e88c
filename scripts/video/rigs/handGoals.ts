import { listGestures, type Action } from './action';
import {
  clampValue,
  convertToLocal,
  convertToParent,
  createTransform,
  getDistance,
  getSide,
  mirrorAngle,
  movePoint,
  ORIGIN,
  type Point,
  type Side,
  type Transform,
} from './geometry';
import { GESTURES, type HandGoal, type Landmarks } from './gestures';
import { HAND_SHAPES, type HandShapeName } from './handShapes';
import type { CharacterPose } from './pose';

/** In multiples of `Landmarks.handGap`. */
const CROSSING_DIP = 2.8;

export interface Skeleton {
  pose: CharacterPose;
  action: Action;
  root: Transform;
  body: Transform;
}

export interface HandGoalInput {
  landmarks: Landmarks;
  side: Side;
  restPoint: Point;
  /** Blended hands travel on an arc about this point, which keeps them off the face. */
  pivot: Point;
}

export interface BlendedGoal {
  point: Point;
  shape: HandShapeName;
  mirror: Side;
  isHolding: boolean;
  /** The weighted sum of the requested finger directions, and the sum of their weights. */
  fingerDirection: Point;
  fingerWeight: number;
}

type WeightedGoal = HandGoal & { weight: number };

function listGestureGoals(skeleton: Skeleton, { landmarks, side }: HandGoalInput): WeightedGoal[] {
  const { pose, action, root, body } = skeleton;
  const level = createTransform(ORIGIN, -body.rotation);
  const input = {
    landmarks,
    side,
    time: pose.time,
    direction: action.direction,
    target: pose.target && convertToLocal([root, body, level], pose.target),
    halfGrip: pose.gripWidth && pose.gripWidth / 2 / root.scaleX,
  };
  return listGestures(action.weights).flatMap(([name, weight]) => {
    const { getHandGoal, isLevel } = GESTURES[name];
    const goal = getHandGoal(input);
    if (!goal) {
      return [];
    }
    if (!isLevel) {
      return [{ ...goal, weight }];
    }
    const rotation = goal.rotation === undefined ? undefined : goal.rotation + level.rotation;
    return [{ ...goal, weight, rotation, point: convertToParent([level], goal.point) }];
  });
}

function listGoals(skeleton: Skeleton, input: HandGoalInput): WeightedGoal[] {
  const { pose, root, body } = skeleton;
  const target = input.side < 0 ? pose.leftHand : pose.rightHand;
  const targetWeight = target ? clampValue(target.weight ?? 1) : 0;
  const gestureGoals = listGestureGoals(skeleton, input);
  const gestureWeight = gestureGoals.reduce((sum, goal) => sum + goal.weight, 0);
  const restWeight = Math.max(0, 1 - gestureWeight);
  const restGoal: WeightedGoal = { point: input.restPoint, shape: 'rest', weight: restWeight };
  const goals = [restGoal, ...gestureGoals].map(goal => ({
    ...goal,
    weight: (goal.weight * (1 - targetWeight)) / Math.max(1, gestureWeight),
  }));
  if (target) {
    const tilt = root.rotation + body.rotation;
    goals.push({
      point: convertToLocal([root, body], target),
      shape: target.shape ?? 'grip',
      rotation: target.rotation === undefined ? undefined : target.rotation - tilt,
      isHolding: true,
      weight: targetWeight,
    });
  }
  return goals;
}

/** A hand that crosses the body dips below the face, because the full arc would hit the ground. */
function blendPoints(goals: WeightedGoal[], { side, pivot, landmarks }: HandGoalInput): Point {
  const average = (getValue: (point: Point) => number) =>
    goals.reduce((sum, { point, weight }) => sum + weight * getValue(point), 0);
  if (goals.some(({ point, weight }) => weight > 0 && getSide(point.x) !== side)) {
    const blendDepth = 1 - goals.reduce((sum, { weight }) => sum + weight ** 2, 0);
    const dip = CROSSING_DIP * landmarks.handGap * blendDepth;
    return { x: average(point => point.x), y: average(point => point.y) + dip };
  }
  const angleFromDown = average(point => Math.atan2(point.x - pivot.x, point.y - pivot.y));
  return movePoint(
    pivot,
    Math.PI / 2 - angleFromDown,
    average(point => getDistance(pivot, point)),
  );
}

/** Blends the rest pose, the gestures and the pose's hand target for one hand, in body units. */
export function blendHandGoals(skeleton: Skeleton, input: HandGoalInput): BlendedGoal {
  const { side } = input;
  const goals = listGoals(skeleton, input);
  const dominant = goals.reduce((best, goal) => (goal.weight > best.weight ? goal : best));
  const isAcrossBody = dominant.shape !== 'rest' && getSide(dominant.point.x) !== side;
  const mirror = isAcrossBody ? getSide(-side) : side;
  let fingerDirection = ORIGIN;
  let fingerWeight = 0;
  for (const { shape, rotation, weight } of goals) {
    const shapeRotation = HAND_SHAPES[shape].rotation;
    const fingerAngle =
      rotation ?? (shapeRotation && mirrorAngle(shapeRotation, mirror) - skeleton.body.rotation);
    if (fingerAngle !== undefined) {
      fingerDirection = movePoint(fingerDirection, fingerAngle, weight);
      fingerWeight += weight;
    }
  }
  const point = blendPoints(goals, input);
  const { shape, isHolding = false } = dominant;
  return { point, shape, mirror, isHolding, fingerDirection, fingerWeight };
}
