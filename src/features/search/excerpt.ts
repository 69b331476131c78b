import type { Span } from '../../core/search/found';

export interface Stretch {
  text: string;
  marked: boolean;
}

const LENGTH = 170;
const LEAD_IN = 45;
/** How far a cut may move to fall between words. */
const REACH = 30;
const BREAK = /[\s\u200b\u3001\u3002\uff0c\uff1b]/;
const MARK = /\p{M}/u;

function cutNear(text: string, place: number, step: 1 | -1): number {
  if (place < REACH || place > text.length - REACH) return step < 0 ? 0 : text.length;
  for (let moved = 0; moved < REACH; moved++)
    if (BREAK.test(text[place + moved * step])) return place + moved * step + 1;
  let cut = place;
  while (MARK.test(text[cut] ?? '')) cut++;
  return cut;
}

/** The few lines of a text that hold the most of its matches. */
export function excerpt(text: string, spans: readonly Span[]): Stretch[] {
  const markedFrom = (first: number): number =>
    spans.reduce(
      (size, [start, end]) => size + (start >= first && start < first + LENGTH - LEAD_IN ? end - start : 0),
      0,
    );
  const [first, firstEnd] = spans.reduce(
    (best, span) => (markedFrom(span[0]) > markedFrom(best[0]) ? span : best),
    spans[0] ?? [0, 0],
  );
  const from = cutNear(text, Math.min(first - LEAD_IN, text.length - LENGTH), -1);
  const to = cutNear(text, Math.max(from + LENGTH, firstEnd), 1);

  const edges = [from, ...spans.flat().map((edge) => Math.min(to, Math.max(from, edge))), to];
  const stretches = edges.slice(1).map((end, at) => ({ text: text.slice(edges[at], end), marked: at % 2 === 1 }));
  const gap = (cut: boolean): Stretch => ({ text: cut ? '…' : '', marked: false });
  return [gap(from > 0), ...stretches, gap(to < text.length)].filter((stretch) => stretch.text);
}
