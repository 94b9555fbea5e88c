import { useCallback, useEffect, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { LabModel } from '../domain/labs/labModel';
import { useFixedStepLoop } from './useFixedStepLoop';
import type { LabSession } from './useLabSession';
import { useStateSummary } from './useStateSummary';

/** Runs `model` on the UI thread. React receives only the result of the worklet `summarizeState`. */
export function useLabSimulation<State, Action, Summary>(
  model: LabModel<State, Action>,
  session: LabSession,
  summarizeState: (state: State) => Summary,
) {
  const { createState, applyAction, stepState, isChallengeMet } = model;
  const { resetCount, completeChallenge } = session;
  const { reportAction } = session.demonstration;
  const challengeId = session.challenge?.id ?? null;
  const [initialState] = useState(() => createState(challengeId));
  const state = useSharedValue(initialState);
  const summary = useStateSummary(state, summarizeState);
  // Set together with the state, so that a challenge is never tested on its predecessor's state.
  const openChallengeId = useSharedValue<string | null>(null);
  const hasActed = useSharedValue(false);

  useEffect(() => {
    state.set(createState(challengeId));
    openChallengeId.set(challengeId);
    hasActed.set(false);
  }, [challengeId, resetCount, createState, state, openChallengeId, hasActed]);

  const advanceState = useCallback(
    (stepCount: number) => {
      'worklet';
      for (let index = 0; index < stepCount; index++) {
        state.set(stepState(state.value));
      }
      const openId = openChallengeId.value;
      if (openId !== null && isChallengeMet(state.value, openId)) {
        openChallengeId.set(null);
        scheduleOnRN(completeChallenge, openId);
      }
    },
    [state, stepState, openChallengeId, isChallengeMet, completeChallenge],
  );
  useFixedStepLoop(advanceState, true);

  /** Callable from a gesture on the UI thread and from a button on the JavaScript thread. */
  const dispatch = useCallback(
    (action: Action) => {
      'worklet';
      state.modify(current => {
        'worklet';
        if (!hasActed.value) {
          hasActed.set(true);
          scheduleOnRN(reportAction);
        }
        return applyAction(current, action);
      });
    },
    [state, hasActed, reportAction, applyAction],
  );

  return { state, summary, dispatch };
}
