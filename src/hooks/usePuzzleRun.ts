import { useEffect, useRef } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import type { PuzzleRun, PuzzleSession } from '../domain/toolPuzzle/session';
import {
  createSimulation,
  getInitialPose,
  type PuzzleSimulation,
} from '../domain/toolPuzzle/simulation';
import type { BoardPose, RunEvent } from '../domain/toolPuzzle/types';
import type { SoundName } from '../services/feedback';
import { useFeedback } from './useFeedback';
import { useJsFixedStepLoop } from './useJsFixedStepLoop';

const EVENT_SOUNDS: Record<RunEvent, SoundName> = {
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
    simulationRef.current = phase === 'running' ? createSimulation(config, placements) : null;
  }, [config, phase, placements]);

  useEffect(() => {
    const finalFrame = phase === 'finished' ? lastRun?.frames.at(-1) : undefined;
    pose.set(finalFrame ?? getInitialPose(config));
  }, [config, phase, lastRun, pose]);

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
