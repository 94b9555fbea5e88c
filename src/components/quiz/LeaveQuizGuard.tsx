import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ConfirmDialog } from '../common/ConfirmDialog';

interface LeaveQuizGuardProps {
  hasAnswers: boolean;
}

/** Asks before Close, Back or the back swipe discards the answers of an unfinished quiz. */
export function LeaveQuizGuard({ hasAnswers }: LeaveQuizGuardProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasAnswers, ({ data: { action } }) => {
    // A finished quiz replaces itself with its result.
    if (action.type === 'REPLACE') {
      navigation.dispatch(action);
    } else {
      setPendingAction(action);
    }
  });

  return (
    pendingAction && (
      <ConfirmDialog
        title={t('quiz.leaveTitle')}
        message={t('quiz.leaveMessage')}
        cancelLabel={t('quiz.stay')}
        confirmLabel={t('quiz.leave')}
        onCancel={() => setPendingAction(null)}
        onConfirm={() => navigation.dispatch(pendingAction)}
      />
    )
  );
}
