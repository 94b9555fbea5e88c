import type { Experiment } from '../../types/content';
import e1 from './e1.json';
import e2 from './e2.json';
import e3 from './e3.json';
import e4 from './e4.json';
import e5 from './e5.json';
import e6 from './e6.json';
import e7 from './e7.json';
import e8 from './e8.json';
import e9 from './e9.json';
import e10 from './e10.json';
import e11 from './e11.json';
import e12 from './e12.json';
import e13 from './e13.json';
import e14 from './e14.json';

// JSON imports widen literal types to `string`; the content tests validate every record.
export const EXPERIMENTS = [
  e1,
  e2,
  e3,
  e4,
  e5,
  e6,
  e7,
  e8,
  e9,
  e10,
  e11,
  e12,
  e13,
  e14,
] as readonly Experiment[];

export function getExperiment(id: string): Experiment {
  const experiment = EXPERIMENTS.find(candidate => candidate.id === id);
  if (!experiment) {
    throw new Error(`Unknown experiment id: ${id}`);
  }
  return experiment;
}
