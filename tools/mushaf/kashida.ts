import { KASHIDA } from '../../src/quran/mushaf/metrics';
import { displayCharacters } from './display';
import type { ShapedWord, Shaper } from './shaper';

const TATWEEL = 0x640;

/** A letter that joins the next, but not lam; its plain vowels; and then a letter that may follow a kashida. */
const JOIN = /[ئبت-خس-غف-كم-هي][\u064b-\u0651\u06e1]*(?=[آ-ثد-غف-وٱ]|ي[^ء-ي]*[ء-ي])/g;
const NAME_OF_ALLAH = /ل[\u064e\u0650\u0651]*ل[\u064e\u0651]{2}ه/;
/** The disjoined letters carry no vowel. */
const VOWEL = /[\u064b-\u0650]/;
const RARE_MARK = /[\u065c\u06db\u06dc\u06e0\u06e4\u06e7-\u06e9\u06ec\u2009]/;

/** Where `stretched` has its one stroke, if it is otherwise `plain` glyph for glyph. */
function strokeIn(stretched: ShapedWord, plain: ShapedWord): number | undefined {
  const at = stretched.glyphs.findIndex(({ id, cluster }) => id === KASHIDA.glyph && cluster < 0);
  if (at < 0 || stretched.glyphs.length !== plain.glyphs.length + 1) return undefined;
  const same = plain.glyphs.every(({ id, x, y }, index) => {
    const moved = stretched.glyphs[index < at ? index : index + 1];
    return moved.id === id && moved.y === y && moved.x === x + (index < at ? 0 : KASHIDA.width);
  });
  return same && stretched.glyphs[at].y === 0 ? at : undefined;
}

/** A kashida parts a word's glyphs before `cut`, and its strokes begin where glyph `letter` began. */
export interface Join {
  cut: number;
  letter: number;
}

/**
 * The word's last join that may be lengthened. The font must draw the word with a tatweel there exactly as without,
 * so that one list of glyphs serves both views and kashida can never change a letter's form.
 */
export function findJoin(word: string, shaper: Shaper): Join | undefined {
  if (NAME_OF_ALLAH.test(word) || !VOWEL.test(word) || RARE_MARK.test(word)) return undefined;
  const plain = shaper.shapeWord(word);
  for (const { 0: match, index } of [...word.matchAll(JOIN)].reverse()) {
    const characters = displayCharacters(word);
    characters.splice(
      characters.findIndex(({ offset }) => offset === index + match.length),
      0,
      { code: TATWEEL, offset: -1 },
    );
    const stretched = shaper.shapeCharacters(characters);
    const cut = strokeIn(stretched, plain);
    const letter = plain.glyphs.findIndex(
      ({ x }, at) => cut !== undefined && at >= cut && x === stretched.glyphs[cut].x,
    );
    if (cut !== undefined && letter >= 0) return { cut, letter };
  }
  return undefined;
}
