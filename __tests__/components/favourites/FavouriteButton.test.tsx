import { act, fireEvent, screen } from '@testing-library/react-native';
import times from 'lodash-es/times';
import { advanceTime, pressButton, readStoredDocuments, renderApp } from '../../../test/renderApp';

jest.useFakeTimers();

beforeEach(async () => {
  await renderApp({ route: { name: 'GlossaryEntry', params: { entryId: 'lever' } } });
});

test('a tap stores the favourite', async () => {
  await pressButton('Save to favourites');

  expect((await readStoredDocuments()).favourites).toEqual([
    {
      id: expect.any(String),
      targetType: 'glossary',
      targetId: 'lever',
      createdAt: expect.any(String),
    },
  ]);
});

test('a second tap removes the favourite', async () => {
  await pressButton('Save to favourites');

  await pressButton('Remove from favourites');

  expect((await readStoredDocuments()).favourites).toEqual([]);
});

test.each([
  [6, 0],
  [7, 1],
])('%i taps before the next render leave %i records', async (tapCount, expectedRecordCount) => {
  const heart = screen.getByRole('button', { name: 'Save to favourites' });

  act(() => {
    times(tapCount, () => fireEvent.press(heart));
  });
  await advanceTime(1);

  expect((await readStoredDocuments()).favourites).toHaveLength(expectedRecordCount);
});
