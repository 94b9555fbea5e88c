// The text and the rounded surfaces from which every label and card is built.
import path from 'node:path';
import { GlobalFonts } from '@napi-rs/canvas';
import { COLORS, ENERGY_COLORS } from '../../../src/config/theme';
import { FONT_DIRECTORY } from '../../paths';
import type { Frame, Point } from '../scene';

GlobalFonts.registerFromPath(path.join(FONT_DIRECTORY, 'Jua-Regular.ttf'), 'Jua');
GlobalFonts.registerFromPath(path.join(FONT_DIRECTORY, 'Pretendard-Bold.otf'), 'Pretendard');

/** The smallest size that is readable in the portrait player. */
export const LABEL_FONT_SIZE = 52;
const LINE_HEIGHT = 1.2;
const BASELINE_OFFSET_EM = 0.36;
const EDGE_HEIGHT = 7;
const EDGE_SHADE = '#2B2A5A38';
const SHADOW_COLOR = '#2B2A5A0C';
const SHADOW_SPREADS = [2, 5, 8];
const PILL_PADDING_EM = { x: 0.48, y: 0.14 };

export const TONE_COLORS = {
  plain: COLORS.surface,
  highlight: '#FFD95A',
  dark: COLORS.text,
  work: COLORS.work,
  force: COLORS.force,
  distance: COLORS.distance,
  success: COLORS.successFill,
  danger: COLORS.error,
  ...ENERGY_COLORS,
} as const;

export type Tone = keyof typeof TONE_COLORS;

export interface Size {
  width: number;
  height: number;
}

export interface TextOptions extends Partial<Point> {
  /** Lines are separated by `\n`. */
  text: string;
  fontSize?: number;
  color?: string;
  align?: 'left' | 'center' | 'right';
}

export interface PillOptions extends Partial<Point> {
  text: string;
  tone?: Tone;
  fontSize?: number;
}

function setFont({ context }: Frame, fontSize: number): void {
  context.font = `${fontSize}px Jua, Pretendard`;
}

function getTextColor(tone: Tone): string {
  if (tone === 'highlight') {
    return COLORS.textOnPrimary;
  }
  return tone === 'plain' ? COLORS.text : COLORS.textInverse;
}

export function measureText(frame: Frame, text: string, fontSize = LABEL_FONT_SIZE): Size {
  setFont(frame, fontSize);
  const widths = text.split('\n').map(line => frame.context.measureText(line).width);
  return { width: Math.max(...widths), height: widths.length * fontSize * LINE_HEIGHT };
}

/** Draws bare text, vertically centred on `y`, under the current transform. */
export function drawText(frame: Frame, options: TextOptions): void {
  const { text, x = 0, y = 0, fontSize = LABEL_FONT_SIZE, color = COLORS.text } = options;
  const { context } = frame;
  const lines = text.split('\n');
  context.save();
  setFont(frame, fontSize);
  context.textAlign = options.align ?? 'center';
  context.fillStyle = color;
  lines.forEach((line, index) => {
    const offsetEm = (index - (lines.length - 1) / 2) * LINE_HEIGHT + BASELINE_OFFSET_EM;
    context.fillText(line, x, y + offsetEm * fontSize);
  });
  context.restore();
}

export interface PanelOptions extends Partial<Point>, Size {
  tone?: Tone;
  radius?: number;
}

/** Draws a rounded slab with a solid lower edge, centred on (`x`, `y`). */
export function drawPanel({ context }: Frame, options: PanelOptions): void {
  const { x = 0, y = 0, width, height, tone = 'plain', radius = 32 } = options;
  const fillSlab = (color: string, offsetY: number, spread = 0) => {
    const left = x - width / 2 - spread;
    const top = y - height / 2 - spread + offsetY;
    context.fillStyle = color;
    context.beginPath();
    context.roundRect(left, top, width + 2 * spread, height + 2 * spread, radius + spread);
    context.fill();
  };
  // Stacked translucent slabs approximate a blurred shadow at a fraction of its cost.
  SHADOW_SPREADS.forEach(spread => fillSlab(SHADOW_COLOR, EDGE_HEIGHT + 4, spread));
  fillSlab(TONE_COLORS[tone], EDGE_HEIGHT);
  fillSlab(EDGE_SHADE, EDGE_HEIGHT);
  fillSlab(TONE_COLORS[tone], 0);
  if (tone !== 'plain') {
    fillSlab('#FFFFFF4D', 0);
    fillSlab(TONE_COLORS[tone], 2, -2);
  }
}

export function measurePill(frame: Frame, { text, fontSize = LABEL_FONT_SIZE }: PillOptions): Size {
  const { width, height } = measureText(frame, text, fontSize);
  return {
    width: width + 2 * PILL_PADDING_EM.x * fontSize,
    height: height + 2 * PILL_PADDING_EM.y * fontSize,
  };
}

/** Draws text on a panel under the current transform. Scenes normally use `drawLabel`. */
export function drawPill(frame: Frame, options: PillOptions): void {
  const { x, y, tone = 'plain', fontSize = LABEL_FONT_SIZE } = options;
  drawPanel(frame, { x, y, tone, radius: fontSize * 0.6, ...measurePill(frame, options) });
  drawText(frame, { ...options, color: getTextColor(tone) });
}
