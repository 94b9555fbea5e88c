import path from 'node:path';
import sharp from 'sharp';
import { OBSTACLE_IMAGES } from '../../src/components/games/balloon/obstacleImages';
import { OBSTACLE_DRAWING_SIZE, OBSTACLE_SHAPES } from '../../src/domain/balloon/hitAreas';
import type { ObstacleKind } from '../../src/domain/balloon/types';

const IMAGE_DIRECTORY = path.join(__dirname, '../../assets/images');
const SAMPLE_SIZE = 128;
const OPAQUE_ALPHA = 128;

async function countPixels(kind: ObstacleKind) {
  const alphas = await sharp(path.join(IMAGE_DIRECTORY, `${OBSTACLE_IMAGES[kind]}.webp`))
    .resize(SAMPLE_SIZE, SAMPLE_SIZE)
    .extractChannel('alpha')
    .raw()
    .toBuffer();
  const unitsPerPixel = OBSTACLE_DRAWING_SIZE / SAMPLE_SIZE;
  const counts = { opaque: 0, hitArea: 0, both: 0 };
  alphas.forEach((alpha, index) => {
    const pixelX = ((index % SAMPLE_SIZE) + 0.5) * unitsPerPixel;
    const pixelY = (Math.floor(index / SAMPLE_SIZE) + 0.5) * unitsPerPixel;
    const isOpaque = alpha >= OPAQUE_ALPHA;
    const isInHitArea = OBSTACLE_SHAPES[kind].circles.some(
      ([x, y, radius]) => Math.hypot(pixelX - x, pixelY - y) < radius,
    );
    counts.opaque += Number(isOpaque);
    counts.hitArea += Number(isInHitArea);
    counts.both += Number(isOpaque && isInHitArea);
  });
  return counts;
}

describe.each(Object.keys(OBSTACLE_SHAPES) as ObstacleKind[])('the hit area of a %s', kind => {
  test('lies inside its picture', async () => {
    const { both, hitArea } = await countPixels(kind);

    expect(both / hitArea).toBeGreaterThan(0.95);
  });

  test('covers most of its picture', async () => {
    const { both, opaque } = await countPixels(kind);

    expect(both / opaque).toBeGreaterThan(0.75);
  });
});
