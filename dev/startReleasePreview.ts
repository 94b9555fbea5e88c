import path from 'node:path';
import { BUILD_DIRECTORY } from '../scripts/paths';
import { runExpo } from '../scripts/runExpo';
import { serveDirectory } from '../server/serveDirectory';
import { startPackHost } from '../server/startPackHost';
import { RELEASE_PACK_HOST, RELEASE_PREVIEW } from './releasePreviewAddresses';

/** Builds the preview as a release and serves it beside the real pack host. Returns their stop. */
export async function startReleasePreview(): Promise<() => Promise<unknown>> {
  const outputDirectory = path.join(BUILD_DIRECTORY, 'preview');
  await runExpo(['export', '--platform', 'web', '--output-dir', outputDirectory]);
  const servers = [
    await startPackHost(RELEASE_PACK_HOST),
    await serveDirectory(outputDirectory, RELEASE_PREVIEW),
  ];
  return () => Promise.all(servers.map(server => server.close()));
}
