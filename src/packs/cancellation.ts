import { PackError } from '../services/packSource';

export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) {
    throw new PackError('cancelled', 'The transfer was aborted');
  }
}

/**
 * Resolves when the source that `subscribe` listens to calls back, and rejects when `signal`
 * aborts first. `subscribe` returns the function that ends the subscription.
 */
export async function waitForCallback(
  signal: AbortSignal,
  subscribe: (callback: () => void) => () => void,
): Promise<void> {
  throwIfAborted(signal);
  await new Promise<void>(resolve => {
    const unsubscribe = subscribe(stopWaiting);
    signal.addEventListener('abort', stopWaiting);

    function stopWaiting() {
      unsubscribe();
      signal.removeEventListener('abort', stopWaiting);
      resolve();
    }
  });
  throwIfAborted(signal);
}

export function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  return waitForCallback(signal, callback => {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  });
}
