import { type Frame, FRAME_WIDTH } from './scene';
import { drawArt, drawArtGroup } from './sprites';

const CLOUDS = [
  { startX: 110, y: 150, width: 290, pixelsPerSec: 2.6 },
  { startX: 1010, y: 196, width: 190, pixelsPerSec: 1.8 },
];
const WINDMILL = { x: 1196, y: 328, width: 174, anchor: { x: 0.5, y: 190 / 512 } };
const WINDMILL_RADIANS_PER_SEC = 0.35;

/** The y on which characters and props stand in each shared setting. */
export const GROUND_LEVELS = { stage: 562, field: 600, orchard: 606, playroom: 600, kitchen: 590 };

export type SettingName = keyof typeof GROUND_LEVELS;

/** Fills the frame with an art source whose viewBox is 1280 by 720. */
export function drawBackground({ context }: Frame, artName: string): void {
  drawArt(context, artName, { x: 0, y: 0, width: FRAME_WIDTH, anchor: 'topLeft' });
}

/** Draws slowly drifting clouds above y = 250. */
export function drawClouds({ context, videoTimeSec }: Frame): void {
  for (const { startX, y, width, pixelsPerSec } of CLOUDS) {
    drawArt(context, 'video/props/cloud', { x: startX + pixelsPerSec * videoTimeSec, y, width });
  }
}

/** Draws a shared background with its ambient motion. */
export function drawSetting(frame: Frame, name: SettingName): void {
  drawBackground(frame, `video/backgrounds/${name}`);
  if (name !== 'playroom' && name !== 'kitchen') {
    drawClouds(frame);
  }
  if (name === 'stage') {
    const rotation = WINDMILL_RADIANS_PER_SEC * frame.videoTimeSec;
    drawArtGroup(frame.context, 'props/windmill', 'rotor', { ...WINDMILL, rotation });
  }
}
