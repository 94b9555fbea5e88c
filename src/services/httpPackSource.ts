import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { CATALOG_FILE_NAME, MAX_CATALOG_BYTES } from '../config/packs';
import { PackError, type PackSource, type RangeRequest } from './packSource';

const HTTP_OK = 200;
const HTTP_PARTIAL_CONTENT = 206;
const HTTP_FIRST_CLIENT_ERROR = 400;
const HTTP_FIRST_SERVER_ERROR = 500;

interface BoundedRequest {
  config: AxiosRequestConfig;
  maxBytes: number;
  signal: AbortSignal;
  onProgress?(receivedBytes: number): void;
}

/**
 * Sends a GET request and aborts it as soon as its body exceeds `maxBytes`. It sets no axios
 * timeout: on Android that is a total deadline, reported with the same code as being offline.
 */
async function sendBoundedRequest<Body>(request: BoundedRequest): Promise<AxiosResponse<Body>> {
  const { config, maxBytes, signal, onProgress } = request;
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  signal.addEventListener('abort', abortRequest);
  if (signal.aborted) {
    abortRequest();
  }

  try {
    return await axios.request<Body>({
      ...config,
      signal: controller.signal,
      validateStatus: null,
      onDownloadProgress: ({ loaded, total = 0 }) => {
        if (Math.max(loaded, total) > maxBytes) {
          abortRequest();
        } else {
          onProgress?.(loaded);
        }
      },
    });
  } catch (error) {
    if (signal.aborted) {
      throw new PackError('cancelled', `Request aborted: url=${config.url}`);
    }
    if (controller.signal.aborted) {
      throw createOversizeError(config.url, maxBytes);
    }
    throw new PackError('offline', `Network error: url=${config.url}, cause=${error}`);
  } finally {
    signal.removeEventListener('abort', abortRequest);
  }
}

function createOversizeError(url: string | undefined, maxBytes: number): PackError {
  return new PackError('invalidResponse', `Response too long: url=${url}, maxBytes=${maxBytes}`);
}

function assertSuccessStatus(url: string, status: number): void {
  if (status >= HTTP_FIRST_CLIENT_ERROR) {
    const code = status >= HTTP_FIRST_SERVER_ERROR ? 'serverError' : 'refused';
    throw new PackError(code, `Request failed: url=${url}, status=${status}`);
  }
}

function parseCatalogBody(body: string): unknown {
  if (body.length > MAX_CATALOG_BYTES) {
    throw createOversizeError(CATALOG_FILE_NAME, MAX_CATALOG_BYTES);
  }
  try {
    return JSON.parse(body);
  } catch (error) {
    throw new PackError('invalidCatalog', `Catalogue is not JSON: cause=${error}`);
  }
}

function getByteRange({ offset, length }: RangeRequest): string {
  return `${offset}-${offset + length - 1}`;
}

/** axios accepts any 2xx, so a host that ignores `Range` would otherwise corrupt the file. */
function assertRequestedRange(request: RangeRequest, response: AxiosResponse<ArrayBuffer>): void {
  const { status, headers, data } = response;
  const expectedRange = `bytes ${getByteRange(request)}/${request.totalBytes}`;
  const isRange = status === HTTP_PARTIAL_CONTENT && headers['content-range'] === expectedRange;
  const isWholePack = status === HTTP_OK && request.length === request.totalBytes;
  if (!(isRange || isWholePack) || data?.byteLength !== request.length) {
    throw new PackError(
      'invalidResponse',
      `Unexpected range: url=${request.url}, status=${status}, expected=${expectedRange}, ` +
        `actual=${headers['content-range']}, byteLength=${data?.byteLength}`,
    );
  }
}

/** `hostConfig` holds the `baseURL` of the pack host and any headers for every request. */
export function createHttpPackSource(hostConfig: AxiosRequestConfig): PackSource {
  return {
    async fetchCatalog(signal) {
      const response = await sendBoundedRequest<string>({
        config: { ...hostConfig, url: CATALOG_FILE_NAME, responseType: 'text' },
        maxBytes: MAX_CATALOG_BYTES,
        signal,
      });
      assertSuccessStatus(CATALOG_FILE_NAME, response.status);
      return parseCatalogBody(response.data);
    },

    async fetchRange(request) {
      const response = await sendBoundedRequest<ArrayBuffer>({
        config: {
          ...hostConfig,
          url: request.url,
          responseType: 'arraybuffer',
          headers: { ...hostConfig.headers, Range: `bytes=${getByteRange(request)}` },
        },
        maxBytes: request.length,
        signal: request.signal,
        onProgress: request.onProgress,
      });
      assertSuccessStatus(request.url, response.status);
      assertRequestedRange(request, response);
      return new Uint8Array(response.data);
    },
  };
}
