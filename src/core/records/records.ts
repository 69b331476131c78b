import type { ClockPort } from '../ports/clock';
import type { FilesPort } from '../ports/files';
import type { IdsPort } from '../ports/ids';
import type { StoragePort } from '../ports/storage';
import { createDrafts, type Drafts } from './drafts';
import { createFavourites, type Favourites } from './favourites';
import { createNotes, type Notes } from './notes';
import { createSpareCopy } from './spare-copy';

export interface Records {
  readonly favourites: Favourites;
  readonly notes: Notes;
  readonly drafts: Drafts;
}

export interface RecordsPorts {
  readonly storage: StoragePort;
  readonly files: FilesPort;
  readonly clock: ClockPort;
  readonly ids: IdsPort;
}

/** Reads nothing: each store loads when a screen first needs it. */
export function createRecords({ storage, files, clock, ids }: RecordsPorts): Records {
  const spareCopy = storage.needsSpareCopy ? createSpareCopy(storage, files) : undefined;
  return {
    favourites: createFavourites({ storage, spareCopy, clock }),
    notes: createNotes({ storage, spareCopy, clock, ids }),
    drafts: createDrafts(storage),
  };
}
