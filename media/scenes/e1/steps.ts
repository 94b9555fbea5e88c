import {
  applyCamera,
  type Chapter,
  drawGroundShadow,
  drawGuideLine,
  drawLabel,
  drawRuler,
  drawSparkles,
  drawStepBanner,
  drawTag,
  drawTimer,
  type Frame,
  getProgress,
  offsetPoint,
  type Point,
} from '../../../scripts/video';
import { drawPlacement, getPlacedPosition } from '../shared/placement';
import {
  BOOKS,
  BOX,
  drawBox,
  drawBoxHold,
  drawBoxPush,
  drawHallway,
  drawPart,
  drawWall,
  drawWallPush,
  FLOOR_Y,
  HELD_BOX,
  PUSH_DURATION_SEC,
  START_BOX,
  TAPE_XS,
  WALL_SHOT,
  WALL_X,
} from './apparatus';

const EFFORT_SEC = 0.8;
const COUNTED_SECONDS = 10;
const COUNT_DURATION_SEC = 4;
const COUNT_END_SEC = EFFORT_SEC + COUNT_DURATION_SEC;

function drawCount(frame: Frame, position: Point): void {
  const progress = getProgress(frame.timeSec, EFFORT_SEC, COUNT_DURATION_SEC, 'linear');
  drawTimer(frame, { ...position, progress, text: `${Math.floor(COUNTED_SECONDS * progress)}초` });
  drawTag(frame, '빠른 화면', { fromSec: EFFORT_SEC, toSec: COUNT_END_SEC });
}

export const WALL_PUSH: Chapter = {
  title: '벽 밀기',
  lines: [
    { speaker: 'degul', text: '두 손으로 벽을 10초 동안 밀어요.' },
    { speaker: 'degul', text: '끄응! 벽이 꿈쩍도 안 해요.' },
  ],
  sounds: [
    { name: 'strain', atSec: EFFORT_SEC },
    { name: 'strain', atSec: 3 },
    { name: 'bell', atSec: COUNT_END_SEC },
  ],
  draw(frame) {
    applyCamera(frame, WALL_SHOT);
    drawHallway(frame);
    drawWallPush(frame, EFFORT_SEC);
    drawCount(frame, { x: 500, y: 400 });
    drawLabel(frame, { text: '미는 힘', tone: 'force', x: WALL_X + 110, y: 305, fromSec: 1.2 });
    drawLabel(frame, {
      text: '벽은 그대로',
      x: WALL_X + 120,
      y: 500,
      fromSec: frame.getLineStart(1),
    });
    drawStepBanner(frame, 1, '벽을 10초 동안 밀어요');
  },
};

const BOOK_SECS = [1.1, 2.3];
const TAPE_SECS = [4.8, 7.8];
const RULER_SEC = 5.8;
const PLACING = { away: { x: 30, y: -520 }, hand: { size: 110, armAngle: -0.9 } };
const BOOK_PLACEMENTS = BOOKS.map(({ x, y }, index) => ({
  ...PLACING,
  target: { x: 0, y: 0 },
  grip: offsetPoint(START_BOX, { x: x + 20, y: y - 116 }),
  atSec: BOOK_SECS[index]!,
}));

export const SETTING_UP: Chapter = {
  title: '상자 준비하기',
  lines: [
    { speaker: 'degul', text: '상자에 책 두 권을 넣어요.' },
    { speaker: 'degul', text: '테이프를 상자 앞에 하나, 50 cm 더 가서 하나 붙여요.' },
  ],
  sounds: [...BOOK_SECS, ...TAPE_SECS].map(atSec => ({ name: 'place', atSec })),
  draw(frame) {
    const { timeSec } = frame;
    const tapeSec = frame.getLineStart(1);
    applyCamera(frame, { x: 680, y: 430, zoom: 1.45 });
    drawHallway(frame);
    drawRuler(frame, {
      x: TAPE_XS[0],
      y: FLOOR_Y + 30,
      length: TAPE_XS[1] - TAPE_XS[0],
      marks: ['0', '50 cm'],
      fromSec: RULER_SEC,
    });
    drawGroundShadow(frame, { ...START_BOX, width: 2.2 * BOX.halfWidth });
    drawBox(
      frame,
      START_BOX,
      BOOK_PLACEMENTS.map(placement => getPlacedPosition(timeSec, placement)),
    );
    BOOK_PLACEMENTS.forEach(placement => drawPlacement(frame, placement));
    TAPE_XS.forEach((x, index) => {
      const placement = {
        ...PLACING,
        target: { x, y: FLOOR_Y + 4 },
        grip: { x: 6, y: -24 },
        atSec: TAPE_SECS[index]!,
      };
      drawPlacement(frame, placement, position => drawPart(frame, 'tape', position));
    });
    drawStepBanner(frame, 2, '상자에 책 2권을 넣어요', { toSec: tapeSec });
    drawStepBanner(frame, 3, '테이프로 50 cm를 표시해요', { fromSec: tapeSec });
  },
};

const ARRIVAL_SEC = EFFORT_SEC + PUSH_DURATION_SEC;

export const BOX_PUSH: Chapter = {
  title: '상자 밀기',
  lines: [{ speaker: 'degul', text: '두 번째 테이프까지 상자를 밀어요.' }],
  durationSec: 5.5,
  sounds: [
    { name: 'slide', atSec: EFFORT_SEC },
    { name: 'slide', atSec: 2.2 },
    { name: 'sparkle', atSec: ARRIVAL_SEC },
  ],
  stillSec: 2.9,
  draw(frame) {
    applyCamera(
      frame,
      frame.isStill ? { x: 680, y: 410, zoom: 1.2 } : { x: 560, y: 400, zoom: 1.15 },
    );
    drawHallway(frame);
    drawWall(frame);
    drawBoxPush(frame, EFFORT_SEC);
    drawSparkles(frame, { x: TAPE_XS[1], y: FLOOR_Y - 60, atSec: ARRIVAL_SEC, radius: 110 });
    drawLabel(frame, {
      text: '50 cm 움직였어요',
      tone: 'distance',
      x: 850,
      y: 290,
      fromSec: ARRIVAL_SEC,
    });
    drawStepBanner(frame, 4, '상자를 밀어요');
  },
};

export const BOX_HOLD: Chapter = {
  title: '들고 있기',
  lines: [{ speaker: 'degul', text: '이번엔 10초 동안 가만히 들고 있어요.' }],
  durationSec: 6,
  sounds: [
    { name: 'strain', atSec: 2.6 },
    { name: 'bell', atSec: COUNT_END_SEC },
  ],
  draw(frame) {
    applyCamera(frame, { x: 600, y: 380, zoom: 1.25 });
    drawHallway(frame);
    drawGuideLine(frame, { from: HELD_BOX, to: { x: 1060, y: HELD_BOX.y }, fromSec: 1.5 });
    drawBoxHold(frame, EFFORT_SEC);
    drawCount(frame, { x: 200, y: 430 });
    drawLabel(frame, { text: '받치는 힘', tone: 'force', x: 930, y: 270, fromSec: 1.2 });
    drawLabel(frame, { text: '높이는 그대로', x: 950, y: HELD_BOX.y + 50, fromSec: 3 });
    drawStepBanner(frame, 5, '10초 동안 가만히 들고 있어요');
  },
};
