import { RevoluteJoint, Vec2 } from 'planck';
import { GRAVITY_M_PER_SEC2, INITIAL_TOOL_POSE, LEVER } from '../dimensions';
import { createCup } from './cup';
import {
  createWeight,
  type Machine,
  type MachineContext,
  releaseLatch,
  toBoardPoint,
} from './machine';

const WEIGHT_MASS_KG = 9;
/** The beam is balanced on the fulcrum, so its mass only stiffens that joint. */
const BEAM_MASS_KG = 50;
const BEAM_INERTIA_KG_M2 = 0.03;
const STOP_ANGLE_RAD = 0.55;
/** The free fall plus the descent with the beam. */
const MAX_WEIGHT_DROP_M = 1.05;

/** A weight falls on the short arm, and the long arm throws the ball over the fulcrum. */
export function createLever(context: MachineContext): Machine {
  const { world, ground, direction, emitEvent } = context;
  const cup = createCup(context);
  const beam = cup.body;
  const pivot = toBoardPoint(context, LEVER.pivot);
  const localLanding = beam.getLocalPoint(toBoardPoint(context, LEVER.landing));
  const weight = createWeight(context, { ...LEVER.landing, y: LEVER.landing.y + LEVER.freeFall });
  const weightStartY = weight.getPosition().y;
  let hasWeightLanded = false;

  const getRotation = () => -beam.getAngle() * direction;
  const getWeightPosition = () =>
    hasWeightLanded ? beam.getWorldPoint(localLanding) : weight.getPosition();
  const getWeightDrop = () => weightStartY - getWeightPosition().y;

  // An inelastic impact: the weight becomes part of the beam and hands over its momentum. A joint
  // between such unequal bodies would stretch.
  function landWeight() {
    hasWeightLanded = true;
    const momentum = Vec2.mulNumVec2(WEIGHT_MASS_KG, weight.getLinearVelocity());
    world.destroyBody(weight);
    const weightInertia = WEIGHT_MASS_KG * Vec2.distanceSquared(getWeightPosition(), pivot);
    releaseLatch(beam, BEAM_MASS_KG, BEAM_INERTIA_KG_M2 + weightInertia, pivot);
    world.createJoint(new RevoluteJoint({}, ground, beam, pivot));
    beam.applyLinearImpulse(momentum, getWeightPosition(), true);
    emitEvent('thrown');
  }

  const stroke = {
    start: () => releaseLatch(weight, WEIGHT_MASS_KG),
    advance() {
      if (hasWeightLanded) {
        const weightForce = { x: 0, y: -WEIGHT_MASS_KG * GRAVITY_M_PER_SEC2 };
        beam.applyForce(weightForce, getWeightPosition(), true);
      } else if (getWeightDrop() >= LEVER.freeFall) {
        landWeight();
      }
      return getRotation() >= STOP_ANGLE_RAD;
    },
  };

  return {
    prepareStep: () => cup.operate(stroke),
    getPose: () => ({
      ...INITIAL_TOOL_POSE,
      rotation: getRotation(),
      weightDrop: getWeightDrop(),
      isWorking: cup.isWorking(),
    }),
    getStoredEnergy: () => ({
      potential:
        WEIGHT_MASS_KG * GRAVITY_M_PER_SEC2 * Math.max(0, MAX_WEIGHT_DROP_M - getWeightDrop()),
    }),
  };
}
