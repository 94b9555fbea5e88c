import { PREDICTION_PAUSE_SEC } from '../../src/domain/experimentViews';
import type { VideoCue, VideoTimeline } from '../../src/types/content';
import type { SoundCue } from '../audio/soundtrack';
import type { Chapter, Frame, Scene } from './scene';
import { countSpokenSyllables } from './syllables';

const SYLLABLES_PER_SEC = 4;
const MIN_SPEECH_SEC = 1.25;
/** A cue outlasts its speech by this much, which absorbs the start-up delay of the voice. */
export const BREATH_SEC = 0.25;
const LEAD_IN_SEC = 0.25;
const TAIL_SEC = 0.25;

const FORMATS = {
  lesson: { minSec: 60, maxSec: 90, minChapterCount: 6, maxChapterCount: 6 },
  experiment: { minSec: 45, maxSec: 75, minChapterCount: 6, maxChapterCount: 10 },
};

/** The times of `cues`, `sounds` and `prediction` are relative to `startSec`. */
export interface TimedChapter {
  chapter: Chapter;
  startSec: number;
  durationSec: number;
  cues: VideoCue[];
  sounds: SoundCue[];
  prediction: Frame['prediction'];
}

function roundTime(timeSec: number): number {
  return Math.round(timeSec * 100) / 100;
}

export function getCueStart(cues: readonly VideoCue[], lineIndex: number): number {
  const cue = cues[lineIndex];
  if (!cue) {
    throw new Error(`No such line: lineIndex=${lineIndex}, lineCount=${cues.length}`);
  }
  return cue.startSec;
}

function listPredictionSounds(prediction: Frame['prediction']): SoundCue[] {
  if (!prediction) {
    return [];
  }
  const ticks = Array.from({ length: PREDICTION_PAUSE_SEC }, (_, index): SoundCue => ({
    name: 'tick',
    atSec: prediction.pauseSec + index,
  }));
  return [{ name: 'question', atSec: prediction.questionSec }, ...ticks];
}

function scheduleChapter(chapter: Chapter, chapterStartSec: number): TimedChapter {
  const cues: VideoCue[] = [];
  let prediction: Frame['prediction'];
  let earliestSec = LEAD_IN_SEC;
  for (const { speaker, text, atSec, isPrediction } of chapter.lines) {
    const startSec = atSec ?? earliestSec;
    if (startSec < earliestSec) {
      throw new Error(
        `Line starts too early: atSec=${atSec}, minimum=${earliestSec}, text=${text}`,
      );
    }
    const speechSec = Math.max(MIN_SPEECH_SEC, countSpokenSyllables(text) / SYLLABLES_PER_SEC);
    const endSec = roundTime(startSec + speechSec + BREATH_SEC);
    cues.push({ startSec, endSec, speaker, text });
    earliestSec = roundTime(endSec + (isPrediction ? PREDICTION_PAUSE_SEC : 0));
    if (isPrediction) {
      prediction = { questionSec: startSec, pauseSec: endSec, endSec: earliestSec };
    }
  }
  const durationSec = chapter.durationSec ?? earliestSec + TAIL_SEC;
  if (durationSec < earliestSec) {
    throw new Error(
      `Chapter is shorter than its lines: title=${chapter.title}, durationSec=${durationSec}, minimum=${earliestSec}`,
    );
  }
  const sounds = (chapter.sounds ?? []).map(({ name, atSec, lineIndex }) => ({
    name,
    atSec: atSec + (lineIndex === undefined ? 0 : getCueStart(cues, lineIndex)),
  }));
  sounds.push(...listPredictionSounds(prediction));
  return { chapter, startSec: chapterStartSec, durationSec, cues, sounds, prediction };
}

export function getTotalDuration(chapters: readonly TimedChapter[]): number {
  return roundTime(chapters.reduce((sum, { durationSec }) => sum + durationSec, 0));
}

/** Derives the time of every chapter, line and sound. Throws when lines do not fit. */
export function scheduleChapters(chapters: readonly Chapter[]): TimedChapter[] {
  const timedChapters: TimedChapter[] = [];
  for (const chapter of chapters) {
    timedChapters.push(scheduleChapter(chapter, getTotalDuration(timedChapters)));
  }
  return timedChapters;
}

/** Returns one message for each rule of the video format that `scene` breaks. */
export function listFormatErrors({ kind, chapters }: Scene): string[] {
  const { minSec, maxSec, minChapterCount, maxChapterCount } = FORMATS[kind];
  const predictions = chapters.flatMap(({ lines }) => lines).filter(line => line.isPrediction);
  const stills = chapters.filter(({ stillSec }) => stillSec !== undefined);
  const stillCount = kind === 'lesson' ? chapters.length : 1;
  const ranges = [
    ['durationSec', getTotalDuration(scheduleChapters(chapters)), minSec, maxSec],
    ['chapterCount', chapters.length, minChapterCount, maxChapterCount],
    ['predictionCount', predictions.length, 1, 1],
    ['stillCount', stills.length, stillCount, stillCount],
  ] as const;
  return ranges
    .filter(([, value, min, max]) => value < min || value > max)
    .map(([name, value, min, max]) => `${name}=${value} is outside the range ${min} to ${max}`);
}

export function createTimeline(id: string, chapters: readonly TimedChapter[]): VideoTimeline {
  const predictionChapter = chapters.find(({ prediction }) => prediction);
  if (!predictionChapter?.prediction) {
    throw new Error(`No line has isPrediction: id=${id}`);
  }
  return {
    id,
    durationSec: getTotalDuration(chapters),
    chapters: chapters.map(({ chapter, startSec }) => ({ title: chapter.title, startSec })),
    cues: chapters.flatMap(({ cues, startSec }) =>
      cues.map(cue => ({
        ...cue,
        startSec: roundTime(startSec + cue.startSec),
        endSec: roundTime(startSec + cue.endSec),
      })),
    ),
    predictionSec: roundTime(predictionChapter.startSec + predictionChapter.prediction.pauseSec),
  };
}
