import {
  blendGestures,
  type Chapter,
  CLAY_COLORS,
  drawArtPart,
  drawDegul,
  drawGroundShadow,
  drawHeadline,
  drawJjirit,
  drawOwl,
  type Frame,
  getProgress,
  getPulse,
  mixPoints,
  offsetPoint,
} from '../../../scripts/video';
import { drawBlockJourney } from '../shared/blockJourney';
import { drawBelt, drawWaterJet, drawWaterWheel } from '../shared/waterWheel';
import { drawVillage, GROUND_Y, MACHINES_ART } from './village';

const WHEEL = { x: 740, y: 446, radius: 32 };
const LOWER_PULLEY = { x: 450, y: 520, radius: 40 };
const UPPER_PULLEY = { x: 450, y: 212, radius: 40 };
const LIFT_HEIGHT = LOWER_PULLEY.y - UPPER_PULLEY.y;
const HALF_LOOP_LENGTH = LIFT_HEIGHT + Math.PI * UPPER_PULLEY.radius;
const BUCKET_COUNT = 8;
const TROUGH = { left: 506, right: 684, bottom: 298, depth: 60 };
const STOP_SEC = 10.6;
const TOTAL_ROTATION = 15;
/** The bearing at which each block turns thermal, and where it drifts. */
const LOSSES = [
  { bearing: WHEEL, end: { x: 900, y: 250 } },
  { bearing: UPPER_PULLEY, end: { x: 300, y: 200 } },
  { bearing: WHEEL, end: { x: 1030, y: 200 } },
  { bearing: LOWER_PULLEY, end: { x: 290, y: 310 } },
  { bearing: WHEEL, end: { x: 1150, y: 270 } },
];

/** Draws a bucket `distance` along the loop, which starts at the foot of the rising side. */
function drawBucket(frame: Frame, distance: number): void {
  const isRising = distance % (2 * HALF_LOOP_LENGTH) < HALF_LOOP_LENGTH;
  const along = distance % HALF_LOOP_LENGTH;
  const [from, to] = isRising ? [LOWER_PULLEY, UPPER_PULLEY] : [UPPER_PULLEY, LOWER_PULLEY];
  const turn = Math.max(0, along - LIFT_HEIGHT) / to.radius;
  const rotation = turn + (isRising ? 0 : Math.PI);
  const center = mixPoints(from, to, Math.min(1, along / LIFT_HEIGHT));
  const placement = {
    ...offsetPoint(center, { x: -to.radius, y: 0 }, rotation),
    rotation,
    scale: 0.85,
  };
  drawArtPart(frame.context, MACHINES_ART, 'bucket', placement);
  if (isRising && turn < Math.PI / 2) {
    drawArtPart(frame.context, MACHINES_ART, 'bucket-water', placement);
  }
  if (isRising && turn > Math.PI / 2) {
    const lip = offsetPoint(placement, { x: -22, y: -20 }, rotation);
    drawWaterJet(frame, {
      from: lip,
      to: { x: 560, y: TROUGH.bottom - 10 },
      width: 12 * getPulse(turn, Math.PI / 2, Math.PI / 2) * getFlow(frame) ** 0.3,
    });
  }
}

/** The buckets lift less water than the wheel needs, so the level, flow and speed fall together. */
function getFlow({ timeSec }: Frame): number {
  return 1 - getProgress(timeSec, 0, STOP_SEC, 'linear');
}

