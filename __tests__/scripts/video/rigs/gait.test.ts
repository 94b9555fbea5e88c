import { solveAdult } from '../../../../scripts/video/rigs/adult';
import { solveDegul } from '../../../../scripts/video/rigs/degul';
import {
  convertToParent,
  getDistance,
  mixValues,
  SIDES,
} from '../../../../scripts/video/rigs/geometry';

const SAMPLE_COUNT = 200;
const WALKS = [
  { fromX: 200, toX: 830 },
  { fromX: 900, toX: 310 },
  { fromX: 200, toX: 1000, isRunning: true },
];

describe.each([
  ['Degul', solveDegul],
  ['the adult', solveAdult],
])('the gait of %s', (_name, solveRig) => {
  test.each(WALKS)('does not slide a planted foot: %j', walk => {
    const facing = Math.sign(walk.toX - walk.fromX);
    const slideDistances = SIDES.flatMap(side => {
      const samples = Array.from({ length: SAMPLE_COUNT }, (_value, index) => {
        const x = mixValues(walk.fromX, walk.toX, index / SAMPLE_COUNT);
        const { root, legs, gait } = solveRig({ x, y: 560, time: index / 30, facing, walk });
        const ankle = convertToParent([root], legs.find(leg => leg.side === side)!.limb.end);
        return { ankle, isPlanted: gait.getFootstep(side).lift < 1e-9 };
      });
      return samples.flatMap(({ ankle, isPlanted }, index) => {
        const previous = samples[index - 1];
        return isPlanted && previous?.isPlanted ? [getDistance(previous.ankle, ankle)] : [];
      });
    });

    expect(slideDistances.length).toBeGreaterThan(SAMPLE_COUNT / 2);
    expect(Math.max(...slideDistances)).toBeLessThan(0.01);
  });

  test.each(WALKS)('ends in the standing pose: %j', walk => {
    const pose = { x: walk.toX, y: 560, time: 0 };
    const standingLegs = solveRig(pose).legs;

    solveRig({ ...pose, walk }).legs.forEach(({ limb }, index) => {
      expect(getDistance(limb.end, standingLegs[index]!.limb.end)).toBeLessThan(0.01);
    });
  });
});
