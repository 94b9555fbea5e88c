import type { ReactNode } from 'react';
import { useDerivedValue, useSharedValue, withSpring } from 'react-native-reanimated';
import { SPRINGS } from '../../../config/theme';
import { DragHandle } from './DragHandle';
import type { StagePoint } from './stageGeometry';

interface DraggableItemProps {
  name: string;
  home: StagePoint;
  size: number;
  /** Both are worklets. */
  onGrab?: () => void;
  onDrop: (point: StagePoint) => void;
  /** Positioned around the item's centre. */
  children: ReactNode;
}

/** An item that follows the finger and springs back to `home` when it is dropped. */
export function DraggableItem({ home, onDrop, ...handleProps }: DraggableItemProps) {
  const x = useSharedValue(home.x);
  const y = useSharedValue(home.y);
  const layout = useDerivedValue(() => ({ item: { x: x.value, y: y.value } }));
  return (
    <DragHandle
      {...handleProps}
      layout={layout}
      part="item"
      onDrag={point => {
        'worklet';
        x.set(point.x);
        y.set(point.y);
      }}
      onRelease={() => {
        'worklet';
        onDrop({ x: x.value, y: y.value });
        x.set(withSpring(home.x, SPRINGS.enter));
        y.set(withSpring(home.y, SPRINGS.enter));
      }}
    />
  );
}
