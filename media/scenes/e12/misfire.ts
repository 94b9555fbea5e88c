import {
  animateValue,
  type Chapter,
  drawAdult,
  drawArtPart,
  drawDegul,
  drawDistanceLine,
  drawDust,
  drawGroundShadow,
  drawHeadline,
  drawLabel,
  drawSetting,
  drawShots,
  drawTag,
  drawTimer,
  type Frame,
  getProgress,
  offsetPoint,
} from '../../../scripts/video';
import {
  CLOSE_PAD,
  drawCloseField,
  drawPadShadow,
  drawSafetyLine,
  getStandingRocket,
  SAFE_ADULT,
  SAFE_DEGUL,
  WIDE_PAD,
} from './field';
import { drawRocket, NECK_DOWN, PROPS, ROCKET } from './rocket';

const PAD = { ...CLOSE_PAD, scale: 0.72 };
const STICK_SHOT_SEC = 4.4;
const PUSH_SEC = 5;
const TOPPLE_SEC = 5.4;
const TOPPLE_DURATION_SEC = 0.55;
/** The rocket falls by itself once its centre passes over the pivot leg. */
const TIPPING_ANGLE = Math.atan(ROCKET.legOffset / ROCKET.legReach);
const STICK_GRIP_DISTANCE = 400;
const CORK_SHOT_SEC = 6.7;
const CORK_OUT_SEC = 8.8;

function drawWaiting(frame: Frame): void {
  const rocket = getStandingRocket(WIDE_PAD);
  drawSetting(frame, 'field');
  drawPadShadow(frame, WIDE_PAD);
  drawRocket(frame, { ...rocket, fizz: 0.3 });
  drawDegul(frame, { ...SAFE_DEGUL, gesture: 'think', lookAt: rocket });
  drawAdult(frame, {
    ...SAFE_ADULT,
    facing: 0.4,
    expression: 'calm',
    lookAt: rocket,
    rightHand: { x: 450, y: 330, shape: 'push', weight: getProgress(frame.timeSec, 1, 0.4) },
  });
  drawSafetyLine(frame);
  drawTimer(frame, {
    text: '5분',
    x: 700,
    y: 330,
    progress: getProgress(frame.timeSec, 1.2, 3, 'linear'),
    fromSec: 0.9,
  });
  drawHeadline(frame, '만약 날아가지 않으면?', { tone: 'danger' });
}

/** Returns the rocket's pose when it has turned by `tilt` about the foot of its right leg. */
function getTiltedRocket(tilt: number) {
  const pivot = { x: PAD.x + ROCKET.legOffset * PAD.scale, y: PAD.y };
  const offset = { x: -ROCKET.legOffset * PAD.scale, y: -ROCKET.legReach * PAD.scale };
  return {
    ...getStandingRocket(PAD),
    ...offsetPoint(pivot, offset, tilt),
    rotation: NECK_DOWN + tilt,
  };
}

function drawToppling(frame: Frame): void {
  const { timeSec, context } = frame;
  const tilt = animateValue(timeSec, [
    [PUSH_SEC, 0],
    [TOPPLE_SEC, TIPPING_ANGLE, 'linear'],
    [TOPPLE_SEC + TOPPLE_DURATION_SEC, Math.PI / 2, 'in'],
  ]);
  const rocket = getTiltedRocket(tilt);
  const pushed = getTiltedRocket(Math.min(tilt, TIPPING_ANGLE));
  const contact = offsetPoint(pushed, { x: ROCKET.radius * PAD.scale, y: 70 }, pushed.rotation);
  const tip = {
    x: contact.x - 30 * (1 - getProgress(timeSec, STICK_SHOT_SEC, PUSH_SEC - STICK_SHOT_SEC)),
    y: contact.y,
  };
  const stickAngle = 0.14;
  const grip = offsetPoint(tip, { x: -STICK_GRIP_DISTANCE, y: 0 }, stickAngle);
  drawCloseField(frame);
  drawGroundShadow(frame, { x: rocket.x, y: PAD.y, width: 130 + 110 * Math.sin(tilt) });
  // The adult stands upstage, off the line along which the fallen rocket points.
  drawAdult(frame, {
    ...SAFE_ADULT,
    x: 300,
    y: 480,
    size: 330,
    facing: 0.8,
    expression: 'focus',
    rightHand: grip,
    leftHand: offsetPoint(grip, { x: -50, y: 0 }, stickAngle),
    drawHeld: () => drawArtPart(context, PROPS, 'stick', { ...tip, rotation: stickAngle }),
  });
  drawRocket(frame, rocket);
  drawDust(frame, { x: rocket.x, y: PAD.y, atSec: TOPPLE_SEC + TOPPLE_DURATION_SEC });
  drawHeadline(frame, '5분 뒤, 어른이 긴 막대로 눕혀요', { fromSec: STICK_SHOT_SEC });
}

