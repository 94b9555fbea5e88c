import { drawBackground, drawClouds, type Frame } from '../../../scripts/video';

export const GROUND_Y = 628;

export function drawValley(frame: Frame): void {
  drawBackground(frame, 'video/t7/valley');
  drawClouds(frame);
}
