import { useRef, useState } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import type { BoardPose, PuzzleFrame } from '../domain/toolPuzzle/types';
import { useJsFixedStepLoop } from './useJsFixedStepLoop';

const PLAYBACK_RATE = 0.5;
/** During playback the board shows every frame, but React renders only this often. */
const FRAMES_PER_RENDER = 4;

/** Moves `pose` through a recorded run, by scrubbing or in slow motion. */
export function usePuzzleReplay(frames: readonly PuzzleFrame[], pose: SharedValue<BoardPose>) {
  const lastFrameIndex = frames.length - 1;
  const [frameIndex, setFrameIndex] = useState(0);
  const [isPlaying, setIsPlaying] = useState(false);
  const playheadRef = useRef(0);

  function movePlayhead(playhead: number): number {
    playheadRef.current = Math.min(playhead, lastFrameIndex);
    const shownIndex = Math.floor(playheadRef.current);
    const { ball, toolPoses } = frames[shownIndex]!;
    pose.set({ ball, toolPoses });
    return shownIndex;
  }

  function seekToFrame(playhead: number) {
    setIsPlaying(false);
    setFrameIndex(movePlayhead(playhead));
  }

  function togglePlayback() {
    seekToFrame(frameIndex === lastFrameIndex ? 0 : playheadRef.current);
    setIsPlaying(!isPlaying);
  }

  useJsFixedStepLoop(stepCount => {
    const shownIndex = movePlayhead(playheadRef.current + stepCount * PLAYBACK_RATE);
    if (shownIndex === lastFrameIndex) {
      seekToFrame(shownIndex);
    } else if (shownIndex - frameIndex >= FRAMES_PER_RENDER) {
      setFrameIndex(shownIndex);
    }
  }, isPlaying);

  return { frameIndex, isPlaying, seekToFrame, togglePlayback };
}
