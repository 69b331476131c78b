import { asciiDigit, UNSEEN } from '../text/letters';
import { wordsIn, type Role } from './reference-words';

/** A query taken apart: "Surah Al-Kahf 18:10" has a unit, a name and two numbers. */
export interface Reference {
  units: Exclude<Role, 'of'>[];
  name: string;
  /** The name comes before any number. */
  nameFirst: boolean;
  /** As they were typed. */
  numbers: number[];
  /** What the first number counts, if it is a surah or a verse. */
  leading: 'surah' | 'verse' | 'either';
  /** The end of a range, as in 2:255-257. */
  last?: number;
}

const ORDINAL_SIGN = /第(?=\s*\d)|제(?=\d)|(?:^|\s)제(?=\s+\d)/g;
// A number takes its ordinal ending with it. A lone digit between Latin letters is a letter, as in "ma3ana".
const TOKEN = /\d+(?:(?:st|nd|rd|th)\b|ನೇ)?|(?:[a-z]\d(?=[a-z])|[^\s\d])+/gi;
const DASH = /^[-\u2010-\u2015\u2212~\u301c]$/;

// A query's shape has # for a number, N for a word of a name, its dashes and colons, and these: "verse 10 of 18" is V#o#.
const SIGNS: Record<Role, string> = { surah: 'S', verse: 'V', juz: 'D', hizb: 'D', page: 'D', of: 'o', book: '' };
const VERSE_LEADS = [
  /^V+#(-#)?V*($|[oSN]|#S$)/, // verse 10 surah 18
  /^#(-#)?V+($|[oSN]|#S)/, // 10. ayet 18. sure
  /^#(-#)?o+S/, // 10 of surah 18
];
const EITHER_LEADS = /^#[SV]+#$/;

function leadingIn(shape: string): Reference['leading'] {
  if (EITHER_LEADS.test(shape)) return 'either';
  return VERSE_LEADS.some((form) => form.test(shape)) ? 'verse' : 'surah';
}

function tokensOf(query: string): string[] {
  const text = query
    .normalize('NFKC')
    .split(UNSEEN)
    .join('')
    .replace(/[\u0660-\u1819]/g, asciiDigit);
  return text.replace(ORDINAL_SIGN, ' ').match(TOKEN) ?? [];
}

export function readReference(query: string, roleOf: ReadonlyMap<string, Role>): Reference {
  const parts = tokensOf(query).map((token) => {
    const word = wordsIn(token).join('');
    return { token, word, role: roleOf.get(word) };
  });
  const units = parts.flatMap(({ role }) => (role && role !== 'of' ? [role] : []));
  const numbers: number[] = [];
  const name: string[] = [];
  let signs = '';
  for (const { token, word, role } of parts) {
    // Anywhere else, "of" and "the" belong to a name or to a text.
    const joins = units.length > 0 && numbers.length > 0 && !signs.endsWith('N');
    if (/^\d/.test(token)) {
      numbers.push(parseInt(token, 10));
      signs += '#';
    } else if (role && (role !== 'of' || joins)) signs += SIGNS[role];
    else if (word) {
      name.push(token);
      signs += 'N';
    } else if (DASH.test(token)) signs += '-';
    else if (token === ':') signs += ':';
  }
  // Punctuation counts only between two numbers.
  const shape = signs.replace(/(#[-:](?=#))|[-:]/g, '$1');
  const leading = leadingIn(shape);
  const isRange =
    leading === 'verse'
      ? /^V*#-#/.test(shape)
      : /#-#[^#]*$/.test(shape) && numbers.length > (name.length + units.length > 0 ? 1 : 2);
  const last = isRange ? numbers.splice(leading === 'verse' ? 1 : -1, 1)[0] : undefined;
  return { units, name: name.join(' '), nameFirst: /^[^#]*N/.test(shape), numbers, leading, last };
}
