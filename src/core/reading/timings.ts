import type { TimingsPack } from '../../catalog/timings-pack';
import { installedPacks, packState } from '../downloads/pack-state';
import type { Services } from '../services';

/** A reciter's word timings, if there are any. They weigh less than a minute of the audio, so they come unasked. */
export async function openTimings(
  { packs, catalog }: Pick<Services, 'packs' | 'catalog'>,
  sourceId: string,
): Promise<TimingsPack | undefined> {
  const entry =
    installedPacks(packs.getState(), 'timings').find((pack) => pack.sourceId === sourceId) ??
    (await catalog.load())?.packs.find((pack) => pack.kind === 'timings' && pack.sourceId === sourceId);
  if (!entry) return undefined;
  const status = packState(packs.getState(), entry)?.status;
  if (!status || status === 'downloading') await packs.download(entry);
  return packs.open('timings', entry.id).catch(() => undefined);
}
