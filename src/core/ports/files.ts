export interface FileUri {
  /** What a player or font loader can open. It may differ after a restart, so it is never stored. */
  uri: string;
  release(): void;
}

/**
 * The app's downloads folder. Paths are relative to it, with `/` between names, and writing creates missing folders.
 * A write rejects with `StorageFullError` when there is no room, and a read rejects when there is no such file.
 */
export interface FilesPort {
  /** In bytes, or nothing when there is no such file. */
  size(path: string): Promise<number | undefined>;
  read(path: string): Promise<Uint8Array>;
  readText(path: string): Promise<string>;
  /** In lower-case hexadecimal. */
  sha256(path: string): Promise<string>;
  openUri(path: string): Promise<FileUri>;
  /** The names of a folder's files and folders, in any order. A missing folder has none. */
  list(folder: string): Promise<string[]>;
  append(path: string, bytes: Uint8Array): Promise<void>;
  /** Renames a file. Replacing one is not atomic on phones, so `to` should be a fresh name. */
  move(from: string, to: string): Promise<void>;
  /** Removes a file, or a folder with all that it holds, if it is there. */
  remove(path: string): Promise<void>;
  freeBytes(): Promise<number>;
  /** Runs a task once no other browser tab is running one of the same name. */
  exclusively<T>(name: string, task: () => Promise<T>): Promise<T>;
}

export const DOWNLOADS_FOLDER = 'downloads';
