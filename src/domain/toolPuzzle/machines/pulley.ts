import { type Body, type Joint, PrismaticJoint, PulleyJoint, RevoluteJoint } from 'planck';
import { getLiftHeight, GRAVITY_M_PER_SEC2, INITIAL_TOOL_POSE, PULLEY } from '../dimensions';
import { createCup, CUP_INERTIA_KG_M2, CUP_MASS_KG } from './cup';
import {
  createWeight,
  type Machine,
  type MachineContext,
  releaseLatch,
  toBoardPoint,
} from './machine';

const WEIGHT_MASS_KG = 2;
const TIP_ANGLE_RAD = 0.78;
/** How far the weight can pass its stop within one step. */
const MAX_OVERSHOOT_M = 0.07;
const UP = { x: 0, y: 1 };

function isTouchingAnything(body: Body): boolean {
  for (let edge = body.getContactList(); edge; edge = edge.next) {
    if (edge.contact.isTouching()) {
      return true;
    }
  }
  return false;
}

/** A heavier counterweight hoists the basket, which tips the ball out at the top. */
export function createPulley(context: MachineContext): Machine {
  const { world, ground, ball, slot, direction, emitEvent } = context;
  const liftHeight = getLiftHeight(slot);
  const cup = createCup(context);
  const weight = createWeight(context, { x: PULLEY.weightRopeX, y: liftHeight });
  let hoistJoints: Joint[] = [];

  // The rope does not stretch, so the basket has risen by the same distance.
  const getWeightDrop = () => slot.y + liftHeight - weight.getPosition().y;
  const getRotation = () => -cup.body.getAngle() * direction;

  function startHoisting() {
    releaseLatch(cup.body, CUP_MASS_KG, CUP_INERTIA_KG_M2);
    releaseLatch(weight, WEIGHT_MASS_KG);
    const sheaveY = liftHeight + PULLEY.sheaveClearance;
    const rope = new PulleyJoint(
      {},
      cup.body,
      weight,
      toBoardPoint(context, { x: 0, y: sheaveY }),
      toBoardPoint(context, { x: PULLEY.weightRopeX, y: sheaveY }),
      slot,
      weight.getPosition(),
      1,
    );
    hoistJoints = [rope, new PrismaticJoint({}, ground, cup.body, slot, UP)];
    hoistJoints.forEach(joint => world.createJoint(joint));
    emitEvent('lifting');
  }

  function stopHoisting() {
    hoistJoints.forEach(joint => world.destroyJoint(joint));
    hoistJoints = [];
    weight.setStatic();
    [cup.body, ball].forEach(body => body.setLinearVelocity({ x: 0, y: 0 }));
  }

  // The hinge is below and behind the ball, so the ball's own weight tips the basket.
  function startTipping() {
    const hinge = toBoardPoint(context, { ...PULLEY.hinge, y: PULLEY.hinge.y + getWeightDrop() });
    world.createJoint(new RevoluteJoint({}, ground, cup.body, hinge));
    emitEvent('bounce');
  }

  const stroke = {
    start: startHoisting,
    advance() {
      if (hoistJoints.length === 0) {
        return getRotation() >= TIP_ANGLE_RAD;
      }
      // A blocked basket locks. Pulling on would make the solver add energy.
      if ([ball, cup.body].some(isTouchingAnything)) {
        stopHoisting();
        return true;
      }
      if (getWeightDrop() >= liftHeight) {
        stopHoisting();
        startTipping();
      }
      return false;
    },
  };

  return {
    prepareStep: () => cup.operate(stroke),
    getPose: () => ({
      ...INITIAL_TOOL_POSE,
      travel: getWeightDrop(),
      weightDrop: getWeightDrop(),
      rotation: getRotation(),
      isWorking: cup.isWorking() && hoistJoints.length > 0,
    }),
    getStoredEnergy() {
      const weightMoment = WEIGHT_MASS_KG * (liftHeight + MAX_OVERSHOOT_M - getWeightDrop());
      const basketMoment = CUP_MASS_KG * Math.max(0, cup.body.getPosition().y - slot.y);
      return { potential: (weightMoment + basketMoment) * GRAVITY_M_PER_SEC2 };
    },
  };
}
