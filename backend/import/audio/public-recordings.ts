import { audioFileName } from '../../../src/catalog/audio-source';
import type { VerseKey } from '../../../src/quran/verse-key';
import { AbsentError, listSome, Refusal } from '../errors';
import { importSource, type ImportRun } from '../run';
import type { Upstream } from '../upstream/upstream';
import { bareMp3 } from './mp3';
import { stockShelf } from './shelf';
import type { PublicRecording } from './sources';

/** A folder that has moved should not cost its host 6,236 requests. */
const GIVE_UP_AFTER = 10;
const PROGRESS_EVERY = 500;

/** Those of `verses` that are worth asking for. Only a mirror can tell beforehand. */
export async function versesOnOffer(upstream: Upstream, folderUrl: string, verses: VerseKey[]): Promise<VerseKey[]> {
  if (!upstream.list) return verses;
  const names = new Set(await upstream.list(folderUrl));
  return verses.filter((key) => names.has(audioFileName(key)));
}

/** Fetches those verses of `scope` that the site does not hold yet. */
export function importPublicRecording(run: ImportRun, recording: PublicRecording, scope: VerseKey[]): Promise<void> {
  const { voice, folderUrl, withheld = [] } = recording;
  return importSource(run, { kind: 'audio', id: voice.id, terms: voice.credit.terms }, async () => {
    const offered = await versesOnOffer(run.upstream, folderUrl, scope);
    const absent: string[] = [];
    const refused: string[] = [];

    const status = await stockShelf(run.site, voice, async (shelf) => {
      for (const key of shelf.verses()) if (withheld.includes(key)) await shelf.remove(key);
      const wanted = offered.filter((key) => !shelf.has(key) && !withheld.includes(key));
      for (const [done, key] of wanted.entries()) {
        if (done === GIVE_UP_AFTER && shelf.verses().length === 0) break;
        if (done > 0 && done % PROGRESS_EVERY === 0)
          run.report.progress(`${voice.id}: ${done} of ${wanted.length} files`);
        try {
          await shelf.put(key, bareMp3(await run.upstream.read(folderUrl + audioFileName(key), { cache: false })));
        } catch (error) {
          if (error instanceof AbsentError) absent.push(key);
          else if (error instanceof Refusal) refused.push(`${key} is ${error.message}`);
          else throw error;
        }
      }
      if (shelf.verses().length > 0) return;
      throw refused.length > 0 ? new Refusal(listSome(refused)) : new AbsentError(`No recordings from ${folderUrl}`);
    });

    const notes = Object.entries({ 'The upstream lacks': absent, 'Left out': refused, Withheld: withheld })
      .filter(([, verses]) => verses.length > 0)
      .map(([reason, verses]) => `${reason}: ${listSome(verses)}`);
    return { status, notes };
  });
}
