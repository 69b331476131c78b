import { spellOut } from '../../../src/quran/pronunciation/spell-out';
import { wordAt } from './recited';

test.each([
  ['1:1:3', 'hamzat_wasl@0 lam_shamsiyyah@1 madd_2@9'],
  ['1:3:1', 'lam_shamsiyyah@1 madd_2@9'],
  ['1:7:9', 'hamzat_wasl@0 lam_shamsiyyah@1 madd_6@5 madd_246@10'],
  ['2:5:1', 'silent@2 madd_muttasil@7'],
  ['2:5:4', 'idgham_ghunnah@0 idgham_no_ghunnah@3'],
  ['2:6:1', 'ghunnah@2'],
  ['2:4:8', 'ikhfa@2'],
  ['2:8:10', 'ikhfa_shafawi@2'],
  ['2:10:2', 'idgham_shafawi@9'],
  ['2:10:9', 'iqlab@6'],
  ['2:16:7', 'idgham_mithlayn@6'],
  ['2:31:12', 'madd_munfasil@3 madd_muttasil@9'],
  ['2:255:2', 'madd_munfasil@2'],
  ['4:158:1', 'idgham_mutaqaribayn@2'],
  ['7:176:20', 'idgham_mutajanisayn@6'],
  ['106:4:7', 'madd_246@2'],
  ['112:1:4', 'qalqalah@4'],
])('%s has, by offset, %s', (place, rules) => {
  const found = wordAt(place).word.rules.map(({ rule, start }) => `${rule}@${start}`);
  expect(found.join(' ')).toBe(rules);
});

test('a word is spelled out with each letter’s name, and no sound for a silent one', () => {
  const { word, previous } = wordAt('1:2:4');
  expect(spellOut(word, previous).map(({ name, sound }) => `${name}=${sound}`)).toEqual([
    'ʾalif waṣl=',
    'lām=l',
    'ʿayn=ʿ',
    'ʾalif=ʾā',
    'lām=la',
    'mīm=m',
    'yā=ʾī',
    'nūn=n',
  ]);
});
