import {
  applyCamera,
  blendGestures,
  type Chapter,
  drawGroundShadow,
  drawGroup,
  drawHand,
  drawLabel,
  drawOwl,
  drawSetting,
  drawShots,
  drawStepBanner,
  type Frame,
  getProgress,
  getPulse,
  mixPoints,
  offsetPoint,
} from '../../../scripts/video';
import {
  BOOK,
  drawBands,
  drawBooks,
  drawLoop,
  drawPart,
  drawRouteLine,
  drawTruck,
  FLOOR_Y,
  getBookPosition,
  RELAXED_BAND_LENGTH,
  STACK_TOP,
  STRAIGHT,
  TRUCK,
} from './apparatus';

const BOOK_TIMES = Array.from({ length: BOOK.count }, (_, index) => 0.5 + 0.5 * index);
const STACKED_SEC = 3;
const BANDS_SHOT_SEC = 4;
const LINK_SEC = 5.2;
const HITCH_SEC = 6.5;
const TAPE_SEC = 7.3;
const BOOKS_SHOT = { x: 860, y: 420, zoom: 1.5 };

function drawWatcher(frame: Frame): void {
  drawOwl(frame, {
    x: 560,
    y: FLOOR_Y - 70,
    size: 210,
    facing: 0.5,
    hasWand: false,
    lookAt: STACK_TOP,
    gesture: blendGestures(frame.timeSec, [[STACKED_SEC, 'cheer']]),
  });
}

function drawStackingShot(frame: Frame): void {
  const { timeSec } = frame;
  const placedCount = BOOK_TIMES.filter(placeSec => timeSec >= placeSec).length;
  applyCamera(frame, BOOKS_SHOT);
  drawSetting(frame, 'playroom');
  drawBooks(frame, placedCount);
  BOOK_TIMES.forEach((placeSec, index) => {
    const approach = getProgress(timeSec, placeSec - 0.45, 0.45, 'out');
    const away = 1 - approach + getProgress(timeSec, placeSec, 0.3, 'in');
    const book = offsetPoint(getBookPosition(index), { x: 420 * away, y: -90 * away });
    if (index === placedCount) {
      drawPart(frame, `book-${index + 1}`, book);
    }
    if (away < 1) {
      drawHand(frame.context, {
        x: book.x + BOOK.width,
        y: book.y - 20,
        shape: 'grip',
        size: 92,
        armAngle: -0.2,
      });
    }
  });
  drawWatcher(frame);
  drawRouteLine(frame, STRAIGHT, getProgress(timeSec, 0.3, 2.3, 'linear'), -36);
  drawLabel(frame, { text: '15 cm', tone: 'distance', x: 740, y: 510, fromSec: 1.8 });
  drawStepBanner(frame, 1, '책을 쌓아요');
}

function drawBandsShot(frame: Frame): void {
  const { context, timeSec } = frame;
  const hitch = { x: TRUCK.halfLength, y: -TRUCK.hitchHeight };
  const loopLength = RELAXED_BAND_LENGTH / 2;
  const gap = 34 * (1 - getProgress(timeSec, LINK_SEC - 0.8, 0.8));
  const start = mixPoints({ x: 130, y: -110 }, hitch, getProgress(timeSec, HITCH_SEC - 0.9, 0.9));
  const end = { x: start.x + RELAXED_BAND_LENGTH + gap, y: start.y };
  const fetchTape = getPulse(timeSec, HITCH_SEC, TAPE_SEC - HITCH_SEC);
  const away = fetchTape + getProgress(timeSec, TAPE_SEC + 0.3, 0.6, 'in');
  const leftHand = { x: start.x - gap - 200 * away, y: start.y - 170 * away };
  drawGroup(frame, {}, () => {
    applyCamera(frame, { x: 640, y: 520, zoom: 1.8 });
    drawSetting(frame, 'playroom');
  });
  drawGroup(frame, { x: 390, y: 590, scale: 2.6 }, () => {
    drawGroundShadow(frame, { x: 0, y: 0, width: 170 });
    drawTruck(frame, 0);
    if (timeSec < LINK_SEC) {
      drawLoop(frame, { x: start.x - gap + loopLength / 2, y: start.y }, loopLength);
      drawLoop(frame, { x: end.x - loopLength / 2, y: start.y }, loopLength);
    } else {
      drawBands(frame, start, RELAXED_BAND_LENGTH);
    }
    if (timeSec > (HITCH_SEC + TAPE_SEC) / 2) {
      const tape = timeSec < TAPE_SEC ? leftHand : hitch;
      drawPart(frame, 'tape', { x: tape.x - 6, y: tape.y, scale: 0.6 });
    }
    drawHand(context, { ...leftHand, shape: 'pinch', size: 60, armAngle: Math.PI + 0.6 });
    drawHand(context, { ...end, shape: 'pinch', size: 60, armAngle: -0.3 });
  });
  drawStepBanner(frame, 2, '고무줄 2개를 이어 붙여요', { fromSec: BANDS_SHOT_SEC + 0.2 });
}

export const PREPARING: Chapter = {
  title: '책과 자동차 준비',
  durationSec: 8.6,
  lines: [
    { speaker: 'degul', text: '책을 15 cm 높이로 쌓아요.' },
    { speaker: 'degul', text: '고무줄 두 개를 이어 차 앞에 단단히 붙여요.' },
  ],
  sounds: [
    ...[...BOOK_TIMES, TAPE_SEC].map(atSec => ({ name: 'place' as const, atSec })),
    { name: 'pop', atSec: LINK_SEC },
  ],
  draw: frame =>
    drawShots(frame, [
      [0, drawStackingShot],
      [BANDS_SHOT_SEC, drawBandsShot],
    ]),
};
