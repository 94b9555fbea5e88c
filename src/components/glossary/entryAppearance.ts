import type { GlossaryKind } from '../../types/content';
import type { Tone } from '../common/Tag';

export const ILLUSTRATION_ASPECT_RATIO = 720 / 440;

export const KIND_TONES: Record<GlossaryKind, Tone> = {
  term: 'link',
  scientist: 'success',
  story: 'note',
};
