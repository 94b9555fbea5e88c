import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { Button } from '../../common/Button';
import { Dialog } from '../../common/Dialog';

interface PauseDialogProps {
  onResume: () => void;
  onRetry: () => void;
}

export function PauseDialog({ onResume, onRetry }: PauseDialogProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  function handleRetry() {
    onRetry();
    onResume();
  }

  return (
    <Dialog image="characters/degul-sleep" title={t('games.paused')} onRequestClose={onResume}>
      <Button label={t('games.resume')} icon="play" onPress={onResume} />
      <Button
        label={t('games.restart')}
        icon="refresh"
        variant="plain"
        isSmall
        onPress={handleRetry}
      />
      <Button
        label={t('games.leave')}
        icon="exit-outline"
        variant="plain"
        isSmall
        onPress={navigation.goBack}
      />
    </Dialog>
  );
}
