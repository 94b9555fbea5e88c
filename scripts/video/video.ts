import { createRequire } from 'node:module';
import path from 'node:path';
import { PROJECT_DIRECTORY } from '../paths';
import type { Scene } from './scene';
import { getTotalDuration, scheduleChapters, type TimedChapter } from './timeline';

const SCENE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'media/scenes');

/** A scene with its derived timing. */
export interface Video {
  id: string;
  scene: Scene;
  chapters: TimedChapter[];
  durationSec: number;
}

/** Loads the `SCENE` export of `media/scenes/<id>/index.ts`. */
export function loadVideo(id: string): Video {
  const exported: { SCENE?: Scene } = createRequire(__filename)(path.join(SCENE_DIRECTORY, id));
  if (!exported.SCENE) {
    throw new Error(`The scene module does not export SCENE: id=${id}`);
  }
  const chapters = scheduleChapters(exported.SCENE.chapters);
  return { id, scene: exported.SCENE, chapters, durationSec: getTotalDuration(chapters) };
}
