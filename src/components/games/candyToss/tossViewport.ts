import { GROUND_Y } from '../../../domain/candyToss/lever';
import type { TossConfig } from '../../../domain/candyToss/types';
import type { Size } from '../../../hooks/useMeasuredSize';
import type { Viewport } from '../shared/viewport';

const LEFT_MARGIN = 0.7;
const RIGHT_MARGIN = 0.45;
/** From the ground up to the highest cloud, with room for the tip above it. */
const MIN_VISIBLE_HEIGHT = 7.4;
/** The points of icing under the ground line, where the distances are shown. */
const ICING_HEIGHT = 44;

/** Returns the largest view that shows the lever and the pouch wherever it moves. */
export function getTossViewport({ pouch }: TossConfig, { width, height }: Size): Viewport {
  const pouchRight = pouch.x + (pouch.motion?.amplitudeX ?? 0) + pouch.width / 2;
  const stageWidth = LEFT_MARGIN + pouchRight + RIGHT_MARGIN;
  const scale = Math.min(width / stageWidth, (height - ICING_HEIGHT) / MIN_VISIBLE_HEIGHT);
  return {
    width,
    height,
    scale,
    origin: {
      x: (width - stageWidth * scale) / 2 + LEFT_MARGIN * scale,
      y: height - ICING_HEIGHT + GROUND_Y * scale,
    },
  };
}
