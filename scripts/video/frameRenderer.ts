import { type Canvas, createCanvas } from '@napi-rs/canvas';
import { getProgress } from './animation';
import { drawExperimentTag } from './diagrams/experimentCards';
import { type Frame, FRAME_HEIGHT, FRAME_WIDTH, type Scene } from './scene';
import { CROSSFADE_SEC } from './shots';
import { loadMissingSprites } from './sprites';
import { BREATH_SEC, getCueStart, type TimedChapter } from './timeline';

/** Each method returns the same canvas, which is valid until the next call. */
export interface FrameRenderer {
  renderFrame(videoTimeSec: number): Promise<Canvas>;
  renderStill(chapter: TimedChapter, timeSec: number): Promise<Canvas>;
}

interface DrawOptions {
  kind: Scene['kind'];
  timeSec: number;
  isStill: boolean;
}

function drawChapter(canvas: Canvas, timed: TimedChapter, options: DrawOptions): void {
  const { kind, timeSec, isStill } = options;
  const context = canvas.getContext('2d');
  const scale = canvas.width / FRAME_WIDTH;
  const overlays: (() => void)[] = [];
  const cue = timed.cues.find(
    ({ startSec, endSec }) => startSec <= timeSec && timeSec < endSec - BREATH_SEC,
  );
  const frame: Frame = {
    context,
    timeSec,
    durationSec: timed.durationSec,
    videoTimeSec: timed.startSec + timeSec,
    speaker: cue?.speaker,
    prediction: timed.prediction,
    isStill,
    getLineStart: lineIndex => getCueStart(timed.cues, lineIndex),
    addOverlay: draw => overlays.push(draw),
    projectPoint: ({ x, y }) => {
      const { a, b, c, d, e, f } = context.getTransform();
      return { x: (a * x + c * y + e) / scale, y: (b * x + d * y + f) / scale };
    },
  };
  const drawLayer = (draw: () => void) => {
    context.save();
    context.scale(scale, scale);
    draw();
    context.restore();
  };

  context.clearRect(0, 0, canvas.width, canvas.height);
  drawLayer(() => timed.chapter.draw(frame));
  if (kind === 'experiment') {
    drawExperimentTag(frame, timed.startSec === 0);
  }
  // An overlay may add further overlays, which this loop also visits.
  for (const overlay of overlays) {
    drawLayer(overlay);
  }
}

async function renderChapter(canvas: Canvas, timed: TimedChapter, options: DrawOptions) {
  do {
    drawChapter(canvas, timed, options);
  } while (await loadMissingSprites());
  return canvas;
}

export function findChapterIndex(chapters: readonly TimedChapter[], videoTimeSec: number): number {
  return chapters.findLastIndex(({ startSec }) => startSec <= videoTimeSec);
}

export function createFrameRenderer(
  kind: Scene['kind'],
  chapters: readonly TimedChapter[],
  widthPx: number,
): FrameRenderer {
  const heightPx = Math.round((widthPx * FRAME_HEIGHT) / FRAME_WIDTH);
  const canvas = createCanvas(widthPx, heightPx);
  const outgoingCanvas = createCanvas(widthPx, heightPx);

  return {
    async renderFrame(videoTimeSec) {
      const chapterIndex = findChapterIndex(chapters, videoTimeSec);
      const current = chapters[chapterIndex]!;
      const previous = chapters[chapterIndex - 1];
      const timeSec = videoTimeSec - current.startSec;
      await renderChapter(canvas, current, { kind, timeSec, isStill: false });
      if (previous && timeSec < CROSSFADE_SEC) {
        const options = { kind, timeSec: previous.durationSec, isStill: false };
        await renderChapter(outgoingCanvas, previous, options);
        const context = canvas.getContext('2d');
        context.globalAlpha = 1 - getProgress(timeSec, 0, CROSSFADE_SEC);
        context.drawImage(outgoingCanvas, 0, 0);
        context.globalAlpha = 1;
      }
      return canvas;
    },
    renderStill: (chapter, timeSec) =>
      renderChapter(canvas, chapter, { kind, timeSec, isStill: true }),
  };
}