function drawMill(frame: Frame): void {
  const { context, timeSec } = frame;
  const rotation = TOTAL_ROTATION * getProgress(timeSec, 0, STOP_SEC, 'out');
  const travel = rotation * WHEEL.radius;
  const flow = getFlow(frame);
  drawGroundShadow(frame, { x: 624, y: GROUND_Y + 6, width: 620 });
  drawArtPart(context, MACHINES_ART, 'mill-frame');
  context.fillStyle = CLAY_COLORS.sky;
  context.fillRect(TROUGH.left, TROUGH.bottom, TROUGH.right - TROUGH.left, -TROUGH.depth * flow);
  drawWaterJet(frame, {
    from: { x: 830, y: 400 },
    to: { x: 862, y: 550 },
    width: 18 * Math.sqrt(flow),
  });
  drawWaterWheel(frame, WHEEL, rotation);
  drawWaterJet(frame, {
    from: { x: 684, y: 286 },
    to: { x: 822, y: 378 },
    width: 26 * Math.sqrt(flow),
  });
  drawArtPart(context, MACHINES_ART, 'trough');
  for (const pulley of [LOWER_PULLEY, UPPER_PULLEY]) {
    drawArtPart(context, MACHINES_ART, 'lift-pulley', {
      ...pulley,
      rotation: travel / pulley.radius,
    });
  }
  drawBelt(frame, [LOWER_PULLEY, UPPER_PULLEY], travel);
  for (let index = 0; index < BUCKET_COUNT; index++) {
    drawBucket(frame, travel + (2 * HALF_LOOP_LENGTH * index) / BUCKET_COUNT);
  }
  drawBelt(frame, [LOWER_PULLEY, WHEEL], travel);
  drawArtPart(context, MACHINES_ART, 'basin');
}

export const ENDLESS_MILL: Chapter = {
  title: '혼자 도는 물레방아?',
  lines: [
    { speaker: 'degul', text: '물레방아로 물을 퍼 올리면 영원히 돌겠죠?' },
    { speaker: 'jjirit', text: '마찰로 에너지가 자꾸 흩어져요.' },
    { speaker: 'owl', text: '에너지를 계속 받지 못하면 멈춰요.' },
    { speaker: 'degul', text: '영원히 도는 기계는 없군요!' },
  ],
  sounds: [
    { name: 'pour', atSec: 0.2 },
    { name: 'splash', atSec: 2 },
    { name: 'slide', atSec: 5 },
    { name: 'fall', atSec: STOP_SEC - 0.6 },
    { name: 'bell', lineIndex: 3, atSec: 0.3 },
  ],
  stillSec: 6.6,
  draw(frame) {
    const { timeSec } = frame;
    const frictionSec = frame.getLineStart(1);
    const insightSec = frame.getLineStart(3);
    drawVillage(frame);
    drawMill(frame);
    drawDegul(frame, {
      x: 190,
      y: GROUND_Y,
      size: 250,
      facing: 0.5,
      lookAt: WHEEL,
      gesture: blendGestures(timeSec, [
        [-1, 'present'],
        [2.2, 'boast'],
        [frictionSec + 1, 'rest'],
        [STOP_SEC - 1, 'startle'],
        [insightSec, 'shrug'],
      ]),
    });
    drawJjirit(frame, {
      x: 1010,
      y: GROUND_Y,
      size: 170,
      facing: -0.6,
      target: WHEEL,
      gesture: blendGestures(timeSec, [
        [frictionSec, 'point'],
        [7.6, 'rest'],
      ]),
    });
    drawOwl(frame, {
      x: 1184,
      y: GROUND_Y,
      size: 200,
      hasWand: false,
      facing: -0.5,
      gesture: blendGestures(timeSec, [
        [7.8, 'present'],
        [insightSec, 'rest'],
      ]),
    });
    LOSSES.forEach(({ bearing, end }, index) => {
      const departSec = 1.6 + 1.7 * index;
      drawBlockJourney(
        frame,
        [
          [departSec, { x: 820 - 58 * index, y: 184 }, 'potential'],
          [departSec + 0.7, WHEEL, 'kinetic'],
          [departSec + 1.4, bearing, 'kinetic'],
          [departSec + 2.8, end, 'thermal'],
        ],
        { size: 54 },
      );
    });
    drawHeadline(frame, '영원히 돌까요?', { toSec: frictionSec });
    drawHeadline(frame, '마찰로 흩어져요', {
      tone: 'thermal',
      fromSec: frictionSec,
      toSec: STOP_SEC - 0.4,
    });
    drawHeadline(frame, '결국 멈춰요', { tone: 'highlight', fromSec: STOP_SEC - 0.4 });
  },
};
