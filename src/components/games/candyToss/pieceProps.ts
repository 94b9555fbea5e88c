import type { TossConfig } from '../../../domain/candyToss/types';
import type { CandyToss } from '../../../hooks/useCandyToss';
import type { Viewport } from '../shared/viewport';

/** What every piece on the board is drawn from. */
export interface TossPieceProps {
  config: TossConfig;
  toss: CandyToss;
  viewport: Viewport;
}
