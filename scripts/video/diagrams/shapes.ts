import { clampValue } from '../animation';
import { drawGroup } from '../camera';
import type { Frame, Point } from '../scene';

export interface StrokeOptions {
  points: readonly Point[];
  color: string;
  width: number;
  dash?: number[];
  dashOffset?: number;
}

export function drawStroke({ context }: Frame, options: StrokeOptions): void {
  context.save();
  context.strokeStyle = options.color;
  context.lineWidth = options.width;
  context.lineCap = 'round';
  context.lineJoin = 'round';
  context.setLineDash(options.dash ?? []);
  context.lineDashOffset = options.dashOffset ?? 0;
  context.beginPath();
  options.points.forEach(({ x, y }) => context.lineTo(x, y));
  context.stroke();
  context.restore();
}

export function drawDisc({ context }: Frame, disc: Point & { radius: number; color: string }) {
  context.fillStyle = disc.color;
  context.beginPath();
  context.arc(disc.x, disc.y, Math.max(0, disc.radius), 0, 2 * Math.PI);
  context.fill();
}

export interface GlowOptions extends Point {
  radius: number;
  /** `#RRGGBB`. */
  color: string;
  opacity?: number;
}

/** Draws a soft round light, for lamps, heat and emphasis. */
export function drawGlow(frame: Frame, { radius, color, ...placement }: GlowOptions): void {
  const { context } = frame;
  drawGroup(frame, placement, () => {
    const gradient = context.createRadialGradient(0, 0, 0, 0, 0, radius);
    gradient.addColorStop(0, color);
    gradient.addColorStop(0.5, `${color}99`);
    gradient.addColorStop(1, `${color}00`);
    context.fillStyle = gradient;
    context.fillRect(-radius, -radius, 2 * radius, 2 * radius);
  });
}

export interface GroundShadowOptions extends Point {
  width: number;
  /** The height of the object above the ground, which shrinks and fades its shadow. */
  elevation?: number;
}

export function drawGroundShadow(frame: Frame, options: GroundShadowOptions): void {
  const { x, y, width, elevation = 0 } = options;
  const closeness = 1 - clampValue(elevation / 600, 0, 0.7);
  drawGroup(frame, { x, y, scale: closeness, opacity: 0.42 * closeness }, () => {
    frame.context.scale(1, Math.min(0.2, 34 / width));
    drawGlow(frame, { x: 0, y: 0, radius: width * 0.66, color: '#4A2A4A' });
  });
}

export interface RopeOptions {
  points: readonly Point[];
  width?: number;
  /** The length of rope pulled so far, which moves the twist along it. */
  travel?: number;
}

export function drawRope(frame: Frame, { points, width = 10, travel = 0 }: RopeOptions): void {
  drawStroke(frame, { points, color: '#A9682C', width });
  drawStroke(frame, { points, color: '#E0A55C', width: width * 0.7 });
  const dash = [width * 0.5, width * 1.1];
  drawStroke(frame, { points, color: '#FFE2AE', width: width * 0.5, dash, dashOffset: -travel });
}

/** Returns points along a circle, for a rope round a pulley. Angles run clockwise from +x. */
export function listArcPoints(center: Point, radius: number, fromAngle: number, toAngle: number) {
  const segmentCount = 24;
  return Array.from({ length: segmentCount + 1 }, (_, index): Point => {
    const angle = fromAngle + ((toAngle - fromAngle) * index) / segmentCount;
    return { x: center.x + radius * Math.cos(angle), y: center.y + radius * Math.sin(angle) };
  });
}
