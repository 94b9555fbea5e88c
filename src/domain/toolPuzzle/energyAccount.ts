import type { Body } from 'planck';
import type { BoardWorld } from './boardWorld';
import { BALL, GRAVITY_M_PER_SEC2 } from './dimensions';
import type { Machine } from './machines/machine';
import { type EnergyAccount, PUZZLE_ENERGY_KINDS } from './types';

/** Lies below the lowest point of any run, so potential energy is never negative. */
const REFERENCE_HEIGHT_M = -0.5;

export function getTotalEnergy(energy: EnergyAccount): number {
  return PUZZLE_ENERGY_KINDS.reduce((total, kind) => total + energy[kind], 0);
}

function getKineticEnergy(body: Body): number {
  const massKg = body.getMass();
  const centralInertia = body.getInertia() - massKg * body.getLocalCenter().lengthSquared();
  const translationJ = (massKg * body.getLinearVelocity().lengthSquared()) / 2;
  return translationJ + (centralInertia * body.getAngularVelocity() ** 2) / 2;
}

/** Measures every kind of energy except thermal, which it leaves at 0. */
export function measureUsableEnergy(
  { world, ball }: BoardWorld,
  machines: readonly Machine[],
): EnergyAccount {
  const potential = BALL.massKg * GRAVITY_M_PER_SEC2 * (ball.getPosition().y - REFERENCE_HEIGHT_M);
  const energy = { potential, elastic: 0, chemical: 0, kinetic: 0, thermal: 0 };
  for (let body = world.getBodyList(); body; body = body.getNext()) {
    energy.kinetic += body.isDynamic() ? getKineticEnergy(body) : 0;
  }
  for (const machine of machines) {
    const storedEnergy = machine.getStoredEnergy();
    energy.potential += storedEnergy.potential ?? 0;
    energy.elastic += storedEnergy.elastic ?? 0;
    energy.chemical += storedEnergy.chemical ?? 0;
  }
  return energy;
}

/** Books the usable energy that has been lost since the start as thermal energy. */
export function addThermalEnergy(usable: EnergyAccount, initialTotalJ: number): EnergyAccount {
  return { ...usable, thermal: Math.max(0, initialTotalJ - getTotalEnergy(usable)) };
}
