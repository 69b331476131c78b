import { screen } from '@testing-library/react-native';
import { WordLetters } from '../../../src/features/pronunciation/word-letters';
import { WordRules } from '../../../src/features/pronunciation/word-rules';
import { WordTransliteration } from '../../../src/features/pronunciation/word-transliteration';
import { createQuranText } from '../../../src/quran/text';
import { FIRST_VERSE } from '../../../src/quran/verse-key';
import { wordsOf } from '../../../src/quran/words';
import { fakePorts } from '../../fakes/ports';
import { renderScreen } from '../../support/render';

test('each word is written as it is said alone', async () => {
  const words = wordsOf(await createQuranText(fakePorts().bundle.read).verse(FIRST_VERSE));
  await renderScreen(
    <>
      {words.map((text) => (
        <WordTransliteration key={text} text={text} />
      ))}
    </>,
  );
  for (const said of [/bism$/, /Allaah$/, /ar-rahmaan$/, /ar-raheem$/]) expect(screen.getByText(said)).toBeVisible();
});

test('a word’s letters have their names and sounds', async () => {
  await renderScreen(<WordLetters verseKey={FIRST_VERSE} word={4} />);
  const letters = await screen.findAllByRole('listitem');
  expect(letters).toHaveLength(6);
  expect(letters[0]).toHaveTextContent(/Not said.*Alif wasl/);
  expect(letters[4]).toHaveTextContent(/ي.*ee.*Yaa/);
});

test('a word’s rules are told in plain words, and a word without any has no section', async () => {
  await renderScreen(
    <>
      {[1, 4].map((word) => (
        <WordRules key={word} verseKey={FIRST_VERSE} word={word} />
      ))}
    </>,
  );
  expect(await screen.findAllByText('Tajweed')).toHaveLength(1);
  for (const text of [
    'Said only when you start on it',
    'Merges into the next letter',
    /up to 6 before a stop/,
    /Laam shamsiyyah/,
  ])
    expect(screen.getByText(text)).toBeVisible();
});
