import {
  clampValue,
  type DegulPose,
  drawArtPart,
  drawDegul,
  drawGroundShadow,
  drawGuideLine,
  drawSetting,
  drawStroke,
  type Frame,
  offsetPoint,
  type Point,
  type Visibility,
} from '../../../scripts/video';

export const ART = 'video/e11/props';
export const STRING_COLOR = '#6B45D6';
export const FLOOR_Y = 640;
export const PIVOT = { x: 660, y: 200 };
const PIXELS_PER_CM = 6.8;
/** From the pivot to the centre of the sock. */
export const LENGTH = 50 * PIXELS_PER_CM;
const RAISE_HEIGHT = 15 * PIXELS_PER_CM;
const GRAVITY = 980 * PIXELS_PER_CM;
/** Larger than a real sock's, so that a few swings show the loss of height. */
const DAMPING_PER_SEC = 0.15;
const STEP_SEC = 0.001;
const SIMULATED_SEC = 14;
export const RELEASE_ANGLE = Math.acos(1 - RAISE_HEIGHT / LENGTH);
export const REST_Y = PIVOT.y + LENGTH;
export const START_Y = REST_Y - RAISE_HEIGHT;
export const WATCHER = { x: 140, y: FLOOR_Y + 4, size: 250, facing: 0.6 };
export const HOLDER_X = 196;

/** `angle` is clockwise from the vertical, so a positive angle is to the left. */
interface SwingState {
  angle: number;
  angularSpeed: number;
}

function simulateSwing(): SwingState[] {
  let state = { angle: RELEASE_ANGLE, angularSpeed: 0 };
  return Array.from({ length: SIMULATED_SEC / STEP_SEC }, () => {
    const acceleration =
      -(GRAVITY / LENGTH) * Math.sin(state.angle) - DAMPING_PER_SEC * state.angularSpeed;
    const angularSpeed = state.angularSpeed + acceleration * STEP_SEC;
    state = { angle: state.angle + angularSpeed * STEP_SEC, angularSpeed };
    return state;
  });
}

const SWING = simulateSwing();

/** The times at which the sock is back at the top of the side from which it started. */
export const RETURN_TIMES = SWING.flatMap(({ angularSpeed }, index) =>
  angularSpeed <= 0 && (SWING[index - 1]?.angularSpeed ?? 0) > 0 ? [index * STEP_SEC] : [],
);

export function getSwingState(swingSec: number): SwingState {
  return SWING[clampValue(Math.round(swingSec / STEP_SEC), 0, SWING.length - 1)]!;
}

/** Returns the potential and kinetic energy as fractions of the energy at release. */
export function getEnergyFractions({ angle, angularSpeed }: SwingState) {
  return {
    potential: (LENGTH * (1 - Math.cos(angle))) / RAISE_HEIGHT,
    kinetic: (LENGTH * angularSpeed) ** 2 / (2 * GRAVITY * RAISE_HEIGHT),
  };
}

export function getSockPosition(angle: number, pivot = PIVOT): Point {
  return offsetPoint(pivot, { x: 0, y: LENGTH }, angle);
}

export function drawTable(frame: Frame): void {
  [-351, 351].forEach(offset =>
    drawGroundShadow(frame, { x: PIVOT.x + offset, y: FLOOR_Y, width: 90 }),
  );
  drawArtPart(frame.context, ART, 'table', PIVOT);
}

export function drawHangingSock(frame: Frame, angle: number, pivot = PIVOT): void {
  const sock = getSockPosition(angle, pivot);
  drawGroundShadow(frame, { x: sock.x, y: FLOOR_Y, width: 110, elevation: FLOOR_Y - sock.y });
  drawStroke(frame, {
    points: [{ x: pivot.x, y: pivot.y - 54 }, pivot, sock],
    color: STRING_COLOR,
    width: 6,
  });
  drawArtPart(frame.context, ART, 'tied-sock', { ...sock, rotation: angle, scale: 1.1 });
}

export function drawSwing(frame: Frame, angle: number): void {
  drawHangingSock(frame, angle);
  drawArtPart(frame.context, ART, 'tape', PIVOT);
}

export function drawStartLevel(frame: Frame, visibility: Visibility = {}): void {
  drawGuideLine(frame, { from: { x: 340, y: START_Y }, to: { x: 985, y: START_Y }, ...visibility });
}

export function drawRoom(frame: Frame): void {
  drawSetting(frame, 'playroom');
  drawTable(frame);
}

/** Draws the swing at `angle` with Degul's hand on the sock. */
export function drawHolder(frame: Frame, angle: number, pose: Partial<DegulPose> = {}): void {
  const sock = getSockPosition(angle);
  drawDegul(frame, {
    ...WATCHER,
    x: HOLDER_X,
    facing: 1,
    lookAt: sock,
    rightHand: getGrip(angle),
    drawHeld: () => drawSwing(frame, angle),
    ...pose,
  });
}

export function getGrip(angle: number): Point {
  return offsetPoint(getSockPosition(angle), { x: -44, y: 14 }, angle / 2);
}
