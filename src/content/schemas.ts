// Only tests import this module: bundled content is validated before release, not at launch.
import * as z from 'zod/mini';

export const LESSON_CHAPTER_COUNT = 6;

const text = z.string().check(z.regex(/^\S(.*\S)?$/s, 'Expected non-empty, trimmed text'));
const topicId = z.string().check(z.regex(/^t\d+$/));
const experimentId = z.string().check(z.regex(/^e\d+$/));
const order = z.int().check(z.positive());
const seconds = z.number().check(z.nonnegative());
const textList = z.array(text).check(z.minLength(1));

export const topicSchema = z.strictObject({
  id: topicId,
  order,
  title: text,
  shortTitle: text.check(z.maxLength(7)),
  animationAsset: text,
  packId: z.string().check(z.regex(/^pack-\d+$/)),
  image: text,
  tint: z.enum(['yellow', 'mint', 'violet', 'pink', 'sky']),
  takeaway: text,
  advancedNotes: textList,
  ideas: z
    .array(z.strictObject({ title: text, parentQuestion: text }))
    .check(z.length(LESSON_CHAPTER_COUNT)),
});

const quizQuestionFields = {
  id: text,
  topicId,
  prompt: text.check(z.maxLength(45)),
  explanation: text,
  image: text,
  chapterIndex: z.int().check(z.nonnegative(), z.lt(LESSON_CHAPTER_COUNT)),
};

export const quizQuestionSchema = z.discriminatedUnion('type', [
  z.strictObject({ ...quizQuestionFields, type: z.literal('ox'), answer: z.enum(['O', 'X']) }),
  z.strictObject({
    ...quizQuestionFields,
    type: z.literal('word'),
    answer: z.string().check(z.regex(/^[가-힣]( ?[가-힣]){0,5}$/, 'Expected 1 to 6 syllables')),
    distractors: z
      .array(z.string().check(z.regex(/^[가-힣]$/, 'Expected one syllable')))
      .check(z.minLength(3), z.maxLength(5)),
  }),
]);

export const experimentSchema = z.strictObject({
  id: experimentId,
  order,
  title: text,
  topicId,
  videoAsset: text,
  thumbnail: text,
  image: text,
  adultRole: z.enum(['none', 'required', 'performs']),
  safetyNote: text,
  prediction: z.strictObject({
    question: text,
    choices: z
      .array(z.strictObject({ label: text, response: text }))
      .check(z.minLength(2), z.maxLength(3)),
    correctChoiceIndex: z.int().check(z.nonnegative()),
  }),
  summary: z.strictObject({ materials: textList, steps: textList, principle: text }),
});

export const videoTimelineSchema = z.strictObject({
  id: z.union([topicId, experimentId]),
  durationSec: seconds,
  chapters: z.array(z.strictObject({ title: text, startSec: seconds })).check(z.minLength(1)),
  cues: z
    .array(
      z.strictObject({
        startSec: seconds,
        endSec: seconds,
        speaker: z.enum(['degul', 'jjirit', 'owl', 'adult']),
        text,
      }),
    )
    .check(z.minLength(1)),
  predictionSec: seconds,
});

const glossaryFields = {
  id: text,
  title: text,
  subtitle: text,
  body: text,
  image: text,
  topicId,
  relatedIds: z.array(text).check(z.minLength(2)),
  aliases: z.array(text).check(z.minLength(1)),
};

export const glossaryEntrySchema = z.discriminatedUnion('kind', [
  z.strictObject({
    ...glossaryFields,
    kind: z.literal('term'),
    example: text,
    advancedNote: z.optional(text),
  }),
  z.strictObject({ ...glossaryFields, kind: z.enum(['scientist', 'story']), takeaway: text }),
]);
