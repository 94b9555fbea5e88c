import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING } from '../../config/theme';
import { formatDuration } from '../../domain/videoProgress';
import { useHasKoreanVoice } from '../../hooks/useHasKoreanVoice';
import { useSettings } from '../../hooks/useSettings';
import type { VideoPlayback } from '../../hooks/useVideoPlayback';
import { RoundButton } from '../common/RoundButton';
import { Slider } from '../common/Slider';
import { Typography } from '../common/Typography';

const SCRUB_STEP_SEC = 0.5;
const SCREEN_READER_STEP_SEC = 5;

interface PlaybackControlsProps {
  playback: VideoPlayback;
  isFullScreen: boolean;
  onFullScreenChange: (isFullScreen: boolean) => void;
}

export function PlaybackControls({
  playback,
  isFullScreen,
  onFullScreenChange,
}: PlaybackControlsProps) {
  const { t } = useTranslation();
  const { settings, toggleSetting } = useSettings();
  const hasKoreanVoice = useHasKoreanVoice();
  const { isPlaying, positionSec, durationSec } = playback;
  const timeText = `${formatDuration(positionSec)} / ${formatDuration(durationSec)}`;

  return (
    <View style={[styles.controls, isFullScreen && styles.overVideo]}>
      <View style={styles.row}>
        <Slider
          testID="video-scrubber"
          value={positionSec}
          min={0}
          max={durationSec}
          step={SCRUB_STEP_SEC}
          accessibilityStep={SCREEN_READER_STEP_SEC}
          accessibilityLabel={t('player.position')}
          valueText={timeText}
          onChange={playback.seekTo}
          style={styles.fill}
        />
        <Typography variant="caption" color="textMuted" style={styles.time}>
          {timeText}
        </Typography>
      </View>
      <View style={[styles.row, styles.buttons]}>
        <RoundButton
          icon={isPlaying ? 'pause' : 'play'}
          variant="primary"
          size={52}
          sound={null}
          accessibilityLabel={t(isPlaying ? 'player.pause' : 'player.play')}
          onPress={isPlaying ? playback.pause : playback.play}
        />
        <RoundButton
          icon="refresh"
          sound={null}
          accessibilityLabel={t('player.replay')}
          onPress={() => playback.playFrom(0)}
        />
        <View style={styles.fill} />
        <RoundButton
          role="switch"
          icon={settings.captionsOn ? 'chatbox-ellipses' : 'chatbox-ellipses-outline'}
          variant={settings.captionsOn ? 'secondary' : 'plain'}
          aria-checked={settings.captionsOn}
          accessibilityLabel={t('player.captions')}
          onPress={() => toggleSetting('captionsOn')}
        />
        {hasKoreanVoice && (
          <RoundButton
            role="switch"
            icon={settings.readAloudOn ? 'volume-high' : 'volume-mute-outline'}
            variant={settings.readAloudOn ? 'secondary' : 'plain'}
            aria-checked={settings.readAloudOn}
            accessibilityLabel={t('common.readAloud')}
            onPress={() => toggleSetting('readAloudOn')}
          />
        )}
        <RoundButton
          icon={isFullScreen ? 'contract' : 'expand'}
          accessibilityLabel={t(isFullScreen ? 'player.exitFullScreen' : 'player.fullScreen')}
          onPress={() => onFullScreenChange(!isFullScreen)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.sm },
  overVideo: {
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: COLORS.surface,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  buttons: { gap: SPACING.xs },
  fill: { flex: 1 },
  time: { fontVariant: ['tabular-nums'], paddingRight: SPACING.xs },
});
