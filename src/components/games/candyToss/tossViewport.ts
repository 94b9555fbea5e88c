import { GROUND_Y } from '../../../domain/candyToss/lever';
import type { TossConfig } from '../../../domain/candyToss/types';
import type { Size } from '../../../hooks/useMeasuredSize';
import type { Viewport } from '../shared/viewport';

const LEFT_MARGIN = 0.7;
const RIGHT_MARGIN = 0.45;
/** Above the launch point, in metres. */
const MIN_VISIBLE_ALTITUDE = 3.6;
/** The points at the top of the board that the tip covers. */
const TIP_HEIGHT = 64;
/** The points of icing under the ground line, where the distances are shown. */
const ICING_HEIGHT = 44;

/** Returns the largest view that shows the lever, and the pouch and obstacles wherever they move. */
export function getTossViewport(
  { pouch, obstacles }: TossConfig,
  { width, height }: Size,
): Viewport {
  const pouchRight = pouch.x + (pouch.motion?.amplitudeX ?? 0) + pouch.width / 2;
  const stageWidth = LEFT_MARGIN + pouchRight + RIGHT_MARGIN;
  const obstacleTops = obstacles.map(
    obstacle => obstacle.y + obstacle.height / 2 + Math.abs(obstacle.motion?.amplitudeY ?? 0),
  );
  const stageHeight = Math.max(MIN_VISIBLE_ALTITUDE, ...obstacleTops) - GROUND_Y;
  const scale = Math.min(width / stageWidth, (height - ICING_HEIGHT - TIP_HEIGHT) / stageHeight);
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
