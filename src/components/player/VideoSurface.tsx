import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import Video from 'react-native-video';
import { useAppContext } from '../../hooks/useAppContext';
import type { VideoPlayback } from '../../hooks/useVideoPlayback';

interface VideoSurfaceProps {
  uri: string;
  playback: VideoPlayback;
  onError: () => void;
}

export function VideoSurface({ uri, playback, onError }: VideoSurfaceProps) {
  const { sound } = useAppContext().services;
  // Android reloads the video when `startPosition` changes, so the source is fixed at mount.
  const [source] = useState({ uri, startPosition: Math.round(playback.positionSec * 1000) });
  useEffect(() => () => sound.restoreAudioMode(), [sound]);

  return (
    <Video
      ref={playback.videoRef}
      source={source}
      paused={!playback.isPlaying}
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      onLoad={playback.handleLoad}
      onProgress={playback.handleProgress}
      onEnd={playback.handleEnd}
      onError={onError}
      onAudioBecomingNoisy={playback.pause}
      onAudioFocusChanged={({ hasAudioFocus }) => !hasAudioFocus && playback.pause()}
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({
  video: { position: 'absolute', width: '100%', height: '100%' },
});
