import { useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import type { CardAction, CardDrop } from '../../../domain/toolPuzzle/session';
import type { Point } from '../../../domain/toolPuzzle/types';
import { findDropSlotIndex, type Rectangle } from './stageLayout';

export type DraggedCard = Omit<CardDrop, 'toSlotIndex'>;

export interface CardDrag {
  card: DraggedCard | null;
  /** The finger, in stage coordinates. */
  position: SharedValue<Point>;
  liftCard(card: DraggedCard): void;
  /** A null `point` cancels the drag. */
  dropCard(card: DraggedCard, point: Point | null): void;
}

export function useCardDrag(
  slots: readonly Rectangle[],
  onAction: (action: CardAction) => void,
): CardDrag {
  const [draggedCard, setDraggedCard] = useState<DraggedCard | null>(null);
  const position = useSharedValue<Point>({ x: 0, y: 0 });
  return {
    card: draggedCard,
    position,
    liftCard: setDraggedCard,
    dropCard(card, point) {
      setDraggedCard(null);
      if (point) {
        onAction({ type: 'dropCard', ...card, toSlotIndex: findDropSlotIndex(slots, point) });
      }
    },
  };
}
