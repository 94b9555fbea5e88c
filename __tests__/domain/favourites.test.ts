import { addFavourite, getFavouriteRecords, removeFavourite } from '../../src/domain/favourites';
import { createFavourite } from '../../test/createRecords';

const lever = createFavourite('glossary', 'lever');
const ramp = createFavourite('glossary', 'ramp');

test('addFavourite puts the newest record first', () => {
  expect(addFavourite([lever], ramp)).toEqual([ramp, lever]);
});

test('addFavourite keeps the existing record of the same target', () => {
  expect(addFavourite([lever], { ...lever, id: 'second' })).toEqual([lever]);
});

test('removeFavourite keeps a target of another type with the same id', () => {
  const experiment = createFavourite('experiment', 'lever');

  expect(removeFavourite([lever, experiment], lever)).toEqual([experiment]);
});

test('getFavouriteRecords follows the order of the favourites', () => {
  const records = [{ id: 'lever' }, { id: 'ramp' }];

  expect(getFavouriteRecords([ramp, lever], 'glossary', records)).toEqual([
    { id: 'ramp' },
    { id: 'lever' },
  ]);
});

test('getFavouriteRecords skips a target that no longer exists', () => {
  expect(getFavouriteRecords([lever], 'glossary', [{ id: 'ramp' }])).toEqual([]);
});
