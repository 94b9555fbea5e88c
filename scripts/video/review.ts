import { writeContactSheet } from '../art/contactSheet';
import { createFrameRenderer, findChapterIndex } from './frameRenderer';
import type { Video } from './video';

/** The width of the player on a phone in portrait orientation. */
const PHONE_LAYOUT = { cellWidth: 358, columnCount: 4 };
export const DETAIL_LAYOUT = { cellWidth: 760, columnCount: 2 };
const RENDER_WIDTH_PX = 960;
const FRAMES_PER_CHAPTER = 4;
const STRIP_FRAME_COUNT = 16;

export interface ReviewOptions {
  /** Comma-separated times. */
  frames?: string;
  /** `from-to`, where `to` is in the chapter of `from`; or a chapter number alone. */
  strip?: string;
}

/** Converts `12.5` (video time) or `3:4.5` (time in the third chapter) to video time. */
function parseTime({ chapters }: Video, text: string): number {
  const [timeText, chapterText] = text.split(':').reverse();
  const startSec = chapterText === undefined ? 0 : chapters[Number(chapterText) - 1]?.startSec;
  const timeSec = Number(timeText);
  if (startSec === undefined || !(timeSec >= 0)) {
    throw new Error(`Expected <seconds> or <chapter number>:<seconds>: time=${text}`);
  }
  return startSec + timeSec;
}

/** Returns the midpoints of `count` equal parts of an interval. */
function spreadTimes(startSec: number, durationSec: number, count: number): number[] {
  return Array.from(
    { length: count },
    (_, index) => startSec + (durationSec * (index + 0.5)) / count,
  );
}

function listStripTimes(video: Video, strip: string): number[] {
  const [from = '', to] = strip.split('-');
  if (to === undefined) {
    const startSec = parseTime(video, `${from}:0`);
    return spreadTimes(startSec, video.chapters[Number(from) - 1]!.durationSec, STRIP_FRAME_COUNT);
  }
  const startSec = parseTime(video, from);
  const endSec = parseTime(video, from.replace(/[^:]*$/, to));
  return spreadTimes(startSec, endSec - startSec, STRIP_FRAME_COUNT);
}

function listReviewTimes(video: Video, { frames, strip }: ReviewOptions): number[] {
  if (frames) {
    return frames.split(',').map(text => parseTime(video, text));
  }
  if (strip) {
    return listStripTimes(video, strip);
  }
  return video.chapters.flatMap(({ startSec, durationSec }) =>
    spreadTimes(startSec, durationSec, FRAMES_PER_CHAPTER),
  );
}

/** Writes a grid of frames, each stamped with its chapter number and chapter time. */
export async function writeReviewSheet(video: Video, outputPath: string, options: ReviewOptions) {
  const renderer = createFrameRenderer(video.scene.kind, video.chapters, RENDER_WIDTH_PX);
  const images: Buffer[] = [];
  for (const videoTimeSec of listReviewTimes(video, options)) {
    const canvas = await renderer.renderFrame(videoTimeSec);
    const chapterIndex = findChapterIndex(video.chapters, videoTimeSec);
    const timeSec = videoTimeSec - video.chapters[chapterIndex]!.startSec;
    const context = canvas.getContext('2d');
    context.fillStyle = 'black';
    context.fillRect(canvas.width - 120, canvas.height - 36, 120, 36);
    context.fillStyle = 'white';
    context.font = '30px Pretendard';
    context.fillText(
      `${chapterIndex + 1}:${timeSec.toFixed(1)}`,
      canvas.width - 112,
      canvas.height - 7,
    );
    images.push(await canvas.encode('jpeg', 92));
  }
  await writeContactSheet(outputPath, images, options.frames ? DETAIL_LAYOUT : PHONE_LAYOUT);
}

/** Describes each chapter and line, in the chapter times that scenes use. */
export function formatSchedule({ id, chapters, durationSec }: Video): string {
  const rows = chapters.flatMap(({ chapter, cues, prediction, ...timed }, index) => [
    `${index + 1}. ${chapter.title}: ${timed.durationSec} s from ${timed.startSec}`,
    ...cues.map((cue, lineIndex) => `   [${lineIndex}] ${cue.startSec}-${cue.endSec} ${cue.text}`),
    ...(prediction ? [`   pause ${prediction.pauseSec}-${prediction.endSec}`] : []),
  ]);
  return [...rows, `${id}: ${durationSec} s`].join('\n');
}
