import {
  animateFields,
  animateValue,
  type Keyframe,
  selectStep,
} from '../../../scripts/video/animation';

const KEYFRAMES: Keyframe<number>[] = [
  [1, 100],
  [3, 200, 'linear'],
  [5, 0, 'in'],
];

test('the first value holds before the first keyframe', () => {
  expect(animateValue(0, KEYFRAMES)).toBe(100);
});

test('the last value holds after the last keyframe', () => {
  expect(animateValue(9, KEYFRAMES)).toBe(0);
});

test('a segment uses the easing of the keyframe at its end', () => {
  expect(animateValue(4, KEYFRAMES)).toBe(150);
});

test('each field of a record is interpolated', () => {
  const point = animateFields(1, [
    [0, { x: 0, y: 40 }],
    [4, { x: 8, y: 0 }, 'linear'],
  ]);
  expect(point).toEqual({ x: 2, y: 30 });
});

test('a step applies from its start time', () => {
  expect(
    selectStep(2, [
      [0, 'happy'],
      [2, 'tired'],
      [4, 'proud'],
    ]),
  ).toBe('tired');
});
