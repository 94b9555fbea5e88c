import {
  animateFields,
  animateValue,
  blendGestures,
  type Chapter,
  COLORS,
  DIRECTIONS,
  drawArrow,
  drawArtPart,
  drawBlock,
  drawBlocks,
  drawBlockTray,
  drawDegul,
  drawDisc,
  drawGlow,
  drawGroup,
  drawHeadline,
  drawJjirit,
  drawLabel,
  drawOwl,
  drawPrediction,
  drawText,
  ENERGY_COLORS,
  type Frame,
  getDegulRadius,
  getPopScale,
  getProgress,
  getPulse,
  getSlotPosition,
  mixValues,
  selectStep,
} from '../../../scripts/video';
import { drawVillage, GROUND_Y, MACHINES_ART } from './village';

const DEGUL_SIZE = 270;
const RADIUS = getDegulRadius(DEGUL_SIZE);
const STOP_X = 840;
/** One full turn, so that Degul starts and stops upright. */
const ROLL_LENGTH = 2 * Math.PI * RADIUS;
const START_X = STOP_X - ROLL_LENGTH;
const RUN_UP = { fromX: -110, toX: START_X, isRunning: true };
const COAST_SEC = 1.4;
const STOP_SEC = 7.2;
const TRAY = { x: 640, y: 196, slotCount: 10, size: 62 };
const OWL = { x: 1140, y: GROUND_Y, size: 250, facing: -0.5, hasWand: false };
const WARMTH_COLOR = '#FF9A5C';
const COUNT_SEC = 8.2;
const COUNT_INTERVAL_SEC = 0.16;
/** Where and when the search finds each block: in the ground, in the ball and in the air. */
const FINDS = [
  ...[250, 360, 470, 580, 690].map((x, index) => ({
    x,
    y: GROUND_Y - 6,
    atSec: 0.6 + 0.33 * index,
  })),
  { x: STOP_X - 112, y: 452, atSec: 2.5 },
  { x: STOP_X + 112, y: 452, atSec: 2.7 },
  { x: 690, y: 340, atSec: 3.4 },
  { x: 570, y: 390, atSec: 3.8 },
  { x: 450, y: 330, atSec: 4.2 },
];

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
  stillSec: 4.4,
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
    const resistance = { angle: DIRECTIONS.left, toSec: STOP_SEC };
    drawArrow(frame, { ...resistance, x: x - 20, y: GROUND_Y, length: 150, fromSec: frictionSec });
    drawArrow(frame, {
      ...resistance,
      x: x + RADIUS + 86,
      y: 480,
      length: 80,
      thickness: 26,
      fromSec: frictionSec + 0.8,
    });
    drawLabel(frame, {
      text: '마찰',
      tone: 'force',
      x: x - 250,
      y: 620,
      fromSec: frictionSec,
      toSec: STOP_SEC,
    });
    drawLabel(frame, {
      text: '공기의 저항',
      tone: 'force',
      x: x + 110,
      y: 336,
      fromSec: frictionSec + 0.8,
      toSec: STOP_SEC,
    });
    drawBlocks(frame, {
      ...TRAY,
      y: animateValue(timeSec, [
        [questionSec - 0.5, TRAY.y],
        [questionSec, 300],
      ]),
      x: animateValue(timeSec, [
        [questionSec - 0.5, TRAY.x],
        [questionSec, 390],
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

function drawSearcher(frame: Frame): void {
  const { timeSec } = frame;
  const path = animateFields(timeSec, [
    [0.3, { x: 110, jump: 0, lensAngle: 0.9 }],
    [2.2, { x: 580, jump: 0, lensAngle: 0.9 }, 'linear'],
    [2.7, { x: 590, jump: 0, lensAngle: 0 }],
    [3.3, { x: 480, jump: 70, lensAngle: -0.6 }],
    [4.3, { x: 240, jump: 70, lensAngle: -0.6 }],
    [5.2, { x: 120, jump: 0, lensAngle: -0.9 }],
  ]);
  drawJjirit(frame, {
    x: path.x,
    y: GROUND_Y - 30,
    jump: path.jump,
    facing: 0.7,
    rightHand: { x: path.x + 116, y: GROUND_Y - 130 - path.jump },
    drawHeld: ({ rightHand }) =>
      drawArtPart(frame.context, MACHINES_ART, 'magnifier', {
        ...rightHand,
        rotation: path.lensAngle,
      }),
  });
}

export const FINDING_THE_BLOCKS: Chapter = {
  title: '블록을 찾아라',
  lines: [
    { speaker: 'jjirit', text: '찾았다! 바닥과 공과 공기가 조금 따뜻해요.' },
    { speaker: 'jjirit', text: '열에너지로 바뀌어 흩어진 거예요.' },
    { speaker: 'degul', text: '모두 세면 10개, 처음과 같아요!' },
  ],
  durationSec: 12.8,
  sounds: [
    ...FINDS.map(({ atSec }) => ({ name: 'pop' as const, atSec })),
    { name: 'rise', atSec: COUNT_SEC },
    { name: 'correct', atSec: 10.4 },
  ],
  stillSec: 7,
  draw(frame) {
    const { timeSec } = frame;
    const spreadSec = frame.getLineStart(1);
    drawVillage(frame);
    FINDS.forEach(({ atSec, ...find }) =>
      drawGlow(frame, {
        ...find,
        radius: 84,
        color: WARMTH_COLOR,
        opacity: 0.8 * getProgress(timeSec, atSec, 0.4),
      }),
    );
    drawDegul(frame, {
      x: STOP_X,
      y: GROUND_Y,
      size: DEGUL_SIZE,
      facing: -0.4,
      gesture: blendGestures(timeSec, [[10.3, 'cheer']]),
      expression: selectStep(timeSec, [
        [0, 'think'],
        [2.4, 'surprised'],
        [spreadSec + 1, 'happy'],
      ]),
    });
    drawOwl(frame, { ...OWL, gesture: blendGestures(timeSec, [[10.4, 'cheer']]) });
    drawSearcher(frame);
    drawBlockTray(frame, TRAY);
    // The blocks stay where they were found; the tray only tallies them.
    FINDS.forEach(({ atSec, ...find }, index) => {
      const tallySec = COUNT_SEC + COUNT_INTERVAL_SEC * index;
      const size = TRAY.size * (1 + 0.35 * getPulse(timeSec, tallySec, 0.3));
      drawBlock(frame, { ...find, kind: 'thermal', size, fromSec: atSec });
      drawGroup(
        frame,
        { ...getSlotPosition(TRAY, index), scale: getPopScale(frame, { fromSec: tallySec }) },
        () => {
          drawDisc(frame, { x: 0, y: 0, radius: 32, color: ENERGY_COLORS.thermal });
          drawText(frame, { text: `${index + 1}`, color: COLORS.textInverse });
        },
      );
    });
    drawLabel(frame, { text: '바닥', x: 470, y: 520, fromSec: spreadSec, toSec: COUNT_SEC });
    drawLabel(frame, {
      text: '공',
      x: STOP_X + 160,
      y: 350,
      fromSec: spreadSec + 0.2,
      toSec: COUNT_SEC,
    });
    drawLabel(frame, { text: '공기', x: 570, y: 302, fromSec: spreadSec + 0.4, toSec: COUNT_SEC });
    drawHeadline(frame, '아주 조금 따뜻해요', { toSec: spreadSec });
    drawHeadline(frame, '열에너지로 흩어졌어요', {
      tone: 'thermal',
      fromSec: spreadSec,
      toSec: COUNT_SEC + 1.4,
    });
    drawHeadline(frame, '전체 양은 그대로!', { tone: 'highlight', fromSec: COUNT_SEC + 1.4 });
  },
};
