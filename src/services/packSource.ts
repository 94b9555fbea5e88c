export interface RangeRequest {
  /** Relative to the pack host. */
  url: string;
  offset: number;
  length: number;
  /** The size of the whole pack, which the response must confirm. */
  totalBytes: number;
  signal: AbortSignal;
  /** Receives the number of bytes of this range that have arrived. */
  onProgress(receivedBytes: number): void;
}

/** Both methods reject with a `PackError`, or with any error once `signal` has aborted. */
export interface PackSource {
  /** Resolves to the JSON value of the catalogue, which the caller validates. */
  fetchCatalog(signal: AbortSignal): Promise<unknown>;
  /** Resolves to exactly `request.length` bytes. */
  fetchRange(request: RangeRequest): Promise<Uint8Array>;
}

export type PackErrorCode =
  | 'offline'
  | 'connectionLost'
  | 'timeout'
  | 'serverError'
  | 'refused'
  | 'invalidResponse'
  | 'invalidCatalog'
  | 'invalidArchive'
  | 'checksumMismatch'
  | 'lowStorage'
  | 'fileSystem'
  | 'cancelled';

export class PackError extends Error {
  readonly code: PackErrorCode;

  constructor(code: PackErrorCode, message: string) {
    super(message);
    this.name = 'PackError';
    this.code = code;
  }
}

export function hasErrorCode(error: unknown, code: PackErrorCode): boolean {
  return error instanceof PackError && error.code === code;
}
