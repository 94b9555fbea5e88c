import path from 'node:path';
import { VIDEO_DIRECTORY } from '../../scripts/paths';
import { EXPERIMENTS } from '../../src/content/experiments';
import { LESSON_CHAPTER_COUNT, videoTimelineSchema } from '../../src/content/schemas';
import { TOPICS } from '../../src/content/topics';
import { VIDEO_TIMELINES } from '../../src/content/videoTimelines';
import {
  findInvalidIds,
  findSchemaErrors,
  getHangulSyllables,
} from '../../test/content/contentRules';
import { readMp4DurationSec } from '../../test/content/readMp4DurationSec';

const SYLLABLES_PER_SEC = 4;
// Timelines store rounded times.
const ROUNDING_TOLERANCE_SEC = 0.011;
// The encoder pads the audio track to a whole AAC frame and the video track to a whole frame.
const MP4_TOLERANCE_SEC = 0.1;

const TOPIC_IDS = TOPICS.map(topic => topic.id);
const EXPERIMENT_IDS = EXPERIMENTS.map(experiment => experiment.id);
const LESSON_TIMELINES = VIDEO_TIMELINES.filter(({ id }) => TOPIC_IDS.includes(id));
const EXPERIMENT_TIMELINES = VIDEO_TIMELINES.filter(({ id }) => EXPERIMENT_IDS.includes(id));

const CUES = VIDEO_TIMELINES.flatMap(timeline =>
  timeline.cues.map((cue, index) => ({
    ...cue,
    id: `${timeline.id}.cues.${index}`,
    previousEndSec: timeline.cues[index - 1]?.endSec ?? 0,
    videoDurationSec: timeline.durationSec,
  })),
);

describe('VIDEO_TIMELINES', () => {
  test('matches the schema', () => {
    expect(findSchemaErrors(VIDEO_TIMELINES, videoTimelineSchema)).toEqual([]);
  });

  test('has one timeline per topic and experiment', () => {
    const timelineIds = VIDEO_TIMELINES.map(timeline => timeline.id);
    expect(timelineIds.sort()).toEqual([...TOPIC_IDS, ...EXPERIMENT_IDS].sort());
  });

  test('has lessons of 60 to 90 seconds', () => {
    expect(
      findInvalidIds(LESSON_TIMELINES, ({ durationSec }) => durationSec >= 60 && durationSec <= 90),
    ).toEqual([]);
  });

  test('has six chapters per lesson', () => {
    expect(
      findInvalidIds(LESSON_TIMELINES, ({ chapters }) => chapters.length === LESSON_CHAPTER_COUNT),
    ).toEqual([]);
  });

  test('has experiments of 45 to 75 seconds', () => {
    expect(
      findInvalidIds(
        EXPERIMENT_TIMELINES,
        ({ durationSec }) => durationSec >= 45 && durationSec <= 75,
      ),
    ).toEqual([]);
  });

  test('starts each chapter before the next chapter or the end of the video', () => {
    expect(
      findInvalidIds(VIDEO_TIMELINES, ({ chapters, durationSec }) =>
        chapters.every(
          (chapter, index) => chapter.startSec < (chapters[index + 1]?.startSec ?? durationSec),
        ),
      ),
    ).toEqual([]);
  });

  test('has the prediction pause inside the video', () => {
    expect(
      findInvalidIds(
        VIDEO_TIMELINES,
        ({ predictionSec, durationSec }) => predictionSec > 0 && predictionSec < durationSec,
      ),
    ).toEqual([]);
  });

  test('has the same durations as the MP4 files', () => {
    expect(
      findInvalidIds(VIDEO_TIMELINES, ({ id, durationSec }) => {
        const mp4DurationSec = readMp4DurationSec(path.join(VIDEO_DIRECTORY, `${id}.mp4`));
        return Math.abs(mp4DurationSec - durationSec) <= MP4_TOLERANCE_SEC;
      }),
    ).toEqual([]);
  });
});

describe('cues', () => {
  test('are in order and do not overlap', () => {
    expect(findInvalidIds(CUES, cue => cue.startSec >= cue.previousEndSec)).toEqual([]);
  });

  test('end inside the video', () => {
    expect(findInvalidIds(CUES, cue => cue.endSec <= cue.videoDurationSec)).toEqual([]);
  });

  test('last at least one second per four syllables', () => {
    expect(
      findInvalidIds(CUES, cue => {
        const speechSec = getHangulSyllables(cue.text).length / SYLLABLES_PER_SEC;
        return cue.endSec - cue.startSec >= speechSec - ROUNDING_TOLERANCE_SEC;
      }),
    ).toEqual([]);
  });
});
