import { useTranslation } from 'react-i18next';
import { useScreenGeometry } from '../../../hooks/useScreenGeometry';
import { CharacterSpeech } from '../../common/CharacterSpeech';
import { Entrance, STAGGER_MS } from '../../common/Entrance';
import { Screen } from '../../common/Screen';
import { TopBar } from '../../common/TopBar';
import { GameCard } from './GameCard';

const GAMES = ['tools', 'toss', 'balloon', 'quiz'] as const;

export function GamesScreen() {
  const { t } = useTranslation();
  const { isCompact } = useScreenGeometry();
  return (
    <Screen background="backgrounds/dusk" topBar={<TopBar title={t('games.title')} />}>
      {!isCompact && (
        <CharacterSpeech image="characters/degul-cheer" characterSize={80}>
          {t('games.greeting')}
        </CharacterSpeech>
      )}
      {GAMES.map((game, index) => (
        <Entrance key={game} delayMs={index * STAGGER_MS}>
          <GameCard game={game} />
        </Entrance>
      ))}
    </Screen>
  );
}
