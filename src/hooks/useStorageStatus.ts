import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useAppContext } from './useAppContext';

const SAVE_RETRY_INTERVAL_MS = 5000;

/** Reports storage failures, and retries a failed save until it succeeds. */
export function useStorageStatus() {
  const { store } = useAppContext();
  const hasSaveError = useStore(store, state => state.hasSaveError);
  const hasReadError = useStore(store, state => state.hasReadError);

  useEffect(() => {
    if (!hasSaveError) {
      return;
    }
    const intervalId = setInterval(store.savePendingChanges, SAVE_RETRY_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [store, hasSaveError]);

  return {
    hasSaveError,
    hasReadError,
    retrySave: store.savePendingChanges,
    dismissReadError: () => store.setState({ hasReadError: false }),
  };
}
