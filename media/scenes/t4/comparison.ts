import {
  applyCamera,
  blendGestures,
  type Chapter,
  CLAY_COLORS,
  DIRECTIONS,
  drawArrow,
  drawBlocks,
  drawClay,
  drawDistanceLine,
  drawDust,
  drawGroup,
  drawHeadline,
  drawJjirit,
  drawLabel,
  drawPanel,
  drawPill,
  drawRope,
  drawShots,
  drawStroke,
  drawText,
  type Frame,
  getPopScale,
  getProgress,
  listArcPoints,
  mixValues,
} from '../../../scripts/video';
import { drawPulley } from './haul';
import { type Climb, drawCart, drawClimb, STEEP_SHOT } from './ramps';
import { drawForest, drawPart, drawTreeHouse, GROUND_Y, JAR } from './treeHouse';

const WORK_BLOCK_COUNT = 4;
const CARD = { firstX: 196, pitch: 350, y: 388, width: 332, height: 484 };
/** The height of the deck in a card's picture, whose origin is on its ground. */
const MODEL_RISE = 70;
const MODEL_SCALE = 0.6;
const FRICTION_SHOT_SEC = 7.3;
const FRICTION_CLIMB: Climb = {
  metres: 2,
  startSec: FRICTION_SHOT_SEC + 0.4,
  durationSec: 7,
  frictionUnits: 0.5,
};

function drawLiftModel(frame: Frame, progress: number): void {
  const y = -MODEL_RISE * progress;
  drawDistanceLine(frame, { from: { x: 70, y: 0 }, to: { x: 70, y } });
  drawPart(frame, 'jar', { y, scale: MODEL_SCALE });
  drawArrow(frame, { x: 0, y: y - 50, angle: DIRECTIONS.up, length: 96, thickness: 22 });
}

function drawRampModel(frame: Frame, progress: number): void {
  const length = 4 * MODEL_RISE;
  const rotation = -Math.asin(MODEL_RISE / length);
  const halfRun = Math.round((length * Math.cos(rotation)) / 2);
  const wedge = `<path d="M${-halfRun} 0H${halfRun}v${-MODEL_RISE}Z" fill="${CLAY_COLORS.woodShade}"/>`;
  drawClay(frame.context, `<g data-clay="matte 8">${wedge}</g>`);
  drawGroup(frame, { x: -halfRun, rotation }, () => {
    const x = mixValues(26, length - 30, progress);
    drawDistanceLine(frame, { from: { x: 0, y: 12 }, to: { x: length * progress, y: 12 } });
    drawGroup(frame, { x, scale: MODEL_SCALE }, () => drawCart(frame, x / MODEL_SCALE));
    drawArrow(frame, { x: x + 34, y: -64, angle: DIRECTIONS.right, length: 24, thickness: 22 });
  });
}

function drawPulleyModel(frame: Frame, progress: number): void {
  const radius = 22;
  const rise = MODEL_RISE * progress;
  const movable = { x: radius, y: -86 - rise };
  const fixed = { x: -radius, y: -186 };
  const beamY = fixed.y - 30;
  const end = { x: -2 * radius, y: fixed.y + 6 + 2 * rise };
  const beam = [-70, 70].map(x => ({ x, y: beamY }));
  drawPulley(frame, 'fixed', { ...fixed, radius, travel: -2 * rise });
  drawPulley(frame, 'movable', { ...movable, radius, travel: rise });
  const points = [
    { x: 2 * radius, y: beamY },
    ...listArcPoints(movable, radius, 0, Math.PI),
    ...listArcPoints(fixed, radius, 0, -Math.PI),
    end,
  ];
  drawRope(frame, { points, width: 7 });
  drawStroke(frame, { points: beam, color: CLAY_COLORS.woodEdge, width: 12 });
  drawPart(frame, 'jar', { x: radius, y: -rise, scale: MODEL_SCALE });
  drawDistanceLine(frame, { from: { x: -96, y: fixed.y + 6 }, to: { x: -96, y: end.y } });
  drawArrow(frame, { ...end, angle: DIRECTIONS.down, length: 48, thickness: 22 });
}

const METHODS = [
  { name: '곧장 들기', metres: 1, drawModel: drawLiftModel },
  { name: '움직도르래', metres: 2, drawModel: drawPulleyModel },
  { name: '완만한 빗면', metres: 4, drawModel: drawRampModel },
];

