// What a vowelless consonant becomes before the next sound: merged, hidden, turned into m, or left clear.
import { closingPart, has, isBare } from './letters';
import { isOneOf, isVowel, SAKTA, type Phoneme } from './phonemes';
import { markRule, type RecitedWord, type Sound, type TajweedRule } from './recited-word';
import { isDisjoined } from './spelling';

const THROAT = 'ʾhʿḥġḫ';

interface Meeting {
  word: RecitedWord;
  sound: Sound;
  nextWord: RecitedWord;
  next: Sound;
}

type Change = [becomes: Phoneme, rule?: TajweedRule];

function changeOfNun({ word, next: { phoneme } }: Meeting): Change | undefined {
  if (isOneOf(THROAT, phoneme)) return undefined;
  if (phoneme === 'b') return ['ɱ', 'iqlab'];
  if (isOneOf('lr', phoneme)) return [phoneme, 'idgham_no_ghunnah'];
  if (isOneOf('nm', phoneme)) return [phoneme, 'idgham_ghunnah'];
  if (!isOneOf('yw', phoneme)) return ['ŋ', 'ikhfa'];
  // Hafs keeps the n of a letter's name clear before w (68:1).
  return isDisjoined(word) ? undefined : [phoneme === 'y' ? 'ỹ' : 'ŵ', 'idgham_ghunnah'];
}

function changeOfMim({ next }: Meeting): Change | undefined {
  if (next.phoneme === 'b') return ['ɱ', 'ikhfa_shafawi'];
  return next.phoneme === 'm' ? ['m', 'idgham_shafawi'] : undefined;
}

function changeOfOther({ word, sound, nextWord, next }: Meeting): Change | undefined {
  if (!has(next.letter, 'shadda')) return undefined;
  // Tajweed mushafs leave the name of Allah in one colour.
  if (next.letter === word.lamOfAllah) return [next.phoneme];
  if (sound.phoneme === 'l' && word === nextWord) return [next.phoneme, 'lam_shamsiyyah'];
  if (sound.phoneme === next.phoneme) return [next.phoneme, 'idgham_mithlayn'];
  return [next.phoneme, isOneOf('lq', sound.phoneme) ? 'idgham_mutaqaribayn' : 'idgham_mutajanisayn'];
}

function meet(meeting: Meeting): void {
  const { word, sound, nextWord, next } = meeting;
  const changeOf = sound.phoneme === 'n' ? changeOfNun : sound.phoneme === 'm' ? changeOfMim : changeOfOther;
  const change = changeOf(meeting);
  if (!change) return;

  const [becomes, rule] = change;
  sound.phoneme = becomes;
  if (rule) markRule(word, rule, closingPart(sound.letter));
  if (rule === 'idgham_ghunnah' || rule === 'idgham_shafawi') {
    next.phoneme = becomes;
    nextWord.rules.push({ rule, start: next.letter.start, end: next.letter.end, carried: true });
  }
}

/** Applies the changes inside `word`, and where it meets the word that is read on into. */
export function mergeAndHide(word: RecitedWord, following: RecitedWord | undefined): void {
  word.sounds.forEach((sound, index) => {
    const isLast = index === word.sounds.length - 1;
    if (isVowel(sound.phoneme) || sound.phoneme === SAKTA) return;
    if (!isBare(sound.letter) && !(isLast && sound.letter.tanwin)) return;

    const nextWord = isLast ? following : word;
    const next = nextWord?.sounds[isLast ? 0 : index + 1];
    if (nextWord && next && !isVowel(next.phoneme)) meet({ word, sound, nextWord, next });
  });
}
