import {
  drawArt,
  drawArtPart,
  drawBackground,
  drawGroup,
  type Frame,
  FRAME_HEIGHT,
  FRAME_WIDTH,
  getPulse,
  getWave,
} from '../../../scripts/video';

export const GROUND_Y = 590;
export const PROPS_ART = 'video/t6/props';

const FALLING_LEAF_XS = [60, 1215, 150];
const LEAF_FALL = { topY: 300, height: 200, periodSec: 6 };

function drawFallingLeaves({ context, videoTimeSec }: Frame): void {
  FALLING_LEAF_XS.forEach((x, index) => {
    const progress = (videoTimeSec / LEAF_FALL.periodSec + index / FALLING_LEAF_XS.length) % 1;
    const sway = getWave(videoTimeSec + index, 2.4);
    drawArtPart(context, PROPS_ART, `leaf-${index}`, {
      x: x + 26 * sway,
      y: LEAF_FALL.topY + LEAF_FALL.height * progress,
      rotation: -0.7 * sway,
      scale: 0.7,
      opacity: 3 * getPulse(progress, 0, 1),
    });
  });
}

/** `horizonRise`, up to 180, tilts the view down to show more lawn. */
export function drawPark(frame: Frame, laneYs: readonly number[], horizonRise = 0): void {
  const { context } = frame;
  drawGroup(frame, { y: -horizonRise }, () => {
    drawBackground(frame, 'video/t6/park');
    drawFallingLeaves(frame);
  });
  laneYs.forEach(y => drawArtPart(context, PROPS_ART, 'lane', { y }));
  if (laneYs.length > 0) {
    drawArt(context, 'video/t6/leaf-border', {
      x: FRAME_WIDTH / 2,
      y: FRAME_HEIGHT,
      width: FRAME_WIDTH,
      anchor: 'bottom',
    });
  }
}
