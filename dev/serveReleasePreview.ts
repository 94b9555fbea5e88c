// Builds the preview as a release and serves it beside the real pack host, for Playwright.
import path from 'node:path';
import { BUILD_DIRECTORY } from '../scripts/paths';
import { runExpo } from '../scripts/runExpo';
import { serveDirectory } from '../server/serveDirectory';
import { startPackHost } from '../server/startPackHost';
import { RELEASE_PACK_HOST, RELEASE_PREVIEW } from './releasePreviewAddresses';

async function serveReleasePreview(): Promise<void> {
  const outputDirectory = path.join(BUILD_DIRECTORY, 'preview');
  await runExpo(['export', '--platform', 'web', '--output-dir', outputDirectory]);
  await startPackHost(RELEASE_PACK_HOST);
  await serveDirectory(outputDirectory, RELEASE_PREVIEW);
}

void serveReleasePreview();
