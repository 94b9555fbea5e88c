import { fireEvent, screen } from '@testing-library/react-native';
import { getGlossaryEntry } from '../../../src/content/glossaryEntries';
import { getTopic } from '../../../src/content/topics';
import { advanceTime, pressButton, renderApp } from '../../../test/renderApp';

jest.useFakeTimers();

const lever = getGlossaryEntry('lever');
const topic = getTopic(lever.topicId);

function renderEntry(entryId: string, readyPackIds: string[] = []) {
  return renderApp({ route: { name: 'GlossaryEntry', params: { entryId } }, readyPackIds });
}

test('a term shows its definition and its example', async () => {
  await renderEntry('lever');

  expect(screen.getByText(lever.body)).toBeOnTheScreen();
  expect(screen.getByText(lever.example!)).toBeOnTheScreen();
});

test('the advanced note opens on request', async () => {
  await renderEntry('lever');

  await pressButton('Learn more');

  expect(screen.getByText(lever.advancedNote!)).toBeOnTheScreen();
});

test("a story ends with the owl's remark", async () => {
  await renderEntry('pyramids');

  expect(screen.getByText(getGlossaryEntry('pyramids').takeaway!)).toBeOnTheScreen();
});

test('a term in the text opens its entry', async () => {
  await renderEntry('pyramids');

  fireEvent.press(screen.getByRole('link', { name: '빗면' }));
  await advanceTime(1);

  expect(screen.getByRole('heading', { name: '빗면' })).toBeOnTheScreen();
});

test('going back from a related entry returns to the first entry', async () => {
  await renderEntry('lever');
  await pressButton('아르키메데스');

  await pressButton('Back');

  expect(screen.getByRole('heading', { name: '지레' })).toBeOnTheScreen();
});

test('reads the definition aloud', async () => {
  const { services } = await renderEntry('lever');

  await pressButton('Read aloud');

  expect(services.speech.speakText.mock.lastCall?.[0]).toContain(lever.body);
});

test('the related lesson opens when its pack is ready', async () => {
  await renderEntry('lever', [topic.packId]);

  await pressButton(topic.title);

  expect(screen.getByRole('heading', { name: topic.title })).toBeOnTheScreen();
});

test('the related lesson leads to the downloads when its pack is absent', async () => {
  await renderEntry('lever');

  await pressButton(topic.title);

  expect(screen.getByRole('button', { name: /^Download all/ })).toBeOnTheScreen();
});
