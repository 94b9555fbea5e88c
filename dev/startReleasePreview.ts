import path from 'node:path';
import { BUILD_DIRECTORY } from '../scripts/paths';
import { runExpo } from '../scripts/runExpo';
import { serveDirectory } from '../server/serveDirectory';
import { startPackHost } from '../server/startPackHost';
import { RELEASE_PACK_HOST, RELEASE_PREVIEW } from './releasePreviewAddresses';

/** Serves a release build of the preview and the packs. Resolves to a function that stops both. */
export async function startReleasePreview(): Promise<() => Promise<unknown>> {
  const outputDirectory = path.join(BUILD_DIRECTORY, 'preview');
  await runExpo(['export', '--platform', 'web', '--output-dir', outputDirectory]);
  const servers = [
    await startPackHost(RELEASE_PACK_HOST),
    await serveDirectory(outputDirectory, RELEASE_PREVIEW),
  ];
  return () => Promise.all(servers.map(server => server.close()));
}
