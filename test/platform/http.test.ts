import { get } from '../../src/platform/http';

afterEach(() => jest.restoreAllMocks());

test('the empty chunk that a body may start with on phones is not taken for its first bytes', async () => {
  const body = new ReadableStream({
    start(controller) {
      for (const chunk of [[], [1, 2], [], [3]]) controller.enqueue(new Uint8Array(chunk));
      controller.close();
    },
  });
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response(body));
  const { read } = await get('http://127.0.0.1/file', { headers: {}, signal: new AbortController().signal });
  expect([await read(), await read(), await read()]).toEqual([new Uint8Array([1, 2]), new Uint8Array([3]), undefined]);
});
