import {
  applyCamera,
  blendGestures,
  type Chapter,
  clampValue,
  CLAY_COLORS,
  type DegulPose,
  drawArt,
  drawClay,
  drawDegul,
  drawDistanceLine,
  drawGroundShadow,
  drawGroup,
  drawHeadline,
  drawJjirit,
  drawLabel,
  drawShots,
  type Frame,
  getProgress,
  mixPoints,
  offsetPoint,
  type Point,
} from '../../../scripts/video';
import { drawUnitArrow } from '../shared/unitArrow';
import { DECK, drawForceLabel, drawPart, drawTreeHouse, GROUND_Y, JAR, METRE } from './treeHouse';

const RAMP_THICKNESS = 20;
const WHEEL = { offset: 42, radius: 21 };
const CART_BED_HEIGHT = 52;
const PUSHER_SIZE = 180;
const PUSHER_OFFSET = 204;
const GENTLE_SHOT_SEC = 6;
export const STEEP_SHOT = { x: 800, y: 390, zoom: 1.34 };

/** Returns the surface point `distance` from the foot of a ramp, continuing on level ground. */
function getSurfacePoint(metres: number, distance: number): Point {
  const length = metres * METRE;
  const foot = { x: DECK.x - Math.sqrt(length ** 2 - METRE ** 2), y: GROUND_Y };
  const onRamp = clampValue(distance, 0, length);
  const { x, y } = mixPoints(foot, DECK, onRamp / length);
  return { x: x + distance - onRamp, y };
}

/** Places a body that touches the surface `halfBase` either side of `distance`. */
function getPlacement(metres: number, distance: number, halfBase: number) {
  const rear = getSurfacePoint(metres, distance - halfBase);
  const front = getSurfacePoint(metres, distance + halfBase);
  return {
    ...mixPoints(rear, front, 0.5),
    rotation: Math.atan2(front.y - rear.y, front.x - rear.x),
  };
}

function drawRamp(frame: Frame, metres: number): void {
  const foot = getSurfacePoint(metres, 0);
  const run = Math.round(DECK.x - foot.x);
  const posts = [0.5, 0.96].map(
    fraction => `M${Math.round(run * fraction)} -6V${Math.round(22 - METRE * fraction)}`,
  );
  const markup = `<g data-clay="matte 8"><path d="${posts.join('')}" stroke="${CLAY_COLORS.woodEdge}"
      stroke-width="18" stroke-linecap="round"/></g>
    <g data-clay="matte 9"><path d="M0 0L${run} ${-METRE}v${RAMP_THICKNESS + 4}L${RAMP_THICKNESS * metres} 4Z"
      fill="${CLAY_COLORS.woodShade}" stroke="${CLAY_COLORS.woodShade}" stroke-width="3" stroke-linejoin="round"/></g>`;
  drawGroundShadow(frame, { x: foot.x + run * 0.56, y: GROUND_Y, width: run * 0.9, elevation: 60 });
  drawClay(frame.context, markup, foot);
}

/** Draws the loaded cart about the origin, after its wheels have rolled `distance`. */
export function drawCart(frame: Frame, distance: number): void {
  drawPart(frame, 'jar', { y: -CART_BED_HEIGHT });
  drawPart(frame, 'cart');
  for (const side of [-1, 1]) {
    drawArt(frame.context, 'video/props/wheel', {
      x: side * WHEEL.offset,
      y: -WHEEL.radius,
      width: 2 * WHEEL.radius + 4,
      rotation: distance / WHEEL.radius,
    });
  }
}

export interface Climb {
  metres: number;
  startSec: number;
  durationSec: number;
  /** The force lost to friction. With any, the jar slides on its base instead of on the cart. */
  frictionUnits?: number;
}

