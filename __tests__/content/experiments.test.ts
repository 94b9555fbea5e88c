import { existsSync } from 'node:fs';
import path from 'node:path';
import { VIDEO_DIRECTORY } from '../../scripts/paths';
import { EXPERIMENTS, getExperiment } from '../../src/content/experiments';
import { experimentSchema } from '../../src/content/schemas';
import { TOPICS } from '../../src/content/topics';
import {
  findDuplicates,
  findInvalidIds,
  findSchemaErrors,
  hasBundledImage,
} from '../../test/content/contentRules';

describe('EXPERIMENTS', () => {
  test('matches the schema', () => {
    expect(findSchemaErrors(EXPERIMENTS, experimentSchema)).toEqual([]);
  });

  test('lists fourteen experiments in order', () => {
    const expectedOrders = Array.from({ length: 14 }, (_, index) => index + 1);
    expect(EXPERIMENTS.map(experiment => experiment.order)).toEqual(expectedOrders);
  });

  test('has unique ids', () => {
    expect(findDuplicates(EXPERIMENTS.map(experiment => experiment.id))).toEqual([]);
  });

  test('references existing topics', () => {
    expect(
      findInvalidIds(EXPERIMENTS, ({ topicId }) => TOPICS.some(topic => topic.id === topicId)),
    ).toEqual([]);
  });

  test('covers every topic', () => {
    expect(
      findInvalidIds(TOPICS, topic => EXPERIMENTS.some(({ topicId }) => topicId === topic.id)),
    ).toEqual([]);
  });

  test('names each video after its experiment', () => {
    expect(findInvalidIds(EXPERIMENTS, ({ id, videoAsset }) => videoAsset === `${id}.mp4`)).toEqual(
      [],
    );
  });

  test('references existing thumbnails', () => {
    expect(
      findInvalidIds(EXPERIMENTS, ({ thumbnail }) =>
        existsSync(path.join(VIDEO_DIRECTORY, thumbnail)),
      ),
    ).toEqual([]);
  });

  test('references bundled images', () => {
    expect(findInvalidIds(EXPERIMENTS, hasBundledImage)).toEqual([]);
  });

  test('gives every material a quantity', () => {
    expect(
      findInvalidIds(EXPERIMENTS, ({ summary }) =>
        summary.materials.every(material => /\d/.test(material)),
      ),
    ).toEqual([]);
  });

  test('has a correctChoiceIndex within the choices', () => {
    expect(
      findInvalidIds(
        EXPERIMENTS,
        ({ prediction }) => prediction.correctChoiceIndex < prediction.choices.length,
      ),
    ).toEqual([]);
  });

  test('confirms only the correct choice in the responses', () => {
    expect(
      findInvalidIds(EXPERIMENTS, ({ prediction }) =>
        prediction.choices.every(
          (choice, index) =>
            choice.response.startsWith('맞아요') === (index === prediction.correctChoiceIndex),
        ),
      ),
    ).toEqual([]);
  });

  test('mentions an adult in the first safety rule', () => {
    expect(findInvalidIds(EXPERIMENTS, ({ safetyNote }) => /^[^\n]*어른/.test(safetyNote))).toEqual(
      [],
    );
  });

  test('has an adult perform the bottle cap and vinegar rocket experiments', () => {
    expect(['e4', 'e12'].map(id => getExperiment(id).adultRole)).toEqual(['performs', 'performs']);
  });
});

describe('getExperiment', () => {
  test('returns the experiment with the given id', () => {
    expect(getExperiment('e12').title).toBe('식초 로켓');
  });

  test('throws on an unknown id', () => {
    expect(() => getExperiment('e99')).toThrow('Unknown experiment id: e99');
  });
});
