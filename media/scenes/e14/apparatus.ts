import {
  type ClayPlacement,
  drawArtPart,
  drawBackground,
  drawGroup,
  ENERGY_COLORS,
  type Frame,
  offsetPoint,
  type Point,
  type Visibility,
} from '../../../scripts/video';
import { drawFlowArrow } from '../shared/flowArrow';

/** The table is seen from above. */
export const BARE = { x: 380, y: 410 };
export const WRAPPED = { x: 900, y: 410 };
/** The melted fraction of each cube after the wait. It is qualitative, not measured. */
export const MELTED = { bare: 0.78, wrapped: 0.24 };
const ICE_CENTER = { x: 0, y: 14 };
export const ROOM_FLOOR_Y = 600;
/** Keeps neighbouring arrows out of step. */
const PHASE_STEP = 0.38;
const ICE_FOOTPRINT = 0.36;

export function drawPart(frame: Frame, groupId: string, placement: ClayPlacement = {}): void {
  drawArtPart(frame.context, 'video/e14/parts', groupId, placement);
}

export function drawTablecloth(frame: Frame): void {
  drawBackground(frame, 'video/e14/tablecloth');
}

export function drawWinterRoom(frame: Frame): void {
  drawBackground(frame, 'video/e14/winter-room');
}

export function drawPlates(frame: Frame): void {
  drawTablecloth(frame);
  [BARE, WRAPPED].forEach(position => drawPart(frame, 'plate', position));
}

/**
 * The cube's volume follows `melted` and the puddle's area follows `water`. Both are fractions of
 * the whole cube, and they differ once water has been scooped out.
 */
export function drawIce(frame: Frame, position: Point, melted: number, water = melted): void {
  const center = offsetPoint(position, ICE_CENTER);
  if (water > 0) {
    drawPart(frame, 'puddle', {
      ...center,
      scale: Math.sqrt(ICE_FOOTPRINT + water),
      opacity: Math.min(1, 12 * water),
    });
  }
  drawPart(frame, 'ice', { ...center, scale: Math.cbrt(1 - melted), rotation: 0.25 * melted });
}

export function drawBag(frame: Frame, position: Point, drawContents?: () => void): void {
  drawPart(frame, 'bag-back', position);
  drawContents?.();
  drawPart(frame, 'bag-front', position);
}

export function drawBaggedIce(frame: Frame, position: Point, melted = 0): void {
  drawBag(frame, position, () => drawIce(frame, position, melted));
}

export interface HeatFlowOptions extends Point, Visibility {
  /** Directions from the centre. */
  angles: readonly number[];
  fromRadius: number;
  toRadius: number;
  periodSec: number;
}

export function drawHeatFlow(frame: Frame, options: HeatFlowOptions): void {
  const { angles, fromRadius, toRadius, ...flow } = options;
  drawGroup(frame, options, () =>
    angles.forEach((angle, index) => {
      const getPoint = (radius: number) => ({
        x: radius * Math.cos(angle),
        y: radius * Math.sin(angle),
      });
      drawFlowArrow(frame, {
        ...flow,
        from: getPoint(fromRadius),
        to: getPoint(toRadius),
        color: ENERGY_COLORS.thermal,
        amplitude: 9,
        phase: (index * PHASE_STEP) % 1,
      });
    }),
  );
}

/** Heat reaches both cubes from every side, but far less of it passes the towel. */
export function drawHeatIntoBare(frame: Frame, position: Point, fromSec?: number): void {
  const angles = Array.from({ length: 8 }, (_, index) => (index * Math.PI) / 4);
  drawHeatFlow(frame, {
    ...offsetPoint(position, ICE_CENTER),
    angles,
    fromRadius: 180,
    toRadius: 56,
    periodSec: 1,
    fromSec,
  });
}

export function drawHeatIntoWrapped(frame: Frame, position: Point, fromSec?: number): void {
  drawHeatFlow(frame, {
    ...offsetPoint(position, ICE_CENTER),
    angles: [0, Math.PI, -Math.PI / 2],
    fromRadius: 180,
    toRadius: 66,
    periodSec: 3.6,
    fromSec,
  });
}
