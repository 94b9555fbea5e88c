// Node's HTTP adapter does not produce React Native's errors, so these tests inject an adapter.
import { AxiosError, type AxiosAdapter, type AxiosProgressEvent } from 'axios';
import { MAX_CATALOG_BYTES } from '../../src/config/packs';
import { createHttpPackSource } from '../../src/services/httpPackSource';
import type { RangeRequest } from '../../src/services/packSource';

interface Reply {
  status?: number;
  contentRange?: string;
  data?: unknown;
  progress?: { loaded: number; total?: number };
}

function createSource(reply: Reply = {}) {
  const { status = 206, contentRange = 'bytes 100-149/1000', data = new ArrayBuffer(50) } = reply;
  const adapter = jest.fn<ReturnType<AxiosAdapter>, Parameters<AxiosAdapter>>(async config => {
    if (reply.progress) {
      config.onDownloadProgress?.(reply.progress as AxiosProgressEvent);
    }
    return { status, statusText: '', headers: { 'content-range': contentRange }, data, config };
  });
  return { adapter, source: createHttpPackSource({ adapter }) };
}

function createRequest(overrides: Partial<RangeRequest> = {}): RangeRequest {
  const { signal } = new AbortController();
  const range = { offset: 100, length: 50, totalBytes: 1000 };
  return { url: 'pack.zip', ...range, signal, onProgress: jest.fn(), ...overrides };
}

describe('fetchRange', () => {
  test('requests a closed range with no timeout and no If-Range', async () => {
    const { adapter, source } = createSource();

    await source.fetchRange(createRequest());

    const [config] = adapter.mock.calls[0]!;
    expect([config.headers.Range, config.timeout]).toEqual(['bytes=100-149', 0]);
    expect(config.headers.has('If-Range')).toBe(false);
  });

  test('reports the received byte count', async () => {
    const request = createRequest();

    await createSource({ progress: { loaded: 20, total: 50 } }).source.fetchRange(request);

    expect(request.onProgress).toHaveBeenCalledWith(20);
  });

  test('accepts status 200 when the range is the whole pack', async () => {
    const request = createRequest({ offset: 0, totalBytes: 50 });

    expect(await createSource({ status: 200 }).source.fetchRange(request)).toHaveLength(50);
  });

  test.each<[string, string, Reply]>([
    ['an ignored Range header', 'invalidResponse', { status: 200 }],
    ['another range', 'invalidResponse', { contentRange: 'bytes 0-49/1000' }],
    ['another total size', 'invalidResponse', { contentRange: 'bytes 100-149/2000' }],
    ['a short body', 'invalidResponse', { data: new ArrayBuffer(49) }],
    ['a long body', 'invalidResponse', { data: new ArrayBuffer(51) }],
    ['an empty body', 'invalidResponse', { data: null }],
    ['status 404', 'refused', { status: 404 }],
    ['status 503', 'serverError', { status: 503 }],
  ])('rejects %s as %s', async (_description, code, reply) => {
    const response = createSource(reply).source.fetchRange(createRequest());

    await expect(response).rejects.toMatchObject({ code });
  });

  test.each([{ loaded: 51 }, { loaded: 1, total: 1000 }])(
    'aborts the request at the progress event %j',
    async progress => {
      const { adapter, source } = createSource({ progress });

      await expect(source.fetchRange(createRequest())).rejects.toThrow('Response too long');

      expect(adapter.mock.calls[0]![0].signal?.aborted).toBe(true);
    },
  );

  test('reports ERR_NETWORK as offline', async () => {
    const { adapter, source } = createSource();
    adapter.mockRejectedValue(new AxiosError('Network Error', AxiosError.ERR_NETWORK));

    await expect(source.fetchRange(createRequest())).rejects.toMatchObject({ code: 'offline' });
  });

  test("reports the caller's abort as cancelled", async () => {
    const controller = new AbortController();
    const response = createSource().source.fetchRange(createRequest({ signal: controller.signal }));

    controller.abort();

    await expect(response).rejects.toMatchObject({ code: 'cancelled' });
  });
});

describe('fetchCatalog', () => {
  const fetchCatalog = (data: string) =>
    createSource({ status: 200, data }).source.fetchCatalog(new AbortController().signal);

  test('resolves to the JSON value', async () => {
    expect(await fetchCatalog('[{"id":"pack-1"}]')).toEqual([{ id: 'pack-1' }]);
  });

  test("rejects a captive portal's HTML page", async () => {
    await expect(fetchCatalog('<html></html>')).rejects.toMatchObject({ code: 'invalidCatalog' });
  });

  test('rejects a body above the size limit', async () => {
    await expect(fetchCatalog('[]'.padEnd(MAX_CATALOG_BYTES + 1))).rejects.toThrow('too long');
  });
});
