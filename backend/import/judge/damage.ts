const DAMAGE: [name: string, pattern: RegExp][] = [
  [
    'Markup',
    /<\/[a-z]+\d?>|<(?:br|hr|p|b|i|u)\s*\/?>|<[a-z]+\d? [\w-]+=|&(?:[a-z]{2,8}|#\d+|#x[\da-f]+);|\\u[\da-f]{4}|_x000d_/i,
  ],
  ['Letters lost to a cut HTML entity', /[#?]\d{3,5};|[^\d\s:(.,/-]\d{4};/],
  ['Control codes', /[\x01-\x08\x0e-\x19\x1b-\x1f]/],
  ['A spreadsheet’s error', /^\s*(?:#\S+|Err:\d+)\s*$/],
];

const GARBLED = [
  // UTF-8 read as Windows-1252.
  /[ÂÃÐÑØÙ][\u00a1-\u00b6]|à[¤-¹]|â€|[ã-é][\u0081-\u009d¸-º]/,
  // Letters that an old encoding turned into question marks.
  /\?\?\?/,
  // Old Indian fonts kept their conjuncts at Windows-1252's codes, and converters leave some behind.
  /[\u0900-\u0dff][¡-ª¬®-¶¸-º¼-ÿŒœŠšŸƒ‚›]|[¯¤À-ÿŒœŠšŸƒ›][\u0900-\u0dff]/,
];

/** What makes a text unfit to show, whatever verse it belongs to. */
export const damageOf = (text: string): string | undefined => DAMAGE.find(([, pattern]) => pattern.test(text))?.[0];

export const isGarbled = (text: string): boolean => GARBLED.some((pattern) => pattern.test(text));

/** A question mark inside a word is an accented letter that was lost, or now and then only a missing space. */
export const mayBeGarbled = (text: string): boolean => isGarbled(text) || /[a-z]\?[a-z]/.test(text);
