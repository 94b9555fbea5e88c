import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING } from '../../../config/theme';
import { GAME_ARTWORK, LEVEL_GAMES } from '../../../content/games';
import { useGameProgress } from '../../../hooks/useGameProgress';
import { useReadyPackIds } from '../../../hooks/useReadyPackIds';
import { useScreenGeometry } from '../../../hooks/useScreenGeometry';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import type { Game } from '../../../types/content';
import { Badge } from '../../common/Badge';
import { ClayImage } from '../../common/ClayImage';
import { TintedTile } from '../../common/TintedTile';
import { Typography } from '../../common/Typography';

interface GameCardProps {
  game: Game;
}

export function GameCard({ game }: GameCardProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isCompact, isTablet } = useScreenGeometry();
  const { levelsCleared: clearedCount, bestScore } = useGameProgress(game).progress;
  const readyPackIds = useReadyPackIds();
  const levelGame = game === 'quiz' ? null : LEVEL_GAMES[game];
  const isLocked = levelGame !== null && !readyPackIds.includes(levelGame.packId);
  const name = t(`games.names.${game}`);
  const goal = isLocked ? t('common.locked') : t(`games.goals.${game}`);
  const statistics = [
    levelGame
      ? t('games.levelsCleared', { clearedCount, levelCount: levelGame.levelCount })
      : t('games.roundsCleared', { clearedCount }),
    t('games.bestScore', { score: bestScore }),
  ];
  const phoneImageSize = isCompact ? 76 : 112;

  function handlePress() {
    if (game === 'quiz') {
      navigation.navigate('QuizGame');
    } else if (isLocked) {
      navigation.navigate('Download', { highlightedPackId: LEVEL_GAMES[game].packId });
    } else {
      navigation.navigate('LevelMap', { game });
    }
  }

  return (
    <TintedTile
      tint={GAME_ARTWORK[game].tint}
      accessibilityLabel={[name, goal, ...statistics].join(', ')}
      onPress={handlePress}
      style={styles.card}
    >
      <View>
        <ClayImage name={GAME_ARTWORK[game].image} size={isTablet ? 150 : phoneImageSize} />
        {isLocked && <Badge kind="download" size={38} style={styles.lock} />}
      </View>
      <View style={styles.text}>
        <Typography variant={isCompact ? 'title' : 'question'}>{name}</Typography>
        <Typography variant="note">{goal}</Typography>
        <View style={styles.statistics}>
          {statistics.map(statistic => (
            <View key={statistic} style={styles.statistic}>
              <Typography variant="captionBold">{statistic}</Typography>
            </View>
          ))}
        </View>
      </View>
    </TintedTile>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: SPACING.sm, padding: SPACING.sm, marginBottom: SPACING.xs },
  lock: { position: 'absolute', right: SPACING.xs, bottom: SPACING.xs },
  text: { flex: 1 },
  statistics: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.xs,
    marginTop: SPACING.xs + 2,
  },
  statistic: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.pill,
  },
});
