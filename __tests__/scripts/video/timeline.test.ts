import type { Chapter, Line } from '../../../scripts/video/scene';
import { countSpokenSyllables } from '../../../scripts/video/syllables';
import {
  createTimeline,
  listFormatErrors,
  scheduleChapters,
} from '../../../scripts/video/timeline';

const EIGHT_SYLLABLES: Line = { speaker: 'degul', text: '수레를 힘껏 밀어요.' };
const QUESTION: Line = { ...EIGHT_SYLLABLES, speaker: 'owl', isPrediction: true };

function createChapter(lines: Line[], overrides: Partial<Chapter> = {}): Chapter {
  return { title: '수레', lines, draw: () => {}, ...overrides };
}

test.each([
  ['영차, 영차!', 4],
  ['50 cm', 6],
  ['100 mL', 5],
  ['1.5 m', 5],
])('%s has %i spoken syllables', (text, expected) => {
  expect(countSpokenSyllables(text)).toBe(expected);
});

test('a cue lasts one second per four syllables plus a breath', () => {
  const [chapter] = scheduleChapters([createChapter([EIGHT_SYLLABLES])]);
  expect(chapter?.cues[0]).toMatchObject({ startSec: 0.25, endSec: 2.5 });
});

test('the line after a prediction question waits for the pause', () => {
  const [chapter] = scheduleChapters([createChapter([QUESTION, EIGHT_SYLLABLES])]);
  expect(chapter?.cues[1]?.startSec).toBe(5.5);
});

test('a sound with a line index is timed from the start of that line', () => {
  const sounds = [{ name: 'pop', lineIndex: 1, atSec: 0.5 } as const];
  const [chapter] = scheduleChapters([
    createChapter([EIGHT_SYLLABLES, EIGHT_SYLLABLES], { sounds }),
  ]);
  expect(chapter?.sounds).toEqual([{ name: 'pop', atSec: 3 }]);
});

test('a line that interrupts the previous line is rejected', () => {
  const chapter = createChapter([EIGHT_SYLLABLES, { ...EIGHT_SYLLABLES, atSec: 1 }]);
  expect(() => scheduleChapters([chapter])).toThrow('atSec=1, minimum=2.5');
});

test('a chapter that is shorter than its lines is rejected', () => {
  const chapter = createChapter([EIGHT_SYLLABLES], { durationSec: 2 });
  expect(() => scheduleChapters([chapter])).toThrow('durationSec=2, minimum=2.5');
});

test('the timeline converts chapter times to video times', () => {
  const chapters = [createChapter([], { durationSec: 10 }), createChapter([QUESTION])];
  expect(createTimeline('t1', scheduleChapters(chapters))).toMatchObject({
    durationSec: 15.75,
    chapters: [{ startSec: 0 }, { startSec: 10 }],
    cues: [{ startSec: 10.25, endSec: 12.5 }],
    predictionSec: 12.5,
  });
});

test('a lesson without a prediction question breaks the format', () => {
  const chapter = createChapter([EIGHT_SYLLABLES], { durationSec: 12, stillSec: 1 });
  const chapters = Array.from({ length: 6 }, () => chapter);
  expect(listFormatErrors({ kind: 'lesson', music: 'sunny', chapters })).toEqual([
    expect.stringContaining('predictionCount=0'),
  ]);
});
