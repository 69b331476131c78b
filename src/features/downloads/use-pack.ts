import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { PackEntry, PackKind } from '../../catalog/pack-entry';
import type { PackContents } from '../../core/downloads/pack-reader';
import { packState, type PackState } from '../../core/downloads/pack-state';
import { useServices } from '../common/services';
import { usePiece } from '../common/use-piece';

type Id = string | null | undefined;

/** Changes with every percent of a download. */
export const usePackState = (kind: PackKind, id: Id): PackState | undefined =>
  useStore(useServices().packs, (packs) => (id ? packState(packs, { kind, id }) : undefined));

export interface OpenedPack<Kind extends PackKind> {
  /** The version on the device, if any. */
  entry?: PackEntry;
  pack?: PackContents[Kind];
  /** Set when it is on the device but did not open. */
  retry?(): void;
}

/** A downloaded pack, at once if it is in memory. It starts no download. */
export function usePack<Kind extends PackKind>(kind: Kind, id: Id): OpenedPack<Kind> {
  const { packs } = useServices();
  const entry = useStore(packs, (all) => (id ? packState(all, { kind, id })?.installed : undefined));
  const versions = useMemo(
    () => ({ load: () => packs.open(kind, id ?? ''), peek: () => packs.peek(kind, id ?? '') }),
    [packs, kind, id],
  );
  const { value, retry } = usePiece(versions, entry?.version);
  // Until a newly chosen pack has opened, the value is still the one before.
  return { entry, pack: value?.id === id ? value : undefined, retry };
}
