import {
  CLAY_COLORS,
  type ClayPlacement,
  DIRECTIONS,
  drawArtPart,
  drawBackground,
  drawClay,
  drawClouds,
  drawGroundShadow,
  type Frame,
  type HandTarget,
  offsetPoint,
  type Point,
  type Visibility,
} from '../../../scripts/video';
import { drawUnitArrow, FORCE_UNIT_LENGTH } from '../shared/unitArrow';

export const GROUND_Y = 600;
export const PLANK_THICKNESS = 26;
export const FULCRUM_HEIGHT = 76;

export interface Lever {
  /** The point of the plank's underside that rests on the fulcrum. */
  pivot: Point;
  leftLength: number;
  rightLength: number;
  angle: number;
}

export function drawPlayground(frame: Frame): void {
  drawBackground(frame, 'video/t3/playground');
  drawClouds(frame);
}

export function drawPart(frame: Frame, groupId: string, placement: ClayPlacement): void {
  drawArtPart(frame.context, 'video/t3/parts', groupId, placement);
}

/** Returns the point `height` above the plank's top, at `offset` to the right of the pivot. */
export function getPlankPoint(lever: Lever, offset: number, height = 0) {
  const point = offsetPoint(lever.pivot, { x: offset, y: -PLANK_THICKNESS - height }, lever.angle);
  return { ...point, rotation: lever.angle };
}

export function drawPlank(frame: Frame, lever: Lever, color: string = CLAY_COLORS.wood): void {
  const length = Math.round(lever.leftLength + lever.rightLength);
  const markup = `<g data-clay="gloss 12">
    <rect width="${length}" height="${PLANK_THICKNESS}" rx="10" fill="${color}"/></g>`;
  drawClay(frame.context, markup, getPlankPoint(lever, -lever.leftLength));
}

export function drawPlankShadow(frame: Frame, { pivot, leftLength, rightLength }: Lever): void {
  const x = pivot.x + (rightLength - leftLength) / 2;
  drawGroundShadow(frame, { x, y: GROUND_Y, width: leftLength + rightLength, elevation: 120 });
}

/** Draws a loose plank on the triangular fulcrum. */
export function drawLever(frame: Frame, lever: Lever): void {
  const scale = (GROUND_Y - lever.pivot.y) / FULCRUM_HEIGHT;
  drawPlankShadow(frame, lever);
  drawGroundShadow(frame, { x: lever.pivot.x, y: GROUND_Y, width: 130 * scale });
  drawPart(frame, 'fulcrum', { ...lever.pivot, scale });
  drawPlank(frame, lever, CLAY_COLORS.woodShade);
}

/** Draws a downward force whose tip is just above the hands at `contact`. */
export function drawPressArrow(
  frame: Frame,
  contact: Point,
  unitCount: number,
  timing: Visibility,
) {
  const y = contact.y - 58 - unitCount * FORCE_UNIT_LENGTH;
  drawUnitArrow(frame, { x: contact.x, y, angle: DIRECTIONS.down, unitCount, ...timing });
}

/** Returns the pose fields that put both palms on the plank, either side of `offset`. */
export function getPressingHands(lever: Lever, offset: number, weight = 1) {
  const getHand = (handOffset: number): HandTarget => {
    const { x, y } = getPlankPoint(lever, handOffset);
    return { x, y, shape: 'press', weight };
  };
  return { leftHand: getHand(offset - 14), rightHand: getHand(offset + 14) };
}
