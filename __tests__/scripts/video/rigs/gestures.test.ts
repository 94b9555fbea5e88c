import { blendGestures } from '../../../../scripts/video/rigs/gestures';

const TIMELINE = [
  [1, 'wave'],
  [3, 'point'],
  [5, 'rest'],
] as const;

describe('blendGestures', () => {
  test('gives a gesture its full weight after the transition', () => {
    expect(blendGestures(2, TIMELINE)).toEqual({ wave: 1 });
  });

  test('shares the weight between two gestures during a transition', () => {
    const { wave = 0, point = 0 } = blendGestures(3.1, TIMELINE);

    expect(point).toBeGreaterThan(0);
    expect(point).toBeLessThan(1);
    expect(wave + point).toBeCloseTo(1);
  });

  test.each([0, 6])('has no gesture at rest: time=%d', time => {
    expect(blendGestures(time, TIMELINE)).toEqual({});
  });
});
