import type { Catalog } from '../../src/catalog/catalog';
import { listSome } from './errors';
import { STATUSES, type Outcome, type Status } from './report';

const NAMED: readonly Status[] = ['withdrawn', 'absent', 'refused', 'failed'];

export function summarise(outcomes: readonly Outcome[], { packs, audioSources }: Catalog): string {
  const counts = STATUSES.flatMap((status) => {
    const ids = outcomes.filter((outcome) => outcome.status === status).map(({ id }) => id);
    return ids.length === 0
      ? []
      : `${ids.length} ${status}${NAMED.includes(status) ? `: ${listSome(ids.sort())}` : ''}`;
  });
  const translations = packs.filter(({ kind }) => kind === 'translation');
  const languages = new Set(translations.map(({ language }) => language.split('-')[0]));
  const listed =
    `In the catalog: translations ${translations.length}, their languages ${languages.size}, ` +
    `other packs ${packs.length - translations.length}, audio sources ${audioSources.length}`;
  return ['', ...counts, listed].join('\n');
}
