import {
  animateFields,
  animateHops,
  applyCamera,
  blendGestures,
  type Chapter,
  CLAY_COLORS,
  drawArtPart,
  drawDisc,
  drawHeadline,
  drawLabel,
  drawSlowMotionTag,
  drawStepBanner,
  type Frame,
  getNoise,
  getProgress,
  getPulse,
  getWave,
  mixPoints,
  mixValues,
  offsetPoint,
  WIDE_SHOT,
} from '../../../scripts/video';
import {
  BOTTLE_HEIGHT,
  drawBottleOnTowel,
  drawEffort,
  drawGrippingHand,
  drawKitchen,
  drawLever,
  drawPressingHand,
  FULCRUM,
  getCapPose,
  getSpoonPoint,
  NECK,
  OPENING_ANGLE,
  PROPS,
  SPOON,
} from './lever';

const GRIP_SEC = 2.8;
const HOOK_SEC = 2.2;
const REST_SEC = 4.4;
const TIP_CLOSE_UP = { x: 590, y: 300, zoom: 1.7 };
const TRIAL_ANGLE = 0.04;
const PRESS_SEC = 1.8;
const POP_SEC = 4.2;
const COMPARE_SEC = 5.6;
/** In pixels and slow-motion seconds. */
const CAP_FLIGHT = { speedX: -150, speedY: -300, gravity: 520, floorY: 590 };
const CAP_FLIGHT_SEC =
  (-CAP_FLIGHT.speedY +
    Math.sqrt(CAP_FLIGHT.speedY ** 2 + 2 * CAP_FLIGHT.gravity * (CAP_FLIGHT.floorY - NECK.y))) /
  CAP_FLIGHT.gravity;
const BUBBLE_COUNT = 12;

export const GRIPPING: Chapter = {
  title: '병목 잡기',
  lines: [{ speaker: 'adult', text: '수건 위에 병을 세우고 병목을 꽉 잡아요.' }],
  sounds: [{ name: 'tap', atSec: GRIP_SEC }],
  draw(frame) {
    drawKitchen(frame);
    drawBottleOnTowel(frame);
    drawArtPart(frame.context, PROPS, 'cap', NECK);
    drawGrippingHand(frame, 560 * (1 - getProgress(frame.timeSec, GRIP_SEC - 1.6, 1.6, 'out')));
    drawLabel(frame, {
      text: '수건',
      tone: 'highlight',
      x: 760,
      y: 570,
      target: { x: NECK.x + 120, y: NECK.y + BOTTLE_HEIGHT - 6 },
      fromSec: 0.5,
    });
    drawLabel(frame, {
      text: '얼굴은 입구에서 멀리',
      tone: 'danger',
      x: 820,
      y: 230,
      fromSec: 1.6,
    });
    drawLabel(frame, { text: '어린이는 2 m 밖', tone: 'distance', x: 1050, y: 450, fromSec: 0.5 });
    drawStepBanner(frame, 1, '장갑 낀 손으로 병목 잡기');
  },
};

export const HOOKING: Chapter = {
  title: '숟가락 걸기',
  lines: [
    { speaker: 'adult', text: '숟가락 머리를 뚜껑 밑에 걸어요.' },
    { speaker: 'adult', text: '그리고 손가락 위에 받쳐요.' },
  ],
  sounds: [
    { name: 'clink', atSec: HOOK_SEC },
    { name: 'tap', atSec: REST_SEC },
  ],
  draw(frame) {
    const { timeSec, context } = frame;
    const hookedTip = getSpoonPoint(SPOON.tip);
    const tip = mixPoints(
      { x: hookedTip.x + 300, y: hookedTip.y - 30 },
      hookedTip,
      getProgress(timeSec, 0.2, HOOK_SEC - 0.2),
    );
    const rotation = -0.2 * (1 - getProgress(timeSec, REST_SEC - 0.8, 0.8));
    const spoon = offsetPoint(tip, { x: -SPOON.tip.x, y: -SPOON.tip.y }, rotation);
    applyCamera(
      frame,
      animateFields(timeSec, [
        [0.8, WIDE_SHOT],
        [2, TIP_CLOSE_UP],
      ]),
    );
    drawKitchen(frame);
    drawBottleOnTowel(frame);
    drawGrippingHand(frame);
    drawArtPart(context, PROPS, 'spoon', { ...spoon, rotation });
    drawArtPart(context, PROPS, 'cap', NECK);
    drawPressingHand(frame, offsetPoint(spoon, SPOON.end, rotation));
    drawLabel(frame, {
      text: '뚜껑 밑',
      tone: 'highlight',
      x: 400,
      y: 222,
      target: hookedTip,
      fromSec: HOOK_SEC,
    });
    drawLabel(frame, {
      text: '손가락 위',
      tone: 'highlight',
      x: 700,
      y: 370,
      target: FULCRUM,
      fromSec: REST_SEC - 0.2,
    });
    drawStepBanner(frame, 2, '숟가락을 걸고 받치기');
  },
};

