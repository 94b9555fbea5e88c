import {
  drawBackground,
  drawDisc,
  type Frame,
  FRAME_WIDTH,
  getNoise,
  getWave,
} from '../../../scripts/video';

export const GROUND_Y = 606;
export const MACHINES_ART = 'video/t8/machines';
export const HOMES_ART = 'video/t8/homes';
const FLAKE_COUNT = 22;
const SNOWFALL_HEIGHT = 520;

export function drawVillage(frame: Frame): void {
  const { videoTimeSec } = frame;
  drawBackground(frame, 'video/t8/village');
  for (let index = 0; index < FLAKE_COUNT; index++) {
    const nearness = getNoise(index + FLAKE_COUNT);
    drawDisc(frame, {
      x: (FRAME_WIDTH * (index + 0.5)) / FLAKE_COUNT + 14 * getWave(videoTimeSec + index, 5),
      y:
        (SNOWFALL_HEIGHT * getNoise(index) + (22 + 20 * nearness) * videoTimeSec) % SNOWFALL_HEIGHT,
      radius: 3 + 3 * nearness,
      color: '#FFFFFFCC',
    });
  }
}
