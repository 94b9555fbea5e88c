import { drawArt, drawGroundShadow, type Frame, type Point } from '../../../scripts/video';

/** The crate fills this fraction of its art's viewBox. */
const CRATE_FILL = 412 / 512;

/** Draws the boulder of the first lesson with the centre of its base at (`x`, `y`). */
export function drawBoulder(frame: Frame, placement: Point & { width: number }): void {
  drawGroundShadow(frame, placement);
  drawArt(frame.context, 'video/props/boulder', { ...placement, anchor: { x: 0.5, y: 0.97 } });
}

/** Draws a square crate of side `size`, centred on (`x`, `y`). */
export function drawCrate(frame: Frame, placement: Point & { size: number; opacity?: number }) {
  drawArt(frame.context, 'props/crate', { ...placement, width: placement.size / CRATE_FILL });
}
