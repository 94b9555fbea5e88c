// Usage: npm run render:art -- [name prefix ...] [--sheet <output.png>]
import { parseArgs } from 'node:util';
import { writeLauncherImages } from '../native/launcherImages';
import { ART_DIRECTORY } from '../paths';
import { listFileNames, writeAppImage, writeImageIndex } from './appImages';
import { writeContactSheet } from './contactSheet';
import { renderArt } from './renderClay';

/** This art is drawn into other pictures or videos, and does not ship by itself. */
const UNSHIPPED_PREFIXES = ['parts/', 'video/', 'launcher/'];
const UNSHIPPED_NAMES = ['props/cloud', 'props/ruler', 'props/wall', 'props/weight'];
const SHEET_WIDTH_PX = 1500;

function hasPrefix(artName: string, prefixes: readonly string[]): boolean {
  return prefixes.some(prefix => artName.startsWith(prefix));
}

function isShipped(artName: string): boolean {
  return !hasPrefix(artName, UNSHIPPED_PREFIXES) && !UNSHIPPED_NAMES.includes(artName);
}

async function renderSelectedArt(): Promise<void> {
  const { positionals: prefixes, values } = parseArgs({
    allowPositionals: true,
    options: { sheet: { type: 'string' } },
  });
  const artNames = (await listFileNames(ART_DIRECTORY, '.svg')).filter(name =>
    prefixes.length > 0 ? hasPrefix(name, prefixes) : isShipped(name),
  );
  if (artNames.length === 0) {
    throw new Error(`No SVG in media/art matches: prefixes=${prefixes.join(',')}`);
  }

  const images: Buffer[] = [];
  for (const artName of artNames) {
    console.log(artName);
    const png = await renderArt(artName);
    images.push(png);
    if (isShipped(artName)) {
      await writeAppImage(artName, png);
    }
  }
  await writeImageIndex();
  if (prefixes.length === 0 || artNames.some(name => name.startsWith('launcher/'))) {
    await writeLauncherImages();
  }

  if (values.sheet) {
    const columnCount = Math.ceil(Math.sqrt(images.length));
    const cellWidth = Math.floor(SHEET_WIDTH_PX / Math.max(2, columnCount));
    await writeContactSheet(values.sheet, images, { cellWidth, columnCount });
  }
}

void renderSelectedArt();
