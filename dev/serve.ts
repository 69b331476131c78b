// The browser tests' backend: serves WEB_DIR on PORT, with the stand-in content or, given --mirror, the real content.
import { parseArgs } from 'node:util';
import { createServer } from '../backend/serve/server';
import { readSettings } from '../backend/serve/settings';
import { runCommand } from '../tools/run-command';
import { mirrorContent, mirrorFolder, standInContent } from './content';

runCommand(async () => {
  const { values } = parseArgs({ options: { mirror: { type: 'boolean' } } });
  const { port, webDir } = readSettings(process.env);
  const content = values.mirror ? mirrorContent(mirrorFolder()) : standInContent();
  const server = createServer({ contentDir: await content.prepare(), webDir });
  console.log(`${await server.listen({ port, host: '127.0.0.1' })} serves ${webDir} and ${content.description}`);
});
