import { CLAY_COLORS, COLORS } from '../../../src/config/theme';
import { getProgress, mixPoints } from '../animation';
import { drawGroup } from '../camera';
import type { Frame, Point } from '../scene';
import { drawClay } from '../sprites';
import { drawDisc, drawStroke } from './shapes';
import { drawText, measureText } from './surfaces';
import { getPopScale, type Visibility } from './visibility';

/** Radians, clockwise from +x. */
export const DIRECTIONS = { right: 0, down: Math.PI / 2, left: Math.PI, up: -Math.PI / 2 };

/** Arrow sprites are cached per step of length and angle, then fitted exactly. */
const ARROW_LENGTH_STEP = 8;
const ARROW_ANGLE_STEP_DEGREES = 45;
const ARROW_CORNER_RADIUS = 6;
const FORCE_ARROW_COLOR = '#F5504E';
const DOT_SPACING = 27;
const RULER_DEPTH = 88;
const VERTICAL_RULER_END_PADDING = 34;

export interface ArrowOptions extends Point, Visibility {
  /** Radians, clockwise from +x; see `DIRECTIONS`. */
  angle: number;
  length: number;
  thickness?: number;
  /** Red means force, so give any other arrow another colour. */
  color?: string;
}

/** Draws a clay arrow whose tail is at (`x`, `y`). */
export function drawArrow(frame: Frame, options: ArrowOptions): void {
  const { x, y, angle, length, thickness = 32, color = FORCE_ARROW_COLOR } = options;
  const spriteLength = Math.round(length / ARROW_LENGTH_STEP) * ARROW_LENGTH_STEP;
  if (spriteLength <= 2 * ARROW_CORNER_RADIUS) {
    return;
  }
  const stepCount = Math.round((angle * 180) / Math.PI / ARROW_ANGLE_STEP_DEGREES);
  const degrees = stepCount * ARROW_ANGLE_STEP_DEGREES;
  const tip = spriteLength - ARROW_CORNER_RADIUS;
  const headLength = Math.min(thickness * 1.5, tip * 0.5);
  const neck = tip - headLength;
  const wing = headLength * 0.72;
  const shaft = Math.min(
    thickness / 2 - ARROW_CORNER_RADIUS,
    wing / 4 + Math.max(0, wing - 20) / 4,
  );
  const outline = `M${ARROW_CORNER_RADIUS} ${-shaft}H${neck}V${-wing}L${tip} 0L${neck} ${wing}V${shaft}H${ARROW_CORNER_RADIUS}Z`;
  const createShape = (fill: string, strokeWidth: number) =>
    `<path d="${outline}" transform="rotate(${degrees})" fill="${fill}" stroke="${fill}"
      stroke-width="${strokeWidth}" stroke-linejoin="round"/>`;
  const markup = `${createShape(COLORS.surface, 2 * ARROW_CORNER_RADIUS + 8)}
    <g data-clay="gloss ${thickness / 2}">${createShape(color, 2 * ARROW_CORNER_RADIUS)}</g>`;
  drawClay(frame.context, markup, {
    x,
    y,
    rotation: angle - (degrees * Math.PI) / 180,
    scale: (getPopScale(frame, options) * length) / spriteLength,
  });
}

export interface DistanceLineOptions extends Visibility {
  from: Point;
  to: Point;
  color?: string;
}

/** Draws a dotted line with an arrowhead. Move `to` with the object, or set `fromSec` to grow it. */
export function drawDistanceLine(frame: Frame, options: DistanceLineOptions): void {
  const { from, to, fromSec, toSec, color = COLORS.distance } = options;
  const growth = fromSec === undefined ? 1 : getProgress(frame.timeSec, fromSec, 0.6);
  const length = growth * Math.hypot(to.x - from.x, to.y - from.y);
  if (length < 2) {
    return;
  }
  const rotation = Math.atan2(to.y - from.y, to.x - from.x);
  const headSize = Math.min(20, length);
  const head = [-1, 0, 1].map(side => ({
    x: length - Math.abs(side) * headSize,
    y: side * headSize,
  }));
  const opacity = getPopScale(frame, { toSec });
  drawGroup(frame, { x: from.x, y: from.y, rotation, opacity }, () => {
    for (const [layerColor, spread] of [
      [COLORS.surface, 4],
      [color, 0],
    ] as const) {
      for (let x = 0; x < length - headSize; x += DOT_SPACING) {
        drawDisc(frame, { x, y: 0, radius: (x === 0 ? 12 : 8) + spread, color: layerColor });
      }
      drawStroke(frame, { points: head, color: layerColor, width: 11 + 2 * spread });
    }
  });
}

export interface RulerOptions extends Point, Visibility {
  /** The distance from the first mark, at (`x`, `y`), to the last. */
  length: number;
  /** The texts of the evenly spaced main marks; at least two. */
  marks: readonly string[];
  /** A horizontal ruler hangs below `y`. A vertical one rises from `y`, to the left of `x`. */
  isVertical?: boolean;
  subdivisionCount?: number;
}

export function drawRuler(frame: Frame, options: RulerOptions): void {
  const { x, y, length, marks, isVertical = false, subdivisionCount = 5 } = options;
  const textWidth = measureText(frame, marks.join('\n')).width;
  const padding = isVertical ? VERTICAL_RULER_END_PADDING : Math.round(textWidth / 2) + 20;
  const depth = isVertical ? Math.round(textWidth) + 48 : RULER_DEPTH;
  const span = Math.round(length) + 2 * padding;
  const rectangle = isVertical
    ? `x="${-depth}" y="${padding - span}" width="${depth}" height="${span}"`
    : `x="${-padding}" width="${span}" height="${depth}"`;
  const getPoint = (along: number, across: number) =>
    isVertical ? { x: -across, y: -along } : { x: along, y: across };
  const tickCount = (marks.length - 1) * subdivisionCount;
  drawGroup(frame, { x, y, opacity: getPopScale(frame, options) }, () => {
    const body = `<rect ${rectangle} rx="16" fill="${CLAY_COLORS.yellow}"/>`;
    drawClay(frame.context, `<g data-clay="matte 10">${body}</g>`);
    for (let index = 0; index <= tickCount; index++) {
      const along = (length * index) / tickCount;
      const text = marks[index / subdivisionCount];
      const points = [getPoint(along, 5), getPoint(along, text === undefined ? 14 : 24)];
      drawStroke(frame, { points, color: COLORS.warning, width: text === undefined ? 3 : 6 });
      if (text) {
        drawText(frame, { text, ...getPoint(along, depth / 2 + 12), color: COLORS.textOnPrimary });
      }
    }
  });
}

/** Draws a dashed reference line, such as a starting height or a starting position. */
export function drawGuideLine(frame: Frame, options: DistanceLineOptions): void {
  const { from, to, color = COLORS.text } = options;
  const growth = Math.min(1, getPopScale(frame, options));
  if (growth > 0) {
    const line = { points: [from, mixPoints(from, to, growth)], dash: [14, 18] };
    drawStroke(frame, { ...line, color: COLORS.surface, width: 11 });
    drawStroke(frame, { ...line, color, width: 5 });
  }
}
