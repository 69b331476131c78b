import { assertNoStandIn } from '../../tools/release/bundle-sources';
import { requireHttpsBackend } from '../../tools/release/require-https-backend';

describe('the check for stand-ins', () => {
  const APP = ['__prelude__', '/index.ts', '/src/shell/start-app.tsx', '/node_modules/react/index.js'];

  test('passes the app alone', () => {
    expect(() => assertNoStandIn('ios', APP)).not.toThrow();
  });

  test.each([
    '/dev/stand-in/packs.ts',
    '/test/fakes/clock.ts',
    '/backend/serve/server.ts',
    '/node_modules/quran-json/dist/quran_en.json',
  ])('names %s', (source) => {
    expect(() => assertNoStandIn('ios', [...APP, source])).toThrow(source);
  });

  test('is not satisfied by source maps that list nothing', () => {
    expect(() => assertNoStandIn('ios', [])).toThrow('do not list the app');
  });
});

describe("a bundle's backend", () => {
  afterEach(() => delete process.env.EXPO_PUBLIC_BACKEND_URL);

  function bundle(platform, dev, url) {
    process.env.EXPO_PUBLIC_BACKEND_URL = url;
    const { transformer } = requireHttpsBackend({ transformer: { getTransformOptions: async () => 'bundled' } });
    return transformer.getTransformOptions([], { platform, dev });
  }

  test.each([
    ['android', '', /https:\/\/ address, but it is not set/],
    ['ios', 'http://quran.example.org', /but it is "http:\/\/quran.example.org"/],
    ['ios', 'quran.example.org', /https:\/\/ address/],
    ['android', 'https://', /https:\/\/ address/],
  ])('a release for %s is refused with "%s"', async (platform, url, message) => {
    await expect(bundle(platform, false, url)).rejects.toThrow(message);
  });

  test.each([
    ['android', false, 'https://quran.example.org/content'],
    ['ios', true, 'http://localhost:8080'],
    ['web', false, ''],
  ])('%s, in development: %s, takes "%s"', async (platform, dev, url) => {
    await expect(bundle(platform, dev, url)).resolves.toBe('bundled');
  });
});
