import {
  CLAY_COLORS,
  drawGroup,
  drawOverlay,
  drawPanel,
  drawPill,
  drawText,
  type EnergyKind,
  type Frame,
  FRAME_WIDTH,
  getPopScale,
  layOutRow,
  measurePill,
} from '../../../scripts/video';

const CHAIN_Y = 84;
const FONT_SIZE = 60;
const OPERATOR_WIDTH = 52;
const GAP = 16;

type Link = readonly [fromSec: number, text: string, kind: EnergyKind, operator?: '+'];

/** Draws a chain of conversions whose links appear one by one, in step with the narration. */
export function drawEnergyChain(frame: Frame, links: readonly Link[], toSec?: number): void {
  const widths = links.map(([, text]) => measurePill(frame, { text, fontSize: FONT_SIZE }).width);
  const { width, centers } = layOutRow(widths, OPERATOR_WIDTH + 2 * GAP);
  drawOverlay(frame, { x: FRAME_WIDTH / 2, y: CHAIN_Y, fromSec: links[0]![0], toSec }, () => {
    drawPanel(frame, { width: width + 52, height: 126, radius: 42 });
    links.forEach(([fromSec, text, tone, operator = '→'], index) => {
      const x = centers[index]!;
      if (index > 0) {
        drawText(frame, { text: operator, x: x - (widths[index]! + OPERATOR_WIDTH) / 2 - GAP });
      }
      drawText(frame, { text: '?', x, color: CLAY_COLORS.violet, fontSize: FONT_SIZE });
      drawGroup(frame, { x, y: -2, scale: getPopScale(frame, { fromSec }) }, () =>
        drawPill(frame, { text, tone, fontSize: FONT_SIZE }),
      );
    });
  });
}
