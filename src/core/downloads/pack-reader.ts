import type { PackEntry, PackKind } from '../../catalog/pack-entry';
import { createPieces } from '../../quran/pieces';
import type { FilesPort } from '../ports/files';
import { failureOf } from './failure';
import { packFile } from './pack-files';
import type { PackRef } from './pack-state';
import type { JsonPacks } from './parse-pack';

export interface PackContents extends JsonPacks {
  font: { id: string; uri: string };
}

export interface PackReader {
  /** The installed version, parsed and kept in memory. Rejects when there is none. */
  open<Kind extends PackKind>(kind: Kind, id: string): Promise<PackContents[Kind]>;
  /** What `open` gave, if it is still in memory. */
  peek<Kind extends PackKind>(kind: Kind, id: string): PackContents[Kind] | undefined;
  /** As `open`, but keeps nothing, so that going through every pack does not push out those on show. */
  read<Kind extends PackKind>(kind: Kind, id: string): Promise<PackContents[Kind]>;
}

interface Options {
  files: FilesPort;
  loaded: Promise<unknown>;
  installed(ref: PackRef): PackEntry | undefined;
  /** An installed pack's file has gone, or no longer parses. */
  onLost(entry: PackEntry): void;
}

/** How many of each kind stay in memory. A parsed pack takes several megabytes. */
const KEPT: Record<PackKind, number> = { translation: 3, tafsir: 1, words: 1, timings: 1, font: 8 };

export function createPackReader({ files, loaded, installed, onLost }: Options): PackReader {
  async function parse(entry: PackEntry): Promise<unknown> {
    const file = packFile(entry);
    try {
      if (entry.kind === 'font') return { id: entry.id, uri: (await files.openUri(file)).uri };
      const [{ parsePack }, text] = await Promise.all([import('./parse-pack'), files.readText(file)]);
      return parsePack(entry.kind, entry, text);
    } catch (error) {
      if (failureOf(error) === 'damaged' || (await files.size(file)) === undefined) onLost(entry);
      throw error;
    }
  }

  /** Every version asked for so far. Its place here is its number in the cache. */
  const versions: PackEntry[] = [];
  function numberOf(entry: PackEntry): number {
    const known = versions.findIndex((other) => packFile(other) === packFile(entry));
    return known >= 0 ? known : versions.push(entry) - 1;
  }
  const caches = Object.fromEntries(
    Object.entries(KEPT).map(([kind, keep]) => [kind, createPieces((number) => parse(versions[number]), keep)]),
  );

  async function entryOf(ref: PackRef): Promise<PackEntry> {
    await loaded;
    const entry = installed(ref);
    if (!entry) throw new Error(`The ${ref.kind} pack ${ref.id} is not downloaded`);
    return entry;
  }

  const peek = (kind: PackKind, id: string) => {
    const entry = installed({ kind, id });
    return entry && caches[kind].peek(numberOf(entry));
  };
  const open = async (kind: PackKind, id: string) => caches[kind].load(numberOf(await entryOf({ kind, id })));
  const read = async (kind: PackKind, id: string) => peek(kind, id) ?? parse(await entryOf({ kind, id }));
  return { open, peek, read } as PackReader;
}
