// npm run dev [-- --localhost] [-- --port N] [-- --clear]: the backend and Expo's development server.
import { loadProjectEnv } from '@expo/env';
import getPort from 'get-port';
import { lanNetwork } from 'lan-network';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { renderUnicodeCompact } from 'uqr';
import { createServer } from '../backend/serve/server';
import { readPort, readSettings } from '../backend/serve/settings';
import { runExpo } from '../tools/expo-cli';
import { runCommand } from '../tools/run-command';
import { PROJECT_ROOT } from '../tools/source/packages';
import { chooseContent, mirrorFolder } from './content';

async function startBackend(host: string): Promise<string> {
  const { contentDir, port } = readSettings(process.env);
  const content = chooseContent(contentDir, mirrorFolder());
  console.log('Preparing the content. The first time, that can take a minute.');
  const server = createServer({ contentDir: await content.prepare() });
  console.log(`\nServing ${content.description}.\n`);
  const freePort = await getPort({ host, port });
  await server.listen({ host, port: freePort });
  return `http://localhost:${freePort}`;
}

async function announce(port: number, backendUrl: string, onNetwork: boolean): Promise<void> {
  const address = `http://localhost:${port}`;
  while (!(await fetch(`${address}/status`).catch(() => undefined))) await sleep(250);
  if (onNetwork) {
    const host = `${(await lanNetwork({ noDhcp: true })).address}:${port}`;
    console.log(`${renderUnicodeCompact(`exp://${host}`)}\nOn a phone on this network:`);
    console.log(`  Expo Go            exp://${host} (scan the code)\n  Development build  http://${host}`);
  }
  console.log(`Backend: ${backendUrl}\n\nThe app is at ${address}\nCtrl-C stops both.\n`);
}

runCommand(async () => {
  const { values } = parseArgs({
    options: { localhost: { type: 'boolean' }, port: { type: 'string' }, clear: { type: 'boolean' } },
  });
  loadProjectEnv(PROJECT_ROOT, { mode: 'development', silent: true });
  const host = values.localhost ? '127.0.0.1' : '0.0.0.0';
  const wantedPort = readPort('--port', values.port) ?? 8081;
  const backendUrl = process.env.EXPO_PUBLIC_BACKEND_URL || (await startBackend(host));
  // A browser keeps records by port, so a busy one gives way to the next rather than to any.
  const port = await getPort({ port: [wantedPort, wantedPort + 1, wantedPort + 2] });
  void announce(port, backendUrl, !values.localhost);

  const args = [
    '--port',
    String(port),
    values.localhost ? '--localhost' : '--lan',
    ...(values.clear ? ['--clear'] : []),
  ];
  // Expo's server calls Promise.withResolvers, which Node 20 lacks.
  const shim = `--require ${JSON.stringify(require.resolve('promise.withresolvers/auto'))}`;
  const headless = process.env.EXPO_UNSTABLE_HEADLESS ?? '1';
  const stoppedCleanly = await runExpo(['start', __dirname, ...args], {
    EXPO_PUBLIC_BACKEND_URL: backendUrl,
    // With its interactive console, Expo downloads a debugger as it starts.
    EXPO_UNSTABLE_HEADLESS: headless,
    // Even offline, Expo looks up api.expo.dev when a phone connects. As its own proxy, it gets no further than itself.
    ...(headless === '1' && { HTTPS_PROXY: `http://127.0.0.1:${port}` }),
    // Chunks from above an Expo root cannot be loaded lazily.
    EXPO_NO_METRO_LAZY: '1',
    // The project's tsconfig already covers this root.
    EXPO_NO_TYPESCRIPT_SETUP: '1',
    NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ''} ${shim}`,
  });
  process.exit(stoppedCleanly ? 0 : 1);
});
