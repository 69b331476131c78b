import * as v from 'valibot';
import { listSome, Refusal } from '../errors';

/** Past one verse in fifty, the faults that were found suggest more that were not. */
const MOST_LEFT_OUT = 125;

export function parseSource<T>(schema: v.GenericSchema<unknown, T>, json: unknown): T {
  const result = v.safeParse(schema, json, { abortEarly: true });
  if (!result.success) throw new Refusal(`The file is not in the expected format.\n${v.summarize(result.issues)}`);
  return result.output;
}

/** The report's lines about verses that get nothing, by reason. Refuses a source that has too many. */
export function reportLeftOut(versesByReason: Readonly<Record<string, readonly string[]>>): string[] {
  const reasons = Object.entries(versesByReason).filter(([, verses]) => verses.length > 0);
  const lines = reasons.map(([reason, verses]) => `${reason}: ${listSome(verses, 30)}`);
  const count = new Set(reasons.flatMap(([, verses]) => verses)).size;
  if (count > MOST_LEFT_OUT) throw new Refusal([`${count} verses are missing or suspect.`, ...lines].join('\n'));
  return lines;
}
