import * as v from 'valibot';
import { AbsentError } from '../errors';
import type { Upstream } from '../upstream/upstream';

const FILES_URL = 'https://quranenc.com/downloads/csv/';
const LIST_URL = 'https://quranenc.com/api/v1/translations/list';

const ListSchema = v.object({ translations: v.array(v.object({ key: v.string(), version: v.string() })) });

async function readVersions(upstream: Upstream): Promise<Map<string, string>> {
  if (upstream.list) {
    const oldestFirst = (await upstream.list(FILES_URL)).sort(new Intl.Collator('en', { numeric: true }).compare);
    const matches = oldestFirst.map((name) => /^(.+)_v([\d.]+)-csv\.1\.csv$/.exec(name));
    return new Map(matches.flatMap((match) => (match ? [[match[1], match[2]]] : [])));
  }
  const answer = await upstream.read(LIST_URL);
  try {
    const { translations } = v.parse(ListSchema, JSON.parse(answer.toString()));
    return new Map(translations.map(({ key, version }) => [key, version]));
  } catch (cause) {
    throw new Error(`${LIST_URL} did not answer with a list of translations`, { cause });
  }
}

/** Reads the newest version of a QuranEnc translation. The versions are asked for once. */
export function quranEncReader(upstream: Upstream): (key: string) => Promise<Buffer> {
  let versions: Promise<Map<string, string>> | undefined;
  return async (key) => {
    const version = (await (versions ??= readVersions(upstream))).get(key);
    if (!version) throw new AbsentError(`${upstream.list ? 'The mirror has' : 'QuranEnc lists'} no version of ${key}`);
    return upstream.read(`${FILES_URL}${key}_v${encodeURIComponent(version)}-csv.1.csv`);
  };
}
