import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { isTransferring, type PackListItem } from '../../packs/packListItems';
import { Button } from '../common/Button';
import { formatMegabytes } from './formatMegabytes';

interface DownloadMainButtonProps {
  packs: PackListItem[];
  highlightedPackId?: string;
  isOffline: boolean;
  onDownload: (packId: string) => void;
}

/** The next step: return to the item that was locked, download the rest, or start learning. */
export function DownloadMainButton(props: DownloadMainButtonProps) {
  const { packs, highlightedPackId, isOffline, onDownload } = props;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const remainingPacks = packs.filter(pack => pack.isDownloadable && !pack.missingStorageBytes);

  if (packs.some(({ id, isInstalled }) => id === highlightedPackId && isInstalled)) {
    return <Button icon="play" label={t('packs.actions.resume')} onPress={navigation.goBack} />;
  }
  if (remainingPacks.length > 0 && !isOffline) {
    const totalBytes = remainingPacks.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
    const highlightedFirst = [
      ...remainingPacks.filter(({ id }) => id === highlightedPackId),
      ...remainingPacks.filter(({ id }) => id !== highlightedPackId),
    ];
    return (
      <Button
        testID="pack-download-all"
        icon="download-outline"
        label={t('packs.actions.downloadAll', { size: formatMegabytes(totalBytes) })}
        onPress={() => highlightedFirst.forEach(({ id }) => onDownload(id))}
      />
    );
  }
  if (packs.some(({ isInstalled }) => isInstalled) && !packs.some(isTransferring)) {
    return (
      <Button
        icon="play"
        label={t('packs.actions.openLessons')}
        onPress={() => navigation.popTo('Learn')}
      />
    );
  }
  return null;
}
