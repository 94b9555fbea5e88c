// Only tests import this module: bundled content is validated before release, not at launch.
import { z } from 'zod/v3';

export const LESSON_CHAPTER_COUNT = 6;

const strictObject = <Shape extends z.ZodRawShape>(shape: Shape) => z.object(shape).strict();

const text = z.string().regex(/^\S(.*\S)?$/s, 'Expected non-empty, trimmed text');
const topicId = z.string().regex(/^t\d+$/);
const experimentId = z.string().regex(/^e\d+$/);
const order = z.number().int().positive();
const seconds = z.number().nonnegative();
const textList = z.array(text).min(1);

export const topicSchema = strictObject({
  id: topicId,
  order,
  title: text,
  shortTitle: text.max(7),
  animationAsset: text,
  packId: z.string().regex(/^pack-\d+$/),
  image: text,
  tint: z.enum(['yellow', 'mint', 'violet', 'pink', 'sky']),
  takeaway: text,
  advancedNotes: textList,
  ideas: z.array(strictObject({ title: text, parentQuestion: text })).length(LESSON_CHAPTER_COUNT),
});

const quizQuestionFields = {
  id: text,
  topicId,
  prompt: text.max(45),
  explanation: text,
  image: text,
  chapterIndex: z.number().int().nonnegative().lt(LESSON_CHAPTER_COUNT),
};

export const quizQuestionSchema = z.discriminatedUnion('type', [
  strictObject({ ...quizQuestionFields, type: z.literal('ox'), answer: z.enum(['O', 'X']) }),
  strictObject({
    ...quizQuestionFields,
    type: z.literal('word'),
    answer: z.string().regex(/^[가-힣]( ?[가-힣]){0,5}$/, 'Expected 1 to 6 syllables'),
    distractors: z
      .array(z.string().regex(/^[가-힣]$/, 'Expected one syllable'))
      .min(3)
      .max(5),
  }),
]);

export const experimentSchema = strictObject({
  id: experimentId,
  order,
  title: text,
  topicId,
  videoAsset: text,
  thumbnail: text,
  image: text,
  adultRole: z.enum(['none', 'required', 'performs']),
  safetyNote: text,
  prediction: strictObject({
    question: text,
    choices: z
      .array(strictObject({ label: text, response: text }))
      .min(2)
      .max(3),
    correctChoiceIndex: z.number().int().nonnegative(),
  }),
  summary: strictObject({ materials: textList, steps: textList, principle: text }),
});

export const videoTimelineSchema = strictObject({
  id: z.union([topicId, experimentId]),
  durationSec: seconds,
  chapters: z.array(strictObject({ title: text, startSec: seconds })).min(1),
  cues: z
    .array(
      strictObject({
        startSec: seconds,
        endSec: seconds,
        speaker: z.enum(['degul', 'jjirit', 'owl', 'adult']),
        text,
      }),
    )
    .min(1),
  predictionSec: seconds,
});

const glossaryFields = {
  id: text,
  title: text,
  subtitle: text,
  body: text,
  image: text,
  topicId,
  relatedIds: z.array(text).min(2),
  aliases: z.array(text).min(1),
};

export const glossaryEntrySchema = z.discriminatedUnion('kind', [
  strictObject({
    ...glossaryFields,
    kind: z.literal('term'),
    example: text,
    advancedNote: z.optional(text),
  }),
  strictObject({ ...glossaryFields, kind: z.enum(['scientist', 'story']), takeaway: text }),
]);
