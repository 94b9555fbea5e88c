import type { BalloonConfig, FlightPhase, FlightState } from './types';
import { getWindLayerIndex } from './wind';

const NEAR_GOAL_DISTANCE = 9;

/** The slowly changing part of a flight, which the interface shows. */
export interface FlightStatus {
  phase: FlightPhase;
  lifeCount: number;
  windLayerIndex: number;
  isInvulnerable: boolean;
  isNearGoal: boolean;
}

export function getFlightStatus(config: BalloonConfig, state: FlightState): FlightStatus {
  'worklet';
  return {
    phase: state.phase,
    lifeCount: state.lifeCount,
    windLayerIndex: getWindLayerIndex(config, state.y),
    isInvulnerable: state.invulnerableSec > 0,
    isNearGoal: state.x > config.goal.x - NEAR_GOAL_DISTANCE,
  };
}
