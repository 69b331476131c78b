import { range, spanHolding } from '../../../quran/numbers';
import { verseAt } from '../../../quran/verse-key';
import { NOT_FOUND, type ArabicHit, type Found } from '../found';
import { align, SCALE } from './align';
import { ENDS_WORD, SHARED, SOUND_MASK } from './alphabet';
import { COST, hear, type Heard } from './hear';
import { likelyWindows } from './likely-windows';
import { withManner } from './manner';
import { nearestWindows } from './nearest-windows';
import { WINDOW, type SoundIndex } from './sound-index';

const FEWEST_SOUNDS = 4;
const MOST_SOUNDS = 60;
/** The search ends after this many windows in a row without a match. */
const PATIENCE = 150;
/** How much worse than the best a match may be. */
const MARGIN = 6;
/** A match that costs this much is more than another spelling. */
const MISTYPED = 4;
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

/** Closest first. After a typo several wordings may be meant, so one that many verses repeat makes way for the others. */
function inOrder({ sounds }: SoundIndex, matches: [verse: number, match: Match][]): { verse: number; match: Match }[] {
  const wordings = new Set<string>();
  return matches
    .sort((a, b) => a[1].cost - b[1].cost || a[0] - b[0])
    .map(([verse, match]) => {
      const wording = sounds
        .subarray(match.start, match.end)
        .map((sound) => sound & SOUND_MASK)
        .join();
      const isRepeat = match.cost >= MISTYPED && wordings.has(wording);
      wordings.add(wording);
      return { verse, match, rank: match.cost + (isRepeat ? MISTYPED : 0) };
    })
    .sort((a, b) => a.rank - b.rank || a.verse - b.verse);
}

function toleranceFor(query: string, sounds: number, onlyClose: boolean): number {
  const beyondFewest = sounds - FEWEST_SOUNDS;
  if (onlyClose) return Math.floor(beyondFewest / 2);
  // However short, a few words may hold a slip of the finger.
  const oneSlip = query.includes(' ') && query.length >= 10 ? COST.wrong + COST.vowel : 0;
  return Math.max(oneSlip, Math.floor(COST.likely + COST.slight + beyondFewest * 1.6));
}

export const canBeHeard = (query: string): boolean => hear(query).length >= FEWEST_SOUNDS;

/**
 * The verses that sound like the query, closest first. Many ordinary words sound a little like some verse, so
 * `onlyClose` allows no more than another spelling of the same sounds.
 */
export function* findSound(index: SoundIndex, query: string, onlyClose: boolean): Generator<void, Found<ArabicHit>> {
  const plain = hear(query).slice(0, MOST_SOUNDS);
  const heard = onlyClose ? plain : withManner(plain);
  if (heard.length < FEWEST_SOUNDS) return NOT_FOUND;
  let limit = toleranceFor(query, heard.length, onlyClose);

  const matches = new Map<number, Match>();
  let least = Infinity;
  const tried = new Set<number>();
  function* tryWindows(byLikelihood: number[][]): Generator<void> {
    let misses = 0;
    for (const windows of byLikelihood) {
      for (let at = 0; at < windows.length && misses < PATIENCE; at++) {
        if (tried.has(windows[at])) continue;
        tried.add(windows[at]);
        const match = matchIn(index, heard, windows[at], limit);
        misses = match ? 0 : misses + 1;
        if (match) {
          const verse = verseOf(index, match);
          if (match.cost < (matches.get(verse)?.cost ?? Infinity)) matches.set(verse, match);
          least = Math.min(least, match.cost);
          limit = Math.min(limit, least + MARGIN);
        }
        if (tried.size % 16 === 0) yield;
      }
    }
  }
  yield* tryWindows(likelyWindows(index, plain));
  if (!onlyClose && least >= MISTYPED) yield* tryWindows(yield* nearestWindows(index, plain));

  const ranked = inOrder(
    index,
    Array.from(matches).filter(([, { cost }]) => cost <= limit),
  );
  return {
    count: ranked.length,
    first: (most) => ranked.slice(0, most).map(({ verse, match }) => hitOf(index, verse, match)),
  };
}
