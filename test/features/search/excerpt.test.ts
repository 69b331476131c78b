import { excerpt } from '../../../src/features/search/excerpt';

const shown = (text: string, word: string) =>
  excerpt(text, [[text.indexOf(word), text.indexOf(word) + word.length]])
    .map((stretch) => (stretch.marked ? `«${stretch.text}»` : stretch.text))
    .join('');

test('a short text is shown whole', () => {
  expect(shown('one red car', 'red')).toBe('one «red» car');
});

test('a long text is cut between words, round its match', () => {
  const text = shown(`${'before '.repeat(80)}lantern${' after'.repeat(80)}`, 'lantern');
  expect(text).toMatch(/^…(before )+«lantern»( after)+ …$/);
  expect(text.length).toBeLessThan(200);
});

test('text without spaces is never cut before a vowel sign', () => {
  expect(shown(`${'ที่'.repeat(100)}บ้าน${'ที่'.repeat(100)}`, 'บ้าน')).toMatch(/^…(ที่)+«บ้าน»(ที่)+…$/);
});
