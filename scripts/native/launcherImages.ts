import fs from 'node:fs/promises';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { renderArt } from '../art/renderClay';
import { ANDROID_MAIN_DIRECTORY, IOS_APP_DIRECTORY } from '../paths';

const ANDROID_DENSITY_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_SCALES = [2, 3];
const ADAPTIVE_LAYER_SIZE_DP = 108;
const ADAPTIVE_VIEWPORT_SIZE_DP = 72;
const LEGACY_ICON_SIZE_DP = 48;
const LAUNCH_MASCOT_SIZE_PT = 160;
const APP_STORE_ICON_SIZE_PX = 1024;
const PLAY_STORE_ICON_SIZE_PX = 512;
const WEBP_OPTIONS = { quality: 92 };

interface LauncherArt {
  background: Buffer;
  foreground: Buffer;
  monochrome: Buffer;
  /** The visible part of the foreground over the background. */
  icon: Buffer;
  mascot: Buffer;
}

/** Returns the part of an adaptive icon layer that a launcher shows. */
async function cropToViewport(layer: Buffer): Promise<Buffer> {
  const { width: layerSize } = await sharp(layer).metadata();
  const size = Math.round((layerSize * ADAPTIVE_VIEWPORT_SIZE_DP) / ADAPTIVE_LAYER_SIZE_DP);
  const offset = Math.round((layerSize - size) / 2);
  return sharp(layer).extract({ left: offset, top: offset, width: size, height: size }).toBuffer();
}

async function cropToCircle(image: Buffer): Promise<Buffer> {
  const { width } = await sharp(image).metadata();
  const mask = `<svg width="${width}" height="${width}"><circle cx="50%" cy="50%" r="48%"/></svg>`;
  return sharp(image)
    .composite([{ input: Buffer.from(mask), blend: 'dest-in' }])
    .toBuffer();
}

async function writeImage(filePath: string, image: Sharp): Promise<void> {
  await fs.mkdir(path.dirname(filePath), { recursive: true });
  await image.toFile(filePath);
}

async function writeAndroidImages(art: LauncherArt): Promise<void> {
  const resources = [
    // Android 7 has no adaptive icons.
    ['mipmap', 'ic_launcher', await cropToCircle(art.icon), LEGACY_ICON_SIZE_DP],
    ['mipmap', 'ic_launcher_background', art.background, ADAPTIVE_LAYER_SIZE_DP],
    ['mipmap', 'ic_launcher_foreground', art.foreground, ADAPTIVE_LAYER_SIZE_DP],
    ['mipmap', 'ic_launcher_monochrome', art.monochrome, ADAPTIVE_LAYER_SIZE_DP],
    ['drawable', 'launch_mascot', art.mascot, LAUNCH_MASCOT_SIZE_PT],
  ] as const;
  for (const [density, scale] of Object.entries(ANDROID_DENSITY_SCALES)) {
    for (const [type, name, image, sizeDp] of resources) {
      const filePath = path.join(ANDROID_MAIN_DIRECTORY, `res/${type}-${density}/${name}.webp`);
      const sizePx = sizeDp * scale;
      await writeImage(filePath, sharp(image).resize(sizePx).webp(WEBP_OPTIONS));
    }
  }
  await writeImage(
    path.join(ANDROID_MAIN_DIRECTORY, 'ic_launcher-playstore.png'),
    sharp(art.icon).resize(PLAY_STORE_ICON_SIZE_PX),
  );
}

async function writeIosImages(art: LauncherArt): Promise<void> {
  const catalogDirectory = path.join(IOS_APP_DIRECTORY, 'Images.xcassets');
  const foreground = await cropToViewport(art.foreground);
  const icons = {
    // App Store Connect rejects a default icon with an alpha channel.
    icon: sharp(art.icon).removeAlpha(),
    'icon-dark': sharp(foreground),
    'icon-tinted': sharp(foreground).flatten({ background: 'black' }).grayscale(),
  };
  for (const [name, icon] of Object.entries(icons)) {
    const filePath = path.join(catalogDirectory, `AppIcon.appiconset/${name}.png`);
    await writeImage(filePath, icon.resize(APP_STORE_ICON_SIZE_PX));
  }
  for (const scale of IOS_SCALES) {
    const filePath = path.join(catalogDirectory, `LaunchMascot.imageset/mascot@${scale}x.png`);
    await writeImage(filePath, sharp(art.mascot).resize(LAUNCH_MASCOT_SIZE_PT * scale));
  }
}

/** Writes the app icons and the launch screen's mascot into `android/` and `ios/`. */
export async function writeLauncherImages(): Promise<void> {
  const background = await renderArt('launcher/background');
  const foreground = await renderArt('launcher/foreground');
  const layers = sharp(background).composite([{ input: foreground }]);
  const art = {
    background,
    foreground,
    monochrome: await renderArt('launcher/monochrome'),
    icon: await cropToViewport(await layers.toBuffer()),
    mascot: await renderArt('characters/degul-hello'),
  };
  await writeAndroidImages(art);
  await writeIosImages(art);
}
