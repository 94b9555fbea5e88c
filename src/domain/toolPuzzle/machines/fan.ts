import { Circle } from 'planck';
import { TIME_STEP_SEC } from '../../timeStep';
import { getWindReach, INITIAL_TOOL_POSE, WIND } from '../dimensions';
import type { Machine, MachineContext } from './machine';

const GUARD_RADIUS_M = 0.36;
const WIND_SPEED_M_PER_SEC = 4;
const DRAG_N_SEC_PER_M = 5;
/** Exceeds the greatest power that the wind can give the ball: drag × wind speed² / 4 = 20 W. */
const MOTOR_POWER_W = 24;
const BATTERY_STEP_COUNT = 90;
const BLADE_ROTATION_PER_STEP_RAD = 0.45;

/** A fan that switches on when the ball comes in front of it, and runs until its battery is flat. */
export function createFan(context: MachineContext): Machine {
  const { world, ball, obstacles, slot, direction, emitEvent } = context;
  const windReach = getWindReach(slot, direction, obstacles);
  world.createBody({ position: slot }).createFixture(new Circle(GUARD_RADIUS_M));
  let poweredStepCount = 0;

  const isRunning = () => poweredStepCount > 0 && poweredStepCount < BATTERY_STEP_COUNT;
  const getRemainingSec = () => (BATTERY_STEP_COUNT - poweredStepCount) * TIME_STEP_SEC;

  function isBallInWind(): boolean {
    const { x, y } = ball.getPosition();
    const distance = (x - slot.x) * direction;
    return distance > WIND.start && distance < windReach && Math.abs(y - slot.y) < WIND.halfHeight;
  }

  return {
    prepareStep() {
      const isStarting = poweredStepCount === 0 && isBallInWind();
      if (isStarting) {
        emitEvent('blowing');
      } else if (!isRunning()) {
        return;
      }
      poweredStepCount += 1;
      if (isBallInWind()) {
        const airspeed = WIND_SPEED_M_PER_SEC * direction - ball.getLinearVelocity().x;
        ball.applyForceToCenter({ x: DRAG_N_SEC_PER_M * airspeed, y: 0 }, true);
      }
    },
    getPose: () => ({
      ...INITIAL_TOOL_POSE,
      rotation: poweredStepCount * BLADE_ROTATION_PER_STEP_RAD,
      charge: 1 - poweredStepCount / BATTERY_STEP_COUNT,
      isWorking: isRunning(),
    }),
    getStoredEnergy: () => ({ chemical: MOTOR_POWER_W * getRemainingSec() }),
  };
}
