import type { ImageName } from '../../types/content';
import labs from './labs.json';
import sortingItems from './sortingItems.json';

interface LabChallenge {
  id: string;
  prompt: string;
  /** One sentence, shown when the challenge is completed. */
  explanation: string;
}

export interface Lab {
  topicId: string;
  title: string;
  scene: ImageName;
  freePlayPrompt: string;
  challenges: LabChallenge[];
}

export const LABS = labs as readonly Lab[];
export const SORTING_ITEM_TEXTS = sortingItems;

export function getLab(topicId: string): Lab {
  const lab = LABS.find(candidate => candidate.topicId === topicId);
  if (!lab) {
    throw new Error(`Unknown lab: topicId=${topicId}`);
  }
  return lab;
}
