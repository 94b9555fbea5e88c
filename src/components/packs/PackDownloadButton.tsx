import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { PackListItem } from '../../packs/packListItems';
import { Button } from '../common/Button';

interface PackDownloadButtonProps {
  pack: PackListItem;
  onPress: () => void;
}

function getActionName({ status, isInstalled }: PackListItem) {
  if (isInstalled) {
    return 'update';
  }
  return status === 'failed' ? 'retry' : 'download';
}

export function PackDownloadButton({ pack, onPress }: PackDownloadButtonProps) {
  const { t } = useTranslation();
  const actionName = getActionName(pack);
  const label = t(`packs.actions.${actionName}`);

  return (
    <Button
      isSmall
      testID={`pack-download-${pack.id}`}
      label={label}
      accessibilityLabel={`${label}: ${pack.title}`}
      icon={actionName === 'retry' ? 'refresh' : 'arrow-down'}
      variant="secondary"
      disabled={pack.missingStorageBytes > 0}
      onPress={onPress}
      style={!pack.isInstalled && styles.wrapping}
    />
  );
}

const styles = StyleSheet.create({
  // Fills its own line when the card is too narrow to hold it beside the title.
  wrapping: { flexGrow: 1, minWidth: 84 },
});
