import type { Body, World } from 'planck';
import type { Direction, EnergyAccount, Obstacle, Point, RunEvent, ToolPose } from '../types';

export interface MachineContext {
  world: World;
  /** The static body to which joints are fixed. */
  ground: Body;
  ball: Body;
  obstacles: readonly Obstacle[];
  slot: Point;
  direction: Direction;
  emitEvent(event: RunEvent): void;
}

export type StoredEnergy = Partial<Pick<EnergyAccount, 'potential' | 'elastic' | 'chemical'>>;

/** One placed tool inside the physics world. */
export interface Machine {
  /** Runs before each world step. */
  prepareStep(): void;
  getPose(): ToolPose;
  getStoredEnergy(): StoredEnergy;
}

/** Converts a point of a tool drawn for direction 1 to board coordinates. */
export function toBoardPoint({ slot, direction }: MachineContext, point: Point): Point {
  return { x: slot.x + point.x * direction, y: slot.y + point.y };
}

/** Creates a latched counterweight. It collides with nothing; `releaseLatch` frees it. */
export function createWeight(context: MachineContext, point: Point): Body {
  return context.world.createBody({ position: toBoardPoint(context, point), fixedRotation: true });
}

/** Makes a latched (static) body dynamic. `inertiaKgM2` is about `centre`, a board point. */
export function releaseLatch(
  body: Body,
  massKg: number,
  inertiaKgM2 = 0,
  centre: Point = body.getPosition(),
): void {
  const localCentre = body.getLocalPoint(centre);
  body.setDynamic();
  // planck takes and returns inertia about the body's origin.
  const originInertia = inertiaKgM2 + massKg * localCentre.lengthSquared();
  body.setMassData({ mass: massKg, center: localCentre, I: originInertia });
}
