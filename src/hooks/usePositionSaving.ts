import { useEffect, useEffectEvent, useRef } from 'react';
import { isWatchedPosition, type VideoPosition } from '../domain/videoProgress';

const SAVE_INTERVAL_SEC = 5;

/** Saves a changed position every 5 s, at the watched threshold, when paused and on exit. */
export function usePositionSaving(
  position: VideoPosition,
  isPlaying: boolean,
  onSave: ((position: VideoPosition) => void) | undefined,
): void {
  const savedPositionRef = useRef(position);
  const savePosition = useEffectEvent(() => {
    if (position.positionSec !== savedPositionRef.current.positionSec) {
      savedPositionRef.current = position;
      onSave?.(position);
    }
  });

  useEffect(() => {
    const saved = savedPositionRef.current;
    const isIntervalOver = Math.abs(position.positionSec - saved.positionSec) >= SAVE_INTERVAL_SEC;
    const hasBecomeWatched = isWatchedPosition(position) && !isWatchedPosition(saved);
    if (!isPlaying || isIntervalOver || hasBecomeWatched) {
      savePosition();
    }
  }, [position, isPlaying]);

  useEffect(() => () => savePosition(), []);
}
