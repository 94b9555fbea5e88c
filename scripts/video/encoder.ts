import { spawn } from 'node:child_process';
import fs from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { writeSoundtrack } from '../audio/soundtrack';
import { BUILD_DIRECTORY, VIDEO_DIRECTORY } from '../paths';
import { createFrameRenderer } from './frameRenderer';
import type { Video } from './video';

const WIDTH_PX = 960;
const HEIGHT_PX = 540;
const FRAMES_PER_SEC = 30;
const DEFAULT_RATE_FACTOR = 28;

const INPUT_OPTIONS = `-f rawvideo -pix_fmt rgba -s ${WIDTH_PX}x${HEIGHT_PX} -r ${FRAMES_PER_SEC}`;
const OUTPUT_OPTIONS = [
  '-vf scale=out_color_matrix=bt709:out_range=tv,format=yuv420p',
  '-colorspace bt709 -color_primaries bt709 -color_trc bt709',
  '-c:v libx264 -preset faster -tune animation -g 150 -level 3.1 -threads 2',
  '-c:a aac -b:a 40k -movflags +faststart',
].join(' ');

async function* renderPixels({ scene, chapters, durationSec }: Video): AsyncGenerator<Buffer> {
  const renderer = createFrameRenderer(scene.kind, chapters, WIDTH_PX);
  for (let frameIndex = 0; frameIndex < Math.ceil(durationSec * FRAMES_PER_SEC); frameIndex++) {
    const canvas = await renderer.renderFrame(frameIndex / FRAMES_PER_SEC);
    // The canvas reuses its memory while the pipe is still writing, so the pixels are copied.
    yield Buffer.from(canvas.data());
  }
}

async function encodeVideo(video: Video, wavPath: string, outputPath: string): Promise<void> {
  const inputs = [...`-v error ${INPUT_OPTIONS} -i - -i`.split(' '), wavPath];
  const options = `${OUTPUT_OPTIONS} -crf ${video.scene.rateFactor ?? DEFAULT_RATE_FACTOR}`;
  const ffmpeg = spawn('ffmpeg', [...inputs, ...options.split(' '), outputPath], {
    stdio: ['pipe', 'inherit', 'inherit'],
  });
  const exit = new Promise<number | null>((resolve, reject) => {
    ffmpeg.on('close', resolve).on('error', reject);
  });
  const [exitCode] = await Promise.all([exit, pipeline(renderPixels(video), ffmpeg.stdin)]);
  if (exitCode !== 0) {
    throw new Error(`ffmpeg failed: id=${video.id}, exitCode=${exitCode}`);
  }
}

/** Replaces `media/videos/<id>.mp4` atomically. Returns its size in bytes. */
export async function writeVideoFile(video: Video): Promise<number> {
  const { id, scene, chapters, durationSec } = video;
  await fs.mkdir(BUILD_DIRECTORY, { recursive: true });
  const temporaryDirectory = await fs.mkdtemp(path.join(BUILD_DIRECTORY, `video-${id}-`));
  try {
    const sounds = chapters.flatMap(chapter =>
      chapter.sounds.map(({ name, atSec }) => ({ name, atSec: chapter.startSec + atSec })),
    );
    const soundtrack = { id, mood: scene.music, durationSec, sounds };
    const wavPath = await writeSoundtrack(soundtrack, temporaryDirectory);
    const temporaryPath = path.join(temporaryDirectory, 'video.mp4');
    await encodeVideo(video, wavPath, temporaryPath);
    const outputPath = path.join(VIDEO_DIRECTORY, `${id}.mp4`);
    await fs.mkdir(VIDEO_DIRECTORY, { recursive: true });
    await fs.rename(temporaryPath, outputPath);
    return (await fs.stat(outputPath)).size;
  } finally {
    await fs.rm(temporaryDirectory, { recursive: true, force: true });
  }
}
