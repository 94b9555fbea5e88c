import type { Shot, TossConfig } from './types';

export type TossHint =
  'short' | 'long' | 'tower' | 'cloud' | 'towards45' | 'awayFrom45' | 'timing' | 'solution';

/** The first miss says which way to correct; a later one quotes the level's solution. */
export function getTossHint(config: TossConfig, lastShot: Shot, missCount: number): TossHint {
  const { aim, result } = lastShot;
  const { solution } = config;
  if (aim.angleDeg === solution.angleDeg && aim.fulcrumRatio === solution.fulcrumRatio) {
    return 'timing';
  }
  if (missCount > 1 || result === 'hit') {
    return 'solution';
  }
  const canLengthenArm = aim.fulcrumRatio !== config.maxFulcrumRatio;
  const isFulcrumLocked = config.lockedControl === 'fulcrumRatio';
  if (result === 'short' && (isFulcrumLocked || !canLengthenArm)) {
    return 'towards45';
  }
  return result === 'long' && isFulcrumLocked ? 'awayFrom45' : result;
}
