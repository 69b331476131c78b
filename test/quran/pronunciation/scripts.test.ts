import { LETTER_NAMES } from '../../../src/quran/pronunciation/letter-names';
import { notationOf } from '../../../src/quran/pronunciation/notation';
import { reciteWord } from '../../../src/quran/pronunciation/recite';
import { SCRIPT_IDS, scriptFor, type ScriptId } from '../../../src/quran/pronunciation/script-ids';
import { SCRIPTS } from '../../../src/quran/pronunciation/scripts';
import { spellOut } from '../../../src/quran/pronunciation/spell-out';
import { textOfRuns, transliterate } from '../../../src/quran/pronunciation/transliterate';
import { distinctWords, recite, verses } from './recited';

const runs = (key: string, id: ScriptId) => transliterate(notationOf(recite(key)), SCRIPTS[id]);
const written = (key: string, id: ScriptId) => textOfRuns(runs(key, id));

test.each<[ScriptId, string]>([
  ['latin', 'Bismillaahir-rahmaanir-raheem'],
  ['scholarly', 'Bismillāhir-raḥmānir-raḥīm'],
  ['kannada', 'ಬಿಸ್ಮಿಲ್ಲಾಹಿರ್ ರಹ್ಮಾನಿರ್ ರಹೀಮ್'],
  ['devanagari', 'बिस्मिल्लाहिर्-रह्\u200cमानिर्-रहीम्'],
  ['bengali', 'বিছমিল্লা-হির রাহমা-নির রাহীম'],
  ['gujarati', 'બિસ્મિલ્લાહિર્ રહ્\u200cમાનિર્ રહીમ્'],
  ['telugu', 'బిస్మిల్లాహిర్ రహ్మానిర్ రహీమ్'],
  ['malayalam', 'ബിസ്\u200cമില്ലാഹിർ റഹ്\u200cമാനിർ റഹീം'],
  ['tamil', 'பிஸ்மில்லாஹிர் ரஹ்மானிர் ரஹீம்'],
  ['cyrillic', 'Бисмилляахир-рахмаанир-рахиим'],
])('the basmala in %s', (id, text) => {
  expect(written('1:1', id)).toBe(text);
});

test.each<[string, string, ScriptId, string]>([
  ['letter names stand apart, and held vowels are tripled', '2:1', 'latin', 'Alif laaam meeem'],
  ['a compulsory stop ends a sentence', '6:124', 'latin', 'rusulullaah. Allaahu'],
  ['a sakta shows', '75:27', 'latin', 'man\u00a0· raaq'],
  ['s and h do not read as sh', '26:176', 'latin', 'as-haabul-aikatil-'],
  ['ay is one vowel sign', '1:7', 'devanagari', 'अलैहिम्'],
  ['a doubled y is not', '2:255', 'kannada', 'ಹಯ್ಯುಲ್'],
  ['r before a hamza does not climb onto the vowel', '36:2', 'kannada', 'ರ್\u200cಆ'],
  ['the l of Allah is hard after a', '112:1', 'cyrillic', 'хуваллааху'],
  ['a Tamil word opens with the dental n', '114:2', 'tamil', 'ன் நாஸ்'],
])('%s (%s)', (_, key, id, part) => {
  expect(written(key, id)).toContain(part);
});

test('each word has its own run, also where words are written as one', () => {
  expect(runs('112:1', 'latin')).toEqual([
    { word: 1, gap: '', text: 'Qul' },
    { word: 2, gap: ' ', text: 'huwa' },
    { word: 3, gap: '', text: 'llaahu' },
    { word: 4, gap: ' ', text: 'ahad' },
  ]);
});

test('the script follows the interface language until one is chosen', () => {
  expect(['kn', 'mr', 'uk', 'fr'].map((language) => scriptFor(null, language))).toEqual([
    'kannada',
    'devanagari',
    'cyrillic',
    'latin',
  ]);
  expect(scriptFor('tamil', 'kn')).toBe('tamil');
  expect(scriptFor('from-a-later-release', 'kn')).toBe('kannada');
});

describe('every word of every verse, every word alone and every letter is well formed', () => {
  const notations = new Set(Object.values(LETTER_NAMES));
  beforeAll(() => {
    for (const words of [...verses.keys()].map(recite)) {
      for (const notation of notationOf(words)) notations.add(notation);
      for (const { sound } of words.flatMap((word, index) => spellOut(word, words[index - 1])))
        if (sound) notations.add(sound);
    }
    for (const word of distinctWords()) notations.add(notationOf([reciteWord(word)])[0]);
  });

  /** Unicode lays out the Indic blocks alike. A font draws a dotted circle for a sign outside this grammar. */
  function syllablesOf(block: number) {
    const at = (from: number, to = from) => `[${String.fromCharCode(block + from)}-${String.fromCharCode(block + to)}]`;
    const nasal = `${at(0x01, 0x02)}?`;
    const consonant = `${at(0x15, 0x39)}${at(0x3c)}?`;
    const virama = `\u200d?${at(0x4d)}\u200c?`;
    const vowelSign = `(?:${at(0x3e, 0x4c)}|${at(0x57)})?`;
    return new RegExp(
      `^(?:${consonant}(?:${virama}|${vowelSign}${nasal})|${at(0x05, 0x14)}${nasal}|${OWN_LETTERS[block] ?? ''}[-‘’.· \u00a0])+$`,
    );
  }
  const OWN_LETTERS: Record<number, string> = { 0xb80: 'ஃ|', 0xd00: '[ൻർൽ]|' };
  const GRAMMARS: Record<ScriptId, RegExp> = {
    latin: /^[-a-z‘’.· \u00a0]+$/i,
    scholarly: /^[-a-zāīūēḥṣḍṭẓʾʿ.· \u00a0]+$/i,
    cyrillic: /^[-а-я‘’.· \u00a0]+$/i,
    devanagari: syllablesOf(0x900),
    bengali: syllablesOf(0x980),
    gujarati: syllablesOf(0xa80),
    tamil: syllablesOf(0xb80),
    telugu: syllablesOf(0xc00),
    kannada: syllablesOf(0xc80),
    malayalam: syllablesOf(0xd00),
  };

  // Each run is checked by itself, since a lit word is shaped apart from its neighbours.
  test.each(SCRIPT_IDS)('in %s', (id) => {
    const faults = [...notations].filter((notation) => {
      const text = textOfRuns(transliterate([notation], SCRIPTS[id]));
      return !GRAMMARS[id].test(text) || /\p{Unassigned}/u.test(text) || text !== text.normalize('NFC');
    });
    expect(notations.size).toBeGreaterThan(20_000);
    expect(faults).toEqual([]);
  });
});
