import { DIGIT } from './verse-numbers';

/** "[12]" or "[138 b]". Words in brackets are the translator's, and stay. */
const MARKER = new RegExp(`\\[(${DIGIT}+(?: [a-z])?)\\]`);
const FOLLOWS_WITHOUT_SPACE = /^[\s.,)\]،।。、]/;
const TAKES_NO_SPACE_AFTER = /(?:^|[\s([«“‘'"-])$/;
const UNLABELLED = '*';

const startsWithCasedLetter = (text: string): boolean => text.charAt(0).toLowerCase() !== text.charAt(0).toUpperCase();

/** The text between a verse's markers, spaced to read well without them. `labels[n]` follows `runs[n]`. */
export function splitAtMarkers(marked: string): { runs: string[]; labels: string[] } {
  // Asterisks point into a glossary that no pack has.
  const text = marked.includes('*') ? marked.replace(/\*/g, '') : marked;
  if (!text.includes('[')) return { runs: [text.trim()], labels: [] };

  const pieces = text.split(MARKER);
  const runs: string[] = [];
  const labels: string[] = [];
  // Space is held back until the next words, so that a marker sits against the word that it explains.
  let space = '';
  let lastWords = '';
  for (let index = 0; index < pieces.length; index += 2) {
    const piece = pieces[index];
    if (FOLLOWS_WITHOUT_SPACE.test(piece)) space = '';
    else if (!space && startsWithCasedLetter(piece) && !TAKES_NO_SPACE_AFTER.test(lastWords.slice(-1))) space = ' ';
    const spaced = lastWords ? space + piece : piece.trimStart();
    const run = spaced.trimEnd();
    space = spaced.slice(run.length);
    lastWords = run || lastWords;
    runs.push(run);
    if (index > 0) labels.push(pieces[index - 1]);
  }
  return { runs, labels };
}

/** A verse's footnotes by label. They come as one text, at times with no line break between them. */
export function splitFootnotes(footnotes: string, labelsInVerse: readonly string[]): Map<string, string> {
  const pieces = footnotes.split(MARKER);
  const startsLine = (index: number): boolean => (index === 1 ? /(?:^|\n)\s*$/ : /\n\s*$/).test(pieces[index - 1]);
  // A label can also be a mention inside another footnote. The one that starts a line is the real one.
  const openings = new Map<string, number>();
  for (const opens of [startsLine, (index: number) => labelsInVerse.includes(pieces[index])]) {
    for (let index = 1; index < pieces.length; index += 2) {
      if (!openings.has(pieces[index]) && opens(index)) openings.set(pieces[index], index);
    }
  }

  const notes = [{ label: UNLABELLED, text: pieces[0] }];
  for (let index = 1; index < pieces.length; index += 2) {
    const [label, text] = [pieces[index], pieces[index + 1]];
    if (openings.get(label) === index) notes.push({ label, text });
    else notes[notes.length - 1].text += `[${label}]${text}`;
  }
  return new Map(
    notes
      .filter(({ text }) => /[^\s.*]/.test(text))
      .map(({ label, text }) => [label, text.replace(/^[.:]\s/, '').trim()]),
  );
}
