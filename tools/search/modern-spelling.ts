import { seatHamzas } from './hamza';
import { marked, withoutSigns } from './marks';

/** A pattern and what it becomes. `{usual/other}` offers a choice of spellings. */
type Rule = readonly [pattern: string, modern: string];

const LETTERS: Rule[] = [
  ['أ<madda>', 'آ'],
  ['<madda>', ''],
  // A hamza that sits on a stroke, or on a letter that modern spelling lacks
  ['\u0640(<marks><dagger>?)<hamza>', 'ء$1'],
  ['\u0640', ''],
  ['(?:[وي]|<dagger>)(<marks>)<hamza>', 'ء$1'],
  ['(<a>|<dagger>)ؤ(<marks>)ا<silent>$', '$1ء$2'],
  ['(ل<a>)إ(?=<i>ي<silent>ه)', '$1ئ'],
  // Letters that are said and not written
  ['(ه(?:<u>|<i>))(?:<smallWaw>|<smallYa>)$', '$1'],
  ['<smallWaw>', 'و'],
  ['<smallYa>', 'ي'],
  ['<smallNun>', 'ن'],
  ['((?<!و<a>)ح<sukun>ي<i>)$', '$1ي'],
  ['(ء<u>و|ع<a>(?:ت<a>)?و<sukun>)$', '$1ا'],
  ['ٱ(ل<marks>(?:ي<sukun>ل|<dagger>[تء]|ذ<a>))', 'ال$1'],
  ['^([وف]<a>)(س<sukun>ء)', '$1ا$2'],
  ['^(ل<a>)(ت<marks>خ<a>ذ<sukun>ت)', '$1ا$2'],
  ['^(?=ل<sukun>ء)', 'ا'],
  // Letters that are written and not said
  ['(م<marks>)ا<silent>(?=ئ)', '$1{ا/}'],
  ['[اي]<silent>(?=.)|ي<silent>|و<silent>(?=ر)|(?<=<dagger>)ا<silent>', ''],
  ['([^و]<a>)ا<silent>$', '$1{/ا}'],
  ['(س<u>)(?=ء<u>وا)', '$1و'],
  ['ا<silent>$', '{ا/}'],
  // A long a that is written with waw or ya, or is left unwritten in modern spelling too
  ['و<dagger>', 'ا'],
  ['ى<dagger>?$', '{ى/ا}'],
  ['ى<dagger>', 'ا'],
  ['^(و<a>)?ي<a><dagger>', '$1يا '],
  ['^ه<a><dagger>(?=أ<a>نت)', 'ها '],
  ['(ه<a>)<dagger>(?=ذ|ؤ|ك<a>ذ)', '$1{/ا}'],
  ['(ذ<marks>)<dagger>(?=ل<i>ك)', '$1{/ا}'],
  ['(^(?:و<marks>)?ل<marks>)<dagger>(?=ك<i>ن)', '$1{/ا}'],
  ['(و<silent>ل<a>)<dagger>(?=ئ)', '$1{/ا}'],
  ['([إء]<i>ل<a>)<dagger>(?=ه)', '$1{/ا}'],
  ['(ح<sukun>م<a>)<dagger>(?=ن)', '$1{/ا}'],
  ['(ر<marks><dagger>?ء<a>|أ<a>ق<sukun>ص<a>|^ل<a>د<a>|^ط<a>غ<a>|^ت<a>ت<sukun>ر<a>|ن<a>ء<a>)ا$', '$1{ى/ا}'],
  ['(ي<marks>)ء<a>(?:ا|<dagger>)(?=ت)', '$1{ئا/آ}'],
  ['(?<!ا|<dagger>)[ءأ]<a>(?:ا|<dagger>)', 'آ'],
  ['^ء', 'أ'],
  // Nouns that the mushaf at times ends with an open ta
  [
    '(رحم|نعم|مرأ|سن|لعن|معصي|كلم|بقي|قر|فطر|شجر|جن|ٱبن)ت(?=<marks>$)'.replace(/[\u0621-\u0671]/g, '$&<marks>'),
    '$1{ت/ة}',
  ],
  // Words that the mushaf joins
  ['^ي<a>ب<sukun>ن<a>ؤ<u>', 'يا ابن أ'],
  ['^(و<a>أ<a>)(?=ل<marks>و<i>$)', '$1ن '],
  ['^(ل<marks>و<sukun>)(?=م<a>ا$)', '$1 '],
  ['^((?:و<a>)?م<marks>ا)(?=ل<i>ي<a>$)', '$1 '],
  ['ٱ', 'ا'],
];

const RULES = LETTERS.map(([pattern, modern]) => [marked(pattern), modern] as const);

function expand(choices: string): string[] {
  const choice = /\{(.*?)\}/.exec(choices);
  return choice ? choice[1].split('/').flatMap((option) => expand(choices.replace(choice[0], option))) : [choices];
}

/** How a word of the mushaf is written today, the usual way first. A space parts what is now two words. */
export function modernSpellings(word: string): string[] {
  // Two signs stand for letters: a small sin over a sad, and a dot for an eased hamza.
  const bare = withoutSigns(word.replace(marked('ص(<marks>)\u06dc'), '{س/ص}$1').replace('ا\u06ec', 'أ'));
  const respelt = RULES.reduce((text, [pattern, modern]) => text.replace(pattern, modern), bare);
  const choices = seatHamzas(respelt).replace(marked('<dagger>'), '{ا/}').replace(marked('<marks>'), '');
  return [...new Set(expand(choices))];
}
