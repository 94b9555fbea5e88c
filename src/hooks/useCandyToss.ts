import { useCallback, useState } from 'react';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getShotPhase, WIND_UP_SEC, type ShotPhase } from '../domain/candyToss/choreography';
import { simulateShot, TRY_COUNT } from '../domain/candyToss/shot';
import type { Aim, Shot, ShotResult, TossConfig } from '../domain/candyToss/types';
import { TIME_STEP_SEC } from '../domain/timeStep';
import type { SoundEffectName } from '../services/feedback';
import { useFeedback } from './useFeedback';
import { useFixedStepLoop } from './useFixedStepLoop';

const LANDING_SOUNDS: Record<ShotResult, SoundEffectName> = {
  hit: 'correct',
  short: 'bounce',
  long: 'bounce',
  tower: 'bump',
  cloud: 'bump',
};

interface Attempt {
  /** In launch order, including the shot that is under way. */
  shots: Shot[];
  /** The phase of the last shot. */
  phase: ShotPhase;
}

const NEW_ATTEMPT: Attempt = { shots: [], phase: 'finished' };

/** Runs a level's clock on the UI thread. React renders only when a shot's phase changes. */
export function useCandyToss(config: TossConfig, isPaused: boolean) {
  const playFeedback = useFeedback();
  const [{ shots, phase }, setAttempt] = useState(NEW_ATTEMPT);
  const clockSec = useSharedValue(0);
  const activeShot = useSharedValue<Shot | null>(null);
  // The time since the candy left the lever. Constant between shots, so resting pieces do no work.
  const shotSec = useDerivedValue(() =>
    activeShot.value ? clockSec.value - activeShot.value.launchTimeSec : -WIND_UP_SEC,
  );

  const lastShot = shots.at(-1);
  const isHit = lastShot?.result === 'hit';
  const isOver = phase === 'finished' && (isHit || shots.length === TRY_COUNT);

  const handlePhaseChange = useCallback(
    (nextPhase: ShotPhase, result: ShotResult) => {
      setAttempt(attempt =>
        attempt.shots.length > 0 ? { ...attempt, phase: nextPhase } : attempt,
      );
      if (nextPhase !== 'finished') {
        playFeedback(nextPhase === 'flying' ? 'launch' : LANDING_SOUNDS[result]);
      }
    },
    [playFeedback],
  );

  const advance = useCallback(
    (stepCount: number) => {
      'worklet';
      const previousSec = clockSec.value;
      clockSec.set(previousSec + stepCount * TIME_STEP_SEC);
      const shot = activeShot.value;
      if (!shot) {
        return;
      }
      const nextPhase = getShotPhase(shot, clockSec.value - shot.launchTimeSec);
      if (nextPhase !== getShotPhase(shot, previousSec - shot.launchTimeSec)) {
        scheduleOnRN(handlePhaseChange, nextPhase, shot.result);
      }
      if (nextPhase === 'finished' && shot.result !== 'hit') {
        activeShot.set(null);
      }
    },
    [clockSec, activeShot, handlePhaseChange],
  );
  useFixedStepLoop(advance, !isPaused && !isOver);

  function launch(aim: Aim) {
    const shot = simulateShot(config, aim, clockSec.get() + WIND_UP_SEC);
    activeShot.set(shot);
    setAttempt({ shots: [...shots, shot], phase: 'jumping' });
  }

  function restart() {
    activeShot.set(null);
    setAttempt(NEW_ATTEMPT);
  }

  return {
    shots,
    phase,
    isHit,
    isOver,
    isAiming: phase === 'finished' && !isOver,
    /** The shots whose flight has ended. */
    landedShots: phase === 'jumping' || phase === 'flying' ? shots.slice(0, -1) : shots,
    clockSec,
    activeShot,
    shotSec,
    launch,
    restart,
  };
}

export type CandyToss = ReturnType<typeof useCandyToss>;
