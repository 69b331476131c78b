import * as v from 'valibot';
import { encodeTimings, type TimingsPack } from '../../../src/catalog/timings-pack';
import { allVerses } from '../../../src/quran/verse-key';
import { RECITERS } from '../audio/sources';
import { decodeQul, QUL_CREDIT, qulUrl } from '../formats/qul';
import type { PackJob } from '../import-packs';
import type { Upstream } from '../upstream/upstream';
import { alignTimings } from './align-timings';
import { parseSource, reportLeftOut } from './checks';

/** The Quranic Universal Library's name for each of our reciters that it has timed. */
const TIMED: Readonly<Record<string, string>> = {
  husary: 'mahmoud-khalil-al-husary-murattal-hafs-957',
  shatri: 'abu-bakr-al-shatri-murattal-hafs-952',
  dosari: 'yasser-al-dosari-murattal-hafs-961',
};

const SourceSchema = v.record(
  v.string(),
  v.object({ segments: v.nullish(v.array(v.tuple([v.number(), v.number(), v.number()]))) }),
);

export const timingsUrl = (sourceId: string): string =>
  new URL(qulUrl(`../audio/audio_with_segments_compressed/ayah-recitation-${TIMED[sourceId]}.json.txt`)).href;

function timingsJob(upstream: Upstream, sourceId: string, label: string): PackJob {
  const id = `${sourceId}-timings`;
  const credit = { author: 'Tarteel', ...QUL_CREDIT };
  return {
    kind: 'timings',
    id,
    terms: credit.terms,
    read: async () => [await upstream.read(timingsUrl(sourceId))],
    async build([file]) {
      const source = parseSource(SourceSchema, await decodeQul(file));
      const timings: TimingsPack['timings'] = {};
      for (const key of allVerses()) {
        const aligned = alignTimings(key, source[key]?.segments ?? []);
        if (aligned) timings[key] = encodeTimings(aligned);
      }
      return {
        entry: { id, kind: 'timings', language: 'ar', label, sourceId, credit },
        render: (version) => JSON.stringify({ id, sourceId, version, credit, timings } satisfies TimingsPack),
        notes: reportLeftOut({ 'Could not be aligned': allVerses().filter((key) => !timings[key]) }),
      };
    },
  };
}

export const timingsJobs = (upstream: Upstream): PackJob[] =>
  RECITERS.filter(({ voice }) => voice.id in TIMED).map(({ voice }) => timingsJob(upstream, voice.id, voice.label));
