import {
  CLAY_COLORS,
  drawArtPart,
  drawGroundShadow,
  drawGroup,
  drawStroke,
  type Frame,
  getProgress,
  getPulse,
  mixValues,
  type Point,
} from '../../../scripts/video';

export const PROPS = 'video/e10/props';
/** Lengths are in cup units, and heights are those of the frog's rim above the floor. */
export const CUP = { height: 170, rimRadius: 72, baseRadius: 46 };
export const HALF_PRESS = 0.5;
export const FULL_PRESS = 1;
export const BAND_COLORS = ['#F0383F', CLAY_COLORS.violet] as const;
const MAX_DEPTH = 150;
/** The rise from the release point after a full press. */
const MAX_RISE = 470;
const GRAVITY = 3000;
/** The band stores the energy of the whole rise: stiffness × depth² / 2 = gravity × rise. */
const STIFFNESS = (2 * GRAVITY * MAX_RISE) / MAX_DEPTH ** 2;
const STEP_SEC = 0.0005;
/** The dip into the band on landing, as a fraction of the fall. */
const LANDING_SAG = 0.1;
const SAG_SEC = 0.12;

export function getPressedHeight(press: number): number {
  return CUP.height - press * MAX_DEPTH;
}

export interface Jump {
  /** One height for each `STEP_SEC`, from the release to the apex. */
  heights: number[];
  apexSec: number;
  apexHeight: number;
}

/** Integrates the band's push and gravity from the release to the apex. */
function simulateJump(press: number): Jump {
  const heights = [getPressedHeight(press)];
  let speed = 0;
  while (speed >= 0) {
    const height = heights.at(-1)!;
    speed += (STIFFNESS * Math.max(0, CUP.height - height) - GRAVITY) * STEP_SEC;
    heights.push(height + speed * STEP_SEC);
  }
  const apexSec = (heights.length - 1) * STEP_SEC;
  const apexHeight = heights.at(-1)!;
  return { heights, apexSec, apexHeight };
}

export const HALF_JUMP = simulateJump(HALF_PRESS);
export const FULL_JUMP = simulateJump(FULL_PRESS);

/** The frog falls straight back, until its band rests on the upturned cup. */
export function getJumpHeight({ heights, apexSec, apexHeight }: Jump, elapsedSec: number): number {
  if (elapsedSec < apexSec) {
    return heights[Math.max(0, Math.floor(elapsedSec / STEP_SEC))]!;
  }
  const fallSec = Math.sqrt((2 * (apexHeight - CUP.height)) / GRAVITY);
  const fall = getProgress(elapsedSec, apexSec, fallSec, 'in');
  const sag =
    LANDING_SAG * (apexHeight - CUP.height) * getPulse(elapsedSec, apexSec + fallSec, SAG_SEC);
  return mixValues(apexHeight, CUP.height, fall) - sag;
}

/** Returns the fractions of a full press's energy that are elastic and potential at `height`. */
export function getEnergyFractions(height: number) {
  return {
    elastic: (Math.max(0, CUP.height - height) / MAX_DEPTH) ** 2,
    potential: (height - getPressedHeight(FULL_PRESS)) / MAX_RISE,
  };
}

export interface FrogPose extends Point {
  scale: number;
  height: number;
  /** 0 to 1: makes the frog transparent to show the band. */
  cutaway?: number;
}

/** Draws the frog over the upturned cup, which stands at (`x`, `y`). */
export function drawFrogOnCup(frame: Frame, { height, cutaway = 0, ...placement }: FrogPose): void {
  const { context } = frame;
  const bandTop = -Math.max(height, CUP.height) - 3;
  drawGroup(frame, placement, () => {
    drawGroundShadow(frame, { x: 0, y: 0, width: 170 });
    drawArtPart(context, PROPS, 'base-cup');
    drawArtPart(context, PROPS, 'frog', { y: -height, opacity: 1 - 0.68 * cutaway });
    drawGroup(frame, { opacity: cutaway }, () => {
      const { rimRadius, baseRadius } = CUP;
      const points = [
        { x: -rimRadius, y: -height - 4 },
        { x: -baseRadius - 3, y: bandTop },
        { x: baseRadius + 3, y: bandTop },
        { x: rimRadius, y: -height - 4 },
      ];
      drawArtPart(context, PROPS, 'frog-outline', { y: -height });
      drawStroke(frame, {
        points,
        color: BAND_COLORS[0],
        width: 11 - (4 * (-bandTop - height)) / MAX_DEPTH,
      });
    });
  });
}
