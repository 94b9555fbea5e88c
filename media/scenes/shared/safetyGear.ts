import {
  type ClayPlacement,
  drawArtPart,
  drawDistanceLine,
  drawGroundShadow,
  drawGroup,
  drawHeadline,
  drawLabel,
  drawMark,
  drawOverlay,
  drawPanel,
  drawText,
  type Frame,
  FRAME_WIDTH,
  type Material,
  type Point,
} from '../../../scripts/video';

const GEAR_SHEET = 'video/props/safety-gear';
const TILE = { width: 388, height: 232, gap: 18, top: 146 };
const TILE_STAGGER_SEC = 0.15;

/** Returns a material picture that draws the group `groupId` of the part sheet `artName`. */
export function createPartPicture(artName: string, groupId: string, placement?: ClayPlacement) {
  return ({ context }: Frame) => drawArtPart(context, artName, groupId, placement);
}

export const GOGGLES: Material = {
  name: '보안경',
  quantity: '1개씩',
  picture: createPartPicture(GEAR_SHEET, 'goggles', { y: 10, scale: 0.95 }),
};
export const TAPE: Material = {
  name: '테이프',
  quantity: '1개',
  picture: createPartPicture(GEAR_SHEET, 'tape'),
};
export const GLOVES_PICTURE = createPartPicture(GEAR_SHEET, 'gloves');

export interface SafeDistanceOptions extends Point {
  /** The x of the hazard. A cone stands at `x`. */
  hazardX: number;
  text: string;
  fromSec?: number;
}

/** Draws a cone and a labelled line from it to the hazard. */
export function drawSafeDistance(frame: Frame, options: SafeDistanceOptions): void {
  const { x, y, hazardX, text, fromSec } = options;
  drawGroundShadow(frame, { x, y, width: 90 });
  drawArtPart(frame.context, GEAR_SHEET, 'cone', { x, y });
  drawDistanceLine(frame, { from: { x: x + 56, y }, to: { x: hazardX, y }, fromSec });
  drawLabel(frame, { text, tone: 'distance', x: (x + hazardX) / 2, y: y - 62, fromSec });
}

export interface ForbiddenItem {
  name: string;
  /** Draws within a 200 by 200 box centred on the origin. */
  picture: (frame: Frame) => void;
}

/** Fills the screen with two rows of crossed-out items; at most six. */
export function drawForbiddenItems(frame: Frame, items: readonly ForbiddenItem[], fromSec: number) {
  const { width, height, gap, top } = TILE;
  const columnCount = Math.ceil(items.length / 2);
  drawHeadline(frame, '절대 쓰지 않아요', { tone: 'danger', fromSec });
  items.forEach(({ name, picture }, index) => {
    const tile = {
      x: FRAME_WIDTH / 2 + ((index % columnCount) - (columnCount - 1) / 2) * (width + gap),
      y: top + height / 2 + Math.floor(index / columnCount) * (height + gap),
      fromSec: fromSec + index * TILE_STAGGER_SEC,
    };
    drawOverlay(frame, tile, () => {
      drawPanel(frame, { width, height });
      drawGroup(frame, { x: -50, y: -32, scale: 0.74 }, () => picture(frame));
      drawMark(frame, 'cross', { x: 84, y: -32, scale: 0.8 });
      drawText(frame, { text: name, y: height / 2 - 38 });
    });
  });
}
