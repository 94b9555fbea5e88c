import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { NO_RESULTS_DELAY_MS } from '../../../src/hooks/useGlossarySearch';
import { advanceTime, pressButton, renderApp } from '../../../test/renderApp';
import { getCompositionStates } from '../../../test/twoSetKeyboard';

jest.useFakeTimers();

const getInput = () => screen.getByLabelText('Search the glossary');

async function typeQuery(query: string) {
  fireEvent.changeText(getInput(), query);
  await advanceTime(1);
}

beforeEach(async () => {
  await renderApp({ route: { name: 'Glossary' } });
});

test('opens on the terms', () => {
  expect(screen.getByText('이동 거리')).toBeOnTheScreen();
});

test.each([
  ['Scientists', '아르키메데스'],
  ['Stories', '똥으로 달리는 버스'],
])('the %s tab lists %s', async (tabName, expectedTitle) => {
  fireEvent.press(screen.getByRole('tab', { name: tabName }));
  await advanceTime(1);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test('a search covers every kind and labels each result', async () => {
  await typeQuery('거중기');

  expect(screen.getByRole('button', { name: '거중기, Term' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '정약용, Scientist' })).toBeOnTheScreen();
});

test('a result opens its entry', async () => {
  await typeQuery('이글루');

  await pressButton('따뜻한 얼음집');

  expect(screen.getByRole('heading', { name: '따뜻한 얼음집' })).toBeOnTheScreen();
});

test('shows "No entry found" after the delay', async () => {
  await typeQuery('zzzz');

  await advanceTime(NO_RESULTS_DELAY_MS);

  expect(screen.getByText('No entry found')).toBeOnTheScreen();
});

test('keeps the results during an intermediate syllable that matches nothing', async () => {
  await typeQuery('마');

  await typeQuery('맛');

  expect(screen.getByText('마찰력')).toBeOnTheScreen();
});

test('a match cancels the pending "No entry found"', async () => {
  await typeQuery('맛');

  await typeQuery('마차');
  await advanceTime(NO_RESULTS_DELAY_MS);

  expect(screen.queryByText('No entry found')).toBeNull();
});

test('pads the list by the height of the keyboard', () => {
  const getPadding = () =>
    screen.getByTestId('glossary-list').props.contentContainerStyle.paddingBottom;
  const initialPadding = getPadding();

  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 260 } }));

  expect(getPadding()).toBe(initialPadding + 260);
});

describe('Korean composition', () => {
  test('lists 에너지 after every keystroke', async () => {
    for (const state of getCompositionStates('에너지')) {
      await typeQuery(state);

      expect(screen.getByRole('button', { name: '에너지, Term' })).toBeOnTheScreen();
    }
  });

  test('never remounts the input', async () => {
    const initialInput = getInput();

    for (const query of ['ㅇ', 'ㅇㆍ', 'zzzz', '']) {
      await typeQuery(query);
      await advanceTime(NO_RESULTS_DELAY_MS);
    }

    expect(getInput() === initialInput).toBe(true);
  });

  test.each(['value', 'maxLength', 'autoCorrect'])('leaves %s unset', async propName => {
    await typeQuery('엔');

    expect(getInput().props[propName]).toBeUndefined();
  });
});
