import type { Point } from '../../../domain/oscillation';

/** Maps a game's metres (y up) to a board's points (y down). */
export interface Viewport {
  width: number;
  height: number;
  /** Points per metre. */
  scale: number;
  /** The board position of the game's origin. */
  origin: Point;
}

export function toBoardPoint({ scale, origin }: Viewport, { x, y }: Point): Point {
  'worklet';
  return { x: origin.x + x * scale, y: origin.y - y * scale };
}

export function toGamePoint({ scale, origin }: Viewport, { x, y }: Point): Point {
  'worklet';
  return { x: (x - origin.x) / scale, y: (origin.y - y) / scale };
}

/** Returns the absolute layout of a box of `width` × `height` metres around `center`. */
export function getBoxStyle(viewport: Viewport, center: Point, width: number, height = width) {
  const corner = toBoardPoint(viewport, { x: center.x - width / 2, y: center.y + height / 2 });
  return {
    position: 'absolute',
    left: corner.x,
    top: corner.y,
    width: width * viewport.scale,
    height: height * viewport.scale,
  } as const;
}

/** Returns the transforms that move a view by `offset` metres. */
export function getTranslation({ scale }: Viewport, offset: Point) {
  'worklet';
  return [{ translateX: offset.x * scale }, { translateY: -offset.y * scale }] as const;
}

export const ORIGIN: Point = { x: 0, y: 0 };
