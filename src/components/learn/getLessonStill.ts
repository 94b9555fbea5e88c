import type { ImageName } from '../../types/content';

/** Rendering a lesson writes one still for each of its chapters. */
export function getLessonStill(topicId: string, chapterIndex: number): ImageName {
  return `lessons/${topicId}-${chapterIndex + 1}` as ImageName;
}
