import { useCallback, useState } from 'react';
import { getLab, type Lab } from '../content/labs';
import { getCompletedChallengeIds, recordChallenge } from '../domain/labProgress';
import { useAppContext } from './useAppContext';
import { useDemonstration } from './useDemonstration';
import { useDocument } from './useDocument';
import { useFeedback } from './useFeedback';

export type LabSession = ReturnType<typeof useLabSession>;

/** Returns the number of challenges, which stands for free play, when all are completed. */
function findOpenChallengeIndex(lab: Lab, completedIds: readonly string[]): number {
  const index = lab.challenges.findIndex(challenge => !completedIds.includes(challenge.id));
  return index < 0 ? lab.challenges.length : index;
}

/** Leads through a lab's challenges in order, saves each one, and ends in free play. */
export function useLabSession(topicId: string) {
  const lab = getLab(topicId);
  const { store } = useAppContext();
  const playFeedback = useFeedback();
  const completedIds = getCompletedChallengeIds(useDocument('labProgress'), topicId);
  const [challengeIndex, setChallengeIndex] = useState(findOpenChallengeIndex(lab, completedIds));
  const [isCelebrating, setIsCelebrating] = useState(false);
  const [resetCount, setResetCount] = useState(0);
  const challenge = lab.challenges[challengeIndex] ?? null;
  const demonstration = useDemonstration(
    `lab-${topicId}-${challengeIndex}`,
    challenge !== null && !isCelebrating,
  );

  const completeChallenge = useCallback(
    (challengeId: string) => {
      setIsCelebrating(true);
      playFeedback('celebrate');
      void store.updateDocument('labProgress', records =>
        recordChallenge(records, topicId, challengeId),
      );
    },
    [playFeedback, store, topicId],
  );

  function openChallenge(index: number) {
    setIsCelebrating(false);
    setChallengeIndex(index);
  }

  return {
    lab,
    /** Null in free play. */
    challenge,
    challengeIndex,
    completedIds,
    isCelebrating,
    resetCount,
    demonstration,
    completeChallenge,
    openChallenge,
    resetStage: () => setResetCount(resetCount + 1),
  };
}
