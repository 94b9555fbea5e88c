import { useEffect, useRef } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import type { PuzzleRun, PuzzleSession } from '../domain/toolPuzzle/session';
import {
  createSimulation,
  getInitialPose,
  type PuzzleSimulation,
} from '../domain/toolPuzzle/simulation';
import type { BoardPose, RunEvent } from '../domain/toolPuzzle/types';
import type { SoundEffectName } from '../services/feedback';
import { useFeedback } from './useFeedback';
import { useJsFixedStepLoop } from './useJsFixedStepLoop';

const EVENT_SOUNDS: Record<RunEvent, SoundEffectName> = {
  bounce: 'bounce',
  caught: 'place',
  thrown: 'launch',
  sprung: 'spring',
  lifting: 'tick',
  blowing: 'burner',
};

/**
 * Steps the simulation while the session is running. planck cannot be a worklet, so it runs on the
 * JavaScript thread and publishes each pose to the returned shared value, without a React render.
 */
export function usePuzzleRun(
  { config, phase, placements, lastRun }: PuzzleSession,
  isPaused: boolean,
  onFinish: (run: PuzzleRun) => void,
): SharedValue<BoardPose> {
  const playFeedback = useFeedback();
  const pose = useSharedValue(getInitialPose(config));
  const simulationRef = useRef<PuzzleSimulation | null>(null);

  useEffect(() => {
    const simulation = phase === 'running' ? createSimulation(config, placements) : null;
    simulationRef.current = simulation;
    const finalFrame = phase === 'finished' ? lastRun?.frames.at(-1) : undefined;
    // The first step is taken here, because the loop needs two frames to measure a duration.
    pose.set(simulation?.step() ?? finalFrame ?? getInitialPose(config));
  }, [config, phase, placements, lastRun, pose]);

  function advanceRun(stepCount: number) {
    const simulation = simulationRef.current;
    if (!simulation) {
      return;
    }
    const newFrames = Array.from({ length: stepCount }, () => simulation.step());
    const { ball, toolPoses, outcome } = newFrames[stepCount - 1]!;
    pose.set({ ball, toolPoses });
    new Set(newFrames.flatMap(frame => frame.events)).forEach(event =>
      playFeedback(EVENT_SOUNDS[event]),
    );
    if (outcome) {
      simulationRef.current = null;
      playFeedback(outcome === 'bell' ? 'bell' : 'wrong');
      onFinish({ frames: simulation.frames, outcome });
    }
  }

  useJsFixedStepLoop(advanceRun, phase === 'running' && !isPaused);
  return pose;
}
