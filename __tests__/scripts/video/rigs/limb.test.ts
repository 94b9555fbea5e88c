import { getDistance, ORIGIN } from '../../../../scripts/video/rigs/geometry';
import { solveLimb } from '../../../../scripts/video/rigs/limb';

const SPEC = { length: 100, maxReach: 130, minBend: 0 };
const DOWN = { x: 0, y: 1 };

describe('solveLimb', () => {
  test('keeps the length of both bones when it bends', () => {
    const { root, joint, end } = solveLimb(SPEC, ORIGIN, { x: 60, y: 0 }, DOWN);

    expect(getDistance(root, joint)).toBeCloseTo(50);
    expect(getDistance(joint, end)).toBeCloseTo(50);
  });

  test('bends the joint towards the pole', () => {
    expect(solveLimb(SPEC, ORIGIN, { x: -60, y: 0 }, DOWN).joint.y).toBeGreaterThan(0);
  });

  test('stops at maxReach when the target is farther', () => {
    expect(solveLimb(SPEC, ORIGIN, { x: 500, y: 0 }, DOWN).end).toEqual({ x: 130, y: 0 });
  });
});
