import {
  blendGestures,
  type Chapter,
  drawLabel,
  drawOwl,
  drawSparkles,
  drawStepBanner,
  type Frame,
  getProgress,
  mixValues,
  offsetPoint,
  type Point,
} from '../../../scripts/video';
import {
  CENTER_MARK_CM,
  COIN,
  type CoinStack,
  drawCoins,
  drawDistance,
  drawPart,
  drawReach,
  drawRulerShadow,
  drawSeesaw,
  drawTable,
  getBalancedStack,
  getRulerPoint,
  MAX_ANGLE,
  PENCIL,
  PIVOT,
  simulateRuler,
  SINGLE_COIN,
  SINGLE_COIN_CM,
  TAPE_OFFSETS,
} from './apparatus';

const PENCIL_SEC = 1;
const TAPE_TIMES = [2.3, 3.6];
const RULER_SEC = 5.6;
const RULER_RELEASE_SEC = 6;

const getEmptyAngle = simulateRuler(() => [], 0.5 * MAX_ANGLE);

/** The owl watches from the back of the table. */
export function drawWatchingOwl(frame: Frame, cheerSec: number): void {
  drawOwl(frame, {
    x: 450,
    y: 396,
    size: 220,
    facing: 0.4,
    lookAt: getRulerPoint(6),
    gesture: blendGestures(frame.timeSec, [[cheerSec, 'cheer']]),
  });
}

export const SETTING_UP: Chapter = {
  title: '시소 만들기',
  durationSec: 9,
  lines: [
    { speaker: 'degul', text: '연필을 눕히고 양 끝을 테이프로 붙여요.' },
    { speaker: 'degul', text: '자의 가운데를 올려 수평을 잡아요.' },
  ],
  sounds: [PENCIL_SEC, ...TAPE_TIMES, RULER_SEC].map(atSec => ({ name: 'place', atSec })),
  draw(frame) {
    const { timeSec } = frame;
    const rulerStepSec = frame.getLineStart(1);
    const angle = getEmptyAngle(timeSec - RULER_RELEASE_SEC);
    const placements = [
      { groupId: 'pencil', point: PENCIL, grip: { x: 20, y: -20 }, arriveSec: PENCIL_SEC },
      ...TAPE_OFFSETS.map((offset, index) => ({
        groupId: 'tape',
        point: { x: PENCIL.x, y: PENCIL.y + offset },
        grip: { x: 64, y: 38 },
        arriveSec: TAPE_TIMES[index]!,
      })),
      { groupId: 'ruler', point: PIVOT, grip: { x: 330, y: -20 }, arriveSec: RULER_SEC },
    ];
    drawTable(frame);
    drawWatchingOwl(frame, 7.6);
    drawRulerShadow(frame, angle, getProgress(timeSec, RULER_SEC - 0.6, 0.6));
    for (const { groupId, point, grip, arriveSec } of placements) {
      const rotation = groupId === 'ruler' ? angle : 0;
      const drawPlaced = (offset: Point) =>
        drawPart(frame, groupId, { ...offsetPoint(point, offset), rotation });
      if (timeSec >= arriveSec) {
        drawPlaced({ x: 0, y: 0 });
      }
      const target = offsetPoint(point, grip);
      const reach = { target, side: 1, arriveSec, leaveSec: arriveSec + 0.3 };
      drawReach(frame, reach, drawPlaced);
    }
    drawLabel(frame, {
      text: '가운데 15 cm 눈금',
      x: 900,
      y: 330,
      target: { x: PIVOT.x, y: PIVOT.y - 30 },
      fromSec: 6.7,
    });
    drawStepBanner(frame, 1, '연필을 테이프로 붙여요', { toSec: rulerStepSec });
    drawStepBanner(frame, 2, '자의 수평을 잡아요', { fromSec: rulerStepSec });
  },
};

interface Trial {
  /** A hand adds `addedCount` coins at `fromCm`, which makes a stack of `count`. */
  addedCount: number;
  count: number;
  fromCm: number;
  placeSec: number;
  slideSec: number;
  slideDurationSec: number;
}

function getTrialStack(trial: Trial, timeSec: number): CoinStack {
  const { count, addedCount, fromCm, placeSec, slideSec, slideDurationSec } = trial;
  const slide = getProgress(timeSec, slideSec, slideDurationSec);
  return {
    count: timeSec < placeSec ? count - addedCount : count,
    centimetres: mixValues(fromCm, getBalancedStack(count).centimetres, slide),
  };
}

/** Draws a hand that sets `count` coins down on `base`. */
function drawPlacing(frame: Frame, count: number, base: Point, arriveSec: number): void {
  const side = Math.sign(base.x - PIVOT.x);
  const target = { x: base.x + side * (COIN.radius - 8), y: base.y - COIN.thickness };
  drawReach(frame, { target, side, arriveSec, leaveSec: arriveSec }, offset =>
    drawCoins(frame, count, offsetPoint(base, offset)),
  );
}

/** Draws the hands that add coins to the right stack and then slide it towards the pencil. */
function drawTrialHands(frame: Frame, trial: Trial, getAngle: (timeSec: number) => number): void {
  const { count, addedCount, fromCm, placeSec, slideSec, slideDurationSec } = trial;
  const landing = getRulerPoint(fromCm, getAngle(placeSec));
  const stack = getRulerPoint(
    getTrialStack(trial, frame.timeSec).centimetres,
    getAngle(frame.timeSec),
  );
  const base = { x: landing.x, y: landing.y - (count - addedCount) * COIN.thickness };
  drawPlacing(frame, addedCount, base, placeSec);
  drawReach(frame, {
    target: { x: stack.x + COIN.radius, y: stack.y - 8 },
    side: 1,
    shape: 'point',
    arriveSec: slideSec,
    leaveSec: slideSec + slideDurationSec,
  });
}

