import type { BalloonConfig } from '../../../domain/balloon/types';
import type { BalloonMotion } from '../../../hooks/useBalloonFlight';
import type { Viewport } from '../shared/viewport';

/** What every piece on the board is drawn from. */
export interface BalloonPieceProps {
  config: BalloonConfig;
  motion: BalloonMotion;
  viewport: Viewport;
}
