import { useState, type ReactNode } from 'react';
import { usePackFileUri } from '../../hooks/usePackFileUri';
import { Screen, type ScreenLayoutProps } from '../common/Screen';
import { UnavailableVideo } from './UnavailableVideo';
import { useFullScreen } from './useFullScreen';
import { VideoPlayer, type VideoPlayerProps } from './VideoPlayer';

interface VideoScreenProps
  extends
    Pick<ScreenLayoutProps, 'background' | 'topBar' | 'overlay'>,
    Pick<VideoPlayerProps, 'playback' | 'poster' | 'posterUri' | 'notice'> {
  packId: string;
  fileName: string;
  /** The content under the player. */
  children: ReactNode;
}

/** A screen led by a video from a pack, or by the offer to download it. */
export function VideoScreen({
  background,
  topBar,
  overlay,
  packId,
  fileName,
  children,
  ...playerProps
}: VideoScreenProps) {
  const file = usePackFileUri(packId, fileName);
  const [isFullScreen, setIsFullScreen] = useFullScreen();
  const [hasPlaybackError, setHasPlaybackError] = useState(false);
  const [wasEnded, setWasEnded] = useState(false);
  const { hasEnded, pause } = playerProps.playback;
  const isDamaged = file.status === 'missing' || hasPlaybackError;

  // A new download replaces the file that failed.
  if (hasPlaybackError && file.status === 'locked') {
    setHasPlaybackError(false);
  }
  // What follows the video is under the player, so its end leaves the full screen.
  if (hasEnded !== wasEnded) {
    setWasEnded(hasEnded);
    setIsFullScreen(isFullScreen && !hasEnded);
  }

  function handleError() {
    pause();
    setHasPlaybackError(true);
    setIsFullScreen(false);
  }

  return (
    <Screen background={background} topBar={topBar} overlay={overlay} isImmersive={isFullScreen}>
      {file.status === 'locked' || isDamaged ? (
        <UnavailableVideo packId={packId} poster={playerProps.poster} isDamaged={isDamaged} />
      ) : (
        <VideoPlayer
          {...playerProps}
          uri={file.uri}
          isFullScreen={isFullScreen}
          onFullScreenChange={setIsFullScreen}
          onError={handleError}
        />
      )}
      {!isFullScreen && children}
    </Screen>
  );
}
