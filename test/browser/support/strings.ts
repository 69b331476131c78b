import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export const stringsOf = (language: string) =>
  JSON.parse(readFileSync(join(__dirname, `../../../src/i18n/locales/${language}.json`), 'utf8'));

/** For a key such as "reader.actions", a pattern for text that starts with that string, whatever fills its gaps. */
export function patternsOf(language: string) {
  const strings = stringsOf(language);
  return (key: string) => {
    const text: string = key.split('.').reduce((part, name) => part[name], strings);
    const literals = text.split(/{{\w+}}/).map((literal) => literal.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&'));
    return new RegExp(`^${literals.join('.+')}($|[\\s،])`);
  };
}
