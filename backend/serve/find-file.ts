import { negotiate } from '@fastify/accept-negotiator';
import { lstat, realpath } from 'node:fs/promises';
import { join } from 'node:path';

const SUFFIXES = { br: '.br', gzip: '.gz' };
const ABSENT = new Set(['ENOENT', 'ENOTDIR', 'ENAMETOOLONG', 'ELOOP']);

type Encoding = keyof typeof SUFFIXES;

export interface Variant {
  file: string;
  encoding?: Encoding;
}

function unlessAbsent(error: NodeJS.ErrnoException): undefined {
  if (!ABSENT.has(error.code ?? '')) throw error;
}

const isFile = async (file: string): Promise<boolean> => (await lstat(file).catch(unlessAbsent))?.isFile() ?? false;

/** True for a path with `..`, a hidden name, or a character that no published file has. */
export const isPrivatePath = (path: string): boolean => /\/\.|[\\\0]/.test(path);

/** The file at `path` in the first folder that has it. A folder may be a link, but no link inside it is followed. */
export async function findFile(folders: string[], path: string): Promise<string | undefined> {
  for (const folder of folders) {
    const file = await realpath(join(folder, path)).catch(unlessAbsent);
    if (file && file === join(await realpath(folder), path) && (await isFile(file))) return file;
  }
  return undefined;
}

/** The compressed copy of `file` that the client likes best, or else `file` itself. */
export async function bestVariant(file: string, acceptEncoding: string): Promise<Variant> {
  let untried = Object.keys(SUFFIXES) as Encoding[];
  for (;;) {
    const encoding = negotiate(acceptEncoding, untried);
    if (!encoding) return { file };
    if (await isFile(file + SUFFIXES[encoding])) return { file: file + SUFFIXES[encoding], encoding };
    untried = untried.filter((other) => other !== encoding);
  }
}
