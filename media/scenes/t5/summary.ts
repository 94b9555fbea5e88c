import {
  animateHops,
  blendGestures,
  type Chapter,
  drawArtPart,
  drawBlock,
  drawDegul,
  drawGroundShadow,
  drawHeadline,
  drawJjirit,
  drawLabel,
  drawOwl,
  drawShots,
  drawSparkles,
  ENERGY_NAMES,
  type Frame,
  offsetPoint,
} from '../../../scripts/video';
import {
  drawRiceBallExhibit,
  drawRockExhibit,
  drawSpringExhibit,
  EXHIBIT_XS,
  NEVER_SEC,
} from './exhibits';
import { drawFair, drawHoveringOwl, EXHIBITS_ART, GROUND_Y, HUNT_ORDER } from './fair';

const WHEEL_SHOT_SEC = 4.4;
const WHEEL = { x: 640, y: 300, radius: 208, radiansPerSec: 0.16 };
const CABIN_INTERVAL_SEC = 0.16;
const CHEER_SEC = 6;
const STILL_BLOCKS = [
  { kind: 'potential', x: EXHIBIT_XS.rock, y: 200 },
  { kind: 'elastic', x: EXHIBIT_XS.spring, y: 276 },
  { kind: 'chemical', x: EXHIBIT_XS.riceBall, y: 300 },
] as const;

function drawTakeawayShot(frame: Frame): void {
  drawFair(frame, 'middle');
  drawHoveringOwl(frame);
  drawRockExhibit(frame, NEVER_SEC);
  drawSpringExhibit(frame, NEVER_SEC);
  drawRiceBallExhibit(frame, NEVER_SEC, {
    gesture: blendGestures(frame.timeSec, [[2, 'thumbUp']]),
  });
  STILL_BLOCKS.forEach((block, index) => {
    const fromSec = 0.6 + 0.5 * index;
    drawSparkles(frame, { ...block, atSec: fromSec });
    drawBlock(frame, { ...block, size: 84, fromSec });
  });
  drawHeadline(frame, '가만히 있어도 에너지가 있어요', { tone: 'highlight' });
}

/** Draws a Ferris wheel whose cabins are the eight kinds. */
function drawWheelShot(frame: Frame): void {
  const { context, timeSec } = frame;
  const rotation = WHEEL.radiansPerSec * timeSec;
  const cheering = { y: GROUND_Y, gesture: blendGestures(timeSec, [[CHEER_SEC - 0.4, 'cheer']]) };
  drawFair(frame, 'entrance');
  drawGroundShadow(frame, { x: WHEEL.x, y: GROUND_Y, width: 440 });
  drawArtPart(context, EXHIBITS_ART, 'wheel-legs', WHEEL);
  drawArtPart(context, EXHIBITS_ART, 'wheel', { ...WHEEL, rotation });
  HUNT_ORDER.forEach((kind, index) => {
    const angle = rotation + (2 * Math.PI * index) / HUNT_ORDER.length;
    const { x, y } = offsetPoint(WHEEL, { x: -WHEEL.radius, y: 0 }, angle);
    const fromSec = WHEEL_SHOT_SEC + index * CABIN_INTERVAL_SEC;
    const text = ENERGY_NAMES[kind].replace('에너지', '').trim();
    drawBlock(frame, { x, y: y - 28, kind, size: 66, fromSec });
    drawLabel(frame, { x, y: y + 36, text, tone: kind, fromSec });
  });
  drawDegul(frame, {
    ...cheering,
    x: 190,
    facing: 0.3,
    ...animateHops(timeSec, [CHEER_SEC, CHEER_SEC + 1]),
  });
  drawJjirit(frame, { ...cheering, x: 1060, size: 170, jump: 280, facing: -0.3 });
  drawOwl(frame, { ...cheering, x: 1140, size: 250, facing: -0.4 });
  drawSparkles(frame, { ...WHEEL, atSec: CHEER_SEC });
}

export const SUMMARY: Chapter = {
  title: '여덟 가지 에너지',
  durationSec: 9.4,
  lines: [
    { speaker: 'owl', text: '가만히 있는 것에도 에너지가 있어요.' },
    { speaker: 'degul', text: '에너지를 여덟 가지나 찾았어요!', atSec: WHEEL_SHOT_SEC + 0.3 },
  ],
  sounds: [
    { name: 'sparkle', atSec: 0.6 },
    { name: 'sparkle', atSec: WHEEL_SHOT_SEC },
    { name: 'celebrate', atSec: CHEER_SEC },
  ],
  stillSec: 8.6,
  draw: frame =>
    drawShots(frame, [
      [0, drawTakeawayShot],
      [WHEEL_SHOT_SEC, drawWheelShot],
    ]),
};
