import { useCallback, useState } from 'react';
import { useAppContext } from './useAppContext';
import { useDocument } from './useDocument';
import { useIsScreenActive } from './useIsScreenActive';
import { useTimeout } from './useTimeout';

const IDLE_PROMPT_DELAY_MS = 15_000;

/**
 * Decides when a demonstration hand shows: the first time ever until the child acts, and on later
 * visits once, after 15 s without any action. `isWaiting` is true while the board awaits input.
 */
export function useDemonstration(demonstrationId: string, isWaiting: boolean) {
  const { store } = useAppContext();
  const isSeen = useDocument('seenDemonstrations').includes(demonstrationId);
  const isScreenActive = useIsScreenActive();
  const [phase, setPhase] = useState<'waiting' | 'idle' | 'acted'>('waiting');
  const canShow = isWaiting && isScreenActive;
  useTimeout(() => setPhase('idle'), canShow && phase === 'waiting' ? IDLE_PROMPT_DELAY_MS : null);

  const reportAction = useCallback(() => {
    setPhase('acted');
    if (!store.getState().documents.seenDemonstrations.includes(demonstrationId)) {
      void store.updateDocument('seenDemonstrations', ids => [
        ...new Set([...ids, demonstrationId]),
      ]);
    }
  }, [store, demonstrationId]);

  return { isVisible: canShow && (!isSeen || phase === 'idle'), reportAction };
}
