import { RELEASE_PACK_HOST, RELEASE_PREVIEW } from '../../dev/releasePreviewAddresses';
import { PACK_HOST_PORT } from '../../src/config/packs';

/** Set PREVIEW_URL to test a running `npm run dev` instead of a fresh release build. */
const developmentUrl = process.env.PREVIEW_URL;

export const PREVIEW_URL =
  developmentUrl ?? `http://${RELEASE_PREVIEW.host}:${RELEASE_PREVIEW.port}/index.html`;

export const PACK_HOST_URL = developmentUrl
  ? `http://${new URL(developmentUrl).hostname}:${PACK_HOST_PORT}`
  : `http://${RELEASE_PACK_HOST.host}:${RELEASE_PACK_HOST.port}`;
