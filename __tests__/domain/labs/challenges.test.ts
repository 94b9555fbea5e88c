import { LABS } from '../../../src/content/labs';
import { CHALLENGES_PER_LAB, recordChallenge } from '../../../src/domain/labProgress';
import { LAB_SOLUTIONS, playActions, simulateStates } from '../../../test/labSolutions';

const CHALLENGES = Object.entries(LAB_SOLUTIONS).flatMap(([topicId, { model, solutions }]) =>
  Object.entries(solutions).map(([challengeId, actions]) => ({
    topicId,
    challengeId,
    model,
    actions,
  })),
);

test('every topic has three challenges, each with a solution', () => {
  const challengeIds = LABS.map(lab => [lab.topicId, lab.challenges.map(({ id }) => id)]);

  expect(LABS.map(lab => lab.challenges.length)).toEqual(Array(8).fill(CHALLENGES_PER_LAB));
  expect(challengeIds).toEqual(
    Object.entries(LAB_SOLUTIONS).map(([topicId, lab]) => [topicId, Object.keys(lab.solutions)]),
  );
});

describe.each(CHALLENGES)('$topicId $challengeId', ({ challengeId, model, actions }) => {
  test('is met by its solution', () => {
    const state = playActions(model, actions, challengeId);

    expect(model.isChallengeMet(state, challengeId)).toBe(true);
  });

  test('is not met by a minute without input', () => {
    const states = simulateStates(model, model.createState(challengeId), 60);

    expect(states.some(state => model.isChallengeMet(state, challengeId))).toBe(false);
  });
});

test('recording a challenge twice stores it once', () => {
  const records = recordChallenge(recordChallenge([], 't1', 'push-crate'), 't1', 'push-crate');

  expect(records).toEqual([{ topicId: 't1', completedChallengeIds: ['push-crate'] }]);
});

test("recording a challenge keeps another lab's progress", () => {
  const otherRecord = { topicId: 't2', completedChallengeIds: ['three-blocks'] };

  expect(recordChallenge([otherRecord], 't1', 'push-crate')).toContainEqual(otherRecord);
});
