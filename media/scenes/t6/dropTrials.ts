import { animateValue, getPulse } from '../../../scripts/video';

export const CENTER_X = 640;
/** Distances from `CENTER_X`. */
export const OFFSETS = { peg: 130, edge: 204, perch: 270, blocks: 340, ruler: 404, trunk: 586 };
export const PEG_HEIGHT = 84;
const GRAVITY = 900;
/** The soil resists with a constant force, so the depth is proportional to the block count. */
const DEPTH_PER_HEIGHT = 0.24;
export const DURATIONS = { lift: 1.9, shift: 0.6, roll: 0.5, drive: 0.14, bounce: 0.6 };

export interface Trial {
  treeId: string;
  result: string;
  side: -1 | 1;
  height: number;
  liftSec: number;
  /** The time at which Degul leaves the branch. */
  dropSec: number;
}

export const LOW: Trial = {
  treeId: 'low-tree',
  result: '조금',
  side: -1,
  height: 150,
  liftSec: 4.7,
  dropSec: 12.1,
};
export const HIGH: Trial = {
  treeId: 'high-tree',
  result: '깊이',
  side: 1,
  height: 300,
  liftSec: 13.8,
  dropSec: 17.6,
};

export function solveTrial({ height, liftSec, dropSec }: Trial) {
  const fallHeight = height - PEG_HEIGHT;
  const topSec = liftSec + DURATIONS.lift;
  const impactSec = dropSec + Math.sqrt((2 * fallHeight) / GRAVITY);
  const bounceSec = impactSec + DURATIONS.drive;
  return {
    topSec,
    perchSec: topSec + DURATIONS.shift,
    impactSec,
    bounceSec,
    depth: DEPTH_PER_HEIGHT * height,
  };
}

/** Returns Degul's x and his height above the reference level. */
export function getBallState(timeSec: number, trial: Trial) {
  const { side, height, liftSec, dropSec } = trial;
  const { topSec, perchSec, impactSec, bounceSec, depth } = solveTrial(trial);
  const landingSec = bounceSec + DURATIONS.bounce;
  const offset = animateValue(timeSec, [
    [topSec - 0.6, 0],
    [perchSec, OFFSETS.perch],
    [dropSec - DURATIONS.roll, OFFSETS.perch],
    [dropSec, OFFSETS.edge, 'in'],
    [impactSec, OFFSETS.peg, 'linear'],
    [bounceSec, OFFSETS.peg],
    [landingSec, 0, 'linear'],
  ]);
  const elevation = animateValue(timeSec, [
    [liftSec, 0],
    [topSec, height],
    [dropSec, height],
    [impactSec, PEG_HEIGHT, 'in'],
    [bounceSec, PEG_HEIGHT - depth, 'out'],
    [landingSec, 0, 'linear'],
  ]);
  return {
    x: CENTER_X + side * offset,
    elevation: elevation + 50 * getPulse(timeSec, bounceSec, DURATIONS.bounce),
  };
}
