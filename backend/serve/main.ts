// npm run backend. Its settings are in docs/backend.md.
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { runCommand } from '../../tools/run-command';
import { closeServer, createServer } from './server';
import { readSettings } from './settings';

/** Under the ten seconds that container runtimes wait before they kill. */
const GRACE_MS = 8000;

runCommand(async () => {
  const { port, host, ...site } = readSettings(process.env);
  const server = createServer(site);
  const address = await server.listen({ port, host });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void closeServer(server, GRACE_MS));

  const describe = (folder: string, file: string, command: string): string =>
    existsSync(join(folder, file)) ? folder : `none in ${folder} yet. Make it with: npm run ${command}`;
  console.log(`Content: ${describe(site.contentDir, 'catalog.json', 'content')}`);
  console.log(`Web app: ${describe(site.webDir, 'index.html', 'build')}`);
  console.log(`Listening at ${address}`);
});
