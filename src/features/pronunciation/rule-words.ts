import type en from '../../i18n/locales/en.json';
import type { TajweedRule } from '../../quran/pronunciation/recited-word';

/** Each rule's Arabic name in notation, for any script to write, and the string that says what to do. */
export const RULE_WORDS: Record<TajweedRule, readonly [name: string, advice: keyof typeof en.pronunciation.rules]> = {
  hamzat_wasl: ['hamzatul-waṣl', 'wasl'],
  lam_shamsiyyah: ['lām šamsiyyah', 'merged'],
  silent: ['ḥarf zāʾid', 'silent'],
  idgham_no_ghunnah: ['ʾidġām bilā ġunnah', 'merged'],
  idgham_mithlayn: ['ʾidġām miṯlayn', 'merged'],
  idgham_mutajanisayn: ['ʾidġām mutajānisayn', 'merged'],
  idgham_mutaqaribayn: ['ʾidġām mutaqāribayn', 'merged'],
  ghunnah: ['ġunnah', 'hum'],
  ikhfa: ['ʾiḫfāʾ', 'hidden'],
  ikhfa_shafawi: ['ʾiḫfāʾ šafawī', 'lips'],
  iqlab: ['ʾiqlāb', 'lips'],
  idgham_ghunnah: ['ʾidġām biġunnah', 'mergedHum'],
  idgham_shafawi: ['ʾidġām šafawī', 'mergedHum'],
  qalqalah: ['qalqalah', 'echo'],
  madd_2: ['madd ṭabīʿī', 'natural'],
  madd_246: ['madd ʿāriḍ', 'hold2'],
  madd_munfasil: ['madd munfaṣil', 'hold4'],
  madd_muttasil: ['madd muttaṣil', 'hold4'],
  madd_6: ['madd lāzim', 'hold6'],
};
