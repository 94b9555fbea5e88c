import { GLOSSARY_ENTRIES } from '../../src/content/glossaryEntries';
import { createLinkIndex, splitLinkedText } from '../../src/domain/glossaryLinks';

const linkIndex = createLinkIndex(GLOSSARY_ENTRIES);

function getLinkedIds(text: string, excludedEntryId?: string): string[] {
  return splitLinkedText(linkIndex, text, excludedEntryId).flatMap(({ entryId }) => entryId ?? []);
}

test('links a term without its particle', () => {
  expect(splitLinkedText(linkIndex, '완만한 빗면을 써요.')).toEqual([
    { text: '완만한 ' },
    { text: '빗면', entryId: 'ramp' },
    { text: '을 써요.' },
  ]);
});

test.each([
  ['상자에 일을 했어요.', 'work'],
  ['작은 힘으로도 들어요.', 'force'],
  ['열이 옮겨 가요.', 'heat'],
  ['단위는 줄(J)이에요.', 'joule-unit'],
  ['제임스 줄의 실험', 'joule'],
  ['운동에너지예요.', 'kinetic-energy'],
  ['정답은 "지레"!', 'lever'],
])('links %s to %s', (text, expectedEntryId) => {
  expect(getLinkedIds(text)).toEqual([expectedEntryId]);
});

test('prefers the longest title', () => {
  expect(getLinkedIds('고정 도르래와 일의 원리')).toEqual(['fixed-pulley', 'work-principle']);
});

test('links a repeated term once, and not the shorter term inside it', () => {
  expect(getLinkedIds('위치 에너지는 위치 에너지예요.')).toEqual(['potential-energy']);
});

test('does not link the excluded entry', () => {
  expect(getLinkedIds('지레의 받침점', 'lever')).toEqual(['fulcrum']);
});

test.each([
  '아침에 일어나요.',
  '제일 커요.',
  '매일이 즐거워요.',
  '9월 19일에 떠났어요.',
  '무슨 일이 있었나요?',
  '재미난 일이 생겨요.',
  '뚜껑을 열어요.',
  '사과 열 개',
  '열기구를 타요.',
  '너무 힘들어요.',
  '줄을 당겨요.',
  '건전지를 넣어요.',
])('links nothing in %s', text => {
  expect(getLinkedIds(text)).toEqual([]);
});

test('keeps every character of every glossary body', () => {
  const bodies = GLOSSARY_ENTRIES.map(entry => entry.body);

  const joinedBodies = bodies.map(body =>
    splitLinkedText(linkIndex, body)
      .map(segment => segment.text)
      .join(''),
  );

  expect(joinedBodies).toEqual(bodies);
});
