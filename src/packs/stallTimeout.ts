import type { StoreApi } from 'zustand/vanilla';
import { PackError } from '../services/packSource';

export type AppActivity = StoreApi<{ isActive: boolean }>;

interface StallTimeoutOptions {
  timeoutMs: number;
  appActivity: AppActivity;
  signal: AbortSignal;
}

/**
 * Runs `task`, and aborts it with a `timeout` error when it does not call `restartTimer` for
 * `timeoutMs`. Time in the background does not count, because the system suspends requests there.
 * The task's signal also aborts when the task ends, which stops any request that it left open.
 */
export async function runWithStallTimeout<Result>(
  { timeoutMs, appActivity, signal }: StallTimeoutOptions,
  task: (taskSignal: AbortSignal, restartTimer: () => void) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let hasTimedOut = false;

  function abortTask() {
    clearTimeout(timer);
    controller.abort();
  }

  function restartTimer() {
    clearTimeout(timer);
    if (appActivity.getState().isActive && !controller.signal.aborted) {
      timer = setTimeout(() => {
        hasTimedOut = true;
        abortTask();
      }, timeoutMs);
    }
  }

  const unsubscribe = appActivity.subscribe(restartTimer);
  signal.addEventListener('abort', abortTask);
  restartTimer();
  if (signal.aborted) {
    abortTask();
  }

  try {
    return await task(controller.signal, restartTimer);
  } catch (error) {
    throw hasTimedOut ? new PackError('timeout', `No data for timeoutMs=${timeoutMs}`) : error;
  } finally {
    unsubscribe();
    signal.removeEventListener('abort', abortTask);
    abortTask();
  }
}
