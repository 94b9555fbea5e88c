import {
  type ClayPlacement,
  drawArtPart,
  drawBackground,
  drawGroundShadow,
  drawGroup,
  type Frame,
  mixValues,
  type Point,
} from '../../../scripts/video';
import { drawFlowArrow } from '../shared/flowArrow';

export const TABLE_Y = 600;
export const CUP = { height: 230, topRadius: 110, bottomRadius: 84 };
export const WATER_DEPTH = 130;
export const WATER_COLOR = '#2F93F7';
export const LIGHT_COLOR = '#FFAE00';
/** The displacement of light from where it enters the picture to where it meets a cup. */
export const SUNBEAM = { x: 180, y: 180 };
const LID_HEIGHT = 244;
const RAY_XS = [-90, -30, 30, 90];
const RAY_PERIOD_SEC = 1.3;
const BEAM_COLOR = '#FFFADC80';
const BEAM_OUTLINE = [
  { x: -128, y: 16 },
  { x: 128, y: 4 },
  { x: -296, y: -420 },
  { x: -564, y: -420 },
];
const CUTAWAY_INSET = 20;
export const CUTAWAY_HEIGHT = 186;

export const CUPS = [
  { paper: 'black', paperColor: '#34324A', x: 450, y: TABLE_Y, side: -1 },
  { paper: 'white', paperColor: '#F3F3FB', x: 830, y: TABLE_Y, side: 1 },
] as const;

export type Cup = (typeof CUPS)[number];

export function drawPart(frame: Frame, groupId: string, placement: ClayPlacement = {}): void {
  drawArtPart(frame.context, 'video/e8/parts', groupId, placement);
}

export function drawSunroom(frame: Frame): void {
  drawBackground(frame, 'video/e8/sunroom');
}

export function fillPolygon({ context }: Frame, points: readonly Point[], color: string): void {
  context.fillStyle = color;
  context.beginPath();
  points.forEach(({ x, y }) => context.lineTo(x, y));
  context.fill();
}

/** Returns the inside of a cup from just above its base up to `height`. */
function listSectionPoints(height: number): Point[] {
  const bottom = CUP.bottomRadius - CUTAWAY_INSET;
  const top = mixValues(CUP.bottomRadius, CUP.topRadius, height / CUP.height) - CUTAWAY_INSET;
  const floorY = -14;
  const topY = Math.min(floorY, -height);
  return [
    { x: -top, y: topY },
    { x: top, y: topY },
    { x: bottom, y: floorY },
    { x: -bottom, y: floorY },
  ];
}

export function drawBareCup(frame: Frame, placement: ClayPlacement): void {
  ['cup-back', 'cup-front'].forEach(groupId => drawPart(frame, groupId, placement));
}

export function drawCupShadow(frame: Frame, cup: Cup): void {
  drawGroundShadow(frame, { x: cup.x + 24, y: cup.y, width: 2.4 * CUP.bottomRadius });
}

export interface CupOptions {
  hasLid?: boolean;
  /** The opacity of the view through the paper. */
  cutaway?: number;
  waterDepth?: number;
}

export function drawCup(frame: Frame, cup: Cup, options: CupOptions = {}): void {
  const { hasLid = false, cutaway = 0, waterDepth = WATER_DEPTH } = options;
  drawCupShadow(frame, cup);
  drawGroup(frame, cup, () => {
    drawBareCup(frame, {});
    drawPart(frame, `${cup.paper}-sleeve`);
    drawGroup(frame, { opacity: cutaway }, () => {
      fillPolygon(frame, listSectionPoints(CUTAWAY_HEIGHT), '#D9EEFB');
      fillPolygon(frame, listSectionPoints(waterDepth), WATER_COLOR);
    });
    if (hasLid) {
      drawPart(frame, `${cup.paper}-lid`);
    }
  });
}

export function drawSunbeams(frame: Frame, opacity = 1): void {
  for (const { x, y } of CUPS) {
    drawGroup(frame, { x, y: y - LID_HEIGHT, opacity }, () =>
      fillPolygon(frame, BEAM_OUTLINE, BEAM_COLOR),
    );
  }
}

function drawRay(
  frame: Frame,
  index: number,
  path: { from: Point; to: Point },
  fromSec?: number,
): void {
  drawFlowArrow(frame, {
    ...path,
    color: LIGHT_COLOR,
    width: 14,
    periodSec: RAY_PERIOD_SEC,
    phase: index / RAY_XS.length,
    fromSec,
  });
}

/** Draws equal, parallel rays on both lids. */
export function drawSunlight(frame: Frame, fromSec?: number): void {
  for (const cup of CUPS) {
    RAY_XS.forEach((x, index) => {
      const to = { x: cup.x + x, y: cup.y - LID_HEIGHT };
      const from = { x: to.x - 0.7 * SUNBEAM.x, y: to.y - 0.7 * SUNBEAM.y };
      drawRay(frame, index, { from, to }, fromSec);
    });
  }
}

/** Draws `rayCount` of the rays of `drawSunlight` leaving the lid again. */
export function drawReflection(frame: Frame, cup: Cup, rayCount: number, fromSec: number): void {
  RAY_XS.slice(-rayCount).forEach((x, index) => {
    const getPoint = (fraction: number) => ({
      x: cup.x + x + fraction * SUNBEAM.x,
      y: cup.y - LID_HEIGHT - fraction * SUNBEAM.y,
    });
    drawRay(frame, index, { from: getPoint(0.25), to: getPoint(0.9) }, fromSec);
  });
}
