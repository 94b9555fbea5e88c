import fs from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const GAP_PX = 8;
const BACKGROUND_COLOR = '#DCEBFA';

interface ContactSheetOptions {
  cellWidth: number;
  columnCount: number;
}

/** Writes `images` as one grid for review. Every cell has the aspect ratio of the first image. */
export async function writeContactSheet(
  outputPath: string,
  images: readonly Buffer[],
  { cellWidth, columnCount }: ContactSheetOptions,
): Promise<void> {
  const { width, height } = await sharp(images[0]).metadata();
  const cellHeight = Math.round((cellWidth * height) / width);
  const cells = await Promise.all(
    images.map(async (image, index) => ({
      input: await sharp(image).resize(cellWidth, cellHeight, { fit: 'inside' }).png().toBuffer(),
      left: GAP_PX + (index % columnCount) * (cellWidth + GAP_PX),
      top: GAP_PX + Math.floor(index / columnCount) * (cellHeight + GAP_PX),
    })),
  );
  const create = {
    width: GAP_PX + Math.min(columnCount, images.length) * (cellWidth + GAP_PX),
    height: GAP_PX + Math.ceil(images.length / columnCount) * (cellHeight + GAP_PX),
    channels: 3,
    background: BACKGROUND_COLOR,
  } as const;
  await fs.mkdir(path.dirname(outputPath), { recursive: true });
  await sharp({ create }).composite(cells).png().toFile(outputPath);
}
