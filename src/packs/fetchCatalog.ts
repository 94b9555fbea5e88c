import type { QueryClient } from '@tanstack/react-query';
import { CATALOG_TIMEOUT_MS, MAX_RETRY_COUNT, RETRY_DELAY_MS } from '../config/packs';
import { hasErrorCode, type PackSource } from '../services/packSource';
import { parseCatalog, type CatalogEntry } from './packCatalog';
import { runWithStallTimeout, type AppActivity } from './stallTimeout';

/** Fetches the host's current catalogue. Concurrent calls share one request. */
export function fetchCatalog(
  queryClient: QueryClient,
  packSource: PackSource,
  appActivity: AppActivity,
): Promise<CatalogEntry[]> {
  return queryClient.fetchQuery({
    queryKey: ['packCatalog'],
    queryFn: ({ signal }) =>
      runWithStallTimeout(
        { timeoutMs: CATALOG_TIMEOUT_MS, appActivity, signal },
        async taskSignal => parseCatalog(await packSource.fetchCatalog(taskSignal)),
      ),
    staleTime: 0,
    gcTime: Infinity,
    // Being offline must fail at once. The defaults would pause the query, or retry for 7 s.
    networkMode: 'always',
    retry: (retryCount, error) =>
      retryCount < MAX_RETRY_COUNT && hasErrorCode(error, 'serverError'),
    retryDelay: RETRY_DELAY_MS,
  });
}
