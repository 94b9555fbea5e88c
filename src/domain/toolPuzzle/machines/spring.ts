import { PrismaticJoint, Vec2 } from 'planck';
import { TIME_STEP_SEC } from '../../timeStep';
import { INITIAL_TOOL_POSE, SPRING } from '../dimensions';
import { createCup, CUP_INERTIA_KG_M2, CUP_MASS_KG } from './cup';
import { type Machine, type MachineContext, releaseLatch } from './machine';

const STIFFNESS_N_PER_M = 400;

/** A compressed spring that extends once, by Hooke's law, and shoots the ball steeply upwards. */
export function createSpring(context: MachineContext): Machine {
  const { world, ground, slot, direction, emitEvent } = context;
  const cup = createCup(context, -SPRING.tiltRad * direction);
  const axis = cup.body.getWorldVector({ x: 0, y: 1 });

  const getTravel = () => Vec2.distance(cup.body.getPosition(), slot);
  const getCompression = () => Math.max(0, SPRING.stroke - getTravel());

  // The force at mid-step keeps the work done below the energy that the spring loses.
  function pushCup() {
    const halfStepTravel = (cup.body.getLinearVelocity().length() * TIME_STEP_SEC) / 2;
    const forceN = STIFFNESS_N_PER_M * Math.max(0, getCompression() - halfStepTravel);
    cup.body.applyForceToCenter(Vec2.mulNumVec2(forceN, axis), true);
  }

  const stroke = {
    start() {
      releaseLatch(cup.body, CUP_MASS_KG, CUP_INERTIA_KG_M2);
      world.createJoint(new PrismaticJoint({}, ground, cup.body, slot, axis));
      emitEvent('sprung');
      pushCup();
    },
    advance() {
      pushCup();
      return getCompression() === 0;
    },
  };

  return {
    prepareStep: () => cup.operate(stroke),
    getPose: () => ({ ...INITIAL_TOOL_POSE, travel: getTravel(), isWorking: cup.isWorking() }),
    getStoredEnergy: () => ({ elastic: (STIFFNESS_N_PER_M * getCompression() ** 2) / 2 }),
  };
}
