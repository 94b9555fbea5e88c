import {
  getAdultAnchors,
  getDegulAnchors,
  getDegulRadius,
  getJjiritAnchors,
  getOwlAnchors,
} from '../../../../scripts/video/rigs';
import { getDistance } from '../../../../scripts/video/rigs/geometry';

const POSE = { x: 600, y: 560, time: 0.4 };

describe('hand targets', () => {
  test.each([
    ['Degul', getDegulAnchors, { x: 780, y: 380 }],
    ['Jjirit', getJjiritAnchors, { x: 730, y: 420 }],
    ['the owl', getOwlAnchors, { x: 780, y: 420 }],
    ['the adult', getAdultAnchors, { x: 750, y: 300 }],
  ])('%s reaches a stage point while leaning and squashed', (_name, getAnchors, target) => {
    const anchors = getAnchors({ ...POSE, lean: 0.1, squash: 0.05, rightHand: target });

    expect(getDistance(anchors.rightHand, target)).toBeLessThan(0.01);
  });

  test('puts both palms on the pushed surface', () => {
    const target = { x: 780, y: 430 };
    const { leftHand, rightHand } = getDegulAnchors({
      ...POSE,
      facing: 1,
      gesture: 'push',
      target,
    });

    expect(leftHand.x).toBeCloseTo(target.x);
    expect(rightHand.x).toBeCloseTo(target.x);
  });
});

describe('curled Degul', () => {
  test('has its centre one radius above the ground', () => {
    const { center } = getDegulAnchors({ ...POSE, curl: 1, rollDistance: 123 });

    expect(getDistance(center, { x: POSE.x, y: POSE.y - getDegulRadius() })).toBeLessThan(0.01);
  });
});
