import {
  animateValue,
  clampValue,
  offsetPoint,
  type Point,
  type Sound,
} from '../../../scripts/video';

// Heights are drawn at a larger scale than lengths, so that the three releases are easy to tell apart.
export const FLOOR_Y = 590;
export const PIXELS_PER_CM = 24;
export const BOOKS = { rightX: 300, heightCm: 10 };
export const FOOT = { x: 770, y: FLOOR_Y };
export const SLOPE_ANGLE = Math.atan2(BOOKS.heightCm * PIXELS_PER_CM, FOOT.x - BOOKS.rightX);
export const MARBLE_RADIUS = 31;
export const CUP = { startX: 852, halfWidth: 76 };
export const RELEASE_HEIGHTS_CM = [3, 6, 9] as const;

const GRAVITY = 850;
/** A solid sphere that rolls without slipping accelerates at 5/7 of the sliding rate. */
const ROLLING_ACCELERATION = (5 / 7) * GRAVITY * Math.sin(SLOPE_ANGLE);
/** Constant friction under the cup makes its slide proportional to the release height. */
const SLIDE_PER_CM = 36;
/** The distance from the foot of the slope at which the marble meets the cup's far wall. */
const CONTACT_DISTANCE = CUP.startX - FOOT.x + 30;

export interface MarbleRun {
  heightCm: number;
  releaseSec: number;
  /** 0.5 is half speed. */
  timeScale?: number;
}

export function getSlide(heightCm: number): number {
  return SLIDE_PER_CM * heightCm;
}

/** Returns the marble's centre at `distance` along the track, which is negative on the slope. */
export function getTrackPoint(distance: number): Point {
  const rotation = SLOPE_ANGLE * clampValue(-distance / MARBLE_RADIUS);
  return offsetPoint(FOOT, { x: distance, y: -MARBLE_RADIUS }, rotation);
}

export function getReleaseDistance(heightCm: number): number {
  return (-heightCm * PIXELS_PER_CM) / Math.sin(SLOPE_ANGLE);
}

export function solveMarbleRun({ heightCm, releaseSec, timeScale = 1 }: MarbleRun) {
  const slopeLength = -getReleaseDistance(heightCm);
  const speed = timeScale * Math.sqrt(2 * ROLLING_ACCELERATION * slopeLength);
  const footSec = releaseSec + (2 * slopeLength) / speed;
  const contactSec = footSec + CONTACT_DISTANCE / speed;
  return { footSec, contactSec, stopSec: contactSec + (2 * getSlide(heightCm)) / speed };
}

export function getMarbleState(timeSec: number, run: MarbleRun) {
  const { footSec, contactSec, stopSec } = solveMarbleRun(run);
  const distance = animateValue(timeSec, [
    [run.releaseSec, getReleaseDistance(run.heightCm)],
    [footSec, 0, 'in'],
    [contactSec, CONTACT_DISTANCE, 'linear'],
    [stopSec, CONTACT_DISTANCE + getSlide(run.heightCm), 'out'],
  ]);
  return { distance, slide: Math.max(0, distance - CONTACT_DISTANCE) };
}

export function listRunSounds(run: MarbleRun): Sound[] {
  const { contactSec } = solveMarbleRun(run);
  return [
    { name: 'roll', atSec: run.releaseSec },
    { name: 'place', atSec: contactSec },
    { name: 'slide', atSec: contactSec + 0.05 },
  ];
}
