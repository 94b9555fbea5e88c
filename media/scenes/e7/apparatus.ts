import {
  animateValue,
  DIRECTIONS,
  drawArtPart,
  drawClay,
  drawGroundShadow,
  drawHand,
  drawJjirit,
  type Frame,
  getNoise,
  getPulse,
  getWave,
  GROUND_LEVELS,
  type JjiritPose,
  type Keyframe,
  type Point,
  type Sound,
} from '../../../scripts/video';
import { getGrainPosition, type GrainField, type Impulse } from '../shared/hoppingGrains';
import { drawSoundWaves } from '../shared/soundWaves';

export const PROPS_ART = 'video/e7/props';
export const TABLE_Y = GROUND_LEVELS.kitchen;
/** (`x`, `y`) is the centre of the rim. */
export const BOWL = { x: 420, y: TABLE_Y - 176, radius: 224 };
export const TRAY = { x: 910, y: 370, halfWidth: 66 };
export const SALT: GrainField = {
  x: BOWL.x,
  y: BOWL.y,
  radiusX: 165,
  radiusY: 44,
  grainCount: 90,
  gravity: 1700,
};
export const SOUND_TRAVEL_SEC = 0.22;

const SALT_GRAIN =
  '<rect x="-5" y="-5" width="10" height="10" rx="3" fill="#FFFFFF" stroke="#2C5BC0" stroke-width="2"/>';
const FULL_HOP_HEIGHT = 150;
const SPOON_GRIP = { x: 1110, y: 440 };
const SPOON_ANGLES = { contact: -0.95, backswing: 0.95 };
const TRAY_GRIP = { x: 60, y: 168 };

export interface Strike {
  atSec: number;
  /** 0 to 1. */
  strength: number;
}

export function listStrikeSounds(strikes: readonly Strike[]): Sound[] {
  return strikes.map(({ atSec, strength }) => ({
    name: strength > 0.5 ? 'clang' : 'clink',
    atSec,
  }));
}

export function drawBowl(frame: Frame, hasFilm = true): void {
  drawGroundShadow(frame, { x: BOWL.x, y: TABLE_Y + 12, width: 360 });
  drawArtPart(frame.context, PROPS_ART, 'bowl', BOWL);
  if (hasFilm) {
    drawArtPart(frame.context, PROPS_ART, 'film', BOWL);
  }
}

export function drawSaltGrain({ context }: Frame, position: Point, index: number): void {
  drawClay(context, SALT_GRAIN, {
    ...position,
    rotation: index,
    scale: 0.85 + 0.5 * getNoise(index),
  });
}

export function drawSalt(frame: Frame, impulses: readonly Impulse[], field = SALT): void {
  for (let index = 0; index < field.grainCount; index++) {
    drawSaltGrain(frame, getGrainPosition(frame.timeSec, field, impulses, index), index);
  }
}

/** The hand stays at the tray's corner, while `vibration` displaces the tray. */
export function drawHeldTray(frame: Frame, x: number, vibration = 0): void {
  drawGroundShadow(frame, { x, y: TABLE_Y + 20, width: 150, elevation: 60 });
  drawArtPart(frame.context, PROPS_ART, 'tray', { x: x + vibration, y: TRAY.y });
  drawHand(frame.context, {
    x: x + TRAY_GRIP.x,
    y: TRAY.y + TRAY_GRIP.y,
    shape: 'grip',
    size: 120,
    armAngle: 0.4,
  });
}

/** Returns how far the spoon is from the tray: 0 is contact and 1 is a full backswing. */
function getBackswing(timeSec: number, strikes: readonly Strike[]): number {
  const keyframes = strikes.flatMap(({ atSec, strength }): Keyframe<number>[] => [
    [atSec - 0.5, 0.35],
    [atSec - 0.15, 0.3 + 0.7 * strength],
    [atSec, 0, 'in'],
    [atSec + 0.3, 0.35, 'out'],
  ]);
  return animateValue(timeSec, [[0, 0.35], ...keyframes]);
}

export function drawHeldSpoon(frame: Frame, backswing: number, offsetX = 0): void {
  const grip = { x: SPOON_GRIP.x + offsetX + 30 * backswing, y: SPOON_GRIP.y };
  const rotation = SPOON_ANGLES.contact + SPOON_ANGLES.backswing * backswing;
  drawArtPart(frame.context, PROPS_ART, 'wooden-spoon', { ...grip, rotation });
  drawHand(frame.context, {
    ...grip,
    shape: 'grip',
    size: 120,
    armAngle: 0.15,
    rotation: Math.PI + 0.5 + 0.7 * rotation,
  });
}

/** Draws the finished set-up while the spoon strikes the tray. */
export function drawStriking(
  frame: Frame,
  strikes: readonly Strike[],
  spoonOffsetX = 0,
  trayX = TRAY.x,
): void {
  const { timeSec } = frame;
  const ringing = strikes.reduce(
    (sum, { atSec, strength }) => sum + strength * getPulse(timeSec, atSec, 0.4),
    0,
  );
  drawBowl(frame);
  for (const { atSec, strength } of strikes) {
    drawSoundWaves(frame, {
      x: TRAY.x - TRAY.halfWidth,
      y: TRAY.y - 20,
      atSec,
      angle: DIRECTIONS.left,
      distance: 320,
      travelSec: 2 * SOUND_TRAVEL_SEC,
      loudness: strength,
    });
  }
  drawSalt(
    frame,
    strikes.map(({ atSec, strength }) => ({
      atSec: atSec + SOUND_TRAVEL_SEC,
      height: FULL_HOP_HEIGHT * strength,
    })),
  );
  drawHeldTray(frame, trayX, 4 * ringing * getWave(timeSec, 0.09));
  drawHeldSpoon(frame, getBackswing(timeSec, strikes), spoonOffsetX);
}

/** Draws Jjirit watching the salt from the left of the bowl. */
export function drawWatcher(frame: Frame, pose: Partial<JjiritPose> = {}): void {
  drawJjirit(frame, { x: 112, y: TABLE_Y + 46, size: 150, facing: 0.5, lookAt: BOWL, ...pose });
}
