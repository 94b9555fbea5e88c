import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import type { PackListItem } from '../packs/packListItems';
import { useFeedback } from './useFeedback';

/** Announces the end of a pack's transfer. A status that was there at mount stays silent. */
export function usePackOutcomeFeedback({ title, status, errorCode }: PackListItem): void {
  const { t } = useTranslation();
  const playFeedback = useFeedback();
  const previousStatusRef = useRef(status);

  useEffect(() => {
    const previousStatus = previousStatusRef.current;
    previousStatusRef.current = status;
    if (status === previousStatus) {
      return;
    }
    if (errorCode) {
      AccessibilityInfo.announceForAccessibility(`${title}: ${t('packs.status.failed')}`);
    } else if (status === 'ready' && previousStatus === 'installing') {
      playFeedback('star');
      AccessibilityInfo.announceForAccessibility(t('packs.readyAnnouncement', { title }));
    }
  }, [t, playFeedback, title, status, errorCode]);
}
