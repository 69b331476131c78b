import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export const stringsOf = (language: string) =>
  JSON.parse(readFileSync(join(__dirname, `../../../src/i18n/locales/${language}.json`), 'utf8'));
