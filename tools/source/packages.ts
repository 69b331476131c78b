import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export const PROJECT_ROOT = join(__dirname, '..', '..');

export const readPackageFile = (path: string): Buffer => readFileSync(join(PROJECT_ROOT, 'node_modules', path));

export const sha256 = (data: string | Uint8Array): string => createHash('sha256').update(data).digest('hex');

export function assertPinned(what: string, data: string | Uint8Array, pinned: string): void {
  const found = sha256(data);
  if (found !== pinned) {
    throw new Error(
      `${what} has changed: its SHA-256 is ${found}, not ${pinned}. Check every difference before pinning it.`,
    );
  }
}
