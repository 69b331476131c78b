import { setTimeout as sleep } from 'node:timers/promises';
import pLimit from 'p-limit';

const REQUESTS_AT_ONCE = 4;

/** Keeps our requests to one host few and spaced out. */
export interface Pacer {
  take<T>(request: () => Promise<T>): Promise<T>;
  /** The host asked for a pause. */
  holdOff(ms: number): void;
}

export function createPacer(gapMs: number): Pacer {
  const limit = pLimit(REQUESTS_AT_ONCE);
  let nextStart = 0;
  const holdOff = (ms: number): void => {
    nextStart = Math.max(nextStart, performance.now() + ms);
  };
  return {
    holdOff,
    take: (request) =>
      limit(async () => {
        while (performance.now() < nextStart) await sleep(nextStart - performance.now());
        holdOff(gapMs);
        return request();
      }),
  };
}
