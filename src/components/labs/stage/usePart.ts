import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import type { PartProps } from './stageGeometry';

/**
 * Follows one entry of a layout. A layout is a new object in every frame of motion, and Reanimated
 * compares by identity, so the intermediate string keeps a stationary part's view from updating.
 */
export function usePart<Part extends string, Value>({
  layout,
  part,
}: PartProps<Part, Value>): DerivedValue<Value> {
  const json = useDerivedValue(() => JSON.stringify(layout.value[part]));
  return useDerivedValue(() => JSON.parse(json.value) as Value);
}
