import { useRef, useState } from 'react';
import type { OnLoadData, OnProgressData, VideoRef } from 'react-native-video';
import type { VideoPosition } from '../domain/videoProgress';
import type { VideoTimeline } from '../types/content';
import { useIsScreenActive } from './useIsScreenActive';
import { usePositionSaving } from './usePositionSaving';

const SEEK_SETTLE_SEC = 1;

interface Seek {
  positionSec: number;
  timeMs: number;
}

/** A native seek is asynchronous, so the player can still report the position from before it. */
function isStaleProgress(reportedSec: number, lastSeek: Seek | null): boolean {
  return (
    lastSeek !== null &&
    Date.now() - lastSeek.timeMs < SEEK_SETTLE_SEC * 1000 &&
    Math.abs(reportedSec - lastSeek.positionSec) > SEEK_SETTLE_SEC
  );
}

interface PlaybackOptions {
  timeline: VideoTimeline;
  /** Read once, at mount. */
  startSec: number;
  isAutoPlaying?: boolean;
  onSavePosition?: (position: VideoPosition) => void;
}

export type VideoPlayback = ReturnType<typeof useVideoPlayback>;

/** The state of one video. The native player follows it, and never decides to play by itself. */
export function useVideoPlayback({
  timeline,
  startSec,
  isAutoPlaying = false,
  onSavePosition,
}: PlaybackOptions) {
  const videoRef = useRef<VideoRef>(null);
  const lastSeekRef = useRef<Seek | null>(null);
  const isScreenActive = useIsScreenActive();
  const [position, setPosition] = useState({
    positionSec: startSec,
    durationSec: timeline.durationSec,
  });
  const [phase, setPhase] = useState<'paused' | 'playing' | 'ended'>(
    isAutoPlaying ? 'playing' : 'paused',
  );
  const isPlaying = phase === 'playing';
  usePositionSaving(position, isPlaying, onSavePosition);

  // Otherwise the native player resumes on its own in the foreground, and stays audible when covered.
  if (isPlaying && !isScreenActive) {
    setPhase('paused');
  }

  function setPositionSec(positionSec: number): void {
    setPosition(current => ({ ...current, positionSec }));
  }

  function seekTo(positionSec: number): void {
    videoRef.current?.seek(positionSec);
    lastSeekRef.current = { positionSec, timeMs: Date.now() };
    setPositionSec(positionSec);
    setPhase(current => {
      if (positionSec >= position.durationSec) {
        return 'ended';
      }
      return current === 'ended' ? 'paused' : current;
    });
  }

  function playFrom(positionSec: number): void {
    seekTo(positionSec);
    setPhase('playing');
  }

  return {
    ...position,
    timeline,
    videoRef,
    isPlaying,
    hasEnded: phase === 'ended',
    play: () => (phase === 'ended' ? playFrom(0) : setPhase('playing')),
    pause: () => setPhase(current => (current === 'playing' ? 'paused' : current)),
    seekTo,
    playFrom,
    handleLoad: ({ duration }: OnLoadData) =>
      setPosition(current => ({ ...current, durationSec: duration })),
    handleProgress({ currentTime }: OnProgressData) {
      if (isPlaying && !isStaleProgress(currentTime, lastSeekRef.current)) {
        setPositionSec(currentTime);
      }
    },
    handleEnd() {
      setPhase('ended');
      setPosition(current => ({ ...current, positionSec: current.durationSec }));
    },
  };
}
