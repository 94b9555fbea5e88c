import type { ReactNode } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import { useStateSummary } from '../../../hooks/useStateSummary';

interface LiveValueProps<State, Value> {
  state: SharedValue<State>;
  /** A worklet. */
  getValue: (state: State) => Value;
  children: (value: Value) => ReactNode;
}

/** Renders only its children when a value changes during motion, instead of the whole lab. */
export function LiveValue<State, Value>({
  state,
  getValue,
  children,
}: LiveValueProps<State, Value>) {
  return children(useStateSummary(state, getValue));
}
