import {
  animateFields,
  type Chapter,
  CLAY_COLORS,
  drawDegul,
  drawFormula,
  drawGlow,
  drawHand,
  drawHeadline,
  drawLabel,
  drawShots,
  drawStepBanner,
  ENERGY_COLORS,
  type Frame,
  getProgress,
  offsetPoint,
  type Point,
} from '../../../scripts/video';
import { drawInset, drawInsetBackdrop } from '../shared/inset';
import {
  BARE,
  drawBag,
  drawBaggedIce,
  drawHeatFlow,
  drawHeatIntoBare,
  drawHeatIntoWrapped,
  drawIce,
  drawPart,
  drawPlates,
  drawWinterRoom,
  MELTED,
  ROOM_FLOOR_Y,
  WRAPPED,
} from './apparatus';
import { drawBundle } from './towel';

const SAMPLES = [
  { bag: BARE, melted: MELTED.bare, scoopSec: 0.9, verdict: '녹은 물이 많아요', tone: 'plain' },
  {
    bag: WRAPPED,
    melted: MELTED.wrapped,
    scoopSec: 2.8,
    verdict: '녹은 물이 적어요',
    tone: 'highlight',
  },
] as const;
const SCOOP_SEC = 0.3;

/** One spoon enters each bag by its opening, fills at the puddle's edge and leaves. */
function drawScoop(frame: Frame, bag: Point, scoopSec: number): void {
  const dipped = offsetPoint(bag, { x: 84, y: -10 });
  const outside = { x: dipped.x, y: -60 };
  const bowl = animateFields(frame.timeSec, [
    [scoopSec - 0.7, outside],
    [scoopSec, dipped, 'out'],
    [scoopSec + SCOOP_SEC, dipped],
    [scoopSec + SCOOP_SEC + 1.1, outside, 'in'],
  ]);
  drawPart(frame, 'spoon', bowl);
  drawPart(frame, 'spoonful', { ...bowl, scale: getProgress(frame.timeSec, scoopSec, SCOOP_SEC) });
  drawHand(frame.context, {
    x: bowl.x,
    y: bowl.y - 170,
    shape: 'pinch',
    size: 120,
    armAngle: -0.7,
  });
}

export const RESULT: Chapter = {
  title: '결과',
  lines: [
    { speaker: 'degul', text: '녹은 물을 찻숟가락으로 재어요.' },
    { speaker: 'degul', text: '이불 덮은 얼음이 더 천천히 녹았어요!' },
  ],
  sounds: [
    ...SAMPLES.map(({ scoopSec }) => ({ name: 'splash', atSec: scoopSec }) as const),
    { name: 'correct', lineIndex: 1, atSec: 0.3 },
  ],
  draw(frame) {
    const verdictSec = frame.getLineStart(1) + 0.3;
    drawPlates(frame);
    for (const { bag, melted, scoopSec, verdict, tone } of SAMPLES) {
      drawBag(frame, bag, () => {
        drawIce(frame, bag, melted);
        drawScoop(frame, bag, scoopSec);
      });
      drawLabel(frame, { text: verdict, tone, x: bag.x, y: 596, fromSec: scoopSec + 0.5 });
    }
    drawLabel(frame, { text: '그냥 둔 얼음', x: BARE.x, y: 210, fromSec: verdictSec });
    drawLabel(frame, {
      text: '이불 덮은 얼음',
      tone: 'highlight',
      x: WRAPPED.x,
      y: 210,
      fromSec: verdictSec,
    });
    drawStepBanner(frame, 5, '녹은 물을 재어 비교해요', { toSec: verdictSec });
    drawHeadline(frame, '이불을 덮으면 천천히 녹아요', { fromSec: verdictSec });
  },
};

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
    terms: ['열의 이동을 늦추는', { text: '단열', tone: 'work' }],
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
