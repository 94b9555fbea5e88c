import { screen } from '@testing-library/react-native';
import { getExperiment } from '../../../src/content/experiments';
import type { Favourite } from '../../../src/types/records';
import { createFavourite } from '../../../test/createRecords';
import { pressButton, readStoredDocuments, renderApp } from '../../../test/renderApp';

jest.useFakeTimers();

const lever = createFavourite('glossary', 'lever');

function renderFavourites(favourites: Favourite[]) {
  return renderApp({ route: { name: 'Favourites' }, documents: { favourites } });
}

test('shows the hint when nothing is saved', async () => {
  await renderFavourites([]);

  expect(screen.getByText('Tap the heart to save')).toBeOnTheScreen();
});

test('a saved experiment opens its screen', async () => {
  const { id, title } = getExperiment('e12');
  await renderFavourites([createFavourite('experiment', id)]);

  await pressButton(title);

  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
});

test('an entry removed on its own screen is gone after going back', async () => {
  await renderFavourites([lever]);
  await pressButton('지레');

  await pressButton('Remove from favourites');
  await pressButton('Back');

  expect(screen.getByText('Tap the heart to save')).toBeOnTheScreen();
});

test("a row's heart removes the record", async () => {
  await renderFavourites([lever]);

  await pressButton('Remove from favourites: 지레');

  expect((await readStoredDocuments()).favourites).toEqual([]);
});

test('a row whose heart was cleared can be saved again', async () => {
  await renderFavourites([lever]);
  await pressButton('Remove from favourites: 지레');

  await pressButton('Save to favourites: 지레');

  expect((await readStoredDocuments()).favourites).toMatchObject([{ targetId: 'lever' }]);
});
