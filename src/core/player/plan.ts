import { hasVerse } from '../../catalog/audio-source';
import { opensWithBasmala } from '../../quran/surahs';
import {
  FIRST_VERSE,
  firstVerseOfSurah,
  lastVerseOfSurah,
  nextVerse,
  previousVerse,
  surahOf,
  verseIndex,
  verseOf,
  type VerseKey,
} from '../../quran/verse-key';
import { playsOfEachVerse, sourcesOf, voicesIn, type Count, type Options, type Repeat } from './options';
import type { Step } from './state';

const PAUSE_GRAIN_MS = 250;

const allows = (count: Count, done: number): boolean => count === 'forever' || done < count;

/** The verses that are repeated together, if any. */
export function passageOf(repeat: Repeat, verse: VerseKey): { from: VerseKey; to: VerseKey; count: Count } | undefined {
  if (repeat.mode === 'range') return repeat;
  if (repeat.mode !== 'surah') return undefined;
  return { from: firstVerseOfSurah(surahOf(verse)), to: lastVerseOfSurah(surahOf(verse)), count: repeat.count };
}

export const isOutsideRange = (repeat: Repeat, verse: VerseKey): boolean =>
  repeat.mode === 'range' && (verseIndex(verse) < verseIndex(repeat.from) || verseIndex(verse) > verseIndex(repeat.to));

/** One play of a verse. A voice that lacks the verse is left out, unless all do: the player then stops and says so. */
function partsOf({ voices, pause }: Options, verse: VerseKey): Step['part'][] {
  const all = voicesIn(voices.mode);
  const [first = all[0], ...rest] = all.filter((voice) => voices[voice] && hasVerse(voices[voice], verse));
  return pause > 0 ? [first, 'pause', ...rest] : [first, ...rest];
}

export const startOfPlay = (options: Options, { verse, play, pass }: Omit<Step, 'part'>): Step => ({
  verse,
  part: partsOf(options, verse)[0],
  play,
  pass,
});

function hasBasmala({ voices }: Options, verse: VerseKey): boolean {
  if (verseOf(verse) !== 1 || !opensWithBasmala(surahOf(verse))) return false;
  const [source] = sourcesOf(voices);
  return !!source && source.basmala !== false && hasVerse(source, FIRST_VERSE) && hasVerse(source, verse);
}

export const startOfVerse = (options: Options, verse: VerseKey, pass = 1): Step =>
  pass === 1 && hasBasmala(options, verse)
    ? { verse, part: 'basmala', play: 1, pass }
    : startOfPlay(options, { verse, play: 1, pass });

/** Where "next" leads, or nothing at the end of the last pass or of the Quran. */
export function verseAfter(options: Options, step: Step): Step | undefined {
  if (step.part === 'basmala') return startOfPlay(options, step);
  const passage = passageOf(options.repeat, step.verse);
  if (step.verse === passage?.to) {
    return allows(passage.count, step.pass) ? startOfVerse(options, passage.from, step.pass + 1) : undefined;
  }
  const verse = nextVerse(step.verse);
  return verse && startOfVerse(options, verse, step.pass);
}

export function verseBefore(options: Options, { verse, pass }: Step): Step {
  const isFirst = verse === passageOf(options.repeat, verse)?.from;
  return startOfVerse(options, isFirst ? verse : (previousVerse(verse) ?? verse), pass);
}

/** What follows when `step`, which lasts `lengthMs` if that is known, has played to its end. */
export function stepAfter(options: Options, step: Step, lengthMs = 0): Step | undefined {
  const { verse, play, pass } = step;
  if (step.part === 'basmala') return startOfPlay(options, step);

  // A pause that was turned off while it ran still has its place in the order.
  const parts = partsOf(step.part === 'pause' ? { ...options, pause: 1 } : options, verse);
  const part = parts[parts.indexOf(step.part) + 1];
  if (part === 'pause') {
    return {
      verse,
      part,
      play,
      pass,
      pauseMs: Math.ceil((lengthMs * options.pause) / PAUSE_GRAIN_MS) * PAUSE_GRAIN_MS,
    };
  }
  if (part) return { verse, part, play, pass };
  if (allows(playsOfEachVerse(options.repeat), play)) return startOfPlay(options, { verse, play: play + 1, pass });
  return verseAfter(options, step);
}

/** For the sleep timer. The end of a pass counts too, since a repeated range may never reach the surah's. */
export const endsSurah = (step: Step, next: Step): boolean =>
  surahOf(next.verse) !== surahOf(step.verse) || next.pass !== step.pass;
