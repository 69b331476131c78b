import { readSourceText } from '../../tools/source/text';

let verses: string[] | undefined;

/** Each verse's Arabic words without their marks, by verse index. For comparing, never for showing. */
export const arabicVerses = (): readonly string[] =>
  (verses ??= [...readSourceText().verses.values()].map((text) => text.replace(/[^\p{Lo} ]/gu, '').trim()));
