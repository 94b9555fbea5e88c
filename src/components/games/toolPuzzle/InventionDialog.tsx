import { useTranslation } from 'react-i18next';
import { Button } from '../../common/Button';
import { Dialog } from '../../common/Dialog';
import { INVENTION_IMAGES, type InventionTheme } from './artwork';

interface InventionDialogProps {
  theme: InventionTheme;
  onClose: () => void;
}

export function InventionDialog({ theme, onClose }: InventionDialogProps) {
  const { t } = useTranslation();
  return (
    <Dialog
      image={INVENTION_IMAGES[theme]}
      title={t(`toolPuzzle.inventions.${theme}.name`)}
      message={t(`toolPuzzle.inventions.${theme}.story`)}
      onRequestClose={onClose}
    >
      <Button label={t('toolPuzzle.build')} icon="hammer" onPress={onClose} />
    </Dialog>
  );
}
