import { range, spanHolding } from '../../../quran/numbers';
import { verseAt } from '../../../quran/verse-key';
import { NOT_FOUND, type ArabicHit, type Found } from '../found';
import { align, SCALE } from './align';
import { ENDS_WORD, SHARED } from './alphabet';
import { COST, hear, type Heard } from './hear';
import { likelyWindows } from './likely-windows';
import { WINDOW, type SoundIndex } from './sound-index';

const FEWEST_SOUNDS = 4;
const MOST_SOUNDS = 60;
/** The search ends after this many windows in a row without a match; later while it has no close one. */
const PATIENCE = 150;
/** How much worse than the best a match may be. */
const MARGIN = 6;
const SLACK = 6;

interface Match {
  cost: number;
  start: number;
  end: number;
}

function matchIn({ sounds }: SoundIndex, heard: readonly Heard[], window: number, limit: number): Match | undefined {
  const from = Math.max(0, window * WINDOW - SLACK);
  const recited = sounds.subarray(from, (window + 1) * WINDOW + heard.length + SLACK);
  const openings: number[] = [];
  for (let at = 0; at <= recited.length; at++) {
    const opensWord = from + at === 0 || sounds[from + at - 1] & ENDS_WORD || sounds[from + at] & SHARED;
    openings[at] = (opensWord ? 0 : COST.likely * SCALE) + at;
  }
  let best: Match | undefined;
  align(heard, recited, openings, limit)?.forEach((cell, at) => {
    const cost = Math.floor(cell / SCALE) + (recited[at - 1] & ENDS_WORD ? 0 : COST.slight);
    if (cost <= limit && (!best || cost < best.cost)) best = { cost, start: from + (cell % SCALE), end: from + at };
  });
  return best;
}

/** A match that starts on the last sounds of a verse belongs to the next. */
const verseOf = ({ verseStarts }: SoundIndex, { start, end }: Match): number =>
  spanHolding(verseStarts, Math.min(start + 2, end - 1)) - 1;

function hitOf({ sounds, verseStarts }: SoundIndex, verse: number, { start, end }: Match): ArabicHit {
  const wordAt = (place: number): number =>
    1 +
    sounds
      .subarray(verseStarts[verse], Math.min(place, verseStarts[verse + 1] - 1))
      .filter((sound) => sound & ENDS_WORD).length;
  const first = wordAt(start + 1);
  return { key: verseAt(verse), words: range(first, Math.max(first, wordAt(end - 2))) };
}

function toleranceFor(query: string, sounds: number, onlyClose: boolean): number {
  const beyondFewest = sounds - FEWEST_SOUNDS;
  if (onlyClose) return Math.floor(beyondFewest / 2);
  // However short, a few words may hold a slip of the finger.
  const oneSlip = query.includes(' ') && query.length >= 10 ? COST.wrong + COST.likely : 0;
  return Math.max(oneSlip, Math.floor(COST.likely + beyondFewest * 1.6));
}

export const canBeHeard = (query: string): boolean => hear(query).length >= FEWEST_SOUNDS;

/**
 * The verses that sound like the query, closest first. Many ordinary words sound a little like some verse, so
 * `onlyClose` allows no more than another spelling of the same sounds.
 */
export function* findSound(index: SoundIndex, query: string, onlyClose: boolean): Generator<void, Found<ArabicHit>> {
  const heard = hear(query).slice(0, MOST_SOUNDS);
  if (heard.length < FEWEST_SOUNDS) return NOT_FOUND;
  let limit = toleranceFor(query, heard.length, onlyClose);

  const matches = new Map<number, Match>();
  let misses = 0;
  for (const windows of likelyWindows(index, heard)) {
    for (let at = 0; at < windows.length && misses < (limit > MARGIN + COST.likely ? 4 : 1) * PATIENCE; at++) {
      const match = matchIn(index, heard, windows[at], limit);
      misses = match ? 0 : misses + 1;
      if (match) {
        const verse = verseOf(index, match);
        if (match.cost < (matches.get(verse)?.cost ?? Infinity)) matches.set(verse, match);
        limit = Math.min(limit, match.cost + MARGIN);
      }
      if (at % 16 === 0) yield;
    }
  }
  const ranked = Array.from(matches)
    .filter(([, { cost }]) => cost <= limit)
    .sort((a, b) => a[1].cost - b[1].cost || a[0] - b[0]);
  return {
    count: ranked.length,
    first: (most) => ranked.slice(0, most).map(([verse, match]) => hitOf(index, verse, match)),
  };
}
