import {
  animateFields,
  animateHops,
  animateValue,
  applyCamera,
  blendGestures,
  type Chapter,
  COLORS,
  type DegulPose,
  DIRECTIONS,
  drawAdult,
  drawArrow,
  drawDegul,
  drawDistanceLine,
  drawGuideLine,
  drawHeadline,
  drawLabel,
  drawSetting,
  drawSlowMotionTag,
  drawStepBanner,
  drawTag,
  type Frame,
  getProgress,
  mixValues,
  type Point,
  selectStep,
} from '../../../scripts/video';
import { CUP, drawFrogOnCup, FULL_JUMP, getJumpHeight, HALF_JUMP, type Jump } from './frog';

export const FLOOR_Y = 620;
/** At this scale the highest jump stays under the headline in the wide shot. */
export const JUMP_SCALE = 0.68;
const CUP_X = 640;
const DEGUL_SIZE = 300;
/** The distance from 데굴이 to the side of the cup, which keeps the face away from it. */
const ARM_DISTANCE = 215;
const SLOW_MOTION_RATE = 0.36;
const PRESS_CAMERA = { x: 610, y: 440, zoom: 1.35 };
/** The closest shot that holds the highest jump. */
const JUMP_CAMERA = { x: 640, y: 380, zoom: 1.24 };
const COMPARISON_X = [540, 920] as const;

interface PressingOptions {
  height: number;
  /** The height at which the hand holds the frog, and 0 to 1 for how firmly. */
  handHeight?: number;
  grip: number;
  scale?: number;
  expression?: DegulPose['expression'];
}

/** Draws 데굴이 holding the frog at arm's length while the adult watches. */
export function drawPressing(frame: Frame, options: PressingOptions): void {
  const { height, handHeight = height, grip, scale = JUMP_SCALE, expression } = options;
  const cupSideX = CUP_X - CUP.rimRadius * scale;
  const lookAt = { x: CUP_X, y: FLOOR_Y - (height + 90) * scale };
  drawSetting(frame, 'playroom');
  drawAdult(frame, {
    x: 950,
    y: FLOOR_Y - 14,
    size: 410,
    facing: -0.6,
    kneel: 1,
    hasGoggles: true,
    lookAt,
  });
  drawFrogOnCup(frame, { x: CUP_X, y: FLOOR_Y, scale, height });
  drawDegul(frame, {
    x: cupSideX - ARM_DISTANCE,
    y: FLOOR_Y,
    size: DEGUL_SIZE,
    facing: 0.6,
    hasGoggles: true,
    expression,
    lookAt,
    rightHand: {
      x: cupSideX + 8 - 50 * (1 - grip),
      y: FLOOR_Y - (handHeight + 44) * scale,
      shape: grip > 0.9 ? 'grip' : 'open',
    },
  });
}

function drawApexLine(frame: Frame, jump: Jump, x: number, fromSec: number): Point {
  const y = FLOOR_Y - jump.apexHeight * JUMP_SCALE;
  drawGuideLine(frame, {
    from: { x: x - 100, y },
    to: { x: x + 100, y },
    fromSec,
    color: COLORS.distance,
  });
  return { x, y };
}

/** Draws one trial: the hand presses from `pressSec` and lets go at `releaseSec`. */
function drawTrial(frame: Frame, jump: Jump, pressSec: number, releaseSec: number): void {
  const { timeSec } = frame;
  const handHeight = mixValues(CUP.height, jump.heights[0]!, getProgress(timeSec, pressSec, 1.2));
  const isReleased = timeSec >= releaseSec;
  const height = isReleased
    ? getJumpHeight(jump, (timeSec - releaseSec) * SLOW_MOTION_RATE)
    : handHeight;
  const grip = 1 - getProgress(timeSec, releaseSec - 0.03, 0.2, 'out');
  const apexSec = releaseSec + jump.apexSec / SLOW_MOTION_RATE;
  const expression = selectStep(timeSec, [
    [0, 'happy'],
    [pressSec, 'focus'],
    [releaseSec, 'surprised'],
    [apexSec + 0.6, 'happy'],
  ]);
  drawPressing(frame, { height, handHeight, grip, expression });
  drawArrow(frame, {
    x: CUP_X + 96,
    y: FLOOR_Y - 200,
    angle: DIRECTIONS.down,
    length: (CUP.height - jump.heights[0]!) * 1.1,
    thickness: 26,
    fromSec: pressSec + 0.3,
    toSec: releaseSec,
  });
  drawApexLine(frame, jump, CUP_X, apexSec - 0.2);
  drawSlowMotionTag(frame, { fromSec: releaseSec - 0.3 });
}

/** Tags a slow-motion replay that starts at `fromSec` and freezes at `freezeSec`. */
export function drawPlaybackTags(frame: Frame, fromSec: number, freezeSec: number): void {
  drawSlowMotionTag(frame, { fromSec, toSec: freezeSec });
  drawTag(frame, '멈춘 화면', { fromSec: freezeSec });
}

