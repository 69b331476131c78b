import { AbsentError } from '../errors';
import type { CachedFile } from './cached-file';

export const MAX_SOURCE_BYTES = 64 * 1024 * 1024;

// QuranEnc refuses the user agents of HTTP libraries.
const USER_AGENT = 'Mozilla/5.0 (compatible; quran-translation content importer)';

/** A failure that another try would only repeat. */
export class FinalError extends Error {}

export class BusyError extends Error {
  constructor(
    message: string,
    readonly waitMs: number,
  ) {
    super(message);
  }
}

const tooLarge = (url: string): Error => new FinalError(`${url} is larger than ${MAX_SOURCE_BYTES / 1024 / 1024} MB`);

function failureOf({ status, headers }: Response, url: string): Error {
  const message = `${url} answered ${status}`;
  if (status === 404 || status === 410) return new AbsentError(message);
  if (status < 500 && status !== 408 && status !== 429) return new FinalError(message);
  const after = headers.get('retry-after') ?? '';
  return new BusyError(message, (/^\d+$/.test(after) ? Number(after) * 1000 : Date.parse(after) - Date.now()) || 0);
}

/** If-Range takes a strong ETag or a date. */
function validatorOf({ headers }: Response): string | undefined {
  // fetch inflates what a server compresses unasked, and then our count of bytes is not the server's.
  if (headers.has('content-encoding')) return undefined;
  const etag = headers.get('etag');
  return (etag?.startsWith('"') ? etag : headers.get('last-modified')) ?? undefined;
}

function conditionsFor(held: Awaited<ReturnType<CachedFile['held']>>): Record<string, string> {
  if (!held?.validator) return {};
  if (!held.complete) return { range: `bytes=${held.data.length}-`, 'if-range': held.validator };
  return { [held.validator.startsWith('"') ? 'if-none-match' : 'if-modified-since']: held.validator };
}

export type Fetch = (url: string, init: RequestInit) => Promise<Response>;

/** One try at a URL, carrying on from what `file` holds. Fails after `stallMs` without a byte. */
export async function transfer(url: string, file: CachedFile, fetch: Fetch, stallMs: number): Promise<Buffer> {
  const held = await file.held();
  const abort = new AbortController();
  const stall = setTimeout(() => abort.abort(new Error(`${url} sent nothing for ${stallMs / 1000} s`)), stallMs);
  try {
    const headers = { 'user-agent': USER_AGENT, 'accept-encoding': 'identity', ...conditionsFor(held) };
    const response = await fetch(url, { headers, signal: abort.signal });
    if (response.status === 304 && held?.complete) return held.data;

    const validator = validatorOf(response);
    const resumed =
      response.status === 206 &&
      held &&
      (validator ?? held.validator) === held.validator &&
      response.headers.get('content-range')?.startsWith(`bytes ${held.data.length}-`);
    if (!resumed && (response.status === 206 || response.status === 416)) {
      await file.discard();
      throw new Error(`${url} could not be resumed`);
    }
    if (!response.ok) throw failureOf(response, url);
    if (Number(response.headers.get('content-length')) > MAX_SOURCE_BYTES) throw tooLarge(url);
    if (!resumed) await file.restart(validator);

    const chunks: Uint8Array[] = resumed ? [held.data] : [];
    let size = chunks[0]?.length ?? 0;
    for await (const chunk of (response.body ?? []) as AsyncIterable<Uint8Array>) {
      stall.refresh();
      size += chunk.length;
      if (size > MAX_SOURCE_BYTES) {
        await file.discard();
        throw tooLarge(url);
      }
      chunks.push(chunk);
      await file.append(chunk);
    }
    await file.finish(validator);
    return Buffer.concat(chunks);
  } finally {
    clearTimeout(stall);
    abort.abort();
  }
}
