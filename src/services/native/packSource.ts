import { TurboModuleRegistry, type TurboModule } from 'react-native';
import { PACK_HOST_PORT } from '../../config/packs';
import { createHttpPackSource } from '../httpPackSource';
import type { PackSource } from '../packSource';

interface SourceCodeModule extends TurboModule {
  getConstants(): { scriptURL: string };
}

/** `npm run dev` runs the pack host on the computer that serves the debug bundle. */
function getDevelopmentHostUrl(): string {
  const sourceCode = TurboModuleRegistry.getEnforcing<SourceCodeModule>('SourceCode');
  const { hostname } = new URL(sourceCode.getConstants().scriptURL);
  return `http://${hostname}:${PACK_HOST_PORT}`;
}

function getPackHostUrl(): string {
  const configuredUrl = process.env.EXPO_PUBLIC_PACK_HOST_URL;
  if (__DEV__) {
    return configuredUrl || getDevelopmentHostUrl();
  }
  if (!configuredUrl?.startsWith('https://')) {
    throw new Error(
      `A release build needs an HTTPS URL: EXPO_PUBLIC_PACK_HOST_URL=${configuredUrl}`,
    );
  }
  return configuredUrl;
}

export function createNativePackSource(): PackSource {
  return createHttpPackSource({
    baseURL: getPackHostUrl(),
    // Android decompresses a gzip response, which would invalidate byte ranges and progress.
    headers: { 'Accept-Encoding': 'identity' },
  });
}
