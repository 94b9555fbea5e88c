import {
  type Chapter,
  DIRECTIONS,
  drawConfetti,
  drawDistanceLine,
  drawFormula,
  drawGroup,
  drawHeadline,
  drawLabel,
  drawPanel,
  getProgress,
  getPulse,
  mixValues,
} from '../../../scripts/video';
import { simulateBalance } from '../shared/balance';
import { drawUnitArrow, FORCE_UNIT_LENGTH } from '../shared/unitArrow';
import {
  CENTIMETRE,
  drawCoins,
  drawDistance,
  drawPart,
  drawReach,
  drawSeesaw,
  drawTable,
  getBalancedStack,
  getRulerPoint,
  MAX_ANGLE,
  PIVOT,
  simulateRuler,
  SINGLE_COIN,
} from './apparatus';
import { drawWatchingOwl } from './steps';

const ROW = { firstY: 262, pitch: 222, scale: 0.92 };
const START_CM = 12;

/** Each row replays one trial: the stack slides in until the ruler is level. */
const REPLAYS = [2, 3].map((count, index) => {
  const slideSec = 0.5 + 0.7 * index;
  const balanced = getBalancedStack(count);
  const listStacks = (timeSec: number) => [
    SINGLE_COIN,
    {
      count,
      centimetres: mixValues(START_CM, balanced.centimetres, getProgress(timeSec, slideSec, 1.3)),
    },
  ];
  return {
    balanced,
    listStacks,
    levelSec: slideSec + 1.5,
    getAngle: simulateRuler(listStacks, MAX_ANGLE),
  };
});

export const RESULT: Chapter = {
  title: '결과',
  durationSec: 5.5,
  lines: [{ speaker: 'owl', text: '동전이 많을수록 받침점에 가까이 놓았어요.' }],
  sounds: REPLAYS.map(({ levelSec }) => ({ name: 'pop', atSec: levelSec })),
  draw(frame) {
    const { timeSec } = frame;
    drawTable(frame);
    drawPanel(frame, { x: PIVOT.x, y: 386, width: 1180, height: 476, radius: 44 });
    REPLAYS.forEach(({ balanced, listStacks, levelSec, getAngle }, index) => {
      const y = ROW.firstY + index * ROW.pitch;
      const angle = getAngle(timeSec);
      drawGroup(frame, { x: PIVOT.x, y, scale: ROW.scale }, () => {
        drawPart(frame, 'pencil-end', { y: -40 });
        drawGroup(frame, { rotation: angle }, () => {
          drawPart(frame, 'ruler');
          for (const { count, centimetres } of listStacks(timeSec)) {
            drawCoins(frame, count, { x: centimetres * CENTIMETRE, scale: 1.15 });
          }
        });
      });
      for (const { count, centimetres } of [SINGLE_COIN, balanced]) {
        const side = Math.sign(centimetres);
        const to = { x: PIVOT.x + centimetres * CENTIMETRE * ROW.scale, y: y + 92 };
        const from = { x: PIVOT.x + side * 48, y: to.y };
        drawDistanceLine(frame, { from, to, fromSec: levelSec });
        drawLabel(frame, {
          text: `${count}개, ${Math.abs(centimetres)} cm`,
          tone: side > 0 ? 'distance' : 'plain',
          x: side > 0 ? to.x + 170 : to.x + 204,
          y: to.y + 6,
          fromSec: levelSec,
        });
      }
    });
    drawHeadline(frame, '결과: 받침점에 더 가까이!', { tone: 'success' });
  },
};

const BALANCED_PAIR = getBalancedStack(2);
const TAP_SEC = 1;
const WEIGHT_ARROW_GAP = 68;

/** A fingertip presses one end briefly, and the balanced ruler swings back to level. */
const getTappedAngle = simulateBalance({
  getTorque: timeSec => 3 * getPulse(timeSec, TAP_SEC, 0.4),
  maxAngle: MAX_ANGLE,
});

export const PRINCIPLE: Chapter = {
  title: '원리',
  durationSec: 9.5,
  lines: [
    { speaker: 'owl', text: '무거운 쪽이 받침점에 가까워야 수평이 돼요.' },
    { speaker: 'owl', text: '무게가 두 배면 거리는 절반이에요.' },
  ],
  sounds: [
    { name: 'tap', atSec: TAP_SEC },
    { name: 'pop', atSec: 2.4 },
    { name: 'sparkle', lineIndex: 1, atSec: 0.2 },
    { name: 'celebrate', atSec: 7.6 },
  ],
  draw(frame) {
    const { timeSec } = frame;
    const ratioSec = frame.getLineStart(1);
    const angle = getTappedAngle(timeSec);
    const stacks = [SINGLE_COIN, BALANCED_PAIR];
    drawTable(frame);
    drawWatchingOwl(frame, 7.6);
    drawSeesaw(frame, angle, stacks);
    for (const { count, centimetres } of stacks) {
      const { x, y } = getRulerPoint(centimetres, angle);
      const tailY = y - WEIGHT_ARROW_GAP - count * FORCE_UNIT_LENGTH;
      drawUnitArrow(frame, { x, y: tailY, angle: DIRECTIONS.down, unitCount: count, fromSec: 2.4 });
      drawDistance(frame, centimetres, { fromSec: 3.2 });
    }
    const fingertip = getRulerPoint(14, getTappedAngle(Math.min(timeSec, TAP_SEC + 0.3)));
    drawReach(frame, {
      target: fingertip,
      side: 1,
      shape: 'point',
      arriveSec: TAP_SEC,
      leaveSec: TAP_SEC + 0.2,
    });
    drawLabel(frame, {
      text: '받침점',
      tone: 'highlight',
      x: 700,
      y: 290,
      target: { x: PIVOT.x, y: PIVOT.y - 44 },
      fromSec: 0.6,
      toSec: ratioSec,
    });
    drawLabel(frame, { text: '무게 2배', tone: 'force', x: 1030, y: 350, fromSec: ratioSec });
    drawHeadline(frame, '무거운 쪽은 받침점 가까이', { toSec: ratioSec });
    drawFormula(frame, {
      terms: [{ text: '무게 2배', tone: 'force' }, '→', { text: '거리 절반', tone: 'distance' }],
      fromSec: ratioSec,
    });
    drawConfetti(frame, 7.6);
  },
};
