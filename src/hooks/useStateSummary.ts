import { useMemo, useState } from 'react';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/**
 * Gives React the result of the worklet `summarizeState`, and renders only when that changes, so
 * a summary must hold no continuously changing value.
 */
export function useStateSummary<State, Summary>(
  state: SharedValue<State>,
  summarizeState: (state: State) => Summary,
): Summary {
  // As a string, a summary compares by value and crosses threads cheaply.
  const [json, setJson] = useState(() => JSON.stringify(summarizeState(state.get())));
  useAnimatedReaction(
    () => JSON.stringify(summarizeState(state.value)),
    (current, previous) => {
      if (current !== previous) {
        scheduleOnRN(setJson, current);
      }
    },
  );
  return useMemo(() => JSON.parse(json) as Summary, [json]);
}
