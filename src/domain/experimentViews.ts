import type { Experiment, VideoTimeline } from '../types/content';
import type { ExperimentView } from '../types/records';
import { getResumeSec, isWatchedPosition, type VideoPosition } from './videoProgress';

/** The length of the thinking pause that every video has after its prediction question. */
export const PREDICTION_PAUSE_SEC = 3;

/** A result chapter opens with the build-up, which an earlier response would spoil. */
const RESULT_REVEAL_FRACTION = 0.6;

/** Returns the stored record, or that of an unopened experiment. */
export function getExperimentView(
  records: readonly ExperimentView[],
  experimentId: string,
): ExperimentView {
  return (
    records.find(record => record.experimentId === experimentId) ?? {
      experimentId,
      watched: false,
      lastPositionSec: 0,
      safetyNoteSeen: false,
      checkedMaterialIndices: [],
      predictedChoiceIndex: null,
      triedAtHome: false,
    }
  );
}

export function applyVideoPosition(view: ExperimentView, position: VideoPosition): ExperimentView {
  return {
    ...view,
    watched: view.watched || isWatchedPosition(position),
    lastPositionSec: getResumeSec(position),
  };
}

export function toggleMaterial(view: ExperimentView, materialIndex: number): ExperimentView {
  const indices = view.checkedMaterialIndices;
  return {
    ...view,
    checkedMaterialIndices: indices.includes(materialIndex)
      ? indices.filter(index => index !== materialIndex)
      : [...indices, materialIndex],
  };
}

export function isPredictionDue({ predictionSec }: VideoTimeline, positionSec: number): boolean {
  // The last second is excluded, so that resuming at the end of the pause does not ask again.
  return positionSec >= predictionSec && positionSec < predictionSec + PREDICTION_PAUSE_SEC - 1;
}

/** An experiment video ends with its result chapter and then its principle. */
export function isResultShown({ chapters }: VideoTimeline, positionSec: number): boolean {
  const resultSec = chapters.at(-2)!.startSec;
  const principleSec = chapters.at(-1)!.startSec;
  return positionSec >= resultSec + (principleSec - resultSec) * RESULT_REVEAL_FRACTION;
}

/** Returns the first experiment that the family has not tried at home. */
export function findNextExperiment(
  experiments: readonly Experiment[],
  records: readonly ExperimentView[],
): Experiment | undefined {
  return experiments.find(({ id }) => !getExperimentView(records, id).triedAtHome);
}
