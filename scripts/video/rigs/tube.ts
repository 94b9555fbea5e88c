import type { SKRSContext2D } from '@napi-rs/canvas';
import { clampValue } from './geometry';

const MAX_BAND_COUNT = 48;
const BAND_WIDTH_PX = 2.4;
const LIGHT_DIRECTION = { x: -0.58, y: -0.81 };
const SHADE_TINT = [0.87, 0.74, 0.85];
const SHADOW_COLOR = 'rgba(77, 31, 51, 0.05)';
const SHADOW_SPREADS = [0.06, 0.16, 0.28];

export interface TubeStyle {
  /** `#RRGGBB`. */
  color: string;
  width: number;
  isGlossy?: boolean;
  /** Separates a tube from clay of the same colour behind it. */
  hasShadow?: boolean;
}

/** `depth` runs from 0 at the shaded edge to 1 at the highlight. */
function getBandColor({ color, isGlossy }: TubeStyle, depth: number): string {
  const bounce = 0.45 * Math.max(0, 1 - depth / 0.14);
  const shade = clampValue((0.74 - depth) / 0.62) - bounce;
  const light = Math.max(0, depth - 0.66) * 1.1;
  const specular = (isGlossy ? 0.34 : 0.1) * depth ** 12;
  const channels = SHADE_TINT.map((tint, index) => {
    const base = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    const shaded = base + (tint * base ** 1.7 - base) * shade;
    const lit = shaded + (0.12 + 0.88 * base ** 0.62 - shaded) * light;
    return Math.round(255 * (lit + (1 - lit) * specular));
  });
  return `rgb(${channels.join(',')})`;
}

/**
 * Strokes the path that `tracePath` builds as a roll of clay: nested bands in the clay renderer's
 * colours that converge on the light. Unlike a sprite, it bends and turns without steps.
 */
export function drawTube(context: SKRSContext2D, style: TubeStyle, tracePath: () => void): void {
  const { a, b } = context.getTransform();
  const lightAngle = Math.atan2(LIGHT_DIRECTION.y, LIGHT_DIRECTION.x) - Math.atan2(b, a);

  function strokeBand(color: string, width: number, offset: number): void {
    context.save();
    context.translate(Math.cos(lightAngle) * offset, Math.sin(lightAngle) * offset);
    context.lineCap = 'round';
    context.lineJoin = 'round';
    context.strokeStyle = color;
    context.lineWidth = width;
    context.beginPath();
    tracePath();
    context.stroke();
    context.restore();
  }

  for (const spread of style.hasShadow ? SHADOW_SPREADS : []) {
    strokeBand(SHADOW_COLOR, style.width * (1 + spread), -style.width * 0.08);
  }
  const bandCount = Math.min(
    MAX_BAND_COUNT,
    Math.ceil((style.width * Math.hypot(a, b)) / BAND_WIDTH_PX) + 2,
  );
  for (let index = 0; index < bandCount; index++) {
    const depth = index / bandCount;
    const offset = (style.width / 2) * depth * (0.95 - 0.5 * depth);
    strokeBand(getBandColor(style, depth), style.width * (1 - depth), offset);
  }
}
