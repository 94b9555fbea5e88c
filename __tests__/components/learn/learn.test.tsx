import { screen } from '@testing-library/react-native';
import { getVideoTimeline } from '../../../src/content/getVideoTimeline';
import { getTopic } from '../../../src/content/topics';
import type { TopicProgress } from '../../../src/types/records';
import { createFakeServices } from '../../../test/createFakeServices';
import { createTopicProgress } from '../../../test/createRecords';
import { seekVideo } from '../../../test/FakeVideo';
import {
  changeAppState,
  pressButton,
  readStoredDocuments,
  renderApp,
} from '../../../test/renderApp';
import { fireVideoEvent, getVideoProps, reportPosition } from '../../../test/videoEvents';

jest.useFakeTimers();

const TIMELINE = getVideoTimeline('t1');
const CUE = TIMELINE.cues[1]!;

function renderTopic(progress: Partial<TopicProgress> = {}, services = createFakeServices()) {
  return renderApp({
    route: { name: 'Topic', params: { topicId: 't1' } },
    readyPackIds: ['pack-1'],
    documents: { topicProgress: [createTopicProgress(progress)] },
    services,
  });
}

async function playTo(positionSec: number, services = createFakeServices()) {
  await renderTopic({}, services);
  await pressButton('Play');
  await reportPosition(positionSec);
  return services;
}

async function readProgress() {
  return (await readStoredDocuments()).topicProgress[0];
}

describe('Learn', () => {
  test('a locked topic leads to its pack', async () => {
    await renderApp({ route: { name: 'Learn' } });

    await pressButton(getTopic('t3').title);

    expect(screen.getByTestId('pack-card-pack-2')).toHaveTextContent(/Download this one/);
  });

  test('a complete topic has a tick', async () => {
    const topicProgress = [createTopicProgress({ animationWatched: true, stars: 1 })];
    await renderApp({ route: { name: 'Learn' }, documents: { topicProgress } });

    expect(screen.getAllByTestId('badge-tick')).toHaveLength(1);
  });
});

describe('Topic', () => {
  test('hides the quizzes until the animation ends', async () => {
    await playTo(TIMELINE.durationSec * 0.95);

    expect(screen.queryByText('O/X Quiz')).toBeNull();
  });

  test('shows the quizzes of a watched topic at once', async () => {
    await renderTopic({ animationWatched: true });

    expect(screen.getByText('Word Quiz')).toBeOnTheScreen();
  });

  test('regression 10: the end pauses, marks watched and shows the quizzes', async () => {
    await playTo(10);

    await fireVideoEvent('end');

    expect(getVideoProps().paused).toBe(true);
    expect(await readProgress()).toMatchObject({ animationWatched: true, lastPositionSec: 0 });
    expect(screen.getByText('O/X Quiz')).toBeOnTheScreen();
  });

  test('regression 10: replay seeks to 0 and plays', async () => {
    await playTo(10);
    await fireVideoEvent('end');

    await pressButton('Replay');

    expect(seekVideo).toHaveBeenLastCalledWith(0);
    expect(getVideoProps().paused).toBe(false);
  });

  test('restores the saved position in milliseconds', async () => {
    await renderTopic({ lastPositionSec: 20 });

    expect(getVideoProps().source.startPosition).toBe(20_000);
  });

  test.each([
    [4.9, 0],
    [5.1, 5],
  ])('at %f s the saved position is %i s', async (positionSec, expected) => {
    await playTo(positionSec);

    expect((await readProgress())?.lastPositionSec).toBe(expected);
  });

  test('a save does not change the source, which would reload it on Android', async () => {
    await playTo(30);

    expect(getVideoProps().source.startPosition).toBe(0);
  });

  test('saves the position on exit', async () => {
    await playTo(3);

    await pressButton('Back');

    expect((await readProgress())?.lastPositionSec).toBe(3);
  });

  test('saves in the background and stays paused on return', async () => {
    await playTo(3);

    await changeAppState('background');
    await changeAppState('active');

    expect((await readProgress())?.lastPositionSec).toBe(3);
    expect(getVideoProps().paused).toBe(true);
  });

  test('shows the caption of the current cue', async () => {
    await playTo(CUE.startSec);

    expect(screen.getByTestId('caption')).toHaveTextContent(CUE.text);
  });

  test('speaks a cue once', async () => {
    const { speech } = await playTo(CUE.startSec);

    await reportPosition(CUE.startSec + 0.25);

    expect(speech.speakText.mock.calls.filter(([text]) => text === CUE.text)).toHaveLength(1);
  });

  test('does not speak without a Korean voice', async () => {
    const services = createFakeServices();
    services.speech.hasKoreanVoice.mockResolvedValue(false);

    await playTo(CUE.startSec, services);

    expect(services.speech.speakText).not.toHaveBeenCalled();
  });

  test('full screen keeps the same native player', async () => {
    await playTo(10);
    const { source } = getVideoProps();

    await pressButton('Full screen');

    expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
    expect(getVideoProps().source).toBe(source);
  });

  test('an unplayable file offers a new download', async () => {
    await renderTopic();

    await fireVideoEvent('error');

    expect(screen.getByRole('button', { name: 'Download again' })).toBeVisible();
  });
});
