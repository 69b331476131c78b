import type { Bookmarks } from '../bookmark/bookmark';
import type { Records } from '../records/records';
import type { StoredValue } from '../records/stored-value';
import type { Settings } from '../settings/settings';

export interface BackupStores {
  readonly records: Records;
  readonly settings: StoredValue<Settings>;
  readonly bookmark: StoredValue<Bookmarks>;
}

/** Rejects rather than pass defaults off as the reader's own. */
export async function storedState<T>(stored: StoredValue<T>): Promise<T> {
  if (!(await stored.load())) throw new Error('A stored value could not be read');
  return stored.getState();
}
