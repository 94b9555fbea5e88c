import { useTranslation } from 'react-i18next';
import { isTransferring, type PackListItem } from '../../packs/packListItems';
import type { ImageName } from '../../types/content';
import { CharacterSpeech } from '../common/CharacterSpeech';

const CHARACTER_IMAGES = {
  intro: 'characters/jjirit-hello',
  busy: 'characters/degul-push',
  offline: 'characters/degul-sleep',
  complete: 'characters/degul-cheer',
} as const satisfies Record<string, ImageName>;

interface DownloadGreetingProps {
  packs: PackListItem[];
  isOffline: boolean;
}

function getGreetingName({ packs, isOffline }: DownloadGreetingProps) {
  if (packs.some(isTransferring)) {
    return 'busy';
  }
  if (packs.every(({ isInstalled }) => isInstalled)) {
    return 'complete';
  }
  return isOffline ? 'offline' : 'intro';
}

export function DownloadGreeting(props: DownloadGreetingProps) {
  const { t } = useTranslation();
  const name = getGreetingName(props);
  return (
    <CharacterSpeech image={CHARACTER_IMAGES[name]} characterSize={104}>
      {t(`packs.greeting.${name}`)}
    </CharacterSpeech>
  );
}
