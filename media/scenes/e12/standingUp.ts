import {
  animateFields,
  animateValue,
  animateWalk,
  type Chapter,
  drawAdult,
  drawArtPart,
  drawDegul,
  drawHand,
  drawLabel,
  drawSetting,
  drawShots,
  drawStepBanner,
  type Frame,
  getProgress,
} from '../../../scripts/video';
import {
  drawPadShadow,
  drawSafetyLine,
  getStandingRocket,
  SAFE_ADULT,
  SAFE_DEGUL,
  WIDE_PAD,
} from './field';
import { BOTTLE, drawHeldBottle, FLOATING_PACKET, LEFT_HAND, MOUTH } from './loading';
import { drawRocket, NECK_DOWN, PROPS, ROCKET, VINEGAR_FILL } from './rocket';

const CORK_SEC = 1.3;
const STAND_SHOT_SEC = 2.5;
const FLIP_SEC = 2.9;
const RUN = { startSec: 4.1, endSec: 5.7 };

function drawCorking(frame: Frame): void {
  const { timeSec, context } = frame;
  const cork = animateFields(timeSec, [
    [0, { x: MOUTH.x - 150, y: 236 }],
    [0.7, { x: MOUTH.x, y: 256 }],
    [CORK_SEC, { x: MOUTH.x, y: BOTTLE.y + ROCKET.corkY }],
  ]);
  const retreat = getProgress(timeSec, CORK_SEC + 0.3, 0.6);
  drawHeldBottle(frame, { fill: VINEGAR_FILL, hasCork: timeSec >= CORK_SEC }, () => {
    const opacity = timeSec < CORK_SEC ? 1 : 0;
    drawArtPart(context, PROPS, 'packet', { ...FLOATING_PACKET, opacity });
    drawArtPart(context, PROPS, 'cork', { ...cork, opacity });
  });
  drawHand(context, {
    ...LEFT_HAND,
    x: cork.x - 6 - 240 * retreat,
    y: cork.y - 14,
    shape: retreat > 0 ? 'open' : 'pinch',
    armAngle: Math.PI - 0.1,
  });
  drawLabel(frame, { text: '얼굴은 멀리!', tone: 'danger', x: 1080, y: 260, fromSec: 0.4 });
  drawStepBanner(frame, 4, '마개는 살짝만 끼우기');
}

function drawStanding(frame: Frame): void {
  const { timeSec } = frame;
  const standing = getStandingRocket(WIDE_PAD);
  const lowering = getProgress(timeSec, FLIP_SEC + 0.4, 0.6);
  // It turns clockwise, so that the cork never points at the adult.
  const rotation = NECK_DOWN * getProgress(timeSec, FLIP_SEC - 0.1, 0.7);
  const rocket = {
    ...standing,
    rotation,
    y: standing.y - 70 * (1 - lowering),
    fizz: 0.4 * lowering,
  };
  const grip = 1 - getProgress(timeSec, RUN.startSec - 0.2, 0.2);
  const { x, walk } = animateWalk(timeSec, [
    [RUN.startSec, WIDE_PAD.x - 176],
    [RUN.endSec, SAFE_ADULT.x],
  ]);
  drawSetting(frame, 'field');
  drawPadShadow(frame, WIDE_PAD, standing.y - rocket.y);
  drawRocket(frame, rocket);
  drawDegul(frame, { ...SAFE_DEGUL, lookAt: rocket });
  drawAdult(frame, {
    ...SAFE_ADULT,
    x,
    walk: walk && { ...walk, isRunning: true },
    facing: animateValue(timeSec, [
      [RUN.startSec - 0.1, 0.8],
      [RUN.startSec + 0.1, -1],
      [RUN.endSec, -1],
      [RUN.endSec + 0.25, 0.5],
    ]),
    crouch: 0.7 * lowering * grip,
    expression: 'focus',
    rightHand: { x: rocket.x - 22, y: rocket.y - 20 * lowering, weight: grip },
  });
  drawSafetyLine(frame, RUN.endSec - 0.5);
  drawStepBanner(frame, 5, '거꾸로 세우고 바로 물러나기', { fromSec: STAND_SHOT_SEC });
}

export const STANDING_UP: Chapter = {
  title: '세우고 물러나기',
  lines: [
    { speaker: 'adult', text: '마개는 살짝만 끼워요.' },
    { speaker: 'adult', text: '거꾸로 세우고 바로 물러나요!' },
  ],
  sounds: [
    { name: 'tap', atSec: CORK_SEC },
    { name: 'place', atSec: FLIP_SEC + 1 },
    { name: 'steps', atSec: RUN.startSec },
  ],
  draw: frame =>
    drawShots(frame, [
      [0, drawCorking],
      [STAND_SHOT_SEC, drawStanding],
    ]),
};
