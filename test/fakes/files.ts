import { createHash } from 'node:crypto';
import { StorageFullError } from '../../src/core/ports/errors';

const URI_PREFIX = 'file:///downloads/';

export function fakeFiles() {
  const contents = new Map<string, Buffer>();
  const usedBytes = () => [...contents.values()].reduce((sum, { length }) => sum + length, 0);
  const under = (folder: string) => [...contents.keys()].filter((path) => path.startsWith(`${folder}/`));

  function existing(path: string) {
    const bytes = contents.get(path);
    if (!bytes) throw new Error(`No file ${path}`);
    return bytes;
  }

  const files = {
    contents,
    /** The size of the disk. */
    capacity: Infinity,
    /** URIs that were opened and not yet released. */
    openUris: new Set<{ uri: string }>(),
    usedBytes,
    pathOf: (uri: string) => uri.slice(URI_PREFIX.length),

    size: async (path: string) => contents.get(path)?.length,
    read: async (path: string) => new Uint8Array(existing(path)),
    readText: async (path: string) => existing(path).toString(),
    sha256: async (path: string) => createHash('sha256').update(existing(path)).digest('hex'),
    async openUri(path: string) {
      existing(path);
      const opened = { uri: URI_PREFIX + path, release: () => void files.openUris.delete(opened) };
      files.openUris.add(opened);
      return opened;
    },
    list: async (folder: string) => [
      ...new Set(under(folder).map((path) => path.slice(folder.length + 1).split('/')[0])),
    ],
    async append(path: string, bytes: Uint8Array) {
      // As on a phone, what fits is written before the failure.
      const fitting = bytes.subarray(0, await files.freeBytes());
      contents.set(path, Buffer.concat([contents.get(path) ?? Buffer.alloc(0), fitting]));
      if (fitting.length < bytes.length) throw new StorageFullError(path);
    },
    async move(from: string, to: string) {
      contents.set(to, existing(from));
      contents.delete(from);
    },
    async remove(path: string) {
      for (const each of [path, ...under(path)]) contents.delete(each);
    },
    exclusively: <T>(_name: string, task: () => Promise<T>) => task(),
    freeBytes: async (): Promise<number> =>
      files.capacity === Infinity ? Infinity : Math.max(0, files.capacity - usedBytes()),
  };
  return files;
}
