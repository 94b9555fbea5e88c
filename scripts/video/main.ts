// Usage: npm run render:video -- <id>... [--stills] [--sheet <output.png>]
//          [--frames <time>,<time>... | --strip <from>-<to> | --strip <chapter number>]
import path from 'node:path';
import { parseArgs } from 'node:util';
import { BYTES_PER_MEGABYTE } from '../../src/config/packs';
import { writeContactSheet } from '../art/contactSheet';
import { BUILD_DIRECTORY } from '../paths';
import { writeStills, writeTimeline } from './appContent';
import { writeVideoFile } from './encoder';
import { DETAIL_LAYOUT, formatSchedule, type ReviewOptions, writeReviewSheet } from './review';
import { listFormatErrors } from './timeline';
import { loadVideo, type Video } from './video';

interface Options extends ReviewOptions {
  sheet?: string;
  stills?: boolean;
}

/** A draft may break the format, so that its chapters can be reviewed one at a time. */
async function reviewVideo(video: Video, options: Options): Promise<void> {
  console.log(formatSchedule(video));
  listFormatErrors(video.scene).forEach(error => console.warn(`Warning: ${error}`));
  const outputPath = options.sheet ?? path.join(BUILD_DIRECTORY, `review/${video.id}.png`);
  await writeReviewSheet(video, outputPath, options);
  console.log(outputPath);
}

async function publishVideo(video: Video, options: Options): Promise<void> {
  const errors = listFormatErrors(video.scene);
  if (errors.length > 0) {
    throw new Error(`The scene breaks the video format: id=${video.id}, ${errors.join('; ')}`);
  }
  const stills = await writeStills(video);
  if (options.sheet) {
    await writeContactSheet(options.sheet, stills, DETAIL_LAYOUT);
  }
  if (!options.stills) {
    const sizeMegabytes = (await writeVideoFile(video)) / BYTES_PER_MEGABYTE;
    console.log(`${video.id}.mp4: ${video.durationSec} s, ${sizeMegabytes.toFixed(2)} MB`);
  }
  await writeTimeline(video);
}

async function renderSelectedVideos(): Promise<void> {
  const { positionals: ids, values: options } = parseArgs({
    allowPositionals: true,
    options: {
      sheet: { type: 'string' },
      frames: { type: 'string' },
      strip: { type: 'string' },
      stills: { type: 'boolean' },
    },
  });
  if (ids.length === 0) {
    throw new Error('Expected at least one scene id, for example: npm run render:video -- t1');
  }
  const isReview = !options.stills && Boolean(options.sheet ?? options.frames ?? options.strip);
  for (const id of ids) {
    await (isReview ? reviewVideo : publishVideo)(loadVideo(id), options);
  }
}

void renderSelectedVideos();
