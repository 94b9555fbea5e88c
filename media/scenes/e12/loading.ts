import { Path2D } from '@napi-rs/canvas';
import {
  animateFields,
  animateValue,
  applyCamera,
  type Chapter,
  drawArtPart,
  drawGroup,
  drawHand,
  drawLabel,
  drawShots,
  drawStepBanner,
  drawStroke,
  type Frame,
  FRAME_HEIGHT,
  getProgress,
  mixValues,
  offsetPoint,
  type Point,
} from '../../../scripts/video';
import { CLOSE_PAD, drawCloseField, drawPadShadow } from './field';
import {
  drawRocket,
  getSurfaceY,
  LIQUID_COLOR,
  PROPS,
  ROCKET,
  type RocketPose,
  TAPE_Y,
  VINEGAR_FILL,
} from './rocket';

export const BOTTLE = { x: CLOSE_PAD.x, y: CLOSE_PAD.y - ROCKET.halfHeight };
export const MOUTH = { x: BOTTLE.x, y: BOTTLE.y - ROCKET.halfHeight };
const BOTTLE_CAMERA = { x: 746, y: 360, zoom: 1.2 };
export const LEFT_HAND = { owner: 'scientist', size: 120, armAngle: Math.PI - 0.25 } as const;
export const FLOATING_PACKET = {
  x: BOTTLE.x,
  y: BOTTLE.y + getSurfaceY(VINEGAR_FILL, 0) + 20,
  rotation: 0.5,
  scale: 0.8,
};
const POUR_SHOT_SEC = 2.9;
const POUR = { startSec: 3.7, durationSec: 1.6 };
const SODA_SHOT_SEC = 6;
const ROLL_SEC = 6.9;
const DROP_SEC = 9.1;
/** The inside of the measuring cup, with the origin at its spout. */
const CUP_INTERIOR = new Path2D('M0 0L-12 18L-20 108H-98L-106 0Z');

/** Draws the upright bottle, steadied by the adult's other hand. */
export function drawHeldBottle(frame: Frame, pose: RocketPose, drawInside?: () => void): void {
  applyCamera(frame, BOTTLE_CAMERA);
  drawCloseField(frame);
  drawPadShadow(frame, { ...CLOSE_PAD, scale: 0.8 });
  drawRocket(frame, { ...BOTTLE, ...pose });
  drawInside?.();
  drawHand(frame.context, {
    x: BOTTLE.x + 62,
    y: BOTTLE.y + 50,
    owner: 'scientist',
    shape: 'grip',
    size: 120,
    armAngle: 0.12,
  });
}

function drawLegs(frame: Frame): void {
  const { timeSec, context } = frame;
  const tapeProgress = getProgress(timeSec, 1.5, 0.9);
  const roll = {
    x:
      BOTTLE.x -
      animateValue(timeSec, [
        [0.6, 330],
        [1.5, 110],
        [2.4, 110],
        [2.9, 240],
      ]),
    y: BOTTLE.y + TAPE_Y - 30,
  };
  drawHeldBottle(frame, { legProgress: getProgress(timeSec, 0.2, 1.2, 'linear'), tapeProgress });
  drawArtPart(context, 'video/props/safety-gear', 'tape', { ...roll, scale: 0.6 });
  drawHand(context, { ...LEFT_HAND, x: roll.x - 34, y: roll.y, shape: 'pinch' });
  drawLabel(frame, {
    text: '입구보다 길게',
    tone: 'highlight',
    x: 1080,
    y: 250,
    target: { x: BOTTLE.x + ROCKET.legOffset, y: MOUTH.y - 50 },
    fromSec: 0.9,
  });
  drawStepBanner(frame, 1, '연필 3자루로 다리 만들기');
}

