import {
  animateFields,
  animateValue,
  blendGestures,
  type Chapter,
  DIRECTIONS,
  drawArrow,
  drawBlocks,
  drawDegul,
  drawHeadline,
  drawJjirit,
  drawLabel,
  drawOwl,
  drawPrediction,
  type Frame,
  getDegulRadius,
  getProgress,
  mixValues,
  selectStep,
} from '../../../scripts/video';
import { drawVillage, GROUND_Y } from './village';

export const DEGUL_SIZE = 270;
const RADIUS = getDegulRadius(DEGUL_SIZE);
export const STOP_X = 840;
/** One full turn, so that Degul starts and stops upright. */
const ROLL_LENGTH = 2 * Math.PI * RADIUS;
const START_X = STOP_X - ROLL_LENGTH;
const RUN_UP = { fromX: -110, toX: START_X, isRunning: true };
const COAST_SEC = 1.4;
const STOP_SEC = 7.2;
export const TRAY = { x: 640, y: 196, slotCount: 10, size: 62 };
const TRAY_BELOW_CHOICES = { x: 390, y: 300 };
export const OWL = { x: 1140, y: GROUND_Y, size: 250, facing: -0.5, hasWand: false };

/** Draws the forces on the ball at `x`. Drag shrinks with `speedFraction`; friction stays constant. */
function drawResistance(frame: Frame, x: number, speedFraction: number): void {
  const friction = { fromSec: frame.getLineStart(1), toSec: STOP_SEC };
  const drag = { fromSec: friction.fromSec + 0.4, toSec: STOP_SEC - 1.2 };
  const dragLength = 150 * speedFraction;
  const angle = DIRECTIONS.left;
  drawArrow(frame, { ...friction, angle, x: x - 20, y: GROUND_Y, length: 150 });
  drawArrow(frame, {
    ...drag,
    angle,
    x: x + RADIUS + 6 + dragLength,
    y: 480,
    length: dragLength,
    thickness: 26,
  });
  drawLabel(frame, { ...friction, text: '마찰', tone: 'force', x: x - 250, y: 620 });
  drawLabel(frame, { ...drag, text: '공기의 저항', tone: 'force', x: x + 110, y: 336 });
}

export const ROLLING_TO_A_STOP: Chapter = {
  title: '멈춰 버린 데굴이',
  lines: [
    { speaker: 'degul', text: '블록 10개로 데굴데굴!' },
    { speaker: 'jjirit', text: '마찰과 공기의 저항이 움직임을 방해해서 멈춰요.' },
    { speaker: 'owl', text: '에너지가 사라졌을까요?', isPrediction: true },
  ],
  sounds: [
    { name: 'steps', atSec: 0.1 },
    { name: 'roll', atSec: COAST_SEC },
    { name: 'pop', lineIndex: 1, atSec: 0.2 },
    { name: 'fall', atSec: STOP_SEC - 0.4 },
  ],
  stillSec: COAST_SEC,
  draw(frame) {
    const { timeSec } = frame;
    const frictionSec = frame.getLineStart(1);
    const questionSec = frame.getLineStart(2);
    // Under a constant resistance, kinetic energy falls in proportion to the distance rolled.
    const progress = getProgress(timeSec, COAST_SEC, STOP_SEC - COAST_SEC, 'out');
    const runUp = getProgress(timeSec, 0, COAST_SEC, 'linear');
    const x = mixValues(RUN_UP.fromX, START_X, runUp) + ROLL_LENGTH * progress;
    drawVillage(frame);
    drawDegul(frame, {
      x,
      y: GROUND_Y,
      size: DEGUL_SIZE,
      walk: runUp < 1 ? RUN_UP : undefined,
      facing: 1 - getProgress(timeSec, COAST_SEC, 0.4),
      curl: getProgress(timeSec, COAST_SEC - 0.3, 0.3) - getProgress(timeSec, STOP_SEC + 0.3, 0.5),
      rollDistance: ROLL_LENGTH * progress,
      expression: selectStep(timeSec, [
        [0, 'cheer'],
        [3.5, 'surprised'],
        [questionSec, 'worried'],
      ]),
      gesture: blendGestures(timeSec, [
        [questionSec, 'shrug'],
        [questionSec + 3, 'think'],
      ]),
    });
    drawOwl(frame, {
      ...OWL,
      lookAt: { x, y: 500 },
      gesture: blendGestures(timeSec, [[questionSec, 'present']]),
    });
    drawJjirit(frame, {
      x: animateValue(timeSec, [
        [2.2, -140],
        [3.4, 130],
      ]),
      y: GROUND_Y,
      facing: 0.6,
      target: { x, y: 520 },
      gesture: blendGestures(timeSec, [
        [frictionSec, 'point'],
        [questionSec, 'think'],
      ]),
    });
    drawResistance(frame, x, Math.sqrt(1 - progress));
    drawBlocks(frame, {
      ...TRAY,
      ...animateFields(timeSec, [
        [questionSec - 0.5, { x: TRAY.x, y: TRAY.y }],
        [questionSec, TRAY_BELOW_CHOICES],
      ]),
      amounts: [['kinetic', TRAY.slotCount * (1 - progress)]],
    });
    drawHeadline(frame, '운동 에너지', { tone: 'kinetic', toSec: questionSec });
    drawPrediction(frame, {
      question: '에너지가 사라졌을까요?',
      choices: ['사라졌어요', '어딘가에 있어요'],
    });
  },
};
