import { Path2D } from '@napi-rs/canvas';
import {
  animateValue,
  drawArtPart,
  drawClay,
  drawDisc,
  drawGroup,
  drawStroke,
  type Frame,
  getNoise,
  getProgress,
  getWave,
  type Point,
  type Transform,
} from '../../../scripts/video';

export const PROPS = 'video/e12/props';
/** Distances from the centre of the bottle, in rocket units. */
export const ROCKET = { halfHeight: 150, radius: 48, legReach: 220, legOffset: 57, corkY: -158 };
export const NECK_DOWN = Math.PI;
/** 100 mL in a 500 mL bottle. */
export const VINEGAR_FILL = 0.2;
export const LIQUID_COLOR = '#36A9FF';

const NECK_RADIUS = 16;
const LEG_Y = -100;
const LEGS = [
  { id: 'pencil-violet', x: 27 },
  { id: 'pencil-yellow', x: -ROCKET.legOffset },
  { id: 'pencil-coral', x: ROCKET.legOffset },
];
export const TAPE_Y = -6;
const BUBBLE_COUNT = 26;
const BUBBLE_RISE = 190;
const SAMPLE_STEP = 4;
const OUTLINE = `M-16 -150H16V-122C18 -96 48 -92 48 -48V40Q42 52 48 64V126Q48 150 32 150Q20 150 17 140
  Q12 150 0 150Q-12 150 -17 140Q-20 150 -32 150Q-48 150 -48 126V64Q-42 52 -48 40V-48C-48 -92 -18 -96 -16 -122Z`;
const BOTTLE_BACK = `<path d="${OUTLINE}" fill="#EFF9FF"/>
  <path d="M36 -52V30M36 72V128" stroke="#C9E7FC" stroke-width="18" stroke-linecap="round"/>`;
const BOTTLE_FRONT = `<path d="${OUTLINE}" fill="none" stroke="#3F97E8" stroke-width="5" stroke-linejoin="round"/>
  <path d="M-33 -50V30M-33 76V120" stroke="#FFFFFF" stroke-width="7" stroke-linecap="round" opacity=".8"/>
  <g data-clay="gloss 4"><rect x="-23" y="-130" width="46" height="8" rx="4" fill="#BFE3FF"/>
  <rect x="-19" y="-153" width="38" height="8" rx="4" fill="#BFE3FF"/></g>`;

/** Evenly spaced points inside the bottle, each of which stands for the same amount of liquid. */
function listInteriorPoints(): Point[] {
  const points: Point[] = [];
  for (let y = -ROCKET.halfHeight; y <= ROCKET.halfHeight; y += SAMPLE_STEP / 2) {
    const radius = animateValue(y, [
      [-126, NECK_RADIUS],
      [-52, ROCKET.radius],
    ]);
    for (let x = -radius; x <= radius; x += SAMPLE_STEP) {
      points.push({ x, y });
    }
  }
  return points;
}

const INTERIOR_POINTS = listInteriorPoints();

/** Returns the y of the level surface below the centre of a bottle turned by `rotation`. */
export function getSurfaceY(fill: number, rotation: number): number {
  const depths = INTERIOR_POINTS.map(({ x, y }) => x * Math.sin(rotation) + y * Math.cos(rotation));
  return depths.sort((a, b) => b - a)[Math.floor(fill * (depths.length - 1))]!;
}

export interface RocketPose extends Transform {
  /** The fraction of the bottle that holds liquid. */
  fill?: number;
  /** 0 to 1: the amount of bubbles. */
  fizz?: number;
  hasCork?: boolean;
  /** 0 to 1: the pencils slide in from above, and then the tape winds round them. */
  legProgress?: number;
  tapeProgress?: number;
}

function drawContents(frame: Frame, pose: RocketPose): void {
  const { fill = 0, fizz = 0, rotation = 0, hasCork = false } = pose;
  const { context, videoTimeSec } = frame;
  const surfaceY = getSurfaceY(fill, rotation);
  context.clip(new Path2D(OUTLINE));
  context.rotate(-rotation);
  if (fill > 0) {
    context.fillStyle = LIQUID_COLOR;
    context.fillRect(-200, surfaceY, 400, 400);
    drawStroke(frame, {
      points: [
        { x: -200, y: surfaceY },
        { x: 200, y: surfaceY },
      ],
      color: '#D6F1FF',
      width: 4 + 14 * fizz,
    });
  }
  if (hasCork && fill > 0) {
    const sway = 0.5 + 0.2 * fizz * getWave(videoTimeSec, 0.9);
    drawArtPart(context, PROPS, 'packet', { y: surfaceY + 20, rotation: sway, scale: 0.8 });
  }
  for (let index = 0; index < BUBBLE_COUNT * fizz; index++) {
    const age = (videoTimeSec * (0.5 + 0.4 * getNoise(index)) + getNoise(index + 40)) % 1;
    const center = { x: 76 * (getNoise(index + 80) - 0.5), y: surfaceY + 50 - age * BUBBLE_RISE };
    const radius = (5 + 6 * getNoise(index + 120)) * Math.min(1, 5 * age, 5 * (1 - age));
    drawDisc(frame, { ...center, radius, color: '#5AA9EC' });
    drawDisc(frame, { ...center, radius: radius - 2, color: '#FFFFFF' });
  }
}

/** Draws the bottle about its centre. At `rotation` 0 its neck points up. */
export function drawRocket(frame: Frame, pose: RocketPose): void {
  const { context } = frame;
  const { hasCork = false, legProgress = 1, tapeProgress = 1 } = pose;
  drawGroup(frame, pose, () => {
    LEGS.forEach(({ id, x }, index) => {
      const arrival = getProgress(legProgress * LEGS.length, index, 1, 'out');
      drawArtPart(context, PROPS, id, { x, y: LEG_Y - 70 * (1 - arrival), opacity: 3 * arrival });
    });
    drawClay(context, BOTTLE_BACK, { opacity: 0.94 });
    drawGroup(frame, {}, () => drawContents(frame, pose));
    if (hasCork) {
      drawArtPart(context, PROPS, 'cork', { y: ROCKET.corkY });
    }
    drawClay(context, BOTTLE_FRONT);
    drawGroup(frame, {}, () => {
      context.beginPath();
      context.rect(-80, -80, 160 * tapeProgress, 160);
      context.clip();
      drawArtPart(context, PROPS, 'tape-band', { y: TAPE_Y });
    });
  });
}
