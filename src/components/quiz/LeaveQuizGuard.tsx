import {
  StackActions,
  usePreventRemove,
  useRoute,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ConfirmDialog } from '../common/ConfirmDialog';

interface LeaveQuizGuardProps {
  hasUnsavedAnswers: boolean;
  onDialogChange?: (isOpen: boolean) => void;
}

/** Asks before Close, Back or the back swipe discards the answers of an unfinished quiz. */
export function LeaveQuizGuard({ hasUnsavedAnswers, onDialogChange }: LeaveQuizGuardProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const route = useRoute();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedAnswers, ({ data: { action } }) => {
    // A screen above can also close the quiz, and iOS shows no modal of a covered screen.
    if (!navigation.isFocused()) {
      navigation.dispatch(StackActions.popTo(route.name, route.params));
    }
    setPendingAction(action);
    onDialogChange?.(true);
  });

  function closeDialog() {
    setPendingAction(null);
    onDialogChange?.(false);
  }

  return (
    pendingAction && (
      <ConfirmDialog
        title={t('quiz.leaveTitle')}
        message={t('quiz.leaveMessage')}
        cancelLabel={t('quiz.stay')}
        confirmLabel={t('quiz.leave')}
        onCancel={closeDialog}
        onConfirm={() => navigation.dispatch(pendingAction)}
      />
    )
  );
}
