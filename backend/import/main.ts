import { runCommand } from '../../tools/run-command';
import { contentCommand } from './command';

runCommand(async () => {
  process.exitCode = await contentCommand(process.argv.slice(2), { fetch, print: console.log });
});