/** Draws Degul pushing the jar up a ramp. Returns the jar's placement and the fraction climbed. */
export function drawClimb(frame: Frame, climb: Climb, pose: Partial<DegulPose> = {}) {
  const { metres, startSec, durationSec, frictionUnits = 0 } = climb;
  const hasCart = frictionUnits === 0;
  const length = metres * METRE;
  const totalDistance = length + WHEEL.offset + 10;
  const distance = totalDistance * getProgress(frame.timeSec, startSec, durationSec);
  const load = getPlacement(metres, distance, hasCart ? WHEEL.offset : 30);
  const contact = hasCart ? { x: -76, y: -80 } : { x: -52, y: -52 };
  const pusher = getPlacement(metres, distance - PUSHER_OFFSET + (hasCart ? 0 : 24), 36);
  const toStageX = (travel: number) => pusher.x + travel * Math.cos(pusher.rotation);
  drawRamp(frame, metres);
  drawGroup(frame, load, () => {
    drawGroundShadow(frame, { x: 0, y: 0, width: 110 });
    return hasCart ? drawCart(frame, distance) : drawPart(frame, 'jar');
  });
  drawDegul(frame, {
    ...pusher,
    walk: { fromX: toStageX(-distance), toX: toStageX(totalDistance - distance) },
    size: PUSHER_SIZE,
    facing: 1,
    lean: -0.5 * pusher.rotation,
    gesture: 'push',
    target: offsetPoint(load, contact, load.rotation),
    ...pose,
  });
  const climbed = clampValue(distance / length);
  const [from, to] = [0, climbed * length].map(along =>
    offsetPoint(getSurfacePoint(metres, along), { x: 14, y: 28 }),
  );
  drawDistanceLine(frame, { from: from!, to: to! });
  drawUnitArrow(frame, {
    ...offsetPoint(load, { x: 52, y: hasCart ? -104 : -52 }, load.rotation),
    angle: -Math.asin(1 / metres),
    unitCount: JAR.weightUnits / metres + frictionUnits,
    fromSec: startSec + 0.3,
    toSec: startSec + durationSec * 0.78,
  });
  return { ...load, climbed };
}

function drawSteepShot(frame: Frame): void {
  applyCamera(frame, STEEP_SHOT);
  drawTreeHouse(frame);
  const jar = drawClimb(frame, { metres: 2, startSec: 0.8, durationSec: 5.2 });
  drawLabel(frame, {
    text: '빗면',
    tone: 'highlight',
    x: 830,
    y: 330,
    target: { x: 880, y: 466 },
    fromSec: 0.4,
    toSec: 2.6,
  });
  drawForceLabel(frame, 2, { x: jar.x - 60, y: jar.y - 210, fromSec: 2.6, toSec: 5.2 });
  drawLabel(frame, { text: '2 m', tone: 'distance', x: 886, y: 580, fromSec: 4 });
  drawLabel(frame, {
    text: '마찰과 수레 무게는 빼고 생각해요',
    tone: 'dark',
    x: 640,
    y: 160,
    fromSec: 0.6,
    toSec: 4.2,
  });
}

function drawGentleShot(frame: Frame): void {
  const verdictSec = frame.getLineStart(3);
  const climb = { metres: 4, startSec: GENTLE_SHOT_SEC + 0.2, durationSec: 7.6 };
  drawTreeHouse(frame, { gesture: blendGestures(frame.timeSec, [[13.2, 'cheer']]) });
  drawJjirit(frame, {
    x: 130,
    y: GROUND_Y,
    jump: 250,
    size: 150,
    facing: 0.5,
    hasShadow: false,
    gesture: blendGestures(frame.timeSec, [[verdictSec, 'present']]),
  });
  const jar = drawClimb(frame, climb, { expression: 'happy' });
  drawForceLabel(frame, 1, {
    x: jar.x + 40,
    y: jar.y - 214,
    fromSec: climb.startSec + 0.6,
    toSec: 12.4,
  });
  drawLabel(frame, { text: '4 m', tone: 'distance', x: 780, y: 572, fromSec: 9 });
  drawHeadline(frame, '완만하면 힘은 작게, 길은 길게', {
    fromSec: climb.startSec,
    toSec: verdictSec,
  });
  drawHeadline(frame, '무게도 일도 그대로', { fromSec: verdictSec, tone: 'work' });
}

export const RAMPS: Chapter = {
  title: '빗면으로 올리기',
  lines: [
    { speaker: 'owl', text: '비스듬한 면을 빗면이라고 해요.' },
    { speaker: 'degul', text: '힘이 두 칸만 들어요!' },
    {
      speaker: 'degul',
      text: '덜 가파른 완만한 길은 한 칸! 대신 길어요.',
      atSec: GENTLE_SHOT_SEC + 0.4,
    },
    { speaker: 'jjirit', text: '꿀단지의 무게도, 일의 양도 그대로예요.' },
  ],
  sounds: [
    { name: 'roll', atSec: 1.6 },
    { name: 'roll', atSec: 3.6 },
    { name: 'roll', atSec: 7.6 },
    { name: 'roll', atSec: 10 },
    { name: 'correct', atSec: 13.4 },
  ],
  stillSec: 10.4,
  draw: frame =>
    drawShots(frame, [
      [0, drawSteepShot],
      [GENTLE_SHOT_SEC, drawGentleShot],
    ]),
};
