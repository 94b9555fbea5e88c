import { EXPERIMENTS } from '../content/experiments';
import { TOPICS } from '../content/topics';
import type { Experiment, Topic } from '../types/content';

export function getPackTopics(packId: string): Topic[] {
  return TOPICS.filter(topic => topic.packId === packId);
}

export function getPackExperiments(packId: string): Experiment[] {
  const topicIds = getPackTopics(packId).map(topic => topic.id);
  return EXPERIMENTS.filter(experiment => topicIds.includes(experiment.topicId));
}

/** Returns the names of the files that the bundled content expects in a pack. */
export function getPackFileNames(packId: string): string[] {
  return [
    ...getPackTopics(packId).map(topic => topic.animationAsset),
    ...getPackExperiments(packId).flatMap(({ videoAsset, thumbnail }) => [videoAsset, thumbnail]),
  ];
}
