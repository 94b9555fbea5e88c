import { memo } from 'react';
import type { Obstacle, ObstacleKind } from '../../../../domain/toolPuzzle/types';
import type { ImageName } from '../../../../types/content';
import { Sprite } from './Sprite';

interface ObstacleArtwork {
  image: ImageName;
  /** The picture repeats upwards at about this height. */
  tileHeight?: number;
  /** The ratio of the picture's size to the shape inside its transparent margin. */
  marginRatio?: number;
}

const ARTWORK: Record<Exclude<ObstacleKind, 'ledge'>, ObstacleArtwork> = {
  wall: { image: 'games/tool-puzzle/bricks', tileHeight: 0.5 },
  stone: { image: 'games/tool-puzzle/stone', tileHeight: 0.6 },
  crate: { image: 'props/crate', marginRatio: 1.25 },
  jelly: { image: 'games/tool-puzzle/jelly', marginRatio: 1.06 },
  mortar: { image: 'games/tool-puzzle/mortar' },
  jar: { image: 'games/tool-puzzle/jar' },
};

interface ObstacleSpritesProps {
  obstacles: readonly Obstacle[];
}

/** Draws every obstacle except the ledges, which are part of `BoardDrawing`. */
export const ObstacleSprites = memo(function ObstacleSpritesView({
  obstacles,
}: ObstacleSpritesProps) {
  return obstacles.flatMap(({ kind, x, y, width, height }, obstacleIndex) => {
    if (kind === 'ledge') {
      return [];
    }
    const { image, tileHeight = height, marginRatio = 1 } = ARTWORK[kind];
    const tileCount = Math.round(height / tileHeight);
    return Array.from({ length: tileCount }, (_, tileIndex) => (
      <Sprite
        key={`${obstacleIndex} ${tileIndex}`}
        image={image}
        x={x}
        y={y + ((tileIndex + 0.5) / tileCount - 0.5) * height}
        width={width * marginRatio}
        height={(height / tileCount) * marginRatio}
      />
    ));
  });
});
