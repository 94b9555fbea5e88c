import type { AdultRole } from '../../../src/types/content';
import { drawGroup } from '../camera';
import { type Frame, FRAME_HEIGHT, FRAME_WIDTH } from '../scene';
import { drawArt } from '../sprites';
import { layOutRow } from './cards';
import { drawMark, HEADLINE_FONT_SIZE, HEADLINE_POSITION, SCREEN_MARGIN } from './labels';
import {
  drawPanel,
  drawPill,
  drawText,
  LABEL_FONT_SIZE,
  measurePill,
  measureText,
} from './surfaces';
import { drawOverlay, getPopScale, type Visibility } from './visibility';

const ADULT_BADGES = {
  none: { text: '어른에게 먼저 말해요', tone: 'success' },
  required: { text: '어른과 함께', tone: 'thermal' },
  performs: { text: '어른이 해요', tone: 'danger' },
} as const;
const RULE_HEIGHT = 88;
const SAFETY_HEADER_HEIGHT = 124;
const SAFETY_CARD_MIN_WIDTH = 640;
const MATERIAL_AREA = { top: 140, width: 1200, height: 490, gap: 18 };
const MAX_MATERIAL_TILE = { width: 330, height: 340 };
const MAX_MATERIAL_COUNT = 6;
const SMALL_TAG_FONT_SIZE = 34;

/** The frame renderer adds this to every experiment, at full size in the first chapter. */
export function drawExperimentTag(frame: Frame, isLarge: boolean): void {
  const fontSize = isLarge ? LABEL_FONT_SIZE : SMALL_TAG_FONT_SIZE;
  const pill = { text: '그림으로 보는 실험', fontSize };
  const { width, height } = measurePill(frame, pill);
  const position = { x: 16 + width / 2, y: FRAME_HEIGHT - 20 - height / 2 };
  drawOverlay(frame, position, () => drawPill(frame, pill));
}

export interface SafetyCardOptions extends Visibility {
  adultRole: AdultRole;
  /** At most four one-line rules. */
  rules: readonly { text: string; mark: 'tick' | 'prohibition'; fromSec: number }[];
}

/** Draws the safety rules at the right of the screen, which leaves the left for the cast. */
export function drawSafetyCard(frame: Frame, options: SafetyCardOptions): void {
  const { adultRole, rules } = options;
  const textWidth = Math.max(...rules.map(({ text }) => measureText(frame, text).width));
  const width = Math.max(SAFETY_CARD_MIN_WIDTH, textWidth + 150);
  const height = SAFETY_HEADER_HEIGHT + rules.length * RULE_HEIGHT + 20;
  const position = { x: FRAME_WIDTH - SCREEN_MARGIN - width / 2, y: 76 + height / 2 };
  drawOverlay(frame, { ...position, fromSec: 0.2, ...options }, () => {
    const top = -height / 2;
    drawPanel(frame, { width, height, radius: 44 });
    drawPill(frame, { text: '안전 약속', tone: 'highlight', y: top - 8, fontSize: 56 });
    drawPill(frame, { ...ADULT_BADGES[adultRole], y: top + 86 });
    rules.forEach(({ text, mark, fromSec }, index) => {
      const y = top + SAFETY_HEADER_HEIGHT + (index + 0.6) * RULE_HEIGHT;
      const scale = getPopScale(frame, { fromSec });
      drawMark(frame, mark, { x: 62 - width / 2, y, scale: 0.6 * scale });
      drawGroup(frame, { x: 112 - width / 2, y, opacity: scale }, () =>
        drawText(frame, { text, align: 'left' }),
      );
    });
  });
}

export interface Material {
  /** At most six syllables in a row of four; otherwise seven. */
  name: string;
  quantity: string;
  /** An art name, or a function that draws within a 200 by 200 box centred on the origin. */
  picture: string | ((frame: Frame) => void);
}

