// One lift of apples from the ground to a shelf: the load, the lifter, the diagram and the sounds.
import {
  animateValue,
  animateWalk,
  blendGestures,
  type BlockGrid,
  DIRECTIONS,
  drawArrow,
  drawArt,
  drawBlockTray,
  drawDegul,
  drawDistanceLine,
  drawFlyingBlock,
  drawGroundShadow,
  drawJjirit,
  type Frame,
  getProgress,
  getSlotPosition,
  GROUND_LEVELS,
  type Point,
  type Sound,
} from '../../../scripts/video';

export const GROUND_Y = GROUND_LEVELS.orchard;
export const PIXELS_PER_METER = 170;
const APPLE_SIZE = 62;
const ARROW_LENGTH_PER_APPLE = 64;
const SHELF_OFFSET = 124;
const LIFTER_OFFSET = 166;
const REACH_SEC = 0.7;
const SHELVE_SEC = 0.7;
const BLOCK_FLIGHT_SEC = 0.7;
const BLOCK_STAGGER_SEC = 0.25;

export interface Lift {
  appleCount: number;
  meters: number;
  /** Where the apples rise. */
  x: number;
  /** 1 when the shelf is to the right of `x`, and -1 when it is to the left. */
  direction: 1 | -1;
  startSec: number;
  durationSec: number;
}

export function getShelvedTime({ startSec, durationSec }: Lift): number {
  return startSec + durationSec + SHELVE_SEC;
}

/** The load rises from rest to rest, then moves level onto the shelf. */
function getLoad({ timeSec }: Frame, lift: Lift) {
  const { x, direction, meters, startSec, durationSec } = lift;
  const height = meters * PIXELS_PER_METER * getProgress(timeSec, startSec, durationSec);
  const shift = direction * SHELF_OFFSET * getProgress(timeSec, startSec + durationSec, SHELVE_SEC);
  return { x: x + shift, y: GROUND_Y - height - APPLE_SIZE / 2 + 2, height };
}

export function drawApples(frame: Frame, center: Point, count: number): void {
  for (let index = 0; index < count; index++) {
    const x = center.x + (index - (count - 1) / 2) * APPLE_SIZE * 0.88;
    drawArt(frame.context, 'video/props/apple', { x, y: center.y, width: APPLE_SIZE });
  }
}

/** Returns the pose that picks up, raises and shelves the load, and then steps back. */
function getLifterPose(frame: Frame, lift: Lift) {
  const { timeSec } = frame;
  const { appleCount, direction, startSec, durationSec } = lift;
  const load = getLoad(frame, lift);
  const shelvedSec = getShelvedTime(lift);
  const homeX = lift.x - direction * LIFTER_OFFSET;
  const shelfX = homeX + direction * SHELF_OFFSET;
  const bend = animateValue(timeSec, [
    [startSec - REACH_SEC, 0],
    [startSec - 0.1, 1],
    [startSec, 1],
    [startSec + durationSec, 0],
  ]);
  return {
    ...animateWalk(timeSec, [
      [shelvedSec - SHELVE_SEC, homeX],
      [shelvedSec, shelfX],
      [shelvedSec + 0.3, shelfX],
      [shelvedSec + 1.1, homeX],
    ]),
    y: GROUND_Y,
    facing: direction * 0.7,
    crouch: bend,
    lean: direction * 0.18 * bend,
    target: { x: load.x, y: load.y + 24 },
    gripWidth: appleCount * APPLE_SIZE * 0.88 + 24,
    lookAt: timeSec < shelvedSec ? load : undefined,
    gesture: blendGestures(timeSec, [
      [startSec - REACH_SEC, 'lift'],
      [shelvedSec, 'rest'],
      [shelvedSec + 1.2, 'cheer'],
      [shelvedSec + 2.6, 'rest'],
    ]),
    drawHeld: () => drawApples(frame, load, appleCount),
  };
}

function drawLiftDiagram(frame: Frame, lift: Lift, drawLifter: () => void): void {
  const { x, appleCount, startSec, durationSec } = lift;
  const load = getLoad(frame, lift);
  drawGroundShadow(frame, {
    x: load.x,
    y: GROUND_Y,
    width: appleCount * APPLE_SIZE,
    elevation: 2 * load.height,
  });
  drawDistanceLine(frame, { from: { x, y: GROUND_Y }, to: { x, y: GROUND_Y - load.height } });
  drawLifter();
  drawArrow(frame, {
    x: load.x,
    y: load.y - APPLE_SIZE / 2,
    angle: DIRECTIONS.up,
    length: appleCount * ARROW_LENGTH_PER_APPLE,
    thickness: 26,
    fromSec: startSec - 0.3,
    toSec: startSec + durationSec + 0.3,
  });
}

export function drawDegulLift(frame: Frame, lift: Lift): void {
  drawLiftDiagram(frame, lift, () =>
    drawDegul(frame, { ...getLifterPose(frame, lift), size: 250 }),
  );
}

/** Jjirit floats up with the load, so it reaches the upper shelf too. */
export function drawJjiritLift(frame: Frame, lift: Lift): void {
  const descent = getProgress(frame.timeSec, getShelvedTime(lift) + 0.7, 1.2);
  const jump = Math.max(0, getLoad(frame, lift).height - 120) * (1 - descent);
  const pose = getLifterPose(frame, lift);
  drawLiftDiagram(frame, lift, () =>
    drawJjirit(frame, { ...pose, x: pose.x + lift.direction * 30, jump, size: 210 }),
  );
}

function listBlockDepartures(lift: Lift): number[] {
  const blockCount = lift.appleCount * lift.meters;
  return Array.from(
    { length: blockCount },
    (_, index) => getShelvedTime(lift) + index * BLOCK_STAGGER_SEC,
  );
}

/** Flies one block per apple and metre into `tray`: apples fill columns and metres fill rows. */
export function drawEarnedBlocks(frame: Frame, lift: Lift, tray: Required<BlockGrid>): void {
  if (frame.isStill) {
    // The block count would answer the quiz questions that the still illustrates.
    return;
  }
  const shelfY = GROUND_Y - lift.meters * PIXELS_PER_METER;
  drawBlockTray(frame, tray);
  listBlockDepartures(lift).forEach((departSec, index) => {
    const rowIndex = Math.floor(index / lift.appleCount);
    drawFlyingBlock(frame, {
      kind: 'work',
      size: tray.size,
      from: { x: lift.x + lift.direction * SHELF_OFFSET, y: shelfY - APPLE_SIZE },
      to: getSlotPosition(tray, rowIndex * tray.columnCount + (index % lift.appleCount)),
      fromSec: departSec,
      departSec,
      flightSec: BLOCK_FLIGHT_SEC,
    });
  });
}

export function listLiftSounds(lift: Lift): Sound[] {
  return [
    { name: 'rise', atSec: lift.startSec + 0.2 },
    { name: 'place', atSec: getShelvedTime(lift) },
    ...listBlockDepartures(lift).map((atSec): Sound => ({
      name: 'star',
      atSec: atSec + BLOCK_FLIGHT_SEC,
    })),
  ];
}
