import {
  type Chapter,
  CLAY_COLORS,
  drawDegul,
  drawFormula,
  drawGlow,
  drawHeadline,
  drawLabel,
  drawShots,
  ENERGY_COLORS,
  type Frame,
  getProgress,
} from '../../../scripts/video';
import { drawInset, drawInsetBackdrop } from '../shared/inset';
import {
  BARE,
  drawBaggedIce,
  drawHeatFlow,
  drawHeatIntoBare,
  drawHeatIntoWrapped,
  drawPart,
  drawPlates,
  drawWinterRoom,
  MELTED,
  ROOM_FLOOR_Y,
  WRAPPED,
} from './apparatus';
import { drawBundle } from './towel';

const REPLAY_DURATION_SEC = 8;

function drawReplay(frame: Frame): void {
  const progress = getProgress(frame.timeSec, 0.3, REPLAY_DURATION_SEC, 'linear');
  drawPlates(frame);
  drawBaggedIce(frame, BARE, MELTED.bare * progress);
  drawBundle(frame, WRAPPED, 1, MELTED.wrapped * progress);
  drawHeatIntoBare(frame, BARE);
  drawHeatIntoWrapped(frame, WRAPPED);
}

function drawHeatShot(frame: Frame): void {
  const insulationSec = frame.getLineStart(1);
  drawReplay(frame);
  drawLabel(frame, { text: '수건 속 보기', tone: 'dark', x: 1090, y: 205 });
  drawFormula(frame, {
    terms: [{ text: '따뜻한 곳', tone: 'thermal' }, '→', { text: '차가운 곳', tone: 'distance' }],
    toSec: insulationSec,
  });
  drawLabel(frame, { text: '열이 빨리 들어와요', x: BARE.x, y: 606, fromSec: 1.2 });
  drawLabel(frame, {
    text: '열이 천천히 들어와요',
    tone: 'highlight',
    x: WRAPPED.x,
    y: 606,
    fromSec: insulationSec,
  });
  drawFormula(frame, {
    terms: ['열의 이동을 늦추는', { text: '단열', tone: 'highlight' }],
    fromSec: insulationSec + 0.2,
  });
}

const INSET = { y: 380, width: 560, height: 430 };
const SLEEPER = { x: 480, y: ROOM_FLOOR_Y };

function drawBlanketShot(frame: Frame): void {
  const fromSec = frame.getLineStart(2);
  const body = { x: SLEEPER.x, y: SLEEPER.y - 100 };
  drawWinterRoom(frame);
  drawInsetBackdrop(frame, CLAY_COLORS.sky);
  drawInset(frame, { ...INSET, x: 330, camera: { x: SLEEPER.x, y: 470, zoom: 0.95 } }, () => {
    drawWinterRoom(frame);
    drawGlow(frame, { ...body, radius: 220, color: ENERGY_COLORS.thermal, opacity: 0.4 });
    drawDegul(frame, { ...SLEEPER, size: 320, expression: 'calm' });
    drawPart(frame, 'blanket', { ...SLEEPER, y: SLEEPER.y + 8 });
    drawHeatFlow(frame, {
      x: body.x,
      y: body.y + 30,
      angles: [0, Math.PI],
      fromRadius: 170,
      toRadius: 285,
      periodSec: 3.6,
    });
  });
  drawInset(frame, { ...INSET, x: 950, camera: { ...WRAPPED, zoom: 0.96 } }, () =>
    drawReplay(frame),
  );
  drawLabel(frame, { text: '몸은 천천히 식어요', x: 330, y: 606, fromSec: fromSec + 0.6 });
  drawLabel(frame, { text: '얼음은 천천히 녹아요', x: 950, y: 606, fromSec: fromSec + 1.8 });
  drawHeadline(frame, '이불은 열을 내지 않아요', { fromSec });
}

export const PRINCIPLE: Chapter = {
  title: '원리',
  lines: [
    { speaker: 'owl', text: '열은 따뜻한 곳에서 차가운 곳으로 가요.' },
    { speaker: 'owl', text: '수건은 열의 이동을 늦춰요. 바로 단열이에요.' },
    { speaker: 'owl', text: '그래서 몸은 천천히 식고, 얼음은 천천히 녹아요.' },
  ],
  sounds: [
    { name: 'star', lineIndex: 1, atSec: 0.3 },
    { name: 'sparkle', lineIndex: 2, atSec: 0.5 },
  ],
  draw(frame) {
    drawShots(frame, [
      [0, drawHeatShot],
      [frame.getLineStart(2), drawBlanketShot],
    ]);
  },
};
