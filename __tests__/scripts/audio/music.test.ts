import { composeMusic } from '../../../scripts/audio/music';

test('different seeds give different tunes', () => {
  expect(composeMusic('sunny', 1, 60)).not.toEqual(composeMusic('sunny', 99_991, 60));
});

test('every note has a valid MIDI pitch', () => {
  const scores = Array.from({ length: 50 }, (_, index) => composeMusic('gentle', index * 7919, 45));
  const notes = scores.flatMap(({ parts }) => parts).flatMap(part => part.notes);
  expect(notes.filter(({ pitch }) => !(pitch >= 0 && pitch <= 127))).toEqual([]);
});

test('the final chord starts shortly before the video ends', () => {
  const { beatsPerMinute, parts } = composeMusic('busy', 1, 70);
  expect((parts[0]!.notes.at(-1)!.startBeat * 60) / beatsPerMinute).toBeCloseTo(67.5);
});
