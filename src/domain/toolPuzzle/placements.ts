import type { Placement, PuzzleConfig, ToolKind } from './types';

export function findPlacement(
  placements: readonly Placement[],
  slotIndex: number | null,
): Placement | undefined {
  return placements.find(placement => placement.slotIndex === slotIndex);
}

/** Returns the number of `tool` cards that are still in the tray. */
export function countRemainingCards(
  { cards }: PuzzleConfig,
  placements: readonly Placement[],
  tool: ToolKind,
): number {
  const placedCount = placements.filter(placement => placement.tool === tool).length;
  return cards.filter(card => card === tool).length - placedCount;
}

export function removeCard(placements: readonly Placement[], slotIndex: number): Placement[] {
  return placements.filter(placement => placement.slotIndex !== slotIndex);
}

/** Puts a tray card in a slot, whose previous card returns to the tray. */
export function placeCard(
  config: PuzzleConfig,
  placements: readonly Placement[],
  tool: ToolKind,
  slotIndex: number,
): readonly Placement[] {
  if (countRemainingCards(config, placements, tool) === 0) {
    return placements;
  }
  return [...removeCard(placements, slotIndex), { slotIndex, tool, direction: 1 }];
}

/** Moves a placed card; a card in the destination slot swaps with it. */
export function moveCard(
  placements: readonly Placement[],
  fromSlotIndex: number,
  toSlotIndex: number,
): Placement[] {
  const newSlotIndices = { [fromSlotIndex]: toSlotIndex, [toSlotIndex]: fromSlotIndex };
  return placements.map(placement => ({
    ...placement,
    slotIndex: newSlotIndices[placement.slotIndex] ?? placement.slotIndex,
  }));
}

export function flipCard(placements: readonly Placement[], slotIndex: number): Placement[] {
  return placements.map(placement =>
    placement.slotIndex === slotIndex
      ? { ...placement, direction: placement.direction === 1 ? -1 : 1 }
      : placement,
  );
}
