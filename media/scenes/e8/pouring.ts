import {
  animateFields,
  type Chapter,
  drawHand,
  drawLabel,
  drawStepBanner,
  drawStroke,
  drawTag,
  type Frame,
  getProgress,
  offsetPoint,
} from '../../../scripts/video';
import {
  CUP,
  CUPS,
  drawCup,
  drawPart,
  drawSunroom,
  fillPolygon,
  TABLE_Y,
  WATER_COLOR,
  WATER_DEPTH,
} from './apparatus';

const WHITE_POUR_SEC = 0.7;
const BLACK_POUR_SEC = 3.1;
/** In the order of `CUPS`. */
const POUR_SECS = [BLACK_POUR_SEC, WHITE_POUR_SEC];
const POUR_DURATION_SEC = 1.4;
const SPOUT_Y = TABLE_Y - CUP.height - 44;
/** The falling water, with `x` from the cup's centre. */
const STREAM = [
  { x: 72, y: SPOUT_Y },
  { x: 54, y: SPOUT_Y + 20 },
  { x: 38, y: SPOUT_Y + 80 },
];
const PLASTIC_COLOR = '#F4FBFFE6';
const JUG_INSIDE = [
  { x: 0, y: 0 },
  { x: 156, y: 0 },
  { x: 156, y: 168 },
  { x: 22, y: 168 },
  { x: 22, y: 30 },
];

/** (`x`, `y`) is the spout, and `headroom` is how far the water's surface is below it. */
function getJug(timeSec: number) {
  const [blackX, whiteX] = CUPS.map(({ x }) => x + STREAM[0]!.x) as [number, number];
  return animateFields(timeSec, [
    [0, { x: whiteX + 90, y: SPOUT_Y - 60, rotation: -0.3, headroom: 30 }],
    [WHITE_POUR_SEC, { x: whiteX, y: SPOUT_Y, rotation: -0.5, headroom: -6 }],
    [WHITE_POUR_SEC + POUR_DURATION_SEC, { x: whiteX, y: SPOUT_Y, rotation: -0.85, headroom: -6 }],
    [
      BLACK_POUR_SEC - 0.5,
      { x: (blackX + whiteX) / 2, y: SPOUT_Y - 110, rotation: -0.6, headroom: 30 },
      'in',
    ],
    [BLACK_POUR_SEC, { x: blackX, y: SPOUT_Y, rotation: -0.85, headroom: -6 }, 'out'],
    [BLACK_POUR_SEC + POUR_DURATION_SEC, { x: blackX, y: SPOUT_Y, rotation: -1.42, headroom: -6 }],
    [
      BLACK_POUR_SEC + POUR_DURATION_SEC + 1,
      { x: 1400, y: 240, rotation: -0.6, headroom: 300 },
      'in',
    ],
  ]);
}

function drawJug(frame: Frame): void {
  const { context } = frame;
  const jug = getJug(frame.timeSec);
  const inside = JUG_INSIDE.map(point => offsetPoint(jug, point, jug.rotation));
  fillPolygon(frame, inside, PLASTIC_COLOR);
  context.save();
  context.beginPath();
  context.rect(jug.x, jug.y + jug.headroom, 300, 300);
  context.clip();
  fillPolygon(frame, inside, WATER_COLOR);
  context.restore();
  drawPart(frame, 'jug', jug);
  drawHand(context, {
    ...offsetPoint(jug, { x: 206, y: 84 }, jug.rotation),
    shape: 'grip',
    size: 120,
    armAngle: -0.15,
  });
}

export const POURING: Chapter = {
  title: '물 붓기',
  lines: [{ speaker: 'degul', text: '두 컵에 물을 100 mL씩 똑같이 부어요.' }],
  durationSec: 6,
  sounds: POUR_SECS.map(atSec => ({ name: 'pour', atSec })),
  draw(frame) {
    drawSunroom(frame);
    CUPS.forEach((cup, index) => {
      const pourSec = POUR_SECS[index]!;
      const progress = getProgress(frame.timeSec, pourSec, POUR_DURATION_SEC, 'linear');
      const waterDepth = WATER_DEPTH * progress;
      drawCup(frame, cup, { cutaway: 1, waterDepth });
      if (progress > 0 && progress < 1) {
        const points = [...STREAM, { x: 24, y: cup.y - Math.max(22, waterDepth) }].map(
          ({ x, y }) => ({ x: cup.x + x, y }),
        );
        drawStroke(frame, {
          points,
          color: WATER_COLOR,
          width: Math.min(16, 160 * (1 - progress)),
        });
      }
      drawLabel(frame, {
        text: '100 mL',
        tone: 'highlight',
        x: cup.x + cup.side * 230,
        y: cup.y - 90,
        fromSec: pourSec + 0.8,
      });
    });
    drawJug(frame);
    drawTag(frame, '컵 속 보기');
    drawStepBanner(frame, 2, '물을 똑같이 부어요');
  },
};
