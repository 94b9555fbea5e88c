import { act, fireEvent, screen } from '@testing-library/react-native';
import { getExperiment } from '../../../src/content/experiments';
import { getVideoTimeline } from '../../../src/content/getVideoTimeline';
import type { ExperimentView } from '../../../src/types/records';
import { createExperimentView, createTopicProgress } from '../../../test/createRecords';
import { advanceTime, pressButton, readStoredDocuments, renderApp } from '../../../test/renderApp';
import { getVideoProps, reportPosition } from '../../../test/videoEvents';

jest.useFakeTimers();

const EXPERIMENT = getExperiment('e1');
const TIMELINE = getVideoTimeline('e1');

function renderExperiment(view: Partial<ExperimentView> = {}, readyPackIds = ['pack-1']) {
  return renderApp({
    route: { name: 'Experiment', params: { experimentId: 'e1' } },
    documents: { experimentViews: [createExperimentView(view)] },
    readyPackIds,
  });
}

async function playTo(positionSec: number) {
  await renderExperiment({ safetyNoteSeen: true });
  await pressButton('Play');
  await reportPosition(positionSec);
}

async function pressControl(role: 'tab' | 'checkbox', name: string) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(1);
}

async function readView() {
  return (await readStoredDocuments()).experimentViews[0];
}

test('"Related experiments" opens the list filtered by the topic', async () => {
  await renderApp({
    route: { name: 'Topic', params: { topicId: 't1' } },
    documents: { topicProgress: [createTopicProgress({ animationWatched: true })] },
  });

  await pressButton('Related experiments');

  expect(screen.getByTestId('experiment-card')).toHaveTextContent(new RegExp(EXPERIMENT.title));
});

test('the first playback waits for the safety note', async () => {
  await renderExperiment();

  await pressButton('Play');

  expect(getVideoProps().paused).toBe(true);
  expect(screen.getByRole('button', { name: 'I promise' })).toBeOnTheScreen();
});

test('accepting the safety note starts the video', async () => {
  await renderExperiment();
  await pressButton('Play');

  await pressButton('I promise');

  expect(getVideoProps().paused).toBe(false);
});

test('the video pauses at its prediction', async () => {
  await playTo(TIMELINE.predictionSec + 0.2);

  expect(getVideoProps().paused).toBe(true);
  expect(screen.getByRole('heading', { name: EXPERIMENT.prediction.question })).toBeOnTheScreen();
});

test.each(EXPERIMENT.prediction.choices)(
  'the result chapter responds to the choice $label',
  async ({ label, response }) => {
    await playTo(TIMELINE.predictionSec);
    await pressButton(label);
    expect(screen.queryByText(response)).toBeNull();

    await advanceTime(1000);
    await reportPosition(TIMELINE.chapters.at(-1)!.startSec - 1);

    expect(screen.getByText(response)).toBeOnTheScreen();
  },
);

test('a position reported from before the seek does not repeat the prediction', async () => {
  await playTo(TIMELINE.predictionSec);
  await pressButton(EXPERIMENT.prediction.choices[0]!.label);

  await reportPosition(TIMELINE.predictionSec + 0.1);

  expect(screen.queryByRole('heading', { name: EXPERIMENT.prediction.question })).toBeNull();
});

test('the prediction dialog does not open while the safety dialog closes', async () => {
  await renderExperiment({ lastPositionSec: Math.ceil(TIMELINE.predictionSec) });
  await pressButton('Play');

  await pressButton('I promise');

  expect(screen.queryByRole('heading', { name: EXPERIMENT.prediction.question })).toBeNull();
});

test('a reading that interrupts another one continues', async () => {
  const { speech } = (await renderExperiment({}, [])).services;
  await pressControl('tab', 'Summary note');
  const [materialsButton, stepsButton] = screen.getAllByRole('button', { name: 'Read aloud' });
  fireEvent.press(materialsButton!);
  fireEvent.press(stepsButton!);
  const [, endMaterialsReading] = speech.speakText.mock.calls[0]!;

  act(() => endMaterialsReading!());

  expect(speech.stopSpeech).not.toHaveBeenCalled();
});

test('90% of the video marks it watched', async () => {
  await playTo(TIMELINE.durationSec * 0.9);

  expect((await readView())?.watched).toBe(true);
});

test('the summary note works without the pack', async () => {
  await renderExperiment({}, []);

  await pressControl('tab', 'Summary note');

  expect(screen.queryByTestId('video')).toBeNull();
  expect(screen.getByText(EXPERIMENT.summary.principle)).toBeOnTheScreen();
});

test('a checked material is stored', async () => {
  await renderExperiment();
  await pressControl('tab', 'Summary note');

  await pressControl('checkbox', EXPERIMENT.summary.materials[1]!);

  expect((await readView())?.checkedMaterialIndices).toEqual([1]);
});

test('a missing file offers a new download', async () => {
  const { services } = await renderApp({
    route: { name: 'Experiments' },
    readyPackIds: ['pack-1'],
  });
  services.fileSystem.files.clear();

  await pressButton(EXPERIMENT.title);

  expect(screen.getByRole('button', { name: 'Download again' })).toBeOnTheScreen();
});
