import { memo } from 'react';
import type { HoistAction } from '../../../domain/labs/hoistModel';
import { DragHandle } from '../stage/DragHandle';
import { getBasketDragAction, getCornerDragAction, type getHoistLayout } from './hoistLayout';

interface HoistHandlesProps {
  layout: { readonly value: ReturnType<typeof getHoistLayout> };
  /** A worklet. */
  dispatch: (action: HoistAction) => void;
}

/** The basket sets the height. The rectangle's corner sets the height and the load together. */
export const HoistHandles = memo(function HoistHandlesView({
  layout,
  dispatch,
}: HoistHandlesProps) {
  function releaseBasket() {
    'worklet';
    dispatch({ type: 'release' });
  }

  return (
    <>
      <DragHandle
        layout={layout}
        part="basket"
        size={76}
        onDrag={point => {
          'worklet';
          dispatch(getBasketDragAction(point));
        }}
        onRelease={releaseBasket}
      />
      <DragHandle
        layout={layout}
        part="corner"
        knob="diagonal"
        onDrag={point => {
          'worklet';
          dispatch(getCornerDragAction(point));
        }}
        onRelease={releaseBasket}
      />
    </>
  );
});