/** Names the ruler's mark too, because it differs from the narrated distance to the pencil. */
function drawCountLabel(frame: Frame, { count, centimetres }: CoinStack, fromSec?: number): void {
  const { x } = getRulerPoint(centimetres);
  const text = `${count}개\n눈금 ${CENTER_MARK_CM + centimetres}`;
  drawLabel(frame, { text, tone: 'highlight', x, y: 300, fromSec });
}

const SINGLE_COIN_SEC = 2.2;
const PAIR: Trial = {
  count: 2,
  addedCount: 2,
  fromCm: 12,
  placeSec: 5.8,
  slideSec: 7.3,
  slideDurationSec: 2.6,
};
const PAIR_LEVEL_SEC = 10.3;

function listPairStacks(timeSec: number): CoinStack[] {
  return [
    { ...SINGLE_COIN, count: timeSec < SINGLE_COIN_SEC ? 0 : 1 },
    getTrialStack(PAIR, timeSec),
  ];
}

const getPairAngle = simulateRuler(listPairStacks);

export const TWO_COINS: Chapter = {
  title: '동전 두 개',
  lines: [
    { speaker: 'degul', text: '가운데에서 12 cm에 한 개를 놓아요.' },
    { speaker: 'degul', text: '반대쪽에 두 개를 포개고 조금씩 옮겨요.' },
    { speaker: 'degul', text: '6 cm에서 수평이에요!', atSec: PAIR_LEVEL_SEC },
  ],
  sounds: [
    { name: 'clink', atSec: SINGLE_COIN_SEC },
    { name: 'clink', atSec: PAIR.placeSec },
    { name: 'slide', atSec: PAIR.slideSec + 0.5 },
    { name: 'correct', atSec: PAIR_LEVEL_SEC },
  ],
  stillSec: 8.3,
  draw(frame) {
    const { timeSec } = frame;
    const pairSec = frame.getLineStart(1);
    drawTable(frame);
    drawWatchingOwl(frame, PAIR_LEVEL_SEC);
    drawSeesaw(frame, getPairAngle(timeSec), listPairStacks(timeSec));
    drawDistance(frame, SINGLE_COIN_CM, { fromSec: 0.8 });
    drawDistance(frame, getBalancedStack(2).centimetres, { fromSec: PAIR_LEVEL_SEC });
    drawPlacing(frame, 1, getRulerPoint(SINGLE_COIN_CM), SINGLE_COIN_SEC);
    drawTrialHands(frame, PAIR, getPairAngle);
    drawCountLabel(frame, SINGLE_COIN, SINGLE_COIN_SEC + 0.6);
    drawCountLabel(frame, getBalancedStack(2), PAIR_LEVEL_SEC + 0.3);
    drawSparkles(frame, { ...getRulerPoint(6), atSec: PAIR_LEVEL_SEC + 0.3, radius: 130 });
    drawStepBanner(frame, 3, '동전 1개를 놓아요', { toSec: pairSec });
    drawStepBanner(frame, 4, '동전 2개로 수평 잡기', { fromSec: pairSec });
  },
};

const TRIPLE: Trial = {
  count: 3,
  addedCount: 1,
  fromCm: 6,
  placeSec: 1.1,
  slideSec: 2.6,
  slideDurationSec: 1.6,
};
const TRIPLE_LEVEL_SEC = 4.5;

function listTripleStacks(timeSec: number): CoinStack[] {
  return [SINGLE_COIN, getTrialStack(TRIPLE, timeSec)];
}

const getTripleAngle = simulateRuler(listTripleStacks);

export const THREE_COINS: Chapter = {
  title: '동전 세 개',
  lines: [
    { speaker: 'degul', text: '세 개를 포개고 다시 옮겨요.' },
    { speaker: 'degul', text: '4 cm에서 수평이에요!', atSec: TRIPLE_LEVEL_SEC },
  ],
  sounds: [
    { name: 'clink', atSec: TRIPLE.placeSec },
    { name: 'slide', atSec: TRIPLE.slideSec + 0.2 },
    { name: 'correct', atSec: TRIPLE_LEVEL_SEC },
  ],
  draw(frame) {
    const { timeSec } = frame;
    drawTable(frame);
    drawWatchingOwl(frame, TRIPLE_LEVEL_SEC);
    drawSeesaw(frame, getTripleAngle(timeSec), listTripleStacks(timeSec));
    drawDistance(frame, SINGLE_COIN_CM);
    drawDistance(frame, getBalancedStack(3).centimetres, { fromSec: TRIPLE_LEVEL_SEC });
    drawTrialHands(frame, TRIPLE, getTripleAngle);
    drawCountLabel(frame, SINGLE_COIN);
    drawCountLabel(frame, getBalancedStack(3), TRIPLE_LEVEL_SEC + 0.3);
    drawSparkles(frame, { ...getRulerPoint(4), atSec: TRIPLE_LEVEL_SEC + 0.3, radius: 130 });
    drawStepBanner(frame, 5, '동전 3개로 수평 잡기');
  },
};
