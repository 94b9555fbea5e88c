import type { VideoTimeline } from '../types/content';
import { VIDEO_TIMELINES } from './videoTimelines';

/** `id` is the id of a topic or an experiment. */
export function getVideoTimeline(id: string): VideoTimeline {
  const timeline = VIDEO_TIMELINES.find(candidate => candidate.id === id);
  if (!timeline) {
    throw new Error(`Unknown video timeline id: ${id}`);
  }
  return timeline;
}
