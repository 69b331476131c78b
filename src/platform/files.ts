import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { StorageFullError } from '../core/ports/errors';
import { DOWNLOADS_FOLDER, type FilesPort } from '../core/ports/files';

/** A file system refuses writes a little before it reports no space. */
const NEARLY_FULL_BYTES = 4_000_000;

const fileAt = (path: string): File => new File(Paths.document, DOWNLOADS_FOLDER, path);
const folderAt = (path: string): Directory => new Directory(Paths.document, DOWNLOADS_FOLDER, path);

async function writing(file: File, byteCount: number, write: () => Promise<void>): Promise<void> {
  try {
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    await write();
  } catch (cause) {
    // A full disk has no error code of its own.
    if (Paths.availableDiskSpace < byteCount + NEARLY_FULL_BYTES) throw new StorageFullError(file.name, { cause });
    throw cause;
  }
}

export const files: FilesPort = {
  async size(path) {
    const file = fileAt(path);
    return file.exists ? file.size : undefined;
  },
  read: async (path) => fileAt(path).bytes(),
  readText: async (path) => fileAt(path).text(),
  sha256: async (path) => fileAt(path).digest('SHA-256'),
  async openUri(path) {
    const file = fileAt(path);
    if (!file.exists) throw new Error(`No file ${path}`);
    return { uri: file.uri, release() {} };
  },
  async list(path) {
    const folder = folderAt(path);
    return folder.exists ? folder.list().map(({ name }) => name) : [];
  },
  async append(path, bytes) {
    const file = fileAt(path);
    await writing(file, bytes.length, async () => {
      if (!file.exists) file.create();
      // Unlike a handle, File.write may crash iOS when it appends to a full disk.
      const handle = file.open(FileMode.Append);
      await handle.writeBytes(bytes).finally(() => handle.close());
    });
  },
  async move(from, to) {
    const target = fileAt(to);
    await writing(target, 0, () => fileAt(from).move(target, { overwrite: true }));
  },
  async remove(path) {
    const { exists, isDirectory } = Paths.info(Paths.join(Paths.document, DOWNLOADS_FOLDER, path));
    if (exists) (isDirectory ? folderAt(path) : fileAt(path)).delete();
  },
  // iOS's figure leaves out what it would purge to make room, so there only a failed write shows a full disk.
  freeBytes: async () => (Platform.OS === 'ios' ? Infinity : Paths.availableDiskSpace),
  exclusively: (_name, task) => task(),
};
