import type { Point } from '../../../domain/oscillation';

/** Maps a game's metres (y up) to a board's points (y down). */
interface Projection {
  /** Points per metre. */
  scale: number;
  /** The board position of the game's origin. */
  origin: Point;
}

export interface Viewport extends Projection {
  width: number;
  height: number;
}

export function toBoardPoint({ scale, origin }: Projection, { x, y }: Point): Point {
  'worklet';
  return { x: origin.x + x * scale, y: origin.y - y * scale };
}

export function toGamePoint({ scale, origin }: Projection, { x, y }: Point): Point {
  'worklet';
  return { x: (x - origin.x) / scale, y: (origin.y - y) / scale };
}

/** Returns the absolute layout of a box of `width` × `height` metres around `center`. */
export function getBoxStyle(projection: Projection, center: Point, width: number, height = width) {
  const corner = toBoardPoint(projection, { x: center.x - width / 2, y: center.y + height / 2 });
  return {
    position: 'absolute',
    left: corner.x,
    top: corner.y,
    width: width * projection.scale,
    height: height * projection.scale,
  } as const;
}

/** Returns the transforms that move a view by `offset` metres. */
export function getTranslation({ scale }: Projection, offset: Point) {
  'worklet';
  return [{ translateX: offset.x * scale }, { translateY: -offset.y * scale }] as const;
}

export const ORIGIN: Point = { x: 0, y: 0 };
