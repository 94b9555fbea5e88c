import { useEffect, useEffectEvent } from 'react';

/** Calls the latest `callback` after `delayMs`. A null delay cancels the timeout. */
export function useTimeout(callback: () => void, delayMs: number | null): void {
  const handleTimeout = useEffectEvent(callback);
  useEffect(() => {
    if (delayMs === null) {
      return;
    }
    const timeoutId = setTimeout(() => handleTimeout(), delayMs);
    return () => clearTimeout(timeoutId);
  }, [delayMs]);
}