function drawMaterialTile(frame: Frame, material: Material, width: number, height: number): void {
  const { name, quantity, picture } = material;
  const isCompact = height < MAX_MATERIAL_TILE.height;
  const quantityWidth = measurePill(frame, { text: quantity }).width;
  const pictureSize = isCompact ? height - 82 : 190;
  const pictureX = isCompact ? Math.max((pictureSize - width) / 2, -quantityWidth / 2) : 0;
  drawPanel(frame, { width, height });
  const pictureY = 12 + (pictureSize - height) / 2;
  drawGroup(frame, { x: pictureX, y: pictureY, scale: pictureSize / 200 }, () =>
    typeof picture === 'string'
      ? drawArt(frame.context, picture, { x: 0, y: 0, width: 200 })
      : picture(frame),
  );
  drawText(frame, { text: name, y: height / 2 - (isCompact ? 38 : 102) });
  const quantityPosition = isCompact
    ? { x: (width - quantityWidth) / 2 - 8, y: pictureY + 16 }
    : { y: height / 2 - 24 };
  drawPill(frame, { text: quantity, tone: 'highlight', ...quantityPosition });
}

export interface MaterialsOptions extends Visibility {
  /** The interval at which the tiles appear. */
  staggerSec?: number;
}

/** Fills the screen with up to six tiles. Show a longer list as two calls in turn. */
export function drawMaterials(
  frame: Frame,
  materials: readonly Material[],
  { fromSec = 0.3, toSec, staggerSec = 0.4 }: MaterialsOptions = {},
): void {
  if (materials.length > MAX_MATERIAL_COUNT) {
    throw new Error(`Too many materials for one page: count=${materials.length}`);
  }
  const { top, gap } = MATERIAL_AREA;
  const rowCount = materials.length > 4 ? 2 : 1;
  const columnCount = Math.ceil(materials.length / rowCount);
  const maxWidth = rowCount === 1 ? MAX_MATERIAL_TILE.width : MATERIAL_AREA.width;
  const width = Math.min(maxWidth, (MATERIAL_AREA.width + gap) / columnCount - gap);
  const height = Math.min(MAX_MATERIAL_TILE.height, (MATERIAL_AREA.height + gap) / rowCount - gap);
  drawOverlay(frame, { ...HEADLINE_POSITION, y: 68, fromSec, toSec }, () =>
    drawPill(frame, { text: '준비물', tone: 'highlight', fontSize: HEADLINE_FONT_SIZE }),
  );
  materials.forEach((material, index) => {
    const rowIndex = Math.floor(index / columnCount);
    const rowLength = Math.min(columnCount, materials.length - rowIndex * columnCount);
    const tile = {
      x: FRAME_WIDTH / 2 + ((index % columnCount) - (rowLength - 1) / 2) * (width + gap),
      y: top + height / 2 + rowIndex * (height + gap),
      fromSec: fromSec + index * staggerSec,
      toSec,
    };
    drawOverlay(frame, tile, () => drawMaterialTile(frame, material, width, height));
  });
}

/** Draws a numbered instruction in the headline's position. */
export function drawStepBanner(
  frame: Frame,
  stepNumber: number,
  text: string,
  visibility: Visibility = {},
): void {
  const numberSize = 76;
  const { width, centers } = layOutRow([numberSize, measureText(frame, text, 58).width], 18);
  drawOverlay(frame, { ...HEADLINE_POSITION, fromSec: 0.3, ...visibility }, () => {
    drawPanel(frame, { x: 8, width: width + 48, height: 104, radius: 52 });
    const disc = { x: centers[0], y: -3, width: numberSize, height: numberSize - 4 };
    drawPanel(frame, { ...disc, radius: numberSize / 2, tone: 'work' });
    drawText(frame, { text: `${stepNumber}`, x: centers[0], color: 'white' });
    drawText(frame, { text, x: centers[1], fontSize: 58 });
  });
}
