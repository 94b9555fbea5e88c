import { sampleTrack, TRACK_POINT_SPACING_M } from '../../../domain/labs/trackCurve';
import { getTrackEnergiesJ, type TrackState } from '../../../domain/labs/trackModel';
import type { StagePoint } from '../stage/stageGeometry';

const UNITS_PER_M = 18.5;
const ORIGIN = { x: 32, y: 268 };
/** A knob hangs below the tube, where the finger does not cover the rider. */
const KNOB_DROP = 38;
const ROLL_RAD_PER_M = 0.6;

export function getTrackPoint(xM: number, heightM: number): StagePoint {
  'worklet';
  return { x: ORIGIN.x + xM * UNITS_PER_M, y: ORIGIN.y - heightM * UNITS_PER_M };
}

export function getKnobPoint(heightsM: readonly number[], pointIndex: number): StagePoint {
  'worklet';
  const { x, y } = getTrackPoint(pointIndex * TRACK_POINT_SPACING_M, heightsM[pointIndex]!);
  return { x, y: y + KNOB_DROP };
}

export function getKnobHeightM(y: number): number {
  'worklet';
  return (ORIGIN.y + KNOB_DROP - y) / UNITS_PER_M;
}

export function getTrackLayout(state: TrackState) {
  'worklet';
  const { heightM } = sampleTrack(state.heightsM, state.xM);
  return {
    rider: { ...getTrackPoint(state.xM, heightM), rotationRad: state.travelM * ROLL_RAD_PER_M },
    energiesJ: getTrackEnergiesJ(state),
    blockCount: state.heightsM[0]!,
  };
}

export function summarizeTrack({ phase, heightsM, hasFriction, bellCount }: TrackState) {
  'worklet';
  return { phase, heightsM, hasFriction, bellCount };
}
