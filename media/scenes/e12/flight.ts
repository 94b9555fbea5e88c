import {
  clampValue,
  drawArtPart,
  drawDisc,
  drawGroup,
  type Frame,
  getArcPoint,
  getNoise,
  getProgress,
  getPulse,
  getWave,
  mixValues,
  type Point,
} from '../../../scripts/video';
import { drawPadShadow, getStandingRocket, type LaunchPad } from './field';
import { drawRocket, LIQUID_COLOR, PROPS, ROCKET, VINEGAR_FILL } from './rocket';

// Flight time is measured in thrust durations, and lengths are in rocket units.
const NET_THRUST_ACCELERATION = 900;
const GRAVITY = 600;
const JET_SPEED = 2600;
const BURNOUT_HEIGHT = NET_THRUST_ACCELERATION / 2;
const DROP_COUNT = 22;
const COAST_TIME = NET_THRUST_ACCELERATION / GRAVITY;
export const APEX_TIME = 1 + COAST_TIME;
export const APEX_HEIGHT = BURNOUT_HEIGHT + (GRAVITY * COAST_TIME ** 2) / 2;
/** The centre of a lying rocket is this much lower than that of a standing one. */
const LYING_DROP = ROCKET.legReach - ROCKET.legOffset;
export const LANDING_TIME = APEX_TIME + Math.sqrt((2 * (APEX_HEIGHT + LYING_DROP)) / GRAVITY);

/** Constant thrust until time 1, then free flight until the landing. */
export function getFlightHeight(time: number): number {
  if (time < 1) {
    return BURNOUT_HEIGHT * Math.max(0, time) ** 2;
  }
  return APEX_HEIGHT - (GRAVITY * (Math.min(time, LANDING_TIME) - APEX_TIME) ** 2) / 2;
}

/** Draws the jet, with the origin on the ground under the rocket. */
function drawJet(frame: Frame, time: number): void {
  const { context } = frame;
  const mouthY = ROCKET.halfHeight - ROCKET.legReach - getFlightHeight(Math.min(time, 1));
  const topY = mouthY + JET_SPEED * Math.max(0, time - 1);
  const bottomY = Math.min(0, mouthY + JET_SPEED * time);
  if (topY >= bottomY) {
    return;
  }
  for (const [color, widthFraction] of [
    [LIQUID_COLOR, 1],
    ['#A9E0FF', 0.5],
  ] as const) {
    context.fillStyle = color;
    context.beginPath();
    for (const side of [-1, 1]) {
      for (let step = 0; step <= 30; step++) {
        const y = mixValues(topY, bottomY, side < 0 ? step / 30 : 1 - step / 30);
        const spread = clampValue((y - mouthY) / 300);
        const radius = 14 + spread * (16 + 5 * getWave(y - JET_SPEED * time + 20 * side, 90));
        context.lineTo(side * radius * widthFraction, y);
      }
    }
    context.fill();
  }
  for (let index = 0; index < DROP_COUNT / 2; index++) {
    const y = mixValues(topY, bottomY, (5 * time + getNoise(index)) % 1);
    drawDisc(frame, {
      x: 22 * (getNoise(index + 9) - 0.5),
      y,
      radius: 3 + 3 * getNoise(index + 5),
      color: '#FFFFFF',
    });
  }
}

function drawSplash(frame: Frame, time: number): void {
  const { context } = frame;
  const corkFlight = getProgress(time, 0.03, 0.5, 'linear');
  const cork = getArcPoint({ x: 0, y: -20 }, { x: 190, y: -10 }, corkFlight, 70);
  const corkY = time < 0.03 ? mixValues(-ROCKET.legReach - ROCKET.corkY, -20, time / 0.03) : cork.y;
  drawArtPart(context, PROPS, 'cork', {
    x: cork.x,
    y: corkY,
    rotation: Math.PI * (1 + 1.5 * corkFlight),
  });
  drawArtPart(context, PROPS, 'foam', { scale: getProgress(time, 0.03, 0.6, 'out') });
  for (let index = 0; index < DROP_COUNT; index++) {
    const progress = getProgress(time, 0.04 + (0.9 * index) / DROP_COUNT, 0.4, 'linear');
    const side = index % 2 === 0 ? 1 : -1;
    const landing = { x: side * (110 + 130 * getNoise(index)), y: 0 };
    const point = getArcPoint({ x: 0, y: -10 }, landing, progress, 50 + 90 * getNoise(index + 30));
    const scale = Math.min(1.2, 4 * getPulse(progress, 0, 1));
    drawArtPart(context, PROPS, 'drop', {
      ...point,
      scale,
      rotation: -side * (2.4 - 1.8 * progress),
    });
  }
}

/** Draws the rocket and its exhaust at flight time `time`, and returns the rocket's centre. */
export function drawFlight(frame: Frame, pad: LaunchPad, time: number): Point {
  const standing = getStandingRocket(pad);
  const height = getFlightHeight(time) * pad.scale;
  const descent = getProgress(time, APEX_TIME, LANDING_TIME - APEX_TIME, 'linear');
  const center = { x: standing.x + 160 * pad.scale * descent, y: standing.y - height };
  drawPadShadow(frame, { ...pad, x: center.x }, Math.max(0, height));
  if (time > 0) {
    drawGroup(frame, pad, () => {
      drawJet(frame, time);
      drawSplash(frame, time);
    });
  }
  drawRocket(frame, {
    ...standing,
    ...center,
    rotation: standing.rotation + 1.5 * Math.PI * descent,
    fill: VINEGAR_FILL * clampValue(1 - time),
    fizz: clampValue(3 * (1 - time)),
    hasCork: time <= 0,
  });
  return center;
}
