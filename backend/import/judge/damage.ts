const DAMAGE: [name: string, pattern: RegExp][] = [
  [
    'Markup',
    /<\/[a-z]+\d?>|<(?:br|hr|p|b|i|u)\s*\/?>|<[a-z]+\d? [\w-]+=|&(?:[a-z]{2,8}|#\d+|#x[\da-f]+);|\\u[\da-f]{4}|_x000d_/i,
  ],
  ['Letters lost to a cut HTML entity', /[#?]\d{3,5};|[^\d\s:(.,/-]\d{4};/],
  ['Control codes', /[\x01-\x08\x0e-\x19\x1b-\x1f]/],
  ['A spreadsheet’s error', /^\s*(?:#\S+|Err:\d+)\s*$/],
];

// UTF-8 read as Windows-1252, and letters that an old encoding turned into question marks.
const GARBLED = /[ÂÃÐÑØÙ][\u00a1-\u00b6]|à[¤-¹]|â€|[ã-é][\u0081-\u009d¸-º]|\?\?\?|[a-z]\?[a-z]/;

/** What makes a text unfit to show, whatever verse it belongs to. */
export const damageOf = (text: string): string | undefined => DAMAGE.find(([, pattern]) => pattern.test(text))?.[0];

export const isGarbled = (text: string): boolean => GARBLED.test(text);
