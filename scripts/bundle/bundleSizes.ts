import fs from 'node:fs';
import path from 'node:path';
import sum from 'lodash-es/sum';
import { BYTES_PER_MEGABYTE } from '../../src/config/packs';
import type { Measurement } from '../benchmarks/measurement';
import type { Platform } from '../native/platforms';
import { FONT_DIRECTORY, ICON_FONT_DIRECTORY } from '../paths';
import type { BundlePaths } from './releaseBundle';

const BYTECODE_TARGET_MB = 4.5;
const TOTAL_TARGET_MB = 20;

function getDirectorySizeMb(directory: string, fileNamePattern = /./): number {
  const fileStats = fs
    .readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(filePath => fileNamePattern.test(filePath))
    .map(filePath => fs.statSync(path.join(directory, filePath)))
    .filter(stats => stats.isFile());
  return sum(fileStats.map(stats => stats.size)) / BYTES_PER_MEGABYTE;
}

/** Measures a built bundle, and the fonts that the native projects add to it. */
export function measureBundleSizes(platform: Platform, paths: BundlePaths): Measurement[] {
  const fontsMb = getDirectorySizeMb(FONT_DIRECTORY) + getDirectorySizeMb(ICON_FONT_DIRECTORY);
  const sizes = [
    {
      name: 'Hermes bytecode',
      value: fs.statSync(paths.bytecodePath).size / BYTES_PER_MEGABYTE,
      target: `≤ ${BYTECODE_TARGET_MB}`,
    },
    { name: 'Images', value: getDirectorySizeMb(paths.outputDirectory, /\.(webp|png)$/) },
    { name: 'Sounds', value: getDirectorySizeMb(paths.outputDirectory, /\.(wav|m4a)$/) },
    { name: 'Fonts', value: fontsMb },
    {
      name: 'Bytecode, images, sounds and fonts',
      value: getDirectorySizeMb(paths.outputDirectory) + fontsMb,
      target: `≤ ${TOTAL_TARGET_MB}`,
    },
  ];
  return sizes.map(size => ({ ...size, name: `${size.name}, ${platform}`, unit: 'MB' }));
}
