import { reciteVerse, reciteWord } from '../../../src/quran/pronunciation/recite';
import { phonemesOf } from '../../../src/quran/pronunciation/recited-word';
import { wordsOf } from '../../../src/quran/words';
import { distinctWords, verses, wordAt } from './recited';

describe('in a verse', () => {
  test.each([
    ['the name of Allah has an unwritten ā', '1:1:1', 'bismi llāhi'],
    ['a word that only looks like it has none', '77:31:6', 'llahab'],
    ['a sun letter swallows the article', '1:1:3', 'rraḥmāni rraḥīm'],
    ['a long vowel is short before a wasl', '1:6:1', 'ʾihdina ṣṣirāṭa'],
    ['a verse starts on a wasl with u', '7:55:1', 'ʾudʿū rabbakum'],
    ['a shadda that opens a verse is not doubled', '2:105:1', 'mā yawaddu'],
    ['a tanwin takes i before a wasl', '53:50:3', 'ʿādani lʾūlā'],
    ['n merges into r', '2:5:4', 'mir rabbihim'],
    ['n merges into y with a hum', '2:8:3', 'maỹ ỹaqūlu'],
    ['n does not merge inside a word', '61:4:10', 'bunyānum marṣūṣ'],
    ['n turns into m before b', '2:27:5', 'miɱ baʿdi'],
    ['n is hidden before q', '2:4:8', 'miŋ qablika'],
    ['n is clear before a throat letter', '112:4:4', 'kufuwan ʾaḥad'],
    ['ṭ merges into t only in part', '5:28:2', 'basaṭta ʾilayya'],
    ['b merges into m', '11:42:14', 'rkam maʿanā'],
    ['a sakta blocks a merging', '75:27:2', 'man| rāq'],
    ['the alif of "I" is short when reading on', '2:258:21', 'ʾana ʾuḥyī'],
    ['a compulsory stop ends one phrase and starts the next', '7:148:19', 'sabīlā ʾittaḫaḏūhu'],
    ['disjoined letters are said by name', '19:1:1', 'kāfhāyāʿayŋṣād'],
    ['the letter nun stays clear before w', '68:1:1', 'nūn walqalami'],
    ['the imala', '11:41:6', 'majrēhā wamursāhā'],
    ['the eased hamza', '41:44:9', 'ʾaəʿjamiyyuŵ ŵaʿarabiyyuŋ'],
    ['a small sin turns ṣ into s', '2:245:14', 'wayabsuṭu waʾilayhi'],
    ['but not in 52:37', '52:37:7', 'lmuṣayṭirūn'],
    ['the small waw that is not encoded', '17:7:12', 'liyasūʾū wujūhakum'],
    ['a small alif that only seats a hamza', '2:72:4', 'faddāraʾtum fīhā'],
  ])('%s (%s)', (_, place, sounds) => {
    const { word, next } = wordAt(place);
    expect((next ? [word, next] : [word]).map(phonemesOf).join(' ')).toBe(sounds);
  });
});

describe('said alone', () => {
  test.each([
    ['the article starts with a', '1:1:3', 'ʾarraḥmān'],
    ['a verb that opens with l starts with i', '3:155:6', 'ʾiltaqā'],
    ['a noun starts with i although u follows', '4:176:8', 'ʾimruʾ'],
    ['so does a verb whose u is its ending', '38:6:5', 'ʾimšū'],
    ['a second hamza becomes ī', '10:79:3', 'ʾītūnī'],
    ['or ū', '2:283:16', 'ʾūtumin'],
    ['an article without its alif gets one', '26:176:3', 'ʾalʾaykah'],
    ['the l of command gets its vowel back', '22:29:2', 'liyaqḍū'],
    ['a pronoun loses its long vowel', '112:4:3', 'lah'],
    ['a verb keeps its small ya', '2:258:22', 'ʾuḥyī'],
    ['the alif of "I" is long', '2:258:21', 'ʾanā'],
    ['an becomes ā', '2:2:6', 'hudā'],
    ['uwa becomes ū', '112:1:2', 'hū'],
    ['a merged n is clear again', '2:5:4', 'min'],
  ])('%s (%s)', (_, place, sounds) => {
    expect(phonemesOf(reciteWord(wordAt(place).text))).toBe(sounds);
  });
});

// Arabic has no syllable without an opening consonant, and two closing consonants only at a stop or in the name of ayn.
const SYLLABLES = /^(?:ʿayŋ|[^aiuāīūēə][aiuāīūē]ə?[^aiuāīūēə]??)+[^aiuāīūēə]?$/;

test('every phrase of every verse is made of Arabic syllables, whose sounds follow the letters in order', () => {
  const faults: string[] = [];
  for (const [key, text] of verses) {
    const words = reciteVerse(text);
    const phrases = words.map((word) => phonemesOf(word).replace('|', '') + (word.stopped ? ' ' : '')).join('');
    const lengths = wordsOf(text).map(({ length }) => length);
    const inOrder = words.every(({ sounds }, index) =>
      sounds.every(
        ({ letter }, at) => letter.start >= (sounds[at - 1]?.letter.start ?? 0) && letter.end <= lengths[index],
      ),
    );
    const pronounceable = phrases
      .trim()
      .split(' ')
      .every((phrase) => SYLLABLES.test(phrase));
    if (words.length !== lengths.length || !inOrder || !pronounceable) faults.push(key);
  }
  expect(faults).toEqual([]);
});

test('every word can be said alone', () => {
  expect(distinctWords().filter((word) => !SYLLABLES.test(phonemesOf(reciteWord(word))))).toEqual([]);
});

test('text that is not the Quran’s is refused', () => {
  expect(() => reciteVerse('hello')).toThrow('"hello" is not a word');
});
