import fc from 'fast-check';
import { createGateSum } from '../../src/domain/parentGate';
import { createFakeCrypto } from '../../test/createFakeCrypto';

test('every sum is from 10 to 18, with one-digit addends', () => {
  const { getRandomInteger } = createFakeCrypto(1);
  const sums = Array.from({ length: 500 }, () => createGateSum(getRandomInteger));

  expect([...new Set(sums.map(({ first, second }) => first + second))].sort()).toEqual([
    10, 11, 12, 13, 14, 15, 16, 17, 18,
  ]);
  expect(
    sums.filter(
      ({ first, second, answer }) => first > 9 || second > 9 || first + second !== answer,
    ),
  ).toEqual([]);
});

test('a new sum never has the previous answer', () => {
  const property = fc.property(fc.nat(), seed => {
    const { getRandomInteger } = createFakeCrypto(seed);
    const previous = createGateSum(getRandomInteger);

    expect(createGateSum(getRandomInteger, previous).answer).not.toBe(previous.answer);
  });
  fc.assert(property, { seed: 1 });
});
