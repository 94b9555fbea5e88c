import type { Aim, TossConfig } from '../../../domain/candyToss/types';
import type { CandyToss } from '../../../hooks/useCandyToss';
import type { Viewport } from '../shared/viewport';

/** What every piece on the board is drawn from. None of it changes during a drag. */
export interface TossPieceProps {
  config: TossConfig;
  toss: CandyToss;
  viewport: Viewport;
}

export interface AimedPieceProps extends TossPieceProps {
  aim: Aim;
}

export interface LeverPieceProps extends TossPieceProps {
  fulcrumRatio: number;
}
