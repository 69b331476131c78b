import { StorageFullError } from '../ports/errors';

export const FAILURES = [
  /** The device has no connection. */
  'offline',
  /** The backend stalled, hung up or answered with an error. */
  'unreachable',
  /** A web page came in place of the file, as from Wi-Fi that wants a sign-in. */
  'portal',
  /** The backend has no such file. */
  'unavailable',
  /** What came is too large, malformed, or not what the catalog describes. */
  'damaged',
  'storage-full',
  /** The device refused a file for another reason. */
  'storage',
  'cancelled',
] as const;

export type Failure = (typeof FAILURES)[number];

export class DownloadError extends Error {
  override readonly name = 'DownloadError';
  readonly failure: Failure;

  constructor(failure: Failure, cause?: unknown) {
    super(`Download failed: ${failure}`, { cause });
    this.failure = failure;
  }
}

/** Network and content errors are wrapped where they arise, so any other came from the device's storage. */
export function failureOf(error: unknown): Failure {
  if (error instanceof DownloadError) return error.failure;
  return error instanceof StorageFullError ? 'storage-full' : 'storage';
}

/** Whether a better connection would cure it. */
export const isNetworkFailure = (failure: Failure | undefined): boolean =>
  failure === 'offline' || failure === 'unreachable' || failure === 'portal';