const HALF = { pressSec: 4.4, releaseSec: 6.6 };
const FULL = { pressSec: 0.7, releaseSec: 3.6 };

export const HALF_TRIAL: Chapter = {
  title: '반만 누르기',
  durationSec: 9,
  lines: [
    { speaker: 'adult', text: '엎어 놓은 컵 위에 고무줄 컵을 씌워요.' },
    { speaker: 'degul', text: '반만 눌렀다가 놓아요.' },
  ],
  sounds: [
    { name: 'place', atSec: 2.6 },
    { name: 'spring', atSec: HALF.releaseSec },
  ],
  draw(frame) {
    const { timeSec } = frame;
    const placingHeight = animateValue(timeSec, [
      [1.2, CUP.height + 60],
      [2.6, CUP.height],
    ]);
    applyCamera(frame, PRESS_CAMERA);
    if (placingHeight > CUP.height) {
      drawPressing(frame, { height: placingHeight, grip: 1 });
    } else {
      drawTrial(frame, HALF_JUMP, HALF.pressSec, HALF.releaseSec);
    }
    drawLabel(frame, {
      text: '얼굴은 멀리!',
      tone: 'danger',
      x: 660,
      y: 320,
      fromSec: 2.6,
      toSec: HALF.releaseSec - 0.4,
    });
    drawStepBanner(frame, 3, '엎은 컵 위에 씌우기', { toSec: HALF.pressSec });
    drawStepBanner(frame, 4, '반만 눌렀다 놓기', { fromSec: HALF.pressSec });
  },
};

export const FULL_TRIAL: Chapter = {
  title: '끝까지 누르기',
  durationSec: 7.2,
  lines: [
    { speaker: 'degul', text: '이번에는 끝까지 꾸욱!' },
    { speaker: 'degul', text: '우아, 폴짝 뛰었어요!', atSec: FULL.releaseSec + 0.3 },
  ],
  sounds: [
    { name: 'strain', atSec: FULL.pressSec },
    { name: 'spring', atSec: FULL.releaseSec },
    { name: 'rise', atSec: FULL.releaseSec + 0.1 },
    { name: 'bounce', atSec: FULL.releaseSec + 2.9 },
  ],
  draw(frame) {
    const camera = animateFields(frame.timeSec, [
      [2.4, PRESS_CAMERA],
      [FULL.releaseSec - 0.2, JUMP_CAMERA],
    ]);
    applyCamera(frame, camera);
    drawTrial(frame, FULL_JUMP, FULL.pressSec, FULL.releaseSec);
    drawStepBanner(frame, 5, '끝까지 눌렀다 놓기', { toSec: FULL.releaseSec });
  },
};

const REPLAY_SEC = 0.3;

export const RESULT: Chapter = {
  title: '결과: 더 높이',
  durationSec: 5.5,
  lines: [{ speaker: 'adult', text: '깊이 누른 개구리가 더 높이 뛰었어요.', atSec: 1.2 }],
  sounds: [
    { name: 'spring', atSec: REPLAY_SEC },
    { name: 'celebrate', atSec: 2.4 },
  ],
  draw(frame) {
    const { timeSec } = frame;
    const elapsedSec = (timeSec - REPLAY_SEC) * SLOW_MOTION_RATE;
    const cheering = {
      hasGoggles: true,
      y: FLOOR_Y,
      gesture: blendGestures(timeSec, [[2.4, 'cheer']]),
    };
    applyCamera(frame, JUMP_CAMERA);
    drawSetting(frame, 'playroom');
    [HALF_JUMP, FULL_JUMP].forEach((jump, index) => {
      const x = COMPARISON_X[index]!;
      const apexSec = REPLAY_SEC + jump.apexSec / SLOW_MOTION_RATE;
      const apex = drawApexLine(frame, jump, x, apexSec - 0.2);
      drawDistanceLine(frame, {
        from: { x: x - 84, y: FLOOR_Y },
        to: { x: x - 84, y: apex.y + 8 },
        fromSec: apexSec,
      });
      drawFrogOnCup(frame, {
        x,
        y: FLOOR_Y,
        scale: JUMP_SCALE,
        height: getJumpHeight(jump, Math.min(elapsedSec, jump.apexSec)),
      });
      drawLabel(frame, {
        text: index === 0 ? '반만' : '끝까지',
        tone: index === 0 ? 'plain' : 'highlight',
        x: x + 140,
        y: FLOOR_Y - 50,
      });
    });
    drawDegul(frame, {
      ...cheering,
      ...animateHops(timeSec, [2.7, 3.8]),
      x: 270,
      size: 200,
      facing: 0.4,
    });
    drawPlaybackTags(frame, 0, REPLAY_SEC + FULL_JUMP.apexSec / SLOW_MOTION_RATE);
    drawHeadline(frame, '깊이 누르면 더 높이!', { tone: 'success', fromSec: 1.9 });
  },
};
