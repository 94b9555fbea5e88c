import type { SortingItem, SortingState } from '../../../domain/labs/sortingModel';
import type { ImageName } from '../../../types/content';
import { STAGE_WIDTH, type Pose, type StagePoint } from '../stage/stageGeometry';

const BIN_Y = 284;
const BIN_SPACING = 114;
const BIN_REACH = 54;

export const ITEM_SPRITES: Record<SortingItem, StagePoint & { image: ImageName; width: number }> = {
  sun: { image: 'labs/sun', x: 48, y: 56, width: 76 },
  pinwheel: { image: 'labs/pinwheel', x: 130, y: 76, width: 70 },
  rock: { image: 'labs/boulder', x: 316, y: 56, width: 64 },
  outlet: { image: 'labs/outlet', x: 48, y: 150, width: 64 },
  drum: { image: 'labs/drum', x: 108, y: 196, width: 70 },
  pot: { image: 'labs/pot', x: 316, y: 196, width: 62 },
  spring: { image: 'labs/spring', x: 250, y: 134, width: 64 },
  riceBall: { image: 'labs/rice-ball', x: 248, y: 200, width: 54 },
};

export function getBinCenter(binIndex: number, binCount: number): StagePoint {
  'worklet';
  return { x: STAGE_WIDTH / 2 + (binIndex - (binCount - 1) / 2) * BIN_SPACING, y: BIN_Y };
}

/** Returns -1 when `point` is over no bin. */
export function findBinIndex({ bins }: SortingState, point: StagePoint): number {
  'worklet';
  return bins.findIndex((_, index) => {
    const { x, y } = getBinCenter(index, bins.length);
    return Math.abs(point.x - x) < BIN_REACH && Math.abs(point.y - y) < BIN_REACH;
  });
}

/** An item that shows its energy by moving keeps moving. Stored energy stays still. */
export function getItemMotion(item: SortingItem, elapsedSec: number): Partial<Pose> {
  'worklet';
  switch (item) {
    case 'pinwheel':
      return { rotationRad: elapsedSec * 4 };
    case 'drum':
      return { scale: 1 + 0.07 * Math.sin(elapsedSec * 5) ** 8 };
    case 'sun':
      return { rotationRad: 0.12 * Math.sin(elapsedSec * 1.5) };
    case 'pot':
      return { rotationRad: 0.03 * Math.sin(elapsedSec * 9) };
    default:
      return {};
  }
}

export function getSortingLayout({ outcome, selectedItem }: SortingState) {
  'worklet';
  const images = {
    none: 'characters/degul-search',
    match: 'characters/degul-cheer',
    mismatch: 'characters/degul-think',
  } as const;
  const { x, y } = ITEM_SPRITES[selectedItem ?? 'sun'];
  return {
    degul: { x: 178, y: 232, image: images[outcome] },
    selection: { x, y, isHidden: selectedItem === null },
  };
}

export function summarizeSorting(state: SortingState) {
  'worklet';
  const { bins, selectedItem, outcome, matchCount, mismatchCount } = state;
  return { bins, selectedItem, outcome, matchCount, mismatchCount };
}
