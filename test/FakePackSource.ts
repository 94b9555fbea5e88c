import type { Pack } from '../scripts/packs/createPack';
import { PACK_DEFINITIONS } from '../src/config/packs';
import { throwIfAborted, waitForCallback, waitForDelay } from '../src/packs/cancellation';
import { PackError, type PackSource, type RangeRequest } from '../src/services/packSource';
import { createTestPack } from './createTestPack';

/** A pack host in memory. It lists a small version 1 of every pack until told otherwise. */
export class FakePackSource implements PackSource {
  packs: Pack[] = PACK_DEFINITIONS.map(({ id }) => createTestPack(id));
  /** Replaces the list of `packs` as the value of the catalogue. */
  catalogOverride: unknown;
  isOffline = false;
  isCorrupt = false;
  /** Each response delivers `stepBytes` every `stepMs`. */
  slowStream: { stepBytes: number; stepMs: number } | null = null;
  /** A response that includes this offset of the pack stops there and never ends. */
  stallOffset: number | null = null;
  /** Runs before every request, which rejects when this throws and waits while this waits. */
  beforeRequest: (name: keyof PackSource) => void | Promise<void> = () => {};

  readonly requestedRanges: { url: string; offset: number; length: number }[] = [];

  /** Adds `pack`, or replaces the listed version of it. */
  publishPack(pack: Pack): void {
    this.packs = [...this.packs.filter(({ entry }) => entry.id !== pack.entry.id), pack];
  }

  async fetchCatalog(signal: AbortSignal): Promise<unknown> {
    await this.beforeRequest('fetchCatalog');
    this.assertConnected(signal);
    return this.catalogOverride ?? this.packs.map(({ entry }) => entry);
  }

  async fetchRange(request: RangeRequest): Promise<Uint8Array> {
    const { url, offset, length, signal } = request;
    await this.beforeRequest('fetchRange');
    this.assertConnected(signal);
    this.requestedRanges.push({ url, offset, length });
    const archive = this.packs.find(({ entry }) => entry.url === url)?.archive;
    if (!archive || offset + length > archive.length) {
      throw new PackError('refused', `No such range: url=${url}, offset=${offset}`);
    }
    await this.streamRange(request);
    const bytes = new Uint8Array(archive.subarray(offset, offset + length));
    return this.isCorrupt ? bytes.reverse() : bytes;
  }

  private async streamRange({ offset, length, signal, onProgress }: RangeRequest): Promise<void> {
    if (this.stallOffset !== null && this.stallOffset < offset + length) {
      onProgress(Math.max(0, this.stallOffset - offset));
      await waitForCallback(signal, () => () => {});
    }
    let sentBytes = 0;
    while (this.slowStream && sentBytes < length) {
      const { stepBytes, stepMs } = this.slowStream;
      await waitForDelay(stepMs, signal);
      this.assertConnected(signal);
      sentBytes = Math.min(length, sentBytes + stepBytes);
      onProgress(sentBytes);
    }
  }

  private assertConnected(signal: AbortSignal): void {
    throwIfAborted(signal);
    if (this.isOffline) {
      throw new PackError('offline', 'FakePackSource is offline');
    }
  }
}
