import {
  animateValue,
  blendGestures,
  type Chapter,
  type DegulPose,
  drawFormula,
  drawGroup,
  drawHeadline,
  drawJjirit,
  drawLabel,
  drawOwl,
  drawPrediction,
  ENERGY_NAMES,
  type Frame,
} from '../../../scripts/video';
import {
  CRATE_START_X,
  type CrateRun,
  drawCrateRun,
  drawSpeedArrow,
  listRunSounds,
  solveCrateRun,
} from './crateRun';
import { drawPark, GROUND_Y } from './park';

const CLOSE_UP_SCALE = 1.42;
const LANE_YS = { back: 372, front: 604 };
const HORIZON_RISE = 170;
const ARROW_SEC = 0.6;
const SECOND_ARROW_SEC = 1.1;
const FIRST_RUN: CrateRun = { startSec: 4.2, speed: 1, mass: 1 };
const FAST_RUN: CrateRun = { startSec: 10.5, speed: 2, mass: 1 };
const HEAVY_RUN: CrateRun = { startSec: 3.2, speed: 1, mass: 2 };

export const ROLLING_SLOWLY: Chapter = {
  title: '굴러서 상자 밀기',
  lines: [
    { speaker: 'degul', text: '천천히 굴러서 상자를 밀어 볼게요.' },
    { speaker: 'jjirit', text: '움직이는 공에는 운동 에너지가 있어요.' },
    { speaker: 'owl', text: '느려도 상자를 미는 일을 했지요.' },
  ],
  sounds: [...listRunSounds(FIRST_RUN), { name: 'correct', lineIndex: 2, atSec: 0.6 }],
  stillSec: 2.8,
  draw(frame) {
    const { timeSec } = frame;
    const { contactSec, stopSec, keyframes } = solveCrateRun(FIRST_RUN);
    const ball = { x: CLOSE_UP_SCALE * animateValue(timeSec, keyframes), y: GROUND_Y - 90 };
    const verdictSec = frame.getLineStart(2);
    drawPark(frame, [GROUND_Y]);
    drawJjirit(frame, {
      x: 1000,
      y: 520,
      size: 170,
      jump: 160,
      facing: -0.5,
      target: ball,
      lookAt: ball,
      gesture: blendGestures(timeSec, [
        [FIRST_RUN.startSec, 'point'],
        [stopSec, 'cheer'],
      ]),
    });
    drawOwl(frame, {
      x: 1180,
      y: GROUND_Y - 30,
      size: 200,
      hasWand: false,
      facing: -0.4,
      lookAt: ball,
    });
    drawGroup(frame, { y: GROUND_Y, scale: CLOSE_UP_SCALE }, () =>
      drawCrateRun(frame, FIRST_RUN, {
        gesture: blendGestures(timeSec, [
          [0.2, 'wave'],
          [1.8, 'point'],
          [3.3, 'rest'],
          [stopSec + 0.9, 'boast'],
        ]),
      }),
    );
    drawLabel(frame, {
      text: ENERGY_NAMES.kinetic,
      tone: 'kinetic',
      x: ball.x,
      y: 244,
      fromSec: FIRST_RUN.startSec + 0.2,
      toSec: contactSec + 0.8,
    });
    drawHeadline(frame, '천천히 굴러가면?', { toSec: verdictSec });
    drawFormula(frame, {
      terms: [
        { text: ENERGY_NAMES.kinetic, tone: 'kinetic' },
        '→',
        { text: '상자를 미는 일', tone: 'work' },
      ],
      fromSec: verdictSec,
    });
  },
};

