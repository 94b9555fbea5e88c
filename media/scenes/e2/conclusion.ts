import {
  blendGestures,
  type Chapter,
  DIRECTIONS,
  drawArrow,
  drawBlock,
  drawDistanceLine,
  drawFormula,
  drawGroundShadow,
  drawHeadline,
  drawLabel,
  drawOwl,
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
  getLevelY,
  HIGH,
} from './apparatus';
import { drawComparison, INSET, LANES } from './comparison';
import { getArrivalSec, LIFT_SEC } from './lifting';

const COUNT_SEC = getArrivalSec(HIGH);

export const RESULT: Chapter = {
  title: '결과',
  lines: [
    { speaker: 'degul', text: '나란히 비교해 봐요.' },
    { speaker: 'degul', text: '둘 다 두 개! 일의 양이 같아요.', atSec: COUNT_SEC - 0.7 },
  ],
  sounds: [
    { name: 'rise', atSec: LIFT_SEC },
    { name: 'correct', atSec: COUNT_SEC },
  ],
  draw(frame) {
    const captionY = INSET.y + INSET.height / 2 + 10;
    drawComparison(frame, true);
    for (const { lift, name, x } of LANES) {
      drawLabel(frame, { text: name, x: x - 126, y: captionY });
      drawLabel(frame, {
        text: '블록 2개',
        tone: 'work',
        x: x + 176,
        y: captionY,
        fromSec: getArrivalSec(lift),
      });
    }
    drawHeadline(frame, '일의 양이 같아요!', { tone: 'highlight', fromSec: COUNT_SEC });
  },
};

const HEAVY_X = 130;
const HIGH_X = 1116;
const HEAVY_BLOCK_X = 340;
const HIGH_BLOCK_X = 900;
const DISTANCE_SEC = 2.6;
const STACK_DELAY_SEC = 0.6;
const STACK_DURATION_SEC = 1.2;

export const PRINCIPLE: Chapter = {
  title: '원리',
  lines: [
    { speaker: 'owl', text: '두 병은 힘이 두 배, 1 m는 거리가 두 배예요.' },
    { speaker: 'owl', text: '그래서 물병에 한 일이 똑같아요.' },
    { speaker: 'owl', text: '일은 힘과 거리로 비교해요.' },
  ],
  sounds: [
    { name: 'pop', atSec: 0.8 },
    { name: 'pop', atSec: DISTANCE_SEC },
    { name: 'place', lineIndex: 1, atSec: STACK_DELAY_SEC + STACK_DURATION_SEC },
    { name: 'celebrate', lineIndex: 2, atSec: 0 },
  ],
  draw(frame) {
    const { timeSec } = frame;
    const stackSec = frame.getLineStart(1) + STACK_DELAY_SEC;
    const summarySec = frame.getLineStart(2);
    const lowerBlock = { x: HEAVY_BLOCK_X + BLOCK_PITCH, y: getLevelY(0.5) };
    const stacking = getProgress(timeSec, stackSec, STACK_DURATION_SEC);
    const movingBlock = getArcPoint(
      { ...lowerBlock, x: HEAVY_BLOCK_X },
      { ...lowerBlock, y: getLevelY(1.5) },
      stacking,
      150,
    );
    drawStudy(frame);
    drawRaisedBag(frame, 2, HEAVY_X, 0);
    drawRaisedBag(frame, 1, HIGH_X, 0);
    drawArrow(frame, {
      x: HEAVY_X,
      y: FLOOR_Y - 200,
      angle: DIRECTIONS.up,
      length: 160,
      fromSec: 0.8,
    });
    drawDistanceLine(frame, {
      from: { x: HIGH_BLOCK_X + 104, y: FLOOR_Y },
      to: { x: HIGH_BLOCK_X + 104, y: getLevelY(2) },
      fromSec: DISTANCE_SEC,
    });
    [lowerBlock.x, HIGH_BLOCK_X].forEach(x =>
      drawGroundShadow(frame, { x, y: FLOOR_Y - 6, width: BLOCK_SIZE }),
    );
    [lowerBlock, movingBlock].forEach(position =>
      drawBlock(frame, { ...position, kind: 'work', size: BLOCK_SIZE }),
    );
    drawWorkBlocks(frame, 1, HIGH_BLOCK_X, 2);
    drawOwl(frame, {
      x: 684,
      y: FLOOR_Y,
      size: 270,
      hasWand: false,
      lookAt: timeSec < DISTANCE_SEC || timeSec > stackSec ? movingBlock : { x: HIGH_X, y: 400 },
      gesture: blendGestures(timeSec, [
        [DISTANCE_SEC, 'present'],
        [stackSec, 'rest'],
        [summarySec, 'cheer'],
      ]),
    });
    drawLabel(frame, { text: '힘이 2배', tone: 'force', x: 300, y: 280, fromSec: 0.8 });
    drawLabel(frame, {
      text: '거리가 2배',
      tone: 'distance',
      x: 1000,
      y: 280,
      fromSec: DISTANCE_SEC,
    });
    drawLabel(frame, {
      text: '같은 일',
      tone: 'work',
      x: 684,
      y: 270,
      fromSec: stackSec + STACK_DURATION_SEC,
    });
    drawFormula(frame, {
      terms: [
        { text: '일의 양', tone: 'work' },
        '은',
        { text: '힘', tone: 'force' },
        '과',
        { text: '거리', tone: 'distance' },
        '로!',
      ],
      fromSec: summarySec,
    });
  },
};
