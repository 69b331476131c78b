import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { PROJECT_ROOT } from './source/packages';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

/** Runs Node on `args` in this terminal, and tells whether it succeeded. A signal to stop is passed on to it. */
export async function runNode(args: string[], env: Record<string, string> = {}): Promise<boolean> {
  const child = spawn(process.execPath, args, { cwd: PROJECT_ROOT, stdio: 'inherit', env: { ...process.env, ...env } });
  const passOn = (signal: NodeJS.Signals): void => void child.kill(signal);
  for (const signal of STOP_SIGNALS) process.on(signal, passOn);
  const [code] = await once(child, 'exit');
  for (const signal of STOP_SIGNALS) process.off(signal, passOn);
  return code === 0;
}