function drawPouring(frame: Frame): void {
  const { timeSec, context } = frame;
  const endSec = POUR.startSec + POUR.durationSec;
  const poured = getProgress(timeSec, POUR.startSec, POUR.durationSec, 'linear');
  const fill = VINEGAR_FILL * poured;
  const cup = animateFields(timeSec, [
    [POUR_SHOT_SEC, { x: MOUTH.x - 200, y: 340, rotation: 0 }],
    [POUR.startSec, { x: MOUTH.x - 6, y: 270, rotation: 0.7 }],
    [endSec, { x: MOUTH.x - 6, y: 284, rotation: 1.5 }, 'linear'],
    [endSec + 0.7, { x: MOUTH.x - 200, y: 330, rotation: 0.2 }],
  ]);
  drawHeldBottle(frame, { fill }, () => {
    if (poured > 0 && poured < 1) {
      const surface = { x: MOUTH.x, y: BOTTLE.y + getSurfaceY(fill, 0) - 4 };
      const points = [cup, { x: MOUTH.x, y: cup.y + 24 }, surface];
      drawStroke(frame, { points, color: LIQUID_COLOR, width: 10 });
      drawStroke(frame, {
        points,
        color: '#D6F1FF',
        width: 3,
        dash: [16, 34],
        dashOffset: -500 * timeSec,
      });
    }
  });
  drawGroup(frame, cup, () => {
    drawGroup(frame, {}, () => {
      context.clip(CUP_INTERIOR);
      context.fillStyle = '#E4F5FFCC';
      context.fill(CUP_INTERIOR);
      context.rotate(-cup.rotation);
      context.fillStyle = LIQUID_COLOR;
      // While it pours, the surface is level with the spout.
      const surfaceY = mixValues(44, -8, getProgress(timeSec, POUR_SHOT_SEC, 0.8));
      context.fillRect(-200, surfaceY, 400, poured < 1 ? 200 : 0);
    });
    drawArtPart(context, PROPS, 'measuring-cup');
  });
  drawHand(context, {
    ...LEFT_HAND,
    ...offsetPoint(cup, { x: -96, y: 92 }, cup.rotation),
    shape: 'grip',
    size: 104,
    armAngle: Math.PI - 0.5,
  });
  drawStepBanner(frame, 2, '식초 100 mL 붓기', { fromSec: POUR_SHOT_SEC });
}

function drawSoda(frame: Frame): void {
  const { timeSec, context } = frame;
  const tissue = { x: 570, y: 556 };
  const halfWidth = 100;
  const rolled = getProgress(timeSec, ROLL_SEC, 0.9);
  const rollX = tissue.x + mixValues(-halfWidth, halfWidth, rolled);
  const heldPacket = animateFields(Math.min(timeSec, DROP_SEC), [
    [ROLL_SEC + 1, { x: rollX, y: tissue.y, scale: 1.7 }],
    [DROP_SEC - 0.5, { x: MOUTH.x - 90, y: 250, scale: 1.1 }],
    [DROP_SEC, { x: MOUTH.x, y: MOUTH.y - 44, scale: 1 }],
  ]);
  const fall = getProgress(timeSec, DROP_SEC, 0.45, 'in');
  const packet = { ...heldPacket, y: mixValues(heldPacket.y, FLOATING_PACKET.y, fall) };
  drawHeldBottle(frame, { fill: VINEGAR_FILL }, () => {
    drawGroup(frame, {}, () => {
      context.beginPath();
      context.rect(rollX, 0, tissue.x + halfWidth - rollX, FRAME_HEIGHT);
      context.clip();
      drawOpenTissue(frame, tissue);
    });
    drawArtPart(context, PROPS, 'packet', packet);
  });
  const retreat = 200 * getProgress(timeSec, DROP_SEC, 0.6);
  drawHand(context, {
    ...LEFT_HAND,
    x: heldPacket.x - 6 - retreat,
    y: heldPacket.y - 18,
    shape: timeSec < DROP_SEC ? 'pinch' : 'open',
    armAngle: Math.PI - 0.1,
  });
  drawLabel(frame, {
    text: '베이킹 소다 5 g',
    tone: 'highlight',
    x: 510,
    y: 406,
    fromSec: SODA_SHOT_SEC,
    toSec: ROLL_SEC + 1.1,
  });
  drawStepBanner(frame, 3, '베이킹 소다 5 g을 휴지에 말아 넣기', { fromSec: SODA_SHOT_SEC });
}

function drawOpenTissue(frame: Frame, center: Point): void {
  drawGroup(frame, center, () => {
    frame.context.scale(1.3, 0.72);
    drawArtPart(frame.context, PROPS, 'tissue');
  });
  drawArtPart(frame.context, PROPS, 'powder', center);
}

export const LOADING: Chapter = {
  title: '로켓 만들기',
  lines: [
    { speaker: 'adult', text: '병에 연필 다리를 붙여요.' },
    { speaker: 'adult', text: '식초 100 mL를 부어요.' },
    { speaker: 'adult', text: '베이킹 소다는 휴지에 말아 넣어요.' },
  ],
  sounds: [
    { name: 'slide', atSec: 1.5 },
    { name: 'pour', atSec: POUR.startSec },
    { name: 'splash', atSec: DROP_SEC + 0.4 },
  ],
  draw: frame =>
    drawShots(frame, [
      [0, drawLegs],
      [POUR_SHOT_SEC, drawPouring],
      [SODA_SHOT_SEC, drawSoda],
    ]),
};
