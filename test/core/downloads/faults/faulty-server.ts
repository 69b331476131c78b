import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { crc32 } from 'node:zlib';
import type { NetworkPort } from '../../../../src/core/ports/network';
import { get } from '../../../../src/platform/http';

/** What goes wrong with one request. `at` counts bytes of the answer's body. */
export type Fault =
  | { type: 'cut' | 'quiet-cut' | 'stall' | 'kill' | 'flip'; at: number }
  | { type: 'status'; status: number }
  | { type: 'body'; body: Buffer }
  | { type: 'disk-fills'; capacity: number }
  | { type: 'none' | 'hang-up' | 'no-answer' | 'trickle' | 'endless' }
  | { type: 'ignore-range' | 'ignore-if-range' | 'wrong-range' | 'portal' | 'unlabelled-portal' };

interface Effects {
  passTime(ms: number): void;
  killApp(): void;
  shrinkDisk(capacity: number): void;
}

const PORTAL_PAGE = '<!doctype html><title>Sign in to Wi-Fi</title>';
const TRICKLE_STEPS = 20;
const SPACES = Buffer.alloc(1 << 20, ' ');

/**
 * A real HTTP server that spoils each request with the next of `faults`. A fault strikes when the app has read all
 * the bytes before it, never after a delay, so a run does not depend on the machine's load.
 */
export async function startFaultyServer() {
  let onRead: (bytesRead: number) => void = () => {};

  function sendBody(response: ServerResponse, body: Buffer, fault: Fault) {
    const { passTime, killApp } = site.effects;
    let sent = 0;
    const send = (bytes: Buffer, thenOnceRead: () => void) => {
      sent += bytes.length;
      onRead = (bytesRead) => bytesRead === sent && thenOnceRead();
      response.flushHeaders();
      response.write(bytes);
    };
    const at = 'at' in fault ? fault.at % body.length : 0;
    const start = body.subarray(0, at);
    const drip = () => {
      passTime(14_000);
      if (sent === body.length) response.end();
      else send(body.subarray(sent, sent + Math.ceil(body.length / TRICKLE_STEPS)), drip);
    };
    const flood = () => send(SPACES, flood);

    if (fault.type === 'quiet-cut') response.removeHeader('transfer-encoding');
    else if (fault.type !== 'endless') response.setHeader('content-length', body.length);
    switch (fault.type) {
      case 'cut':
        return send(start, () => response.destroy());
      case 'quiet-cut':
        return send(start, () => response.socket!.end());
      case 'stall':
        return send(start, () => passTime(15_000));
      case 'kill':
        return send(start, killApp);
      case 'trickle':
        return send(start, drip);
      case 'endless':
        return send(body, flood);
      case 'flip':
        return response.end(body.map((byte, index) => (index === at ? byte ^ 1 : byte)));
      default:
        return response.end(body);
    }
  }

  function answer({ url, headers }: IncomingMessage, response: ServerResponse) {
    onRead = () => {};
    const fault = site.faults.shift() ?? { type: 'none' };
    const asked = Number(/^bytes=(\d+)-$/.exec(headers.range ?? '')?.[1] ?? 0);
    site.offsets.push(asked);
    const file = fault.type === 'body' ? fault.body : site.files[url!.slice(1)];
    if (fault.type === 'disk-fills') site.effects.shrinkDisk(fault.capacity);
    if (fault.type === 'hang-up') return response.destroy();
    if (fault.type === 'no-answer') return site.effects.passTime(15_000);
    if (fault.type === 'status') return response.writeHead(fault.status).end('An error page');
    if (fault.type === 'portal')
      return response.writeHead(200, { 'content-type': 'text/html' }).end(`\n${PORTAL_PAGE}`);
    if (fault.type === 'unlabelled-portal') return response.end(PORTAL_PAGE);
    if (!file) return response.writeHead(404).end();

    const etag = `"${crc32(file)}"`;
    const unchanged = (headers['if-range'] ?? etag) === etag || fault.type === 'ignore-if-range';
    const ranged = asked > 0 && unchanged && fault.type !== 'ignore-range';
    const from = !ranged ? 0 : fault.type === 'wrong-range' ? asked - 1 : asked;
    if (ranged && from >= file.length) return response.writeHead(416).end();
    if (site.sendsEtags) response.setHeader('etag', etag);
    if (ranged) response.setHeader('content-range', `bytes ${from}-${file.length - 1}/${file.length}`).statusCode = 206;
    sendBody(response, file.subarray(from), fault);
  }

  const server = createServer(answer).listen(0, '127.0.0.1');
  await once(server, 'listening');

  const site = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    files: {} as Record<string, Buffer>,
    faults: [] as Fault[],
    effects: {} as Effects,
    sendsEtags: true,
    /** Where each request asked to start. */
    offsets: [] as number[],
    bytesRead: 0,
    /** The app's own adapter, watched. */
    get: (async (url, options) => {
      const response = await get(url, options);
      let bytesRead = 0;
      const read = async () => {
        onRead(bytesRead);
        const bytes = await response.read();
        bytesRead += bytes?.length ?? 0;
        site.bytesRead += bytes?.length ?? 0;
        return bytes;
      };
      return { ...response, read };
    }) as NetworkPort['get'],
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
  return site;
}

export type FaultyServer = Awaited<ReturnType<typeof startFaultyServer>>;
