import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppContext } from '../../hooks/useAppContext';
import { Button } from '../common/Button';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { Tag } from '../common/Tag';

export function ResetProgressButton() {
  const { t } = useTranslation();
  const { store } = useAppContext();
  const [phase, setPhase] = useState<'idle' | 'confirming' | 'done'>('idle');
  useAnnouncement(phase === 'done' ? t('parent.reset.done') : null);

  async function resetProgress() {
    setPhase('idle');
    // A failure shows in the storage notice, which retries the reset.
    if (await store.resetProgress()) {
      setPhase('done');
    }
  }

  return (
    <>
      <Button
        label={t('parent.reset.action')}
        icon="trash"
        variant="danger"
        isSmall
        onPress={() => setPhase('confirming')}
      />
      {phase === 'done' && (
        <Tag label={t('parent.reset.done')} icon="checkmark-circle" tone="success" />
      )}
      {phase === 'confirming' && (
        <ConfirmDialog
          image="characters/owl-think"
          title={t('parent.reset.title')}
          message={t('parent.reset.message')}
          cancelLabel={t('common.cancel')}
          confirmLabel={t('parent.reset.confirm')}
          onCancel={() => setPhase('idle')}
          onConfirm={resetProgress}
        />
      )}
    </>
  );
}
