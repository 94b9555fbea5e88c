import { buildPacks, MEDIA_DIRECTORY, PACK_OUTPUT_DIRECTORY } from '../scripts/packs/buildPacks';
import { serveDirectory, type ListenAddress, type PackHost } from './serveDirectory';

interface PackHostOptions extends ListenAddress {
  mediaDirectory?: string;
  outputDirectory?: string;
}

/** Builds the packs from the media files and serves them. */
export async function startPackHost({
  host,
  port,
  mediaDirectory = MEDIA_DIRECTORY,
  outputDirectory = PACK_OUTPUT_DIRECTORY,
}: PackHostOptions): Promise<PackHost> {
  await buildPacks(mediaDirectory, outputDirectory);
  return serveDirectory(outputDirectory, { host, port });
}
