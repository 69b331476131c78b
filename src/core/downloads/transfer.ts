import type { FilesPort } from '../ports/files';
import type { NetworkResponse } from '../ports/network';
import { DownloadError, failureOf, isNetworkFailure } from './failure';
import { openPartFile, type PartFile } from './part-file';
import { request, type Backend } from './request';
import { withRetries } from './retry';
import { createKeyedTurns } from './turns';

export const MAX_FILE_BYTES = 32_000_000;
export const PART_SUFFIX = '.part';

export interface TransferJob {
  /** A path on the backend. */
  from: string;
  /** A path in the downloads folder. A file appears there only whole and verified. */
  to: string;
  expected?: { sizeBytes: number; sha256: string };
  /** Fetches the file past any HTTP cache, even if it is there. The old one stays until the new one is whole. */
  anew?: boolean;
  signal?: AbortSignal;
  onProgress?: (receivedBytes: number) => void;
}

/** Resolves with the file's size, at once if it is already there. Rejects with a `DownloadError` only. */
export type Transfer = (job: TransferJob) => Promise<number>;

const validatorOf = ({ header }: NetworkResponse): string | undefined => header('etag') ?? header('last-modified');

/** A server weakens a file's ETag when it compresses it on the way. */
const strong = (validator?: string): string | undefined => validator?.replace(/^W\//, '');

function resumeHeaders(offset: number, validator?: string): Record<string, string> {
  if (offset === 0) return {};
  // Android asks for compression even with Range, which would count the offset in other bytes.
  const headers = { Range: `bytes=${offset}-`, 'Accept-Encoding': 'identity' };
  return validator?.startsWith('"') ? { ...headers, 'If-Range': validator } : headers;
}

const continuesAt = (response: NetworkResponse, offset: number, validator?: string): boolean =>
  response.status === 206 &&
  !!response.header('content-range')?.startsWith(`bytes ${offset}-`) &&
  (!validator || strong(validatorOf(response)) === strong(validator));

export function createTransfer({ files, ...backend }: Backend & { files: FilesPort }): Transfer {
  const inTurn = createKeyedTurns(files);
  /** Which state of the backend's file each unfinished download holds the start of. */
  const validators = new Map<string, string | undefined>();
  /** Files that failed their hash. An HTTP cache would hand the same bytes back for a year. */
  const spoiled = new Set<string>();

  async function fetchRest(
    { from, to, expected, anew, signal, onProgress }: TransferJob,
    part: PartFile,
  ): Promise<void> {
    const limit = expected?.sizeBytes ?? MAX_FILE_BYTES;
    const headers = resumeHeaders(part.size(), validators.get(to));
    if (anew || spoiled.has(to)) headers['Cache-Control'] = 'no-cache';
    await request(backend, { path: from, headers, signal }, async (response) => {
      if (response.status !== 200 && !continuesAt(response, part.size(), validators.get(to))) {
        await part.discard();
        throw new DownloadError('unreachable', 'The answer does not continue the file');
      }
      if (Number(response.header('content-length')) > MAX_FILE_BYTES) throw new DownloadError('damaged', 'Too large');
      // What we hold is given up only once something has come to replace it.
      let bytes = await response.read();
      if (response.status === 200) {
        if (part.size() > 0) await part.discard();
        validators.set(to, validatorOf(response));
      }
      for (; bytes; bytes = await response.read()) {
        if (part.size() + bytes.length > limit) throw new DownloadError('damaged', 'Too large');
        await part.add(bytes);
        onProgress?.(part.size());
      }
    }).finally(part.flush);
    if (part.size() < (expected?.sizeBytes ?? 1)) throw new DownloadError('unreachable', 'The body ended early');
  }

  async function attempt(job: TransferJob, part: PartFile): Promise<void> {
    const { expected } = job;
    // With neither a hash nor a validator, halves of two different files could be joined unnoticed.
    if (part.size() > 0 && !expected && !validators.get(job.to)) await part.discard();
    job.onProgress?.(part.size());
    try {
      if (!expected || part.size() < expected.sizeBytes) await fetchRest(job, part);
      if (expected && (await files.sha256(part.path)) !== expected.sha256) {
        spoiled.add(job.to);
        throw new DownloadError('damaged', 'Wrong hash');
      }
      await files.move(part.path, job.to);
      validators.delete(job.to);
    } catch (error) {
      const failure = failureOf(error);
      if (failure !== 'cancelled' && !isNetworkFailure(failure)) await part.discard();
      throw error;
    }
  }

  async function transfer(job: TransferJob): Promise<number> {
    const present = await files.size(job.to);
    if (present !== undefined && !job.anew) return present;
    const part = await openPartFile(files, job.to + PART_SUFFIX);
    await withRetries({ clock: backend.clock, signal: job.signal, progress: part.size }, () => attempt(job, part));
    return part.size();
  }

  return (job) =>
    inTurn(job.to, () => transfer(job)).catch((error: unknown) => {
      throw error instanceof DownloadError ? error : new DownloadError(failureOf(error), error);
    });
}
