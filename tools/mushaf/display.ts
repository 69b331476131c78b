/** A character to shape, and the offset in the source word that it stands for. */
export interface DisplayCharacter {
  code: number;
  offset: number;
}

const DROPPED = '\0';

/** What this font needs to draw the text rightly. Each keeps the length, so offsets still point into the source. */
const DISPLAY_CHANGES: readonly [RegExp, string][] = [
  // The low small meem draws a black blob. The font lowers the high one after a kasra by itself.
  [/\u06ed/g, '\u06e2'],
  // The font makes room for a dagger alif by itself.
  [/\u0640(?=\u0670)/g, DROPPED],
  // In 17:7 the small waw is lost on a tatweel.
  [/(?<=\u0633\u064f)\u0640(?=\u0654\u064f\u0648)/g, '\u200d'],
  // In 2:72 the font cannot seat a hamza on a dagger alif.
  [/\u2009\u0670\u0654/g, '\u0670\u0621\u06e1'],
];

export function displayCharacters(word: string): DisplayCharacter[] {
  const shown = DISPLAY_CHANGES.reduce((text, [pattern, replacement]) => text.replace(pattern, replacement), word);
  return [...shown].flatMap((character, offset) =>
    character === DROPPED ? [] : [{ code: character.charCodeAt(0), offset }],
  );
}