/** Draws `run` in front of a repeat of the first run that starts with it. */
function drawComparison(frame: Frame, run: CrateRun, pose: Partial<DegulPose>): void {
  const { timeSec } = frame;
  const repeat = { ...FIRST_RUN, startSec: run.startSec };
  const { energy, stopSec, keyframes } = solveCrateRun(run);
  const lookAt = { x: animateValue(timeSec, keyframes), y: LANE_YS.front - 60 };
  const watching = { facing: -0.5, lookAt, gesture: blendGestures(timeSec, [[stopSec, 'cheer']]) };
  drawPark(frame, Object.values(LANE_YS), HORIZON_RISE);
  if (run.mass === 1) {
    drawJjirit(frame, { ...watching, x: 1120, y: LANE_YS.back + 10, size: 160 });
  }
  drawOwl(frame, { ...watching, x: 1190, y: LANE_YS.front, size: 190, hasWand: false });
  drawGroup(frame, { y: LANE_YS.back }, () => {
    drawSpeedArrow(frame, repeat, ARROW_SEC);
    drawCrateRun(frame, repeat, run.mass > 1 ? pose : { isTalking: false, expression: 'calm' });
  });
  drawGroup(frame, { y: LANE_YS.front }, () => {
    drawSpeedArrow(frame, run, SECOND_ARROW_SEC);
    drawCrateRun(frame, run, pose);
  });
  const result = { tone: 'distance', x: CRATE_START_X - 226, fromSec: stopSec - 0.6 } as const;
  drawLabel(frame, { ...result, text: '처음 거리', y: LANE_YS.back + 6 });
  drawLabel(frame, { ...result, text: `거리 ${energy}배`, y: LANE_YS.front + 6 });
}

export const DOUBLING_THE_SPEED: Chapter = {
  title: '두 배 빠르게 구르면',
  lines: [
    { speaker: 'owl', text: '빠르기를 속력이라고 해요.' },
    { speaker: 'owl', text: '속력이 두 배면 상자는 얼마나 밀릴까요?', isPrediction: true },
    { speaker: 'degul', text: '네 배쯤 밀렸어요!', atSec: 13.9 },
    { speaker: 'jjirit', text: '운동 에너지가 네 배가 됐거든요.' },
  ],
  sounds: [
    ...listRunSounds(FAST_RUN),
    { name: 'pop', atSec: ARROW_SEC },
    { name: 'pop', atSec: SECOND_ARROW_SEC },
    { name: 'correct', lineIndex: 3, atSec: 0 },
  ],
  stillSec: 2.6,
  draw(frame) {
    const waiting = { x: 830, toSec: FAST_RUN.startSec };
    drawComparison(frame, FAST_RUN, {
      gesture: blendGestures(frame.timeSec, [
        [3.4, 'think'],
        [9, 'rest'],
        [15.9, 'cheer'],
      ]),
    });
    drawLabel(frame, { ...waiting, text: '처음 속력', y: LANE_YS.back - 60, fromSec: ARROW_SEC });
    drawLabel(frame, {
      ...waiting,
      text: '속력 2배',
      tone: 'kinetic',
      y: LANE_YS.front - 60,
      fromSec: SECOND_ARROW_SEC,
    });
    drawHeadline(frame, '빠르기 = 속력', { toSec: frame.getLineStart(1) });
    drawPrediction(frame, {
      question: '속력이 두 배면 상자는 얼마나 밀릴까요?',
      choices: ['두 배쯤', '네 배쯤'],
    });
    drawFormula(frame, {
      terms: ['속력 2배', '→', { text: '운동 에너지 4배', tone: 'kinetic' }],
      y: 84,
      fromSec: frame.getLineStart(3),
    });
  },
};

export const ROLLING_A_HEAVY_BALL: Chapter = {
  title: '무거운 공이 구르면',
  lines: [
    { speaker: 'owl', text: '무거운 볼링공을 같은 속력으로 굴려요.' },
    { speaker: 'degul', text: '나보다 멀리 밀어요!', atSec: 6.8 },
    { speaker: 'jjirit', text: '속력이 같으면 무거울수록 운동 에너지가 커져요.' },
  ],
  sounds: [
    ...listRunSounds(HEAVY_RUN),
    { name: 'pop', atSec: ARROW_SEC },
    { name: 'correct', lineIndex: 2, atSec: 0.4 },
  ],
  stillSec: 2.3,
  draw(frame) {
    const verdictSec = frame.getLineStart(2);
    drawComparison(frame, HEAVY_RUN, {
      gesture: blendGestures(frame.timeSec, [
        [8.4, 'startle'],
        [10.6, 'rest'],
      ]),
    });
    drawLabel(frame, {
      text: '2배 무거운 공',
      tone: 'dark',
      x: 310,
      y: 428,
      fromSec: 0.5,
      toSec: HEAVY_RUN.startSec,
    });
    drawHeadline(frame, '속력은 똑같아요', { fromSec: ARROW_SEC, toSec: verdictSec });
    drawFormula(frame, {
      terms: ['2배 무거우면', '→', { text: '운동 에너지 2배', tone: 'kinetic' }],
      y: 84,
      fromSec: verdictSec,
    });
  },
};
