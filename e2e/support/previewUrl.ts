import { RELEASE_PACK_HOST, RELEASE_PREVIEW } from '../../dev/releasePreviewAddresses';

/** Set PREVIEW_URL to test a running `npm run dev` instead of a fresh release build. */
export const PREVIEW_URL =
  process.env.PREVIEW_URL ??
  `http://${RELEASE_PREVIEW.host}:${RELEASE_PREVIEW.port}/index.html?packHost=http://${RELEASE_PACK_HOST.host}:${RELEASE_PACK_HOST.port}`;
