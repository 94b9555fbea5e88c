import { fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { CHUNK_BYTES } from '../../../src/config/packs';
import { createFakeServices, type FakeServices } from '../../../test/createFakeServices';
import { createTestPack } from '../../../test/createTestPack';
import { advanceTime, changeAppState, pressButton, renderApp } from '../../../test/renderApp';
import { PACK_V1 } from '../../../test/startPackManager';

jest.useFakeTimers();

const OFFLINE_MESSAGE = 'No connection – downloaded lessons still work';
const TITLE = PACK_V1.entry.title;

interface ScreenOptions {
  readyPackIds?: string[];
  highlightedPackId?: string;
  prepare?(services: FakeServices): void;
}

async function renderScreen({ readyPackIds, highlightedPackId, prepare }: ScreenOptions = {}) {
  const services = createFakeServices();
  prepare?.(services);
  const route = { name: 'Download', params: { highlightedPackId } } as const;
  await renderApp({ route, readyPackIds, services });
  return services;
}

const getCard = (packId = 'pack-1') => within(screen.getByTestId(`pack-card-${packId}`));

function makeOffline({ packSource }: FakeServices) {
  packSource.isOffline = true;
}

function makeSlow({ packSource }: FakeServices) {
  packSource.publishPack(PACK_V1);
  packSource.slowStream = { stepBytes: CHUNK_BYTES, stepMs: 1_000 };
}

test('lists the bundled packs with their sizes on a first launch offline', async () => {
  await renderScreen({ prepare: makeOffline });

  expect(screen.getAllByText(/^\d videos · \d+ MB$/)).toHaveLength(4);
  expect(screen.getByText(OFFLINE_MESSAGE)).toBeTruthy();
});

test('removes the offline message when the connection is checked again', async () => {
  const { packSource } = await renderScreen({ prepare: makeOffline });
  packSource.isOffline = false;

  await pressButton('Check the connection again');

  expect(screen.queryByText(OFFLINE_MESSAGE)).toBeNull();
});

test('says when the host answers with an invalid catalogue', async () => {
  await renderScreen({ prepare: ({ packSource }) => (packSource.catalogOverride = 'invalid') });

  expect(screen.getByText(/^Couldn't check for lessons/)).toBeTruthy();
});

test('shows the percentage of a running download', async () => {
  await renderScreen({ prepare: makeSlow });

  await pressButton(`Download: ${TITLE}`);
  await advanceTime(1_000);

  expect(getCard().getByText('58%')).toBeTruthy();
});

test('cancels a running download', async () => {
  await renderScreen({ prepare: makeSlow });
  await pressButton(`Download: ${TITLE}`);

  await pressButton(`Cancel download: ${TITLE}`);

  expect(getCard().getByText('Not downloaded')).toBeTruthy();
});

test('announces a finished download to the screen reader', async () => {
  const services = await renderScreen();
  services.fileSystem.beforeOperation = name =>
    name === 'movePath' ? new Promise(resolve => setTimeout(resolve, 100)) : undefined;

  await pressButton(`Download: ${TITLE}`);
  await advanceTime(100);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(`${TITLE} is ready`);
});

test('downloads all missing packs', async () => {
  await renderScreen({ readyPackIds: ['pack-2'] });

  await pressButton('Download all');

  expect(screen.getAllByText('Ready')).toHaveLength(4);
});

test('explains a corrupted download and offers Retry', async () => {
  await renderScreen({ prepare: ({ packSource }) => (packSource.isCorrupt = true) });

  await pressButton(`Download: ${TITLE}`);

  expect(getCard().getByText('The file arrived damaged. Try again.')).toBeTruthy();
  expect(getCard().getByRole('button', { name: `Retry: ${TITLE}` })).toBeEnabled();
});

test('warns about low storage and disables Download', async () => {
  await renderScreen({ prepare: ({ fileSystem }) => (fileSystem.reportedFreeBytes = 5_000_000) });

  expect(getCard().getByText('Not enough storage. Free up 16 MB.')).toBeTruthy();
  expect(getCard().getByRole('button', { name: `Download: ${TITLE}` })).toBeDisabled();
});

test('reads the free storage again on return from the background', async () => {
  const { fileSystem } = await renderScreen({ prepare: s => (s.fileSystem.reportedFreeBytes = 0) });
  await changeAppState('background');
  fileSystem.reportedFreeBytes = null;

  await changeAppState('active');

  expect(screen.queryByText(/^Not enough storage/)).toBeNull();
});

test.each([
  { answer: 'Keep them', expectedStatus: 'Ready' },
  { answer: 'Delete', expectedStatus: 'Not downloaded' },
])('asks before deleting, and "$answer" gives $expectedStatus', async expected => {
  await renderScreen({ readyPackIds: ['pack-1'] });
  await pressButton(`Delete: ${TITLE}`);

  fireEvent.press(screen.getByRole('button', { name: expected.answer }));
  await advanceTime(1);

  expect(getCard().getByText(expected.expectedStatus)).toBeTruthy();
});

describe('an installed pack', () => {
  test('is offered as an update when its contents changed on the host', async () => {
    await renderScreen({
      readyPackIds: ['pack-1', 'pack-2'],
      prepare: ({ packSource }) => packSource.publishPack(createTestPack('pack-1', { version: 2 })),
    });

    expect(getCard().getByRole('button', { name: `Update: ${TITLE}` })).toBeTruthy();
    expect(getCard('pack-2').queryByRole('button', { name: /^Update/ })).toBeNull();
  });

  test('is not offered an update from the bundled catalogue while offline', async () => {
    await renderScreen({ readyPackIds: ['pack-1'], prepare: makeOffline });

    expect(screen.queryByRole('button', { name: /^Update/ })).toBeNull();
  });
});

describe('the highlighted pack', () => {
  test('is marked', async () => {
    await renderScreen({ highlightedPackId: 'pack-3' });

    expect(getCard('pack-3').getByText('Download this one to unlock it')).toBeTruthy();
  });

  test('is the first that Download all requests', async () => {
    const { packSource } = await renderScreen({ highlightedPackId: 'pack-3' });

    await pressButton('Download all');

    expect(packSource.requestedRanges[0]?.url).toMatch(/^pack-3/);
  });

  test('leads back to the previous screen once it is ready', async () => {
    await renderScreen({ highlightedPackId: 'pack-1' });
    await pressButton(`Download: ${TITLE}`);

    await pressButton("Let's go");

    expect(screen.queryByText('Content Download')).toBeNull();
  });
});
