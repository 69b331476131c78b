import type { TajweedRule } from './recited-word';

/** Rules that ask the same of the reciter share a colour, so that the colours are few enough to tell apart. */
export const TAJWEED_GROUPS = ['silent', 'hum', 'echo', 'hold2', 'hold4', 'hold6'] as const;

export type TajweedGroup = (typeof TAJWEED_GROUPS)[number];

export const GROUP_OF_RULE: Record<TajweedRule, TajweedGroup> = {
  hamzat_wasl: 'silent',
  lam_shamsiyyah: 'silent',
  silent: 'silent',
  idgham_no_ghunnah: 'silent',
  idgham_mithlayn: 'silent',
  idgham_mutajanisayn: 'silent',
  idgham_mutaqaribayn: 'silent',
  ghunnah: 'hum',
  ikhfa: 'hum',
  ikhfa_shafawi: 'hum',
  iqlab: 'hum',
  idgham_ghunnah: 'hum',
  idgham_shafawi: 'hum',
  qalqalah: 'echo',
  madd_2: 'hold2',
  madd_246: 'hold2',
  madd_munfasil: 'hold4',
  madd_muttasil: 'hold4',
  madd_6: 'hold6',
};
