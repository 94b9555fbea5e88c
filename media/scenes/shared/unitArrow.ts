import {
  type ArrowOptions,
  COLORS,
  drawArrow,
  drawGroup,
  drawStroke,
  type Frame,
  getPopScale,
} from '../../../scripts/video';

export const FORCE_UNIT_LENGTH = 52;
const DIVIDER_HALF_LENGTH = 15;

export interface UnitArrowOptions extends Omit<ArrowOptions, 'length'> {
  unitCount: number;
}

/** Draws a force arrow divided into units that a child can count. (`x`, `y`) is its tail. */
export function drawUnitArrow(frame: Frame, options: UnitArrowOptions): void {
  const { x, y, angle, unitCount } = options;
  drawArrow(frame, { ...options, length: unitCount * FORCE_UNIT_LENGTH });
  drawGroup(frame, { x, y, rotation: angle, scale: getPopScale(frame, options) }, () => {
    for (let index = 1; index <= unitCount - 1; index++) {
      const points = [-1, 1].map(side => ({
        x: index * FORCE_UNIT_LENGTH - 4,
        y: side * DIVIDER_HALF_LENGTH,
      }));
      drawStroke(frame, { points, color: COLORS.surface, width: 6 });
    }
  });
}
