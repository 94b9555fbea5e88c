import {
  animateHops,
  blendGestures,
  type Chapter,
  CLAY_COLORS,
  drawBlock,
  drawConfetti,
  drawDegul,
  drawDistanceLine,
  drawFormula,
  drawHeadline,
  drawOwl,
  drawPanel,
  drawSetting,
  drawStroke,
  type Frame,
  getProgress,
  getSlotPosition,
  type Sound,
} from '../../../scripts/video';
import { drawApples, GROUND_Y } from './lift';

const BOARD = { x: 640, y: 394, width: 760, height: 420 };
const BASE_Y = 470;
const BOARD_PIXELS_PER_METER = 105;
const BLOCK_SIZE = 52;
const LIFTS = [
  { appleCount: 1, meters: 1, x: 360 },
  { appleCount: 2, meters: 1, x: 540 },
  { appleCount: 1, meters: 2, x: 730 },
  { appleCount: 2, meters: 2, x: 910 },
].map((lift, index) => ({ ...lift, startSec: 0.8 + 1.3 * index }));
const RISE_SEC = 1;
const CHEER_SEC = 9;

/** Replays the four lifts side by side, each above its rectangle of blocks. */
function drawBoard(frame: Frame): void {
  drawPanel(frame, { ...BOARD, radius: 44 });
  drawStroke(frame, {
    points: [
      { x: 296, y: BASE_Y },
      { x: 984, y: BASE_Y },
    ],
    color: CLAY_COLORS.wood,
    width: 8,
  });
  for (const { appleCount, meters, x, startSec } of LIFTS) {
    const y =
      BASE_Y - meters * BOARD_PIXELS_PER_METER * getProgress(frame.timeSec, startSec, RISE_SEC);
    drawDistanceLine(frame, { from: { x, y: BASE_Y }, to: { x, y: Math.min(BASE_Y, y + 6) } });
    drawApples(frame, { x, y: y - 30 }, appleCount);
    const grid = {
      x,
      y: 542,
      slotCount: appleCount * meters,
      columnCount: appleCount,
      size: BLOCK_SIZE,
    };
    for (let index = 0; index < grid.slotCount; index++) {
      const fromSec = startSec + RISE_SEC + 0.1 * index;
      drawBlock(frame, {
        ...getSlotPosition(grid, index),
        kind: 'work',
        size: BLOCK_SIZE,
        fromSec,
      });
    }
  }
}

export const SUMMARY: Chapter = {
  title: '일의 양을 정하는 것',
  durationSec: 12.5,
  lines: [
    { speaker: 'owl', text: '힘이 클수록, 멀리 움직일수록 일을 많이 해요.' },
    { speaker: 'owl', text: '힘의 방향으로 움직인 거리만 세어요.' },
    { speaker: 'degul', text: '이제 일의 양도 셀 수 있어요!' },
  ],
  sounds: [
    ...LIFTS.map(({ startSec }): Sound => ({ name: 'star', atSec: startSec + RISE_SEC })),
    { name: 'celebrate', atSec: CHEER_SEC },
  ],
  stillSec: 7,
  draw(frame) {
    const { timeSec } = frame;
    drawSetting(frame, 'orchard');
    drawBoard(frame);
    drawOwl(frame, {
      x: 130,
      y: GROUND_Y,
      size: 230,
      facing: 0.5,
      target: { x: 330, y: 200 },
      gesture: blendGestures(timeSec, [
        [0.4, 'point'],
        [CHEER_SEC, 'cheer'],
      ]),
    });
    drawDegul(frame, {
      x: 1130,
      y: GROUND_Y,
      size: 210,
      facing: -0.5,
      ...animateHops(timeSec, [CHEER_SEC + 0.3, CHEER_SEC + 1.2]),
      gesture: blendGestures(timeSec, [
        [2, 'think'],
        [6, 'rest'],
        [CHEER_SEC, 'cheer'],
      ]),
    });
    const formulaSec = frame.getLineStart(1);
    drawHeadline(frame, '힘이 클수록, 멀리 움직일수록', { toSec: formulaSec });
    drawFormula(frame, {
      terms: [
        { text: '일', tone: 'work' },
        '=',
        { text: '힘', tone: 'force' },
        '×',
        { text: '힘의 방향으로 간 거리', tone: 'distance' },
      ],
      fromSec: formulaSec,
    });
    drawConfetti(frame, CHEER_SEC);
  },
};
