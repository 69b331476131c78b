import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { AbsentError } from '../../../backend/import/errors';
import { createLiveUpstream, type LiveOptions } from '../../../backend/import/upstream/live';
import { sha256 } from '../../../tools/source/packages';
import { asQuranEnc, asTanzil, createWorkshop, ENGLISH, quranEncPath, temporaryFolder } from './editions';

type Answer = (request: IncomingMessage, response: ServerResponse) => void;

const FILE_URL = 'https://upstream.test/file';
const BODY = Array.from({ length: 2000 }, (_, at) => at).join();
const HALF = 4000;

const etagOf = (body: string) => `"${sha256(body)}"`;

const whole =
  (body = BODY): Answer =>
  ({ headers }, response) => {
    const etag = etagOf(body);
    const from = headers['if-range'] === etag && Number(/\d+/.exec(headers.range)[0]);
    if (headers['if-none-match'] === etag) response.writeHead(304).end();
    else if (!from) response.writeHead(200, { etag }).end(body);
    else
      response
        .writeHead(206, { etag, 'content-range': `bytes ${from}-${body.length - 1}/${body.length}` })
        .end(body.slice(from));
  };

const status =
  (code: number, headers = {}): Answer =>
  (_, response) =>
    response.writeHead(code, headers).end();

/** Sends half, and drops the connection once the importer has stored some of it. */
const cutOff: Answer = (_, response) => {
  response.writeHead(200, { etag: etagOf(BODY), 'content-length': BODY.length }).write(BODY.slice(0, HALF));
  const watch = setInterval(() => readdirSync(cacheDir).includes(sha256(FILE_URL)) && response.destroy(), 5);
  response.on('close', () => clearInterval(watch));
};

/** One for each request in turn. The last answers the rest. */
let answers: Answer[];
let requests: IncomingMessage[];
let progress: string[];
let cacheDir: string;

const server = createServer((request, response) => {
  (answers[requests.push(request) - 1] ?? answers.at(-1))(request, response);
});

const localFetch = (url: string, init: RequestInit) =>
  fetch(url.replace('https://', `http://127.0.0.1:${(server.address() as AddressInfo).port}/`), init);

const upstream = (options: Partial<LiveOptions> = {}) =>
  createLiveUpstream({
    fetch: localFetch,
    cacheDir,
    progress: (line) => progress.push(line),
    gapMs: 0,
    backoffMs: 1,
    ...options,
  });

const read = async (options?: Partial<LiveOptions>) => (await upstream(options).read(FILE_URL)).toString();

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => server.close().closeAllConnections());
beforeEach(() => {
  [requests, progress, cacheDir] = [[], [], temporaryFolder()];
});

test('a busy or broken server is tried again, and the wait is reported', async () => {
  answers = [status(503), (request) => request.destroy(), status(429), whole()];
  expect(await read()).toBe(BODY);
  expect(progress).toHaveLength(3);
  expect(progress[0]).toMatch(/Trying upstream.test again: .* answered 503/);
  expect(requests[0].headers['user-agent']).toMatch(/content importer/);
});

test.each([
  [500, 4, false],
  [403, 1, false],
  [404, 1, true],
])('a lasting %i is asked for %i times', async (code, times, absent) => {
  answers = [status(code)];
  const error = await read().catch((failure) => failure);
  expect([error.message, requests.length, error instanceof AbsentError]).toEqual([
    `${FILE_URL} answered ${code}`,
    times,
    absent,
  ]);
});

test.each<[string, Answer]>([
  ['before its headers', () => {}],
  ['in its body', (_, response) => response.write('x')],
])('a server that stalls %s times out', async (_, stall) => {
  answers = [stall];
  await expect(read({ stallMs: 50 })).rejects.toThrow(/sent nothing for 0.05 s/);
});

test('a file that was cut off resumes from there, even in a later run', async () => {
  answers = [cutOff, status(403), whole()];
  await expect(read()).rejects.toThrow(/403/);
  expect(await read()).toBe(BODY);
  expect(requests.map(({ headers }) => headers.range)).toEqual([undefined, `bytes=${HALF}-`, `bytes=${HALF}-`]);
});

test.each<[string, Answer[]]>([
  ['has changed', []],
  ['is answered with 416', [status(416)]],
  [
    'is answered with another range',
    [(_, response) => response.writeHead(206, { 'content-range': 'bytes 1-1/2' }).end('x')],
  ],
])('a cut-off file that %s starts again', async (_, between) => {
  answers = [cutOff, ...between, whole(`new ${BODY}`)];
  expect(await read()).toBe(`new ${BODY}`);
});

test('a cached file is used only while the server says that it stands', async () => {
  answers = [whole(), status(304), whole('new')];
  expect([await read(), await read(), await read()]).toEqual([BODY, BODY, 'new']);
  expect(requests[1].headers['if-none-match']).toBe(etagOf(BODY));
});

test('a file read without the cache leaves nothing in it', async () => {
  answers = [whole()];
  await upstream().read(FILE_URL, { cache: false });
  expect(readdirSync(cacheDir)).toEqual([]);
});

test('an oversized file is refused before it is read', async () => {
  answers = [(_, response) => response.writeHead(200, { 'content-length': 1e9 }).write('x')];
  await expect(read()).rejects.toThrow(/larger than 64 MB/);
});

test('requests to a host are spaced out, and wait as long as it asks', async () => {
  answers = [whole()];
  const paced = upstream({ gapMs: 100 });
  let start = performance.now();
  await Promise.all([1, 2, 3, 4].map((name) => paced.read(`${FILE_URL}${name}`)));
  expect(performance.now() - start).toBeGreaterThanOrEqual(300);

  [requests, answers, start] = [[], [status(429, { 'retry-after': '1' }), whole()], performance.now()];
  await read();
  expect(performance.now() - start).toBeGreaterThanOrEqual(1000);
});

test('the command follows QuranEnc’s list of versions, and Tanzil’s address', async () => {
  const files = {
    '/quranenc.com/api/v1/translations/list': JSON.stringify({
      translations: [{ key: 'english_saheeh', version: '3.1.4' }],
    }),
    [`/${quranEncPath('english_saheeh', '3.1.4')}`]: asQuranEnc(ENGLISH, '3.1.4'),
    '/tanzil.net/trans/en.pickthall?type=txt-2': asTanzil(ENGLISH),
  };
  answers = [(request, response) => (files[request.url] ? whole(files[request.url]) : status(404))(request, response)];
  const shop = createWorkshop({ fetch: localFetch });
  const only = ['--only', 'en-saheeh,en-pickthall,kn-hamza,ru-kuliev'];

  expect(await shop.run(...only)).toMatchObject({
    code: 0,
    output: expect.stringContaining('2 absent: kn-hamza, ru-kuliev'),
  });
  expect(shop.pack('en-saheeh').credit.upstreamVersion).toBe('3.1.4');

  answers = [status(500)];
  expect((await shop.run(...only)).code).toBe(1);
  expect(shop.catalog().packs.map(({ id }) => id)).toEqual(['en-pickthall', 'en-saheeh']);
});
