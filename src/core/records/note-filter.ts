import { fold, foldWords } from '../search/text/fold';
import { inBatches } from './batches';
import type { Entry } from './entry';
import type { Notes } from './notes';

/** Reports the matches so far after each batch, in the order given. Returns what stops it. */
export type NoteFilter = (
  entries: readonly Entry[],
  query: string,
  report: (matches: readonly Entry[], isDone: boolean) => void,
) => () => void;

/** Finds the notes that hold every word of a query. It folds each note once, so make a new one when notes change. */
export function createNoteFilter(notes: Pick<Notes, 'read'>): NoteFilter {
  const folded = new Map<string, string>();

  const bodiesOf = async (entries: readonly Entry[]): Promise<string[]> =>
    (await notes.read(entries.map(({ key }) => key))).map((note) => (note.status === 'read' ? note.value.body : ''));

  async function withWords(entries: readonly Entry[], words: readonly string[]): Promise<Entry[]> {
    const unread = entries.filter(({ key }) => !folded.has(key));
    (await bodiesOf(unread)).forEach((body, index) => folded.set(unread[index].key, fold(body).replaceAll("'", '')));
    return entries.filter(({ key }) => words.every((word) => folded.get(key)?.includes(word)));
  }

  /** Folding leaves nothing of a query such as "?" or an emoji. */
  async function withSymbols(entries: readonly Entry[], symbols: string): Promise<Entry[]> {
    const bodies = await bodiesOf(entries);
    return entries.filter((_, index) => bodies[index].includes(symbols));
  }

  return (entries, query, report) => {
    const words = foldWords(query);
    let isStopped = false;

    async function scan(): Promise<void> {
      let matches: Entry[] = [];
      for (const batch of inBatches(entries)) {
        if (matches.length > 0) report(matches, false);
        matches = matches.concat(await (words.length > 0 ? withWords(batch, words) : withSymbols(batch, query.trim())));
        if (isStopped) return;
      }
      report(matches, true);
    }

    void scan();
    return () => void (isStopped = true);
  };
}
