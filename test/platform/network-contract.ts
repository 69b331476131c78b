import type { NetworkPort } from '../../src/core/ports/network';
import { outcome } from './files-contract';

async function fetched(network: NetworkPort, url: string, headers = {}) {
  const response = await network.get(url, { headers, signal: new AbortController().signal });
  let size = 0;
  for (let bytes = await response.read(); bytes; bytes = await response.read()) size += bytes.length;
  return { ...response, size };
}

type Run = (network: NetworkPort, url: string) => Promise<unknown>;

/** As `filesContract`. `url` is that of a gzip file. */
export const networkContract: Record<string, [run: Run, expected: unknown]> = {
  'streams a gzip file as it is': [
    async (network, url) => {
      const { status, size, header } = await fetched(network, url);
      return [status, size === Number(header('Content-Length')), header('content-range')];
    },
    [200, true, undefined],
  ],
  'continues a file only while it is unchanged': [
    async (network, url) => {
      const whole = await fetched(network, url);
      const rest = await fetched(network, url, { Range: 'bytes=10-', 'If-Range': whole.header('etag') });
      const changed = await fetched(network, url, { Range: 'bytes=10-', 'If-Range': '"other"' });
      return [rest.status, rest.header('content-range')?.slice(0, 9), whole.size - rest.size, changed.status];
    },
    [206, 'bytes 10-', 10, 200],
  ],
  'resolves with a 404': [async (network, url) => (await fetched(network, `${url}.json`)).status, 404],
  'rejects once aborted': [
    (network, url) => {
      const controller = new AbortController();
      const reading = network.get(url, { headers: {}, signal: controller.signal }).then(({ read }) => read());
      controller.abort();
      return outcome(reading);
    },
    'rejected',
  ],
};
