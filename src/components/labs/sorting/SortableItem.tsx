import {
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
  withSpring,
  type SharedValue,
} from 'react-native-reanimated';
import { SPRINGS } from '../../../config/theme';
import type { SortingAction, SortingItem, SortingState } from '../../../domain/labs/sortingModel';
import { DragHandle } from '../stage/DragHandle';
import { Sprite } from '../stage/Sprite';
import { findBinIndex, getItemMotion, ITEM_SPRITES } from './sortingLayout';

interface SortableItemProps {
  item: SortingItem;
  state: SharedValue<SortingState>;
  /** A worklet. */
  dispatch: (action: SortingAction) => void;
}

/** An item of the scene. It springs back after a drag, so it can be sorted again. */
export function SortableItem({ item, state, dispatch }: SortableItemProps) {
  const { image, width, x: homeX, y: homeY } = ITEM_SPRITES[item];
  const x = useSharedValue(homeX);
  const y = useSharedValue(homeY);
  const isMotionReduced = useReducedMotion();
  const layout = useDerivedValue(() => ({
    item: {
      ...getItemMotion(item, isMotionReduced ? 0 : state.value.elapsedSec),
      x: x.value,
      y: y.value,
    },
  }));
  return (
    <>
      <Sprite layout={layout} part="item" image={image} width={width} />
      <DragHandle
        layout={layout}
        part="item"
        name={item}
        size={width}
        onDrag={point => {
          'worklet';
          x.set(point.x);
          y.set(point.y);
          dispatch({ type: 'select', item });
        }}
        onRelease={() => {
          'worklet';
          const binIndex = findBinIndex(state.value, { x: x.value, y: y.value });
          dispatch({ type: 'drop', binIndex });
          x.set(withSpring(homeX, SPRINGS.enter));
          y.set(withSpring(homeY, SPRINGS.enter));
        }}
      />
    </>
  );
}
