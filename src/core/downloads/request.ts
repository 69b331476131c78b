import type { ClockPort } from '../ports/clock';
import type { NetworkPort, NetworkResponse } from '../ports/network';
import { DownloadError } from './failure';

/** Time without a byte. A slow download that moves is never cut. */
export const STALL_MS = 15_000;

const LESS_THAN = 0x3c;

export interface Backend {
  backendUrl: string;
  network: NetworkPort;
  clock: ClockPort;
}

interface Request {
  path: string;
  headers?: Record<string, string>;
  signal?: AbortSignal;
}

function checkAnswer({ status, header }: NetworkResponse): void {
  if (status === 404 || status === 410) throw new DownloadError('unavailable');
  if (status === 511 || (status === 200 && header('content-type')?.startsWith('text/html'))) {
    throw new DownloadError('portal');
  }
  if (status !== 200 && status !== 206 && status !== 416) throw new DownloadError('unreachable', `HTTP ${status}`);
}

/** Makes one request, and hands an answer of 200, 206 or 416 to `consume`. The connection closes when that settles. */
export async function request<T>(
  { backendUrl, network, clock }: Backend,
  { path, headers = {}, signal }: Request,
  consume: (response: NetworkResponse) => Promise<T>,
): Promise<T> {
  const connection = new AbortController();
  const hangUp = () => connection.abort();

  async function waitFor<Result>(step: () => Promise<Result>): Promise<Result> {
    if (signal?.aborted) throw new DownloadError('cancelled');
    const stopTimer = clock.after(STALL_MS, hangUp);
    try {
      return await step();
    } catch (cause) {
      if (signal?.aborted) throw new DownloadError('cancelled');
      throw new DownloadError((await network.isOnline()) ? 'unreachable' : 'offline', cause);
    } finally {
      stopTimer();
    }
  }

  signal?.addEventListener('abort', hangUp);
  try {
    const url = `${backendUrl.replace(/\/$/, '')}/${path}`;
    const response = await waitFor(() => network.get(url, { headers, signal: connection.signal }));
    checkAnswer(response);
    let atStart = response.status === 200;
    return await consume({
      ...response,
      async read() {
        const bytes = await waitFor(response.read);
        // Some portals mislabel their page. No JSON, gzip, MP3 or font starts as markup does.
        if (atStart && bytes?.[0] === LESS_THAN) throw new DownloadError('portal');
        atStart = false;
        return bytes;
      },
    });
  } finally {
    signal?.removeEventListener('abort', hangUp);
    hangUp();
  }
}
