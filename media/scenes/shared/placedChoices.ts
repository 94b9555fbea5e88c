import { drawLabel, type Frame, type Point } from '../../../scripts/video';

const FIRST_DELAY_SEC = 0.5;
const STAGGER_SEC = 0.2;

export interface PlacedChoice extends Point {
  text: string;
  /** The default is shortly after the question starts. */
  fromSec?: number;
}

/**
 * Draws prediction choices at scene points, for shots in which the row of `drawPrediction` would
 * appear to label the wrong objects.
 */
export function drawPlacedChoices(frame: Frame, choices: readonly PlacedChoice[]): void {
  const startSec = (frame.prediction?.questionSec ?? 0) + FIRST_DELAY_SEC;
  choices.forEach((choice, index) =>
    drawLabel(frame, { tone: 'highlight', fromSec: startSec + index * STAGGER_SEC, ...choice }),
  );
}