export const PRESSING_THE_MIDDLE: Chapter = {
  title: '가운데 누르기',
  lines: [
    { speaker: 'adult', text: '가운데를 살짝 눌러 볼게요.' },
    { speaker: 'adult', text: '여기서는 큰 힘이 필요해요.' },
  ],
  sounds: [{ name: 'strain', atSec: 1.8 }],
  draw(frame) {
    const { timeSec } = frame;
    const effort = getProgress(timeSec, 1.6, 0.8) - getProgress(timeSec, 5.2, 0.5);
    const angle = effort * TRIAL_ANGLE * (1 + 0.15 * getWave(timeSec, 0.16));
    const middle = getSpoonPoint(SPOON.middle, angle);
    drawLever(frame, angle);
    drawPressingHand(
      frame,
      mixPoints(getSpoonPoint(SPOON.end), middle, getProgress(timeSec, 0.3, 1)),
    );
    drawEffort(frame, SPOON.middle, angle, { fromSec: 2 });
    drawLabel(frame, {
      text: '큰 힘이 필요해요',
      tone: 'force',
      x: 1010,
      y: 490,
      fromSec: frame.getLineStart(1),
    });
    drawStepBanner(frame, 3, '가운데를 살짝 눌러 보기');
  },
};

/** Returns the cap's pose `elapsedSec` after it leaves the bottle. */
function getFlyingCap(elapsedSec: number) {
  const start = getCapPose(OPENING_ANGLE);
  const flightSec = Math.min(elapsedSec, CAP_FLIGHT_SEC);
  const { speedX, speedY, gravity } = CAP_FLIGHT;
  const bounce = 26 * getPulse(elapsedSec, CAP_FLIGHT_SEC, 0.45);
  return {
    x: start.x + speedX * flightSec,
    y: start.y + speedY * flightSec + (gravity * flightSec ** 2) / 2 - bounce,
    rotation: mixValues(start.rotation, -4 * Math.PI, flightSec / CAP_FLIGHT_SEC),
  };
}

function drawFizz(frame: Frame, elapsedSec: number): void {
  const puff = getProgress(elapsedSec, 0, 1.2, 'out');
  drawArtPart(frame.context, PROPS, 'puff', {
    x: NECK.x,
    y: NECK.y - 24 - 60 * puff,
    scale: 1.6 * puff,
    opacity: 1 - puff ** 3,
  });
  for (let index = 0; index < BUBBLE_COUNT; index++) {
    const age = (0.8 * elapsedSec + getNoise(index)) % 1;
    const center = { x: NECK.x + 84 * (getNoise(index + 20) - 0.5), y: NECK.y + 200 - 44 * age };
    drawDisc(frame, {
      ...center,
      radius: 5 * puff * getPulse(age, 0, 1),
      color: CLAY_COLORS.cream,
    });
  }
}

export const RESULT: Chapter = {
  title: '결과: 끝 누르기',
  lines: [
    { speaker: 'adult', text: '이번에는 끝을 천천히 눌러요.' },
    { speaker: 'degul', text: '뻥! 열렸어요!', atSec: POP_SEC },
    { speaker: 'adult', text: '끝을 누르니 힘이 덜 들어요.' },
  ],
  sounds: [
    { name: 'pop', atSec: POP_SEC },
    { name: 'fizz', atSec: POP_SEC + 0.1 },
    { name: 'clink', atSec: POP_SEC + CAP_FLIGHT_SEC },
    { name: 'correct', atSec: COMPARE_SEC + 0.6 },
  ],
  draw(frame) {
    const { timeSec } = frame;
    const angle = OPENING_ANGLE * getProgress(timeSec, PRESS_SEC, POP_SEC - PRESS_SEC);
    const elapsedSec = timeSec - POP_SEC;
    const end = getSpoonPoint(SPOON.end, angle);
    const middle = getSpoonPoint(SPOON.middle, angle);
    const reaction = {
      gesture: blendGestures(timeSec, [[POP_SEC, 'cheer']]),
      jump: animateHops(timeSec, [POP_SEC + 0.3, POP_SEC + 1.2], 26).jump,
    };
    drawLever(frame, angle, {
      cap: elapsedSec > 0 ? getFlyingCap(elapsedSec) : undefined,
      reaction,
    });
    drawFizz(frame, elapsedSec);
    drawPressingHand(frame, mixPoints(middle, end, getProgress(timeSec, 0.3, 1)));
    drawEffort(frame, SPOON.end, angle, { fromSec: PRESS_SEC });
    drawEffort(frame, SPOON.middle, angle, { fromSec: COMPARE_SEC });
    drawLabel(frame, { text: '큰 힘', x: middle.x + 10, y: 622, fromSec: COMPARE_SEC });
    drawLabel(frame, {
      text: '작은 힘',
      tone: 'success',
      x: end.x + 20,
      y: 570,
      fromSec: COMPARE_SEC,
    });
    drawLabel(frame, {
      text: '날카로워요',
      tone: 'danger',
      x: 150,
      y: 492,
      fromSec: POP_SEC + CAP_FLIGHT_SEC + 0.4,
    });
    drawSlowMotionTag(frame, { fromSec: PRESS_SEC, toSec: COMPARE_SEC + 0.6 });
    drawStepBanner(frame, 4, '끝을 천천히 누르기', { toSec: COMPARE_SEC });
    drawHeadline(frame, '끝을 누르면 힘이 덜 들어요', { tone: 'success', fromSec: COMPARE_SEC });
  },
};
