import { clampValue } from '../../../scripts/video';

const STEP_SEC = 1 / 240;
const SIMULATED_SEC = 20;
const STIFFNESS_PER_SEC_SQUARED = 7;
const DAMPING_PER_SEC = 2.6;
const RESTITUTION = 0.25;

export interface BalanceOptions {
  /** The net clockwise torque. A constant torque of 1 would settle at `maxAngle`. */
  getTorque: (timeSec: number) => number;
  /** The tilt at which either end meets the ground. */
  maxAngle: number;
  startAngle?: number;
}

/** Integrates a damped beam on a pivot. Returns its clockwise angle as a function of time. */
export function simulateBalance({ getTorque, maxAngle, startAngle = 0 }: BalanceOptions) {
  let angle = startAngle;
  let angularVelocity = 0;
  const angles = Array.from({ length: SIMULATED_SEC / STEP_SEC }, (_, index) => {
    const displacement = getTorque(index * STEP_SEC) * maxAngle - angle;
    const acceleration =
      STIFFNESS_PER_SEC_SQUARED * displacement - DAMPING_PER_SEC * angularVelocity;
    angularVelocity += acceleration * STEP_SEC;
    angle += angularVelocity * STEP_SEC;
    if (Math.abs(angle) > maxAngle) {
      angle = Math.sign(angle) * maxAngle;
      angularVelocity *= -RESTITUTION;
    }
    return angle;
  });
  return (timeSec: number): number =>
    angles[clampValue(Math.round(timeSec / STEP_SEC), 0, angles.length - 1)]!;
}
