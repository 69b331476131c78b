import type { Language } from './languages';

const NUMERIC = /^[\d\s:.,–-]+$/;
const [ISOLATE, END_ISOLATE] = ['\u2068', '\u2069'];

/**
 * A value as it goes into a sentence. Numbers take the language's digits. In a right-to-left sentence the value keeps
 * its own direction, so that "2:255" or a Latin name is not reordered with its neighbours.
 */
export function inSentence(value: string, { zero, direction }: Language): string {
  const digit = (latin: string): string => String.fromCharCode((zero ?? '0').charCodeAt(0) + Number(latin));
  const text = NUMERIC.test(value) ? value.replace(/\d/g, digit) : value;
  return direction === 'rtl' && !text.startsWith(ISOLATE) ? ISOLATE + text + END_ISOLATE : text;
}
