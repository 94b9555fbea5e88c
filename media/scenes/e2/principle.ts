import {
  blendGestures,
  type Chapter,
  drawBlock,
  drawFormula,
  drawHand,
  drawLabel,
  drawOwl,
  type Frame,
  getArcPoint,
  getProgress,
} from '../../../scripts/video';
import {
  BLOCK_PITCH,
  BLOCK_SIZE,
  drawRaisedBag,
  drawStudy,
  drawWorkBlocks,
  FLOOR_Y,
  getHandle,
  getLevelY,
  HEAVY,
  HIGH,
} from './apparatus';
import { drawLiftDistance, drawLiftForce, getLevel, LIFT_SEC } from './lifting';

const BAGS = [
  { lift: HEAVY, x: 108, arrowX: 234, armAngle: -1.9 },
  { lift: HIGH, x: 1176, arrowX: 1050, armAngle: -1.25 },
];
const HEAVY_BLOCK_X = 340;
const HIGH_BLOCK_X = 890;
const OWL_X = 680;
const DISTANCE_SEC = 3.4;
const STACK_DELAY_SEC = 0.6;
const STACK_DURATION_SEC = 1.2;

/** Both lifts show both quantities, so that each doubled one can be compared with its half. */
function drawLiftedBags(frame: Frame): void {
  for (const { lift, x, arrowX, armAngle } of BAGS) {
    const level = getLevel(frame.timeSec, lift);
    drawLiftDistance(frame, x, level);
    drawRaisedBag(frame, lift.bottleCount, x, level);
    drawHand(frame.context, { ...getHandle(x, level), shape: 'grip', size: 100, armAngle });
    drawLiftForce(frame, lift.bottleCount, arrowX, level);
  }
}

/** From `stackSec`, the heavy lift's row of blocks becomes a column like the high lift's. */
function drawBlockColumns(frame: Frame, stackSec: number): void {
  const { timeSec } = frame;
  const heavyLevel = getLevel(timeSec, HEAVY);
  const columnX = HEAVY_BLOCK_X + BLOCK_PITCH;
  drawWorkBlocks(frame, HIGH.bottleCount, HIGH_BLOCK_X, getLevel(timeSec, HIGH));
  if (timeSec < stackSec) {
    drawWorkBlocks(frame, HEAVY.bottleCount, HEAVY_BLOCK_X, heavyLevel);
    return;
  }
  const position = getArcPoint(
    { x: HEAVY_BLOCK_X, y: getLevelY(0.5) },
    { x: columnX, y: getLevelY(1.5) },
    getProgress(timeSec, stackSec, STACK_DURATION_SEC),
    150,
  );
  drawWorkBlocks(frame, 1, columnX, heavyLevel);
  drawBlock(frame, { ...position, kind: 'work', size: BLOCK_SIZE });
}

export const PRINCIPLE: Chapter = {
  title: '원리',
  lines: [
    { speaker: 'owl', text: '두 병은 힘이 두 배, 1 m는 거리가 두 배예요.' },
    { speaker: 'owl', text: '그래서 물병에 한 일이 똑같아요.' },
    { speaker: 'owl', text: '일의 양은 힘과 거리로 비교해요.' },
  ],
  sounds: [
    { name: 'rise', atSec: LIFT_SEC },
    { name: 'pop', atSec: DISTANCE_SEC },
    { name: 'place', lineIndex: 1, atSec: STACK_DELAY_SEC + STACK_DURATION_SEC },
    { name: 'celebrate', lineIndex: 2, atSec: 0 },
  ],
  draw(frame) {
    const { timeSec } = frame;
    const stackSec = frame.getLineStart(1) + STACK_DELAY_SEC;
    const summarySec = frame.getLineStart(2);
    const isWatchingHighLift = timeSec >= DISTANCE_SEC && timeSec < stackSec;
    drawStudy(frame);
    drawLiftedBags(frame);
    drawBlockColumns(frame, stackSec);
    drawOwl(frame, {
      x: OWL_X,
      y: FLOOR_Y,
      size: 270,
      hasWand: false,
      lookAt: { x: isWatchingHighLift ? HIGH_BLOCK_X : HEAVY_BLOCK_X, y: getLevelY(1) },
      gesture: blendGestures(timeSec, [
        [DISTANCE_SEC, 'present'],
        [stackSec, 'rest'],
        [summarySec, 'cheer'],
      ]),
    });
    drawLabel(frame, { text: '힘이 2배', tone: 'force', x: 320, y: 240, fromSec: LIFT_SEC });
    drawLabel(frame, {
      text: '거리가\n2배',
      tone: 'distance',
      x: 1056,
      y: 490,
      fromSec: DISTANCE_SEC,
    });
    drawLabel(frame, {
      text: '같은 일',
      tone: 'work',
      x: OWL_X,
      y: 270,
      fromSec: stackSec + STACK_DURATION_SEC,
    });
    drawFormula(frame, {
      terms: [
        { text: '일의 양은', tone: 'work' },
        { text: '힘과', tone: 'force' },
        { text: '거리로!', tone: 'distance' },
      ],
      fromSec: summarySec,
    });
  },
};
