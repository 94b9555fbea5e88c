import { useTranslation } from 'react-i18next';
import { GAME_ARTWORK, LEVEL_GAMES } from '../../../content/games';
import { useGameProgress } from '../../../hooks/useGameProgress';
import type { ScreenProps } from '../../../navigation/routes';
import { CharacterSpeech } from '../../common/CharacterSpeech';
import { Pill } from '../../common/Pill';
import { TopBar } from '../../common/TopBar';
import { TrailScreen } from '../../common/TrailScreen';
import { Typography } from '../../common/Typography';
import { LevelStop } from './LevelStop';

const ROW_HEIGHT = 120;
/** The trail's position across the column at successive stops. */
const STOP_FRACTIONS = [0.25, 0.62, 0.82, 0.42, 0.18, 0.72];

function getStopFraction(index: number): number {
  return STOP_FRACTIONS[index % STOP_FRACTIONS.length]!;
}

export function LevelMapScreen({ route, navigation }: ScreenProps<'LevelMap'>) {
  const { t } = useTranslation();
  const { game } = route.params;
  const { progress } = useGameProgress(game);
  const { levelCount, routeName } = LEVEL_GAMES[game];
  const { image, tint } = GAME_ARTWORK[game];
  return (
    <TrailScreen
      topBar={
        <TopBar title={t(`games.names.${game}`)}>
          <Pill>
            <Typography variant="label">{`${progress.levelsCleared} / ${levelCount}`}</Typography>
          </Pill>
        </TopBar>
      }
      header={<CharacterSpeech image={image}>{t(`games.goals.${game}`)}</CharacterSpeech>}
      stopCount={levelCount}
      rowHeight={ROW_HEIGHT}
      currentIndex={Math.min(progress.levelsCleared, levelCount - 1)}
      getStopX={(index, columnWidth) => getStopFraction(index) * columnWidth}
      renderStop={(index, stopX) => (
        <LevelStop
          levelIndex={index + 1}
          progress={progress}
          tint={tint}
          centerX={stopX}
          guideSide={getStopFraction(index) > 0.5 ? 'left' : 'right'}
          onPress={() => navigation.navigate(routeName, { levelIndex: index + 1 })}
        />
      )}
    />
  );
}
