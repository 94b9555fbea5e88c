import { clampValue } from './animation';
import { type Frame, FRAME_HEIGHT, FRAME_WIDTH, type Point } from './scene';

/** (`x`, `y`) is the scene point at the centre of the picture; `zoom` is at least 1. */
export interface Camera extends Point {
  zoom: number;
}

export const WIDE_SHOT: Camera = { x: FRAME_WIDTH / 2, y: FRAME_HEIGHT / 2, zoom: 1 };

/** Call once, before drawing the background. The view is kept inside the background. */
export function applyCamera({ context }: Frame, { x, y, zoom }: Camera): void {
  const halfWidth = FRAME_WIDTH / 2 / zoom;
  const halfHeight = FRAME_HEIGHT / 2 / zoom;
  context.scale(zoom, zoom);
  context.translate(
    halfWidth - clampValue(x, halfWidth, FRAME_WIDTH - halfWidth),
    halfHeight - clampValue(y, halfHeight, FRAME_HEIGHT - halfHeight),
  );
}

export interface Transform extends Partial<Point> {
  /** Radians, clockwise. */
  rotation?: number;
  scale?: number;
  opacity?: number;
}

/** Runs `draw` with its origin at (`x`, `y`). Skips it when it would be invisible. */
export function drawGroup({ context }: Frame, transform: Transform, draw: () => void): void {
  const { x = 0, y = 0, rotation = 0, scale = 1, opacity = 1 } = transform;
  if (scale <= 0.01 || opacity <= 0) {
    return;
  }
  context.save();
  context.translate(x, y);
  context.rotate(rotation);
  context.scale(scale, scale);
  context.globalAlpha *= clampValue(opacity);
  draw();
  context.restore();
}
