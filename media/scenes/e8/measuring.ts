import {
  animateFields,
  COLORS,
  drawGroundShadow,
  drawGroup,
  drawGuideLine,
  drawHand,
  drawLabel,
  drawPanel,
  drawStroke,
  drawText,
  ENERGY_COLORS,
  type Frame,
  getProgress,
  type Keyframe,
  mixValues,
  type Point,
} from '../../../scripts/video';
import {
  type Cup,
  CUP,
  CUPS,
  CUTAWAY_HEIGHT,
  drawCup,
  drawPart,
  drawSunroom,
  TABLE_Y,
} from './apparatus';

/** When the probe reaches the water of each cup. */
export const DIP_SECS = [1, 3.6];
export const READING_SEC = 1.1;
/** Bar heights in pixels. They are qualitative, because the experiment has not been measured. */
export const START_LEVEL = 76;
export const END_LEVELS = [124, 94];
const MAX_LEVEL = 150;
const GAUGE = { offsetX: 200, width: 140, height: 290, baseY: TABLE_Y - 44 };
const DIPPED_Y = TABLE_Y - 44;
const RAISED_Y = TABLE_Y - CUP.height - 30;
const RIM_FRONT_Y = TABLE_Y - CUP.height + 20;
const CUTAWAY_TOP_Y = TABLE_Y - CUTAWAY_HEIGHT;

const PROBE_PATH = CUPS.flatMap(({ x }, index): Keyframe<Point>[] => {
  const dipSec = DIP_SECS[index]!;
  return [
    [dipSec - 0.45, { x, y: RAISED_Y }],
    [dipSec, { x, y: DIPPED_Y }],
    [dipSec + READING_SEC, { x, y: DIPPED_Y }],
    [dipSec + READING_SEC + 0.45, { x, y: RAISED_Y }],
  ];
}).concat([[DIP_SECS[1]! + READING_SEC + 1.1, { x: 1000, y: -80 }, 'in']]);

function drawProbe(frame: Frame): void {
  const { context } = frame;
  const tip = animateFields(frame.timeSec, PROBE_PATH);
  // The paper between the rim and the cutaway hides the probe.
  context.save();
  context.beginPath();
  context.rect(tip.x - 60, 0, 120, RIM_FRONT_Y);
  context.rect(tip.x - 60, CUTAWAY_TOP_Y, 120, CUP.height);
  context.clip();
  drawPart(frame, 'thermometer', { ...tip, scale: 1.05 });
  context.restore();
  drawHand(context, {
    x: tip.x + 48,
    y: tip.y - 244,
    owner: 'scientist',
    shape: 'pinch',
    size: 130,
    armAngle: -0.55,
  });
}

/** Draws the temperature noted for `cup` as a bar beside it. */
function drawGauge(frame: Frame, cup: Cup, level: number): void {
  const x = cup.x + cup.side * GAUGE.offsetX;
  const { baseY, width, height } = GAUGE;
  const drawBar = (length: number, color: string) =>
    drawStroke(frame, {
      points: [
        { x, y: baseY },
        { x, y: baseY - length },
      ],
      color,
      width: 44,
    });
  drawGroundShadow(frame, { x, y: TABLE_Y, width });
  drawGroup(frame, { x, y: TABLE_Y - height / 2 }, () => {
    drawPanel(frame, { width, height, radius: 28 });
    drawText(frame, { text: '온도', y: 42 - height / 2 });
  });
  drawBar(MAX_LEVEL, COLORS.track);
  if (level > 0) {
    drawBar(level, ENERGY_COLORS.thermal);
  }
}

/** Draws the adult measuring both cups in turn, while each bar moves from `fromLevel` to its `levels` entry. */
export function drawMeasurement(frame: Frame, fromLevel: number, levels: readonly number[]): void {
  drawSunroom(frame);
  CUPS.forEach((cup, index) => {
    const reading = getProgress(frame.timeSec, DIP_SECS[index]!, READING_SEC);
    drawGauge(frame, cup, mixValues(fromLevel, levels[index]!, reading));
    drawCup(frame, cup, { cutaway: 1 });
  });
  drawProbe(frame);
}

export function drawStartLevel(frame: Frame, fromSec?: number): void {
  const y = GAUGE.baseY - START_LEVEL - 22;
  for (const { x: cupX, side } of CUPS) {
    const x = cupX + side * GAUGE.offsetX;
    drawGuideLine(frame, { from: { x: x - 60, y }, to: { x: x + 66, y }, fromSec });
    drawLabel(frame, { text: '처음', x: x + side * 140, y, fromSec });
  }
}
