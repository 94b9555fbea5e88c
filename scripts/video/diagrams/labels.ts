import { COLORS } from '../../../src/config/theme';
import { clampValue, getWave, mixPoints } from '../animation';
import { type Frame, FRAME_HEIGHT, FRAME_WIDTH, type Point } from '../scene';
import { drawClay } from '../sprites';
import { drawDisc, drawStroke } from './shapes';
import { drawPill, measurePill, type PillOptions, type Size, type Tone } from './surfaces';
import { drawOverlay, getPopScale, type OverlayVisibility, type Visibility } from './visibility';

export const SCREEN_MARGIN = 24;
export const HEADLINE_POSITION = { x: FRAME_WIDTH / 2, y: 76 };
export const HEADLINE_FONT_SIZE = 62;
const MARK_PATHS = {
  tick: 'M-24 2L-7 20L25 -18',
  cross: 'M-19 -19L19 19M19 -19L-19 19',
  // A no-entry bar. A cross means "false" in the quizzes, and would seem to negate a safety rule.
  prohibition: 'M-26 0H26',
};

export interface LabelOptions extends Point, Omit<PillOptions, 'x' | 'y'>, OverlayVisibility {
  /** The scene point to which a leader line runs. */
  target?: Point;
}

function keepOnScreen({ x, y }: Point, { width, height }: Size): Point {
  const marginX = SCREEN_MARGIN + width / 2;
  const marginY = SCREEN_MARGIN + height / 2;
  return {
    x: clampValue(x, marginX, FRAME_WIDTH - marginX),
    y: clampValue(y, marginY, FRAME_HEIGHT - marginY),
  };
}

/** Draws a pill at a scene point. It follows the camera but keeps its size and stays on screen. */
export function drawLabel(frame: Frame, options: LabelOptions): void {
  const center = keepOnScreen(frame.projectPoint(options), measurePill(frame, options));
  const target = options.target && frame.projectPoint(options.target);
  const scale = clampValue(getPopScale(frame, options));
  if (target && scale > 0) {
    drawOverlay(frame, { x: 0, y: 0, isInStill: options.isInStill }, () => {
      const end = mixPoints(center, target, scale);
      drawStroke(frame, { points: [center, end], color: COLORS.surface, width: 11 });
      drawDisc(frame, { ...end, radius: 12, color: COLORS.surface });
      drawStroke(frame, { points: [center, end], color: COLORS.text, width: 5 });
      drawDisc(frame, { ...end, radius: 8, color: COLORS.text });
    });
  }
  drawOverlay(frame, { ...options, ...center }, () => drawPill(frame, { ...options, x: 0, y: 0 }));
}

/** Draws the idea of the shot at the top centre of the screen. */
export function drawHeadline(
  frame: Frame,
  text: string,
  options: Visibility & { tone?: Tone } = {},
) {
  drawOverlay(frame, { ...HEADLINE_POSITION, fromSec: 0.3, ...options }, () =>
    drawPill(frame, { text, tone: options.tone, fontSize: HEADLINE_FONT_SIZE }),
  );
}

/** Draws a tag at the left edge, under the headline row, such as `30분 뒤` or `다시 보기`. */
export function drawTag(frame: Frame, text: string, visibility: Visibility = {}): void {
  const x = SCREEN_MARGIN + measurePill(frame, { text }).width / 2;
  drawOverlay(frame, { x, y: 182, ...visibility }, () => drawPill(frame, { text, tone: 'dark' }));
}

export function drawSlowMotionTag(frame: Frame, visibility: Visibility = {}): void {
  drawTag(frame, '느린 화면', visibility);
}

export interface BadgeOptions extends Point, OverlayVisibility {
  mark: keyof typeof MARK_PATHS;
}

/** Draws a mark under the current transform. Scenes normally use `drawBadge`. */
export function drawMark(
  frame: Frame,
  mark: BadgeOptions['mark'],
  placement: Point & { scale: number },
) {
  const color = mark === 'tick' ? '#35B44A' : '#F5504E';
  const markup = `<g data-clay="matte 8"><circle r="56" fill="#FFFFFF"/></g>
    <g data-clay="gloss 30"><circle r="48" fill="${color}"/></g>
    <g data-clay="soft 6"><path d="${MARK_PATHS[mark]}" fill="none" stroke="#FFFFFF"
      stroke-width="15" stroke-linecap="round" stroke-linejoin="round"/></g>`;
  drawClay(frame.context, markup, placement);
}

/** Draws a tick or a cross at a scene point. Pair it with words. */
export function drawBadge(frame: Frame, options: BadgeOptions): void {
  drawOverlay(frame, { ...options, ...frame.projectPoint(options) }, () =>
    drawMark(frame, options.mark, { x: 0, y: 0, scale: 1 }),
  );
}

/** Draws a swaying clay question mark, centred on a scene point. */
export function drawQuestionMark(frame: Frame, options: Point & Visibility): void {
  const markup = `<g data-clay="gloss 12"><circle cy="44" r="12" fill="#9C7BF5"/>
    <path d="M-24 -22C-22 -56 28 -54 26 -22C24 -4 0 -4 0 14" fill="none" stroke="#9C7BF5"
      stroke-width="21" stroke-linecap="round"/></g>`;
  const rotation = 0.16 * getWave(frame.timeSec, 1.8);
  drawClay(frame.context, markup, { ...options, rotation, scale: getPopScale(frame, options) });
}
