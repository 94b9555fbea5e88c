import type { VideoCue, VideoTimeline } from '../types/content';

const WATCHED_FRACTION = 0.9;
/** A position this close to the end counts as finished. */
const END_MARGIN_SEC = 1;

export interface VideoPosition {
  positionSec: number;
  durationSec: number;
}

export function isWatchedPosition({ positionSec, durationSec }: VideoPosition): boolean {
  return positionSec >= durationSec * WATCHED_FRACTION;
}

/** Returns the whole second at which the video reopens: 0 for a finished one. */
export function getResumeSec({ positionSec, durationSec }: VideoPosition): number {
  return positionSec >= durationSec - END_MARGIN_SEC ? 0 : Math.max(0, Math.floor(positionSec));
}

export function findCue({ cues }: VideoTimeline, positionSec: number): VideoCue | undefined {
  return cues.find(cue => positionSec >= cue.startSec && positionSec < cue.endSec);
}

/** Returns the most recently started cue, so that a caption stays through the gap after it. */
export function findLatestCue({ cues }: VideoTimeline, positionSec: number): VideoCue | undefined {
  return cues.findLast(cue => cue.startSec <= positionSec);
}

export function getChapterIndex({ chapters }: VideoTimeline, positionSec: number): number {
  return Math.max(
    0,
    chapters.findLastIndex(chapter => chapter.startSec <= positionSec),
  );
}

/** Formats seconds as `m:ss`. */
export function formatDuration(durationSec: number): string {
  const wholeSec = Math.floor(durationSec);
  return `${Math.floor(wholeSec / 60)}:${String(wholeSec % 60).padStart(2, '0')}`;
}
