import { Polygon } from 'planck';
import { INITIAL_TOOL_POSE, RAMP } from '../dimensions';
import type { Machine, MachineContext } from './machine';

const SURFACE = { friction: 0.02, restitution: 0.1 };

/** A smooth wedge that redirects a falling ball and stores no energy. */
export function createRamp({ world, slot, direction }: MachineContext): Machine {
  const tipX = RAMP.halfWidth * direction;
  const wedge = new Polygon([
    { x: -tipX, y: RAMP.top },
    { x: -tipX, y: RAMP.bottom },
    { x: tipX, y: RAMP.bottom },
  ]);
  world.createBody({ position: slot }).createFixture(wedge, SURFACE);

  return { prepareStep() {}, getPose: () => INITIAL_TOOL_POSE, getStoredEnergy: () => ({}) };
}
