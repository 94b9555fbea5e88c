import { useCallback, useEffect, useMemo, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { advanceFlight, INITIAL_FLIGHT } from '../domain/balloon/flight';
import { getFlightStatus, type FlightStatus } from '../domain/balloon/status';
import type { BalloonConfig } from '../domain/balloon/types';
import { hasEqualFields } from '../domain/hasEqualFields';
import { TIME_STEP_SEC } from '../domain/timeStep';
import { useFeedback } from './useFeedback';
import { useFixedStepLoop } from './useFixedStepLoop';

/** Runs the flight on the UI thread. React renders only when its `status` changes. */
export function useBalloonFlight(config: BalloonConfig, isPaused: boolean) {
  const playFeedback = useFeedback();
  const flight = useSharedValue(INITIAL_FLIGHT);
  const isHeating = useSharedValue(false);
  // Drives the flame and the wind streaks, which also move before take-off.
  const clockSec = useSharedValue(0);
  const [status, setStatus] = useState(() => getFlightStatus(config, INITIAL_FLIGHT));
  const isOver = status.phase === 'cleared' || status.phase === 'failed';
  const isRunning = !isPaused && !isOver;

  const handleStatusChange = useCallback(
    (previous: FlightStatus, next: FlightStatus) => {
      setStatus(next);
      if (next.lifeCount < previous.lifeCount) {
        playFeedback('bump');
      } else if (next.phase === 'landing' && previous.phase !== 'landing') {
        playFeedback('correct');
      } else if (next.phase === 'returning' && previous.phase !== 'returning') {
        playFeedback('spring');
      }
    },
    [playFeedback],
  );

  const advance = useCallback(
    (stepCount: number) => {
      'worklet';
      const previousStatus = getFlightStatus(config, flight.value);
      flight.set(advanceFlight(config, flight.value, isHeating.value, stepCount));
      clockSec.set(clockSec.value + stepCount * TIME_STEP_SEC);
      const nextStatus = getFlightStatus(config, flight.value);
      if (!hasEqualFields(previousStatus, nextStatus)) {
        scheduleOnRN(handleStatusChange, previousStatus, nextStatus);
      }
    },
    [config, flight, isHeating, clockSec, handleStatusChange],
  );
  useFixedStepLoop(advance, isRunning);

  // A dialog or the background can take the touch without a release event.
  useEffect(() => {
    if (!isRunning) {
      isHeating.set(false);
    }
  }, [isRunning, isHeating]);

  function restart() {
    flight.set(INITIAL_FLIGHT);
    setStatus(getFlightStatus(config, INITIAL_FLIGHT));
  }

  const motion = useMemo(() => ({ flight, isHeating, clockSec }), [flight, isHeating, clockSec]);
  return { motion, status, isOver, restart };
}

/** The values that change in every frame. The object is stable, so a memoized view can take it. */
export type BalloonMotion = ReturnType<typeof useBalloonFlight>['motion'];
