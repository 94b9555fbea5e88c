import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BUTTON_FINISHES, COLORS, RADII, SHADOWS, SPACING, TINTS } from '../../../config/theme';
import { canPlayLevel } from '../../../domain/gameProgress';
import { getStarCount } from '../../../domain/quizScoring';
import type { TintName } from '../../../types/content';
import type { GameProgress } from '../../../types/records';
import { Badge } from '../../common/Badge';
import { Character } from '../../common/Character';
import { Medallion } from '../../common/Medallion';
import { SpringPressable } from '../../common/SpringPressable';
import { StarRow } from '../../common/StarRow';
import { Typography } from '../../common/Typography';

const STOP_SIZE = 80;
const GUIDE_SIZE = 84;

interface LevelStopProps {
  levelIndex: number;
  progress: GameProgress;
  tint: TintName;
  centerX: number;
  /** The side on which 데굴이 stands beside the next level. */
  guideSide: 'left' | 'right';
  onPress: () => void;
}

export function LevelStop({
  levelIndex,
  progress,
  tint,
  centerX,
  guideSide,
  onPress,
}: LevelStopProps) {
  const { t } = useTranslation();
  const isLocked = !canPlayLevel(progress, levelIndex);
  const isCurrent = levelIndex === progress.levelsCleared + 1;
  const starCount = getStarCount(progress.levelBestScores[levelIndex - 1] ?? 0);
  const status = isLocked ? t('games.levelLocked') : t('common.stars', { starCount });
  const openFinish = isCurrent ? BUTTON_FINISHES.primary : TINTS[tint];
  return (
    <SpringPressable
      accessibilityLabel={`${t('games.level', { levelIndex })}, ${status}`}
      disabled={isLocked}
      onPress={onPress}
      style={[styles.stop, { marginLeft: centerX - STOP_SIZE / 2 }]}
    >
      <Medallion
        size={STOP_SIZE}
        finish={isLocked ? BUTTON_FINISHES.disabled : openFinish}
        isCurrent={isCurrent}
      >
        <Typography variant="headline" color={isLocked ? 'textMuted' : 'text'}>
          {levelIndex}
        </Typography>
      </Medallion>
      {isLocked && <Badge kind="lock" size={30} style={styles.lock} />}
      {starCount > 0 && (
        <View style={styles.stars}>
          <StarRow starCount={starCount} size={20} />
        </View>
      )}
      {isCurrent && (
        <Character
          image="characters/degul-hello"
          size={GUIDE_SIZE}
          style={[styles.guide, { [guideSide]: -GUIDE_SIZE - SPACING.xs }]}
        />
      )}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  stop: { width: STOP_SIZE, alignItems: 'center' },
  lock: { position: 'absolute', right: -SPACING.xs, bottom: -SPACING.xs },
  stars: {
    position: 'absolute',
    bottom: -SPACING.md - 2,
    paddingHorizontal: SPACING.xs + 2,
    paddingVertical: 2,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.surface,
    boxShadow: SHADOWS.pill,
  },
  guide: { position: 'absolute', top: -SPACING.sm },
});
