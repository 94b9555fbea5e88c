import { topicSchema } from '../../src/content/schemas';
import { getTopic, TOPICS } from '../../src/content/topics';
import {
  findDuplicates,
  findInvalidIds,
  findSchemaErrors,
  hasBundledImage,
} from '../../test/content/contentRules';

describe('TOPICS', () => {
  test('matches the schema', () => {
    expect(findSchemaErrors(TOPICS, topicSchema)).toEqual([]);
  });

  test('lists eight topics in order', () => {
    expect(TOPICS.map(topic => topic.order)).toEqual([1, 2, 3, 4, 5, 6, 7, 8]);
  });

  test('has unique ids', () => {
    expect(findDuplicates(TOPICS.map(topic => topic.id))).toEqual([]);
  });

  test('puts two consecutive topics in each pack', () => {
    expect(
      findInvalidIds(TOPICS, topic => topic.packId === `pack-${Math.ceil(topic.order / 2)}`),
    ).toEqual([]);
  });

  test('names each animation after its topic', () => {
    expect(findInvalidIds(TOPICS, topic => topic.animationAsset === `${topic.id}.mp4`)).toEqual([]);
  });

  test('references bundled images', () => {
    expect(findInvalidIds(TOPICS, hasBundledImage)).toEqual([]);
  });
});

describe('getTopic', () => {
  test('returns the topic with the given id', () => {
    expect(getTopic('t3').title).toBe('지레의 비밀');
  });

  test('throws on an unknown id', () => {
    expect(() => getTopic('t99')).toThrow('Unknown topic id: t99');
  });
});
