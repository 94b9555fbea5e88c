import {
  applyLevelScore,
  applyQuizRound,
  canPlayLevel,
  getGameProgress,
  getLevelScore,
} from '../../src/domain/gameProgress';

const UNPLAYED = getGameProgress([], 'toss');
const LEVEL_1_CLEARED = applyLevelScore(UNPLAYED, 1, 80);

test.each([
  [0, 100],
  [1, 80],
  [2, 60],
  [5, 60],
])('%i penalties score %i', (penaltyCount, expected) => {
  expect(getLevelScore(penaltyCount)).toBe(expected);
});

test('clearing a level unlocks only the next one', () => {
  expect([2, 3].map(levelIndex => canPlayLevel(LEVEL_1_CLEARED, levelIndex))).toEqual([
    true,
    false,
  ]);
});

test('bestScore is the sum of the level bests', () => {
  expect(applyLevelScore(LEVEL_1_CLEARED, 2, 100).bestScore).toBe(180);
});

test('a replay does not raise levelsCleared', () => {
  expect(applyLevelScore(LEVEL_1_CLEARED, 1, 100).levelsCleared).toBe(1);
});

test('a worse replay keeps the level best', () => {
  expect(applyLevelScore(LEVEL_1_CLEARED, 1, 60).levelBestScores).toEqual([80]);
});

test('a locked level records nothing', () => {
  expect(applyLevelScore(UNPLAYED, 3, 100)).toBe(UNPLAYED);
});

test.each([
  [4, 0],
  [5, 1],
])('a quiz round with %i correct answers clears %i rounds', (correctCount, expected) => {
  expect(applyQuizRound(UNPLAYED, correctCount, 50).levelsCleared).toBe(expected);
});
