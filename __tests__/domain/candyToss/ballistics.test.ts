import fc from 'fast-check';
import {
  getAngleTowards,
  getArcPoint,
  getFlightDuration,
  getLaunchSpeed,
  getLaunchVelocity,
  getRange,
  GRAVITY,
} from '../../../src/domain/candyToss/ballistics';
import { getPlankPoint, LEVER_LENGTH, PIVOT_Y } from '../../../src/domain/candyToss/lever';

const SEED = { seed: 5 };
const aimArbitrary = fc.record({
  fulcrumRatio: fc.double({ min: 0.2, max: 0.8, noNaN: true }),
  angleDeg: fc.integer({ min: 15, max: 75 }),
});

test('the launch speed is k times the load arm over the effort arm', () => {
  expect(getLaunchSpeed(6, 0.6)).toBeCloseTo(9);
});

test('the range is v² · sin(2θ) / 9.8', () => {
  fc.assert(
    fc.property(aimArbitrary, aim => {
      const speed = (7 * aim.fulcrumRatio) / (1 - aim.fulcrumRatio);
      const expectedRange = (speed ** 2 * Math.sin((aim.angleDeg * Math.PI) / 90)) / 9.8;

      expect(getRange(7, aim)).toBeCloseTo(expectedRange, 8);
    }),
    SEED,
  );
});

test.each([
  [0, 15],
  [90, 75],
])('an angle of %d° is clamped to %d°', (angleDeg, clampedDeg) => {
  expect(getRange(7, { fulcrumRatio: 0.5, angleDeg })).toBeCloseTo(
    5 * Math.sin((clampedDeg * Math.PI) / 90),
  );
});

test.each([
  [0, 0.25],
  [1, 4],
])('a fulcrum ratio of %d is clamped to an arm ratio of %d', (fulcrumRatio, armRatio) => {
  expect(getLaunchSpeed(1, fulcrumRatio)).toBeCloseTo(armRatio);
});

test.each([
  [{ x: 2, y: 2 }, 45],
  [{ x: 3, y: -1 }, 15],
  [{ x: -1, y: 2 }, 75],
])('a drag to %j aims at %d°', (target, expectedDeg) => {
  expect(getAngleTowards(target)).toBe(expectedDeg);
});

test('the candy gains no energy along its arc', () => {
  fc.assert(
    fc.property(aimArbitrary, fc.double({ min: 0, max: 1, noNaN: true }), (aim, fraction) => {
      const velocity = getLaunchVelocity(7, aim);
      const timeSec = fraction * getFlightDuration(velocity);
      const speed = Math.hypot(velocity.x, velocity.y - GRAVITY * timeSec);
      const energy = speed ** 2 / 2 + GRAVITY * getArcPoint(velocity, timeSec).y;

      expect(energy).toBeCloseTo(getLaunchSpeed(7, aim.fulcrumRatio) ** 2 / 2, 6);
    }),
    SEED,
  );
});

test("the drawn ends of the lever move in the ratio of the formula's arms", () => {
  fc.assert(
    fc.property(aimArbitrary, ({ fulcrumRatio }) => {
      const loadDrop = PIVOT_Y - getPlankPoint(fulcrumRatio, -1, 0, 0).y;
      const effortRise = getPlankPoint(fulcrumRatio, -1, LEVER_LENGTH, 0).y - PIVOT_Y;

      expect(loadDrop / effortRise).toBeCloseTo(getLaunchSpeed(1, fulcrumRatio), 8);
    }),
    SEED,
  );
});
