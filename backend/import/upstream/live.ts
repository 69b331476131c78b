import pRetry from 'p-retry';
import { AbsentError, messageOf } from '../errors';
import { cachedFile } from './cached-file';
import { createPacer, type Pacer } from './pacing';
import { BusyError, FinalError, transfer, type Fetch } from './transfer';
import type { Upstream } from './upstream';

const RETRIES = 3;
const LONGEST_PAUSE_MS = 120_000;

export interface LiveOptions {
  fetch: Fetch;
  cacheDir: string;
  progress(message: string): void;
  stallMs?: number;
  /** The least time between two requests to a host. */
  gapMs?: number;
  /** The wait before the first retry. Each later one waits twice as long. */
  backoffMs?: number;
}

export function createLiveUpstream(options: LiveOptions): Upstream {
  const { fetch, cacheDir, progress, stallMs = 15_000, gapMs = 250, backoffMs = 1000 } = options;
  const pacers = new Map<string, Pacer>();
  // Two reads of one URL would write to the same partial file.
  const running = new Map<string, Promise<Buffer>>();

  async function download(url: string, cache: boolean): Promise<Buffer> {
    const { host } = new URL(url);
    const pacer = pacers.get(host) ?? createPacer(gapMs);
    pacers.set(host, pacer);
    const file = cachedFile(cacheDir, url);

    const data = await pRetry(
      () =>
        pacer.take(() =>
          transfer(url, file, fetch, stallMs).catch((error: unknown) => {
            if (error instanceof AbsentError || error instanceof FinalError) throw new pRetry.AbortError(error);
            if (error instanceof BusyError) pacer.holdOff(Math.min(error.waitMs, LONGEST_PAUSE_MS));
            // fetch reports a lost connection as a TypeError, which p-retry would take for a bug and not retry.
            throw new Error(messageOf(error));
          }),
        ),
      {
        retries: RETRIES,
        minTimeout: backoffMs,
        onFailedAttempt: ({ message, retriesLeft }) => {
          if (retriesLeft > 0) progress(`Trying ${host} again: ${message}`);
        },
      },
    );
    if (!cache) await file.discard();
    return data;
  }

  return {
    read(url, { cache = true } = {}) {
      const reading = running.get(url) ?? download(url, cache).finally(() => running.delete(url));
      running.set(url, reading);
      return reading;
    },
  };
}
