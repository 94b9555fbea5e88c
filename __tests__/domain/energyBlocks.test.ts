import fc from 'fast-check';
import { allocateBlocks } from '../../src/domain/energyBlocks';

test('gives the spare block to the largest remainder', () => {
  expect(allocateBlocks([34, 38, 28], 10)).toEqual([3, 4, 3]);
});

test('the block total is constant for any energies', () => {
  const energies = fc.array(fc.double({ min: 1e-6, max: 1e6, noNaN: true }), {
    minLength: 1,
    maxLength: 8,
  });
  const property = fc.property(energies, values => {
    expect(allocateBlocks(values, 10).reduce((sum, count) => sum + count)).toBe(10);
  });
  fc.assert(property, { seed: 1 });
});
