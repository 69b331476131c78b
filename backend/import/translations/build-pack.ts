import type { Credit } from '../../../src/catalog/fields';
import { parseTranslationPack } from '../../../src/catalog/translation-pack';
import { allVerses, verseAt } from '../../../src/quran/verse-key';
import { Refusal } from '../errors';
import type { SourceText } from '../formats/rows';
import type { BuiltPack } from '../import-packs';
import { judge } from '../judge/judge';
import { nameVerses } from '../judge/marks';
import { directionOfText, languageFields } from '../languages';
import type { Edition } from './sources/source';

const unlessEmpty = <T extends object>(items: T): T | undefined => (Object.keys(items).length > 0 ? items : undefined);

export function buildTranslation(edition: Edition, source: SourceText, origin: Omit<Credit, 'author'>): BuiltPack {
  const { id, language, translator, alternative } = edition;
  const { rows, withheld, groups } = judge(source.rows, edition);
  const names = languageFields(language);
  if (
    directionOfText(
      source.rows
        .slice(0, 100)
        .map(({ text }) => text)
        .join(),
    ) !== names.direction
  ) {
    throw new Refusal(
      `It is not in the usual script of "${language}". Name the script in the tag, as in ur-Latn or ms-Arab.`,
    );
  }

  const leftOut = new Set([...withheld.values()].flat());
  const verses: Record<string, string> = {};
  const footnotes: Record<string, string> = {};
  allVerses().forEach((key, index) => {
    const row = rows[index];
    if (!row || leftOut.has(index)) return;
    verses[key] = row.text;
    if (row.footnotes?.trim()) footnotes[key] = row.footnotes;
  });

  const pack = parseTranslationPack({
    id,
    language,
    direction: names.direction,
    version: 0,
    verses,
    footnotes: unlessEmpty(footnotes),
    withheld: unlessEmpty([...leftOut].sort((a, b) => a - b).map(verseAt)),
    groups: unlessEmpty(groups.map((group) => [verseAt(group[0]), verseAt(group[group.length - 1])])),
    credit: { author: translator, upstreamVersion: source.upstreamVersion, notice: source.notice, ...origin },
  });
  // Every reader fetches the catalog, so the long notice travels with the pack alone.
  const credit = { ...(pack.credit as Credit), notice: undefined };
  return {
    entry: { id, kind: 'translation', label: translator, ...names, credit, preferred: !alternative },
    render: (version) => JSON.stringify({ ...pack, version }),
    notes: [...withheld].map(([reason, indexes]) => `Withheld. ${reason}: ${nameVerses(indexes).join(', ')}`),
  };
}