function drawCardsShot(frame: Frame): void {
  const { timeSec } = frame;
  const verdictSec = frame.getLineStart(1);
  drawForest(frame);
  METHODS.forEach(({ name, metres, drawModel }, index) => {
    // Every hand moves at the same speed, so a longer path takes longer.
    const progress = getProgress(timeSec, 0.7, metres, 'linear');
    const scale = getPopScale(frame, { fromSec: 0.12 * index });
    drawGroup(frame, { x: CARD.firstX + index * CARD.pitch, y: CARD.y, scale }, () => {
      drawPanel(frame, { width: CARD.width, height: CARD.height });
      drawText(frame, { text: name, y: -202 });
      const ground = [-144, 144].map(x => ({ x, y: 60 }));
      drawStroke(frame, { points: ground, color: CLAY_COLORS.green, width: 8 });
      drawGroup(frame, { y: 56 }, () => drawModel(frame, progress));
      drawPill(frame, { text: `${JAR.weightUnits / metres}칸`, tone: 'force', x: -78, y: 114 });
      drawPill(frame, { text: `${metres} m`, tone: 'distance', x: 72, y: 114 });
      const amounts = [['work', WORK_BLOCK_COUNT * progress]] as const;
      drawBlocks(frame, { x: 0, y: 210, size: 60, slotCount: WORK_BLOCK_COUNT, amounts });
    });
  });
  drawJjirit(frame, {
    x: 1180,
    y: GROUND_Y,
    size: 170,
    facing: -0.5,
    target: { x: 900, y: 420 },
    gesture: blendGestures(timeSec, [
      [0.3, 'point'],
      [verdictSec + 0.8, 'cheer'],
    ]),
  });
  drawHeadline(frame, '일의 양을 비교해요', { toSec: verdictSec + 0.6 });
  drawHeadline(frame, '일은 모두 똑같이 40 J', { fromSec: verdictSec + 0.6, tone: 'work' });
}

function drawFrictionShot(frame: Frame): void {
  const { metres, startSec, frictionUnits = 0 } = FRICTION_CLIMB;
  const blockCount = WORK_BLOCK_COUNT + frictionUnits * metres;
  applyCamera(frame, STEEP_SHOT);
  drawTreeHouse(frame);
  const jar = drawClimb(frame, FRICTION_CLIMB, { expression: 'strain', sweat: 1 });
  for (let index = 1; index < 9; index++) {
    drawDust(frame, { x: jar.x - 20, y: jar.y + 8, atSec: startSec + 0.7 * index, radius: 50 });
  }
  drawBlocks(frame, {
    x: 520,
    y: 262,
    size: 56,
    slotCount: blockCount,
    amounts: [['work', blockCount * jar.climbed]],
  });
  drawLabel(frame, {
    text: '마찰',
    tone: 'thermal',
    x: 1060,
    y: 530,
    target: jar,
    fromSec: startSec + 1,
  });
  drawLabel(frame, {
    text: '일이 조금 더!',
    tone: 'work',
    x: 520,
    y: 176,
    fromSec: frame.getLineStart(3) + 0.8,
  });
}

export const COMPARING_WORK: Chapter = {
  title: '일의 양 비교하기',
  lines: [
    { speaker: 'jjirit', text: '힘이 덜 들면 그만큼 길게 움직여요.' },
    { speaker: 'jjirit', text: '그래서 일의 양은 모두 같아요.' },
    {
      speaker: 'owl',
      text: '면끼리 비벼지면 마찰이 움직임을 방해해요.',
      atSec: FRICTION_SHOT_SEC + 0.2,
    },
    { speaker: 'owl', text: '그러면 일을 조금 더 해야 해요.' },
  ],
  sounds: [
    { name: 'pop', atSec: 1.7 },
    { name: 'pop', atSec: 2.7 },
    { name: 'correct', atSec: 4.7 },
    { name: 'slide', atSec: 9 },
    { name: 'slide', atSec: 11.2 },
    { name: 'place', atSec: 14.5 },
  ],
  stillSec: 6,
  draw: frame =>
    drawShots(frame, [
      [0, drawCardsShot],
      [FRICTION_SHOT_SEC, drawFrictionShot],
    ]),
};
