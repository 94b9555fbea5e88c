import { memo } from 'react';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import type { TrackAction, TrackState } from '../../../domain/labs/trackModel';
import { DragHandle } from '../stage/DragHandle';
import { getKnobHeightM, getKnobPoint } from './trackLayout';

interface TrackKnobProps {
  pointIndex: number;
  state: SharedValue<TrackState>;
  /** A worklet. */
  dispatch: (action: TrackAction) => void;
}

export const TrackKnob = memo(function TrackKnobView({
  pointIndex,
  state,
  dispatch,
}: TrackKnobProps) {
  const heightsM = useDerivedValue(() => state.value.heightsM);
  const layout = useDerivedValue(() => ({ knob: getKnobPoint(heightsM.value, pointIndex) }));
  return (
    <DragHandle
      layout={layout}
      part="knob"
      name={`point${pointIndex}`}
      knob="vertical"
      onDrag={({ y }) => {
        'worklet';
        dispatch({ type: 'setHeight', pointIndex, heightM: getKnobHeightM(y) });
      }}
    />
  );
});
