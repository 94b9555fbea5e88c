import { getPositionAt, type Point } from '../oscillation';
import type { BalloonObstacle, ObstacleKind } from './types';

/** Centre x, centre y and radius, in the units of a picture's drawing, where y points down. */
export type PictureCircle = readonly [x: number, y: number, radius: number];

interface ObstacleShape {
  /** The side of the square picture, in metres. */
  size: number;
  circles: readonly PictureCircle[];
  /** Clockwise. */
  spinRadPerSec?: number;
}

export const OBSTACLE_DRAWING_SIZE = 512;

const SAIL_CIRCLES = [-208, -150, -96, 96, 150, 208].flatMap((offset): PictureCircle[] => [
  [256 + offset, 256, 36],
  [256, 256 + offset, 36],
]);

// prettier-ignore
export const OBSTACLE_SHAPES: Record<ObstacleKind, ObstacleShape> = {
  storm: { size: 3.2, circles: [[210, 226, 90], [326, 244, 70], [112, 306, 60], [204, 312, 68], [306, 316, 62], [400, 310, 56], [262, 410, 30]] },
  bird: { size: 1.6, circles: [[244, 274, 130], [330, 170, 58], [410, 282, 44]] },
  kite: { size: 1.9, circles: [[256, 190, 148], [256, 284, 146]] },
  lantern: { size: 1.6, circles: [[256, 196, 152], [256, 350, 104]] },
  tree: { size: 4, circles: [[256, 120, 106], [170, 240, 94], [342, 240, 94], [256, 270, 94], [256, 400, 32], [256, 468, 36]] },
  crag: { size: 5.6, circles: [[278, 82, 46], [258, 240, 88], [202, 350, 72], [306, 350, 72], [176, 438, 68], [338, 438, 68]] },
  mill: { size: 6, circles: [[256, 186, 72], [256, 300, 70], [256, 412, 84]] },
  sails: { size: 4, circles: [[256, 256, 34], ...SAIL_CIRCLES], spinRadPerSec: 0.8 },
};

/** The size of the balloon's picture, in metres. */
export const BALLOON_SIZE = { width: 1.92, height: 3.2 } as const;

/** The envelope, its neck and the basket; `y` is the height above the bottom of the basket. */
export const BALLOON_CIRCLES = [
  { y: 2.32, radius: 0.8 },
  { y: 1.62, radius: 0.36 },
  { y: 0.46, radius: 0.4 },
] as const;

export function getSpinRad(kind: ObstacleKind, timeSec: number): number {
  'worklet';
  return (OBSTACLE_SHAPES[kind].spinRadPerSec ?? 0) * timeSec;
}

export function isTouching(balloon: Point, obstacle: BalloonObstacle, timeSec: number): boolean {
  'worklet';
  const { size, circles } = OBSTACLE_SHAPES[obstacle.kind];
  const center = getPositionAt(obstacle, timeSec);
  if (Math.abs(center.x - balloon.x) > (size + BALLOON_SIZE.width) / 2) {
    return false;
  }
  const metresPerUnit = size / OBSTACLE_DRAWING_SIZE;
  const spinRad = getSpinRad(obstacle.kind, timeSec);
  return circles.some(circle => {
    const right = circle[0] * metresPerUnit - size / 2;
    const down = circle[1] * metresPerUnit - size / 2;
    const x = center.x + right * Math.cos(spinRad) - down * Math.sin(spinRad);
    const y = center.y - right * Math.sin(spinRad) - down * Math.cos(spinRad);
    return BALLOON_CIRCLES.some(
      part =>
        Math.hypot(x - balloon.x, y - balloon.y - part.y) < circle[2] * metresPerUnit + part.radius,
    );
  });
}
