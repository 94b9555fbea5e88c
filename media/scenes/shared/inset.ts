import {
  type Camera,
  drawGroup,
  drawPanel,
  type Frame,
  FRAME_HEIGHT,
  FRAME_WIDTH,
  getPopScale,
  type Point,
  type Tone,
  type Visibility,
} from '../../../scripts/video';

const BORDER = 10;
const CORNER_RADIUS = 36;

export interface InsetOptions extends Point, Visibility {
  width: number;
  height: number;
  /** The view of the scene. Unlike the main camera's, its `zoom` may be below 1. */
  camera: Camera;
  tone?: Tone;
}

/** Draws a framed view of a whole scene, centred on (`x`, `y`), for side-by-side comparisons. */
export function drawInset(frame: Frame, options: InsetOptions, drawScene: () => void): void {
  const { context } = frame;
  const { x, y, width, height, camera, tone } = options;
  drawGroup(frame, { x, y, scale: getPopScale(frame, options) }, () => {
    drawPanel(frame, {
      width: width + 2 * BORDER,
      height: height + 2 * BORDER,
      radius: CORNER_RADIUS + BORDER,
      tone,
    });
    context.beginPath();
    context.roundRect(-width / 2, -height / 2, width, height, CORNER_RADIUS);
    context.clip();
    context.scale(camera.zoom, camera.zoom);
    context.translate(-camera.x, -camera.y);
    drawScene();
  });
}

/** Tints what has been drawn so far, so that insets of the same setting stand out from it. */
export function drawInsetBackdrop({ context }: Frame, color: string): void {
  context.fillStyle = `${color}D0`;
  context.fillRect(0, 0, FRAME_WIDTH, FRAME_HEIGHT);
}
