import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, Pressable, StyleSheet, View } from 'react-native';
import { COLORS, RADII, SHADOWS, SPACING } from '../../config/theme';
import { getImageSource } from '../../content/images';
import { findCue, findLatestCue } from '../../domain/videoProgress';
import { useHasKoreanVoice } from '../../hooks/useHasKoreanVoice';
import { useScreenGeometry } from '../../hooks/useScreenGeometry';
import { useSettings } from '../../hooks/useSettings';
import { useSpokenText } from '../../hooks/useSpokenText';
import { useTimeout } from '../../hooks/useTimeout';
import type { VideoPlayback } from '../../hooks/useVideoPlayback';
import type { ImageName } from '../../types/content';
import { Icon } from '../common/Icon';
import { Caption } from './Caption';
import { PlaybackControls } from './PlaybackControls';
import { VideoSurface } from './VideoSurface';

const CONTROLS_TIMEOUT_MS = 4000;

export interface VideoPlayerProps {
  playback: VideoPlayback;
  /** Null while the file is being located. */
  uri: string | null;
  poster: ImageName;
  /** The pack's thumbnail, which replaces `poster`. */
  posterUri?: string | null;
  /** Shown under the player, or over the top of a full-screen video. */
  notice?: ReactNode;
  isFullScreen: boolean;
  onFullScreenChange: (isFullScreen: boolean) => void;
  onError: () => void;
}

/**
 * Both layouts keep one tree, because remounting the native player would restart the video.
 * `collapsable={false}` keeps view flattening from moving the player to another native parent.
 */
export function VideoPlayer(props: VideoPlayerProps) {
  const { playback, uri, posterUri, notice, isFullScreen } = props;
  const { t } = useTranslation();
  const { insets } = useScreenGeometry();
  const { settings } = useSettings();
  const hasKoreanVoice = useHasKoreanVoice();
  const [areControlsHidden, setAreControlsHidden] = useState(false);
  const { isPlaying, positionSec, timeline } = playback;
  const canHideControls = isFullScreen && isPlaying;
  const latestCue = findLatestCue(timeline, positionSec);
  const cue = isFullScreen ? findCue(timeline, positionSec) : (latestCue ?? timeline.cues[0]);

  useSpokenText(
    isPlaying && settings.readAloudOn && hasKoreanVoice && latestCue ? latestCue.text : null,
  );
  useTimeout(
    () => setAreControlsHidden(true),
    canHideControls && !areControlsHidden ? CONTROLS_TIMEOUT_MS : null,
  );

  function handlePicturePress() {
    if (canHideControls) {
      setAreControlsHidden(!areControlsHidden);
    } else if (isPlaying) {
      playback.pause();
    } else {
      playback.play();
    }
  }

  const safeFrame = {
    paddingTop: insets.top + SPACING.sm,
    paddingBottom: insets.bottom + SPACING.xs,
    paddingHorizontal: Math.max(insets.left, insets.right) + SPACING.lg,
  };

  return (
    <>
      <View collapsable={false} style={isFullScreen ? styles.fullScreen : styles.card}>
        <View collapsable={false} style={isFullScreen ? StyleSheet.absoluteFill : styles.picture}>
          {uri && <VideoSurface uri={uri} playback={playback} onError={props.onError} />}
          {(!uri || (positionSec === 0 && !isPlaying)) && (
            <Image
              source={posterUri ? { uri: posterUri } : getImageSource(props.poster)}
              resizeMode={isFullScreen ? 'contain' : 'cover'}
              style={styles.poster}
            />
          )}
          <Pressable
            role="button"
            accessibilityLabel={t('player.picture')}
            onPress={handlePicturePress}
            style={styles.touchLayer}
          >
            {positionSec === 0 && !isPlaying && (
              <View style={styles.playMark}>
                <Icon name="play" size={32} color="textOnPrimary" />
              </View>
            )}
          </Pressable>
        </View>
        <View style={isFullScreen && [styles.overlay, safeFrame]}>
          {isFullScreen && <View style={styles.fullScreenNotice}>{notice}</View>}
          {settings.captionsOn && cue && <Caption cue={cue} isOverVideo={isFullScreen} />}
          {!(canHideControls && areControlsHidden) && (
            <PlaybackControls
              playback={playback}
              isFullScreen={isFullScreen}
              onFullScreenChange={props.onFullScreenChange}
            />
          )}
        </View>
      </View>
      {!isFullScreen && notice}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: 6,
    borderRadius: RADII.card,
    backgroundColor: COLORS.surface,
    boxShadow: SHADOWS.card,
  },
  fullScreen: { flex: 1, backgroundColor: COLORS.text },
  picture: {
    aspectRatio: 16 / 9,
    borderRadius: RADII.picture,
    overflow: 'hidden',
    backgroundColor: COLORS.linkSurface,
  },
  poster: { position: 'absolute', width: '100%', height: '100%' },
  touchLayer: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  playMark: {
    padding: SPACING.md + 2,
    borderRadius: RADII.pill,
    borderWidth: 3,
    borderColor: COLORS.surface,
    backgroundColor: COLORS.highlight,
    boxShadow: SHADOWS.card,
  },
  overlay: { flex: 1, gap: SPACING.xs, pointerEvents: 'box-none' },
  fullScreenNotice: { flex: 1, maxWidth: 340, alignSelf: 'flex-end', pointerEvents: 'none' },
});
