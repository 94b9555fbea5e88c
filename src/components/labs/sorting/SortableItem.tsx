import { memo } from 'react';
import { useDerivedValue, useReducedMotion, type SharedValue } from 'react-native-reanimated';
import type { SortingAction, SortingItem, SortingState } from '../../../domain/labs/sortingModel';
import { DraggableItem } from '../stage/DraggableItem';
import { Sprite } from '../stage/Sprite';
import { findBinIndex, getItemMotion, ITEM_SPRITES } from './sortingLayout';

interface SortableItemProps {
  item: SortingItem;
  state: SharedValue<SortingState>;
  /** A worklet. */
  dispatch: (action: SortingAction) => void;
}

/** An item of the scene. It returns after a drag, so it can be sorted again. */
export const SortableItem = memo(function SortableItemView(props: SortableItemProps) {
  const { item, state, dispatch } = props;
  const { image, width, ...home } = ITEM_SPRITES[item];
  const isMotionReduced = useReducedMotion();
  const layout = useDerivedValue(() => ({
    item: { x: 0, y: 0, ...getItemMotion(item, isMotionReduced ? 0 : state.value.elapsedSec) },
  }));
  return (
    <DraggableItem
      name={item}
      home={home}
      size={width}
      onGrab={() => {
        'worklet';
        dispatch({ type: 'select', item });
      }}
      onDrop={point => {
        'worklet';
        dispatch({ type: 'drop', binIndex: findBinIndex(state.value, point) });
      }}
    >
      <Sprite layout={layout} part="item" image={image} width={width} />
    </DraggableItem>
  );
});
