import {
  applyCamera,
  type ClayPlacement,
  type DegulPose,
  DIRECTIONS,
  drawArrow,
  drawArtPart,
  drawDegul,
  drawGroundShadow,
  drawGroup,
  drawHand,
  drawSetting,
  type Frame,
  FRAME_WIDTH,
  offsetPoint,
  type Point,
  type Visibility,
} from '../../../scripts/video';
import { drawTube } from '../../../scripts/video/rigs/tube';

export const PROPS = 'video/e4/props';
/** The underside of the cap. The offsets below are measured from it. */
export const NECK = { x: 450, y: 286 };
export const BOTTLE_HEIGHT = 330;
export const CAP_RADIUS = 36;
export const FULCRUM = { x: NECK.x + 86, y: NECK.y + 20 };
/** Points of the spoon, measured from where it rests on the fulcrum. */
export const SPOON = {
  tip: { x: -52, y: -17 },
  middle: { x: 200, y: -36 },
  end: { x: 396, y: -60 },
};
/** The turn of the spoon at which the cap comes off. */
export const OPENING_ANGLE = 0.3;
/** The length of the arrow for the force that opens the cap from the end of the handle. */
const END_FORCE_LENGTH = 100;
const GLOVED_HAND = { owner: 'scientist', hasGloves: true, size: 136 } as const;
/** Frames the part of the kitchen that has a plain wall. */
const WALL_CAMERA = { x: 590, y: 442, zoom: 1.8 };
const TABLE_EDGE_Y = 386;

export function getSpoonPoint(point: Point, angle = 0): Point {
  return offsetPoint(FULCRUM, point, angle);
}

/** The force needed at `point` is inversely proportional to its distance from the fulcrum. */
export function getForceLength(point: Point): number {
  return (END_FORCE_LENGTH * SPOON.end.x) / point.x;
}

/** Returns the pose of the cap, which hinges on its far rim as the spoon's tip lifts the near one. */
export function getCapPose(spoonAngle: number) {
  const lift = getSpoonPoint(SPOON.tip).y - getSpoonPoint(SPOON.tip, spoonAngle).y;
  const rotation = -Math.asin(lift / (2 * CAP_RADIUS));
  const hinge = { x: NECK.x - CAP_RADIUS, y: NECK.y };
  return { ...offsetPoint(hinge, { x: CAP_RADIUS, y: 0 }, rotation), rotation };
}

type Reaction = Pick<DegulPose, 'gesture' | 'expression' | 'jump'>;

/** Draws the table top, and 데굴이 watching from the far side of the room. */
export function drawKitchen(frame: Frame, reaction?: Reaction): void {
  const { context } = frame;
  drawGroup(frame, {}, () => {
    applyCamera(frame, WALL_CAMERA);
    drawSetting(frame, 'kitchen');
  });
  drawGroup(frame, {}, () => {
    context.beginPath();
    context.rect(0, 0, FRAME_WIDTH, TABLE_EDGE_Y);
    context.clip();
    drawDegul(frame, {
      x: 1166,
      y: TABLE_EDGE_Y + 40,
      size: 160,
      facing: -0.4,
      hasGoggles: true,
      lookAt: NECK,
      opacity: frame.isStill ? 0 : 1,
      ...reaction,
    });
  });
}

export function drawBottleOnTowel(frame: Frame): void {
  const base = { x: NECK.x, y: NECK.y + BOTTLE_HEIGHT };
  drawArtPart(frame.context, PROPS, 'towel', { ...base, y: base.y - 8 });
  drawGroundShadow(frame, { ...base, width: 170 });
  drawArtPart(frame.context, PROPS, 'bottle', NECK);
}

/** Draws the hand that holds the neck, `approach` pixels short of it. */
export function drawGrippingHand({ context }: Frame, approach = 0): void {
  const wrist = { x: NECK.x - approach - 150, y: NECK.y + 100 };
  drawTube(context, { color: '#F8F8FF', width: 104 }, () => {
    context.moveTo(wrist.x, wrist.y);
    context.lineTo(wrist.x - 500, wrist.y + 70);
  });
  drawArtPart(context, PROPS, 'fist', { x: NECK.x - approach, y: NECK.y });
}

export function drawPressingHand({ context }: Frame, { x, y }: Point): void {
  drawHand(context, {
    ...GLOVED_HAND,
    x,
    y: y - 12,
    shape: 'grip',
    armAngle: -0.42,
    rotation: 2.4,
  });
}

interface LeverOptions {
  cap?: ClayPlacement;
  reaction?: Reaction;
}

/** Draws the whole close-up with the spoon turned by `spoonAngle`. */
export function drawLever(frame: Frame, spoonAngle: number, options: LeverOptions = {}): void {
  const { cap = getCapPose(spoonAngle), reaction } = options;
  drawKitchen(frame, reaction);
  drawBottleOnTowel(frame);
  drawGrippingHand(frame);
  drawArtPart(frame.context, PROPS, 'spoon', { ...FULCRUM, rotation: spoonAngle });
  drawArtPart(frame.context, PROPS, 'cap', cap);
}

/** Draws the force needed at the spoon's `point`, under the handle. */
export function drawEffort(frame: Frame, point: Point, angle: number, visibility: Visibility) {
  const { x, y } = getSpoonPoint(point, angle);
  drawArrow(frame, {
    x,
    y: y + 44,
    angle: DIRECTIONS.down,
    length: getForceLength(point),
    ...visibility,
  });
}