function drawUncorking(frame: Frame): void {
  const { timeSec, context } = frame;
  const rocket = { ...getStandingRocket(PAD), x: 720, y: 566, rotation: -Math.PI / 2 };
  const pull = animateValue(timeSec, [
    [CORK_SHOT_SEC + 0.5, 0],
    [CORK_OUT_SEC, 14, 'linear'],
    [CORK_OUT_SEC + 0.4, 34],
  ]);
  const cork = { x: rocket.x + ROCKET.corkY * PAD.scale - pull, y: rocket.y };
  drawCloseField(frame);
  drawGroundShadow(frame, { x: rocket.x, y: 606, width: 260 });
  drawAdult(frame, {
    ...SAFE_ADULT,
    x: 680,
    y: 576,
    size: 520,
    crouch: 1,
    expression: 'focus',
    lookAt: cork,
    leftHand: { x: cork.x - 6, y: cork.y - 14 },
    rightHand: { x: rocket.x + 50, y: rocket.y - 32 },
    drawHeld: () => {
      drawRocket(frame, { ...rocket, hasCork: false });
      drawArtPart(context, PROPS, 'cork', { ...rocket, ...cork });
    },
  });
  drawDust(frame, { ...cork, atSec: CORK_OUT_SEC, radius: 50 });
  for (const side of [-1, 1]) {
    const fromSec = CORK_SHOT_SEC + 0.3;
    drawDistanceLine(frame, {
      from: { x: 690 + side * 190, y: rocket.y },
      to: { x: 690 + side * 520, y: rocket.y },
      fromSec,
    });
    drawLabel(frame, {
      text: '사람 없는 쪽',
      tone: 'success',
      x: 690 + side * 370,
      y: 480,
      fromSec,
    });
  }
  drawLabel(frame, {
    text: '얼굴은 멀리!',
    tone: 'danger',
    x: 1000,
    y: 270,
    fromSec: CORK_SHOT_SEC + 0.6,
  });
  drawTag(frame, '안 날아갈 때만', { fromSec: CORK_SHOT_SEC });
  drawHeadline(frame, '병 옆에서 마개를 천천히 빼요', { fromSec: CORK_SHOT_SEC });
}

export const MISFIRE: Chapter = {
  title: '날아가지 않으면',
  lines: [
    { speaker: 'adult', text: '안 날아가면 멀리서 5분 기다려요.' },
    {
      speaker: 'adult',
      text: '어른이 막대로 눕히고, 옆에서 마개를 천천히 빼요.',
      atSec: STICK_SHOT_SEC,
    },
  ],
  sounds: [
    { name: 'tick', atSec: 2 },
    { name: 'tick', atSec: 3 },
    { name: 'bump', atSec: TOPPLE_SEC + TOPPLE_DURATION_SEC },
    { name: 'fizz', atSec: CORK_OUT_SEC },
  ],
  draw: frame =>
    drawShots(frame, [
      [0, drawWaiting],
      [STICK_SHOT_SEC, drawToppling],
      [CORK_SHOT_SEC, drawUncorking],
    ]),
};
