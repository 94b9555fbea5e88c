import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { createTopicProgress } from '../../../test/createRecords';
import { advanceTime, pressButton, readStoredDocuments, renderApp } from '../../../test/renderApp';

jest.useFakeTimers();

test('shows the sum of the topic stars', async () => {
  const topicProgress = [
    createTopicProgress({ stars: 2 }),
    createTopicProgress({ topicId: 't2', stars: 3 }),
  ];
  await renderApp({ documents: { topicProgress } });

  expect(screen.getByLabelText('Stars: 5')).toBeVisible();
});

test('the banner opens Content Download while a pack is missing', async () => {
  await renderApp({ readyPackIds: ['pack-1'] });

  await pressButton('Download lessons');

  expect(screen.getByRole('heading', { name: 'Content Download' })).toBeVisible();
});

test('has no banner when every pack is ready', async () => {
  await renderApp({ readyPackIds: ['pack-1', 'pack-2', 'pack-3', 'pack-4'] });

  expect(screen.getByText('Learn')).toBeOnTheScreen();
  expect(screen.queryByText('Download lessons')).toBeNull();
});

test('says that the other quiz is still needed', async () => {
  await renderApp({ documents: { topicProgress: [createTopicProgress({ oxBest: 80 })] } });

  expect(screen.getByText('Pass the other quiz to earn stars')).toBeVisible();
});

test('is in Korean on a Korean device', async () => {
  await renderApp({ languageCode: 'ko' });

  expect(screen.getByText('수업 내려받기')).toBeVisible();
});

describe('a failed save', () => {
  async function failOneSave() {
    await renderApp({ route: { name: 'GlossaryEntry', params: { entryId: 'lever' } } });
    jest.spyOn(AsyncStorage, 'setMany').mockRejectedValueOnce(new Error('Injected write failure'));
    await pressButton('Save to favourites');
  }

  test('is shown', async () => {
    await failOneSave();

    expect(screen.getByText(/could not be saved/)).toBeVisible();
  });

  test('is retried without a tap', async () => {
    await failOneSave();

    await advanceTime(5000);

    expect(screen.queryByText(/could not be saved/)).toBeNull();
    expect((await readStoredDocuments()).favourites).toHaveLength(1);
  });
});
