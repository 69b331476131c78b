import type { ClockPort } from '../ports/clock';
import { failureOf } from './failure';

export const BACKOFF_MS = [1000, 2000, 4000];

interface Retrying {
  clock: ClockPort;
  signal?: AbortSignal;
  /** How far the work has come. An attempt that gets further than all before it earns the retries back. */
  progress?: () => number;
}

function pause(ms: number, { clock, signal }: Retrying): Promise<void> {
  return new Promise((resolve) => {
    const end = () => {
      stopTimer();
      signal?.removeEventListener('abort', end);
      resolve();
    };
    const stopTimer = clock.after(ms, end);
    signal?.addEventListener('abort', end);
    if (signal?.aborted) end();
  });
}

/** Retries what a bad connection broke. Damage is retried only once, since each try costs the reader the whole file. */
export async function withRetries<T>(options: Retrying, attempt: () => Promise<T>): Promise<T> {
  let retries = 0;
  let furthest = options.progress?.() ?? 0;
  let wasDamaged = false;
  for (;;) {
    try {
      return await attempt();
    } catch (error) {
      const failure = failureOf(error);
      const curable = failure === 'unreachable' || failure === 'portal' || (failure === 'damaged' && !wasDamaged);
      wasDamaged ||= failure === 'damaged';
      const reached = options.progress?.() ?? 0;
      if (reached > furthest) [furthest, retries] = [reached, 0];
      if (!curable || retries === BACKOFF_MS.length) throw error;
      await pause(BACKOFF_MS[retries++], options);
    }
  }
}
