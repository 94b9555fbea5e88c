import {
  animateFields,
  type BlockKind,
  drawBlock,
  type Frame,
  getProgress,
  type Point,
  type Visibility,
} from '../../../scripts/video';

const DEFAULT_SIZE_PX = 60;
const FLIP_SEC = 0.6;

export type BlockStop = readonly [arrivalSec: number, position: Point, kind: BlockKind];

/** Draws one energy block that travels through `stops` and flips wherever its kind changes. */
export function drawBlockJourney(
  frame: Frame,
  stops: readonly BlockStop[],
  { size = DEFAULT_SIZE_PX, ...visibility }: Visibility & { size?: number } = {},
): void {
  const { timeSec } = frame;
  const legIndex = Math.max(
    0,
    stops.findLastIndex(([arrivalSec]) => arrivalSec <= timeSec),
  );
  const [startSec, , kind] = stops[legIndex]!;
  const [endSec, , nextKind] = stops[legIndex + 1] ?? [Infinity, undefined, kind];
  const { x, y } = animateFields(
    timeSec,
    stops.map(([arrivalSec, position]) => [arrivalSec, position] as const),
  );
  const changeProgress = getProgress(timeSec, startSec, Math.min(FLIP_SEC, endSec - startSec));
  drawBlock(frame, { x, y, size, kind, nextKind, changeProgress, ...visibility });
}
