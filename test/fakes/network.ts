import { createHash } from 'node:crypto';
import type { NetworkResponse } from '../../src/core/ports/network';

export const BACKEND_URL = 'https://backend.test';

const CHUNK_BYTES = 64 * 1024;

/** A body, or the status that is answered in its place. */
type Served = string | Uint8Array | number;

/** Serves `paths`, such as `catalog.json`, from any address, with Range and ETag. */
export function fakeNetwork(paths: Record<string, Served> = {}) {
  const served = new Map(Object.entries(paths));
  const requests: { path: string; headers: Record<string, string> }[] = [];
  const listeners = new Set<(online: boolean) => void>();
  const holds = new Set<{ prefix: string; at: number }>();
  const sleepers: (() => void)[] = [];
  const wake = () => sleepers.splice(0).forEach((sleeper) => sleeper());
  let online = true;

  function respond(path: string, headers: Record<string, string>, signal: AbortSignal): NetworkResponse {
    const content = served.get(path) ?? network.fallback(path) ?? 404;
    if (typeof content === 'number') return { status: content, header: () => undefined, read: async () => undefined };

    const body = Buffer.from(content);
    const etag = `"${createHash('md5').update(body).digest('hex')}"`;
    const ranged = 'Range' in headers && (headers['If-Range'] ?? etag) === etag;
    let at = ranged ? parseInt(headers.Range.slice('bytes='.length), 10) : 0;
    const answer: Record<string, string | undefined> = {
      etag,
      'content-length': String(body.length - at),
      'content-range': ranged ? `bytes ${at}-${body.length - 1}/${body.length}` : undefined,
    };
    const heldAt = () => Math.min(...[...holds].filter(({ prefix }) => path.startsWith(prefix)).map((hold) => hold.at));
    return {
      status: !ranged ? 200 : at < body.length ? 206 : 416,
      header: (name) => answer[name.toLowerCase()],
      async read() {
        while (online && !signal.aborted && at >= heldAt()) await new Promise<void>((done) => sleepers.push(done));
        if (!online || signal.aborted) throw new Error('The connection was cut');
        const chunk = body.subarray(at, Math.min(at + CHUNK_BYTES, heldAt()));
        at += chunk.length;
        return chunk.length > 0 ? chunk : undefined;
      },
    };
  }

  const network = {
    served,
    requests,
    /** Answers the paths that `served` lacks. Replace it to serve, say, every audio file. */
    fallback: (_path: string): Served | undefined => undefined,
    /** Going offline also cuts the responses under way. */
    setOnline(value: boolean) {
      online = value;
      wake();
      listeners.forEach((listener) => listener(value));
    },
    /** Stalls the bodies of paths that start with `prefix` at byte `at`, until the returned function is called. */
    hold(prefix = '', at = 0) {
      const hold = { prefix, at };
      holds.add(hold);
      return () => {
        holds.delete(hold);
        wake();
      };
    },

    async get(url: string, { headers, signal }: { headers: Record<string, string>; signal: AbortSignal }) {
      if (!online || signal.aborted) throw new Error('The request failed');
      const path = url.replace(/^(\w+:\/\/[^/]+)?\//, '');
      requests.push({ path, headers });
      signal.addEventListener('abort', wake);
      return respond(path, headers, signal);
    },
    isOnline: async () => online,
    onOnlineChange(listener: (online: boolean) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
  return network;
}
