import { StorageFullError } from '../core/ports/errors';
import { DOWNLOADS_FOLDER, type FilesPort } from '../core/ports/files';

/** Browsers can move files of the origin-private file system, which TypeScript's DOM types do not say yet. */
interface MovableFile extends FileSystemFileHandle {
  move(folder: FileSystemDirectoryHandle, name: string): Promise<void>;
}

const isNamed = (error: unknown, name: string): boolean => error instanceof DOMException && error.name === name;

async function folderAt(names: string[], create = false): Promise<FileSystemDirectoryHandle> {
  let folder = await navigator.storage.getDirectory();
  for (const name of [DOWNLOADS_FOLDER, ...names]) folder = await folder.getDirectoryHandle(name, { create });
  return folder;
}

async function placeOf(path: string, create = false): Promise<[folder: FileSystemDirectoryHandle, name: string]> {
  const names = path.split('/');
  return [await folderAt(names.slice(0, -1), create), names[names.length - 1]];
}

async function handleAt(path: string, create = false): Promise<MovableFile> {
  const [folder, name] = await placeOf(path, create);
  return (await folder.getFileHandle(name, { create })) as MovableFile;
}

const fileAt = async (path: string): Promise<File> => (await handleAt(path)).getFile();

function ignoreMissing(error: unknown): undefined {
  if (!isNamed(error, 'NotFoundError')) throw error;
}

function rethrowWrite(cause: unknown): never {
  throw isNamed(cause, 'QuotaExceededError') ? new StorageFullError('The browser has no room', { cause }) : cause;
}

export const files: FilesPort = {
  size: (path) => fileAt(path).then(({ size }) => size, ignoreMissing),
  read: async (path) => new Uint8Array(await (await fileAt(path)).arrayBuffer()),
  readText: async (path) => (await fileAt(path)).text(),
  async sha256(path) {
    const digest = await crypto.subtle.digest('SHA-256', await (await fileAt(path)).arrayBuffer());
    return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join('');
  },
  async openUri(path) {
    // A copy, because a File stops being readable once it is moved or removed.
    const file = await fileAt(path);
    const uri = URL.createObjectURL(new Blob([await file.arrayBuffer()], { type: file.type }));
    return { uri, release: () => URL.revokeObjectURL(uri) };
  },
  async list(path) {
    const folder = await folderAt(path.split('/')).catch(ignoreMissing);
    const names: string[] = [];
    for await (const name of folder?.keys() ?? []) names.push(name);
    return names;
  },
  async append(path, bytes) {
    try {
      const handle = await handleAt(path, true);
      const { size } = await handle.getFile();
      const stream = await handle.createWritable({ keepExistingData: true });
      await stream.write({ type: 'write', position: size, data: bytes as Uint8Array<ArrayBuffer> });
      await stream.close();
    } catch (error) {
      rethrowWrite(error);
    }
  },
  async move(from, to) {
    const file = await handleAt(from);
    await placeOf(to, true)
      .then((place) => file.move(...place))
      .catch(rethrowWrite);
  },
  remove: (path) =>
    placeOf(path)
      .then(([folder, name]) => folder.removeEntry(name, { recursive: true }))
      .catch(ignoreMissing),
  async freeBytes() {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
  // A page without HTTPS has no locks, and no files either: the task then fails as it should, with a message.
  exclusively: async (name, task) => navigator.locks?.request(name, task) ?? task(),
};
