export interface ReadOptions {
  /** False for files that are published as they are, such as recordings: a cached copy would double the disk used. */
  cache?: boolean;
}

/** Other people's files, always named by their live URL. */
export interface Upstream {
  /** Throws `AbsentError` where there is no such file. */
  read(url: string, options?: ReadOptions): Promise<Buffer>;
  /** The names in a folder. Only a mirror can tell. */
  list?(folderUrl: string): Promise<string[]>;
}
