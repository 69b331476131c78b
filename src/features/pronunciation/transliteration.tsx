import { memo, useMemo, type ReactElement, type ReactNode } from 'react';
import { Text } from 'react-native';
import { useTranslation } from '../../i18n/translation';
import { textOfRuns, transliterate, type Run } from '../../quran/pronunciation/transliterate';
import type { VerseKey } from '../../quran/verse-key';
import { Button } from '../../ui/button';
import { useTheme } from '../../ui/theme';
import { useSettings } from '../common/services';
import { SoundText } from './sound-text';
import { useScript, useShowsTransliteration, useSounds } from './use-transliteration';

interface TransliterationProps {
  verseKey: VerseKey;
  /** The word being recited, from 1. */
  litWord?: number;
  /** Later words keep their place but cannot be seen, for memorising. */
  wordsShown?: number;
}

// Not 'transparent', whose value of 0 Android can take for no colour at all.
const INVISIBLE = { color: '#FFFFFF00' };

function Lit({ children }: { children: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <Text testID="transliteration-lit" style={{ backgroundColor: colors.mark, color: colors.ink }}>
      {children}
    </Text>
  );
}

function withLitWord(runs: readonly Run[], word = 0): ReactNode {
  const lit: Run | undefined = runs[word - 1];
  if (!lit) return textOfRuns(runs);
  return (
    <>
      {textOfRuns(runs.slice(0, word - 1)) + lit.gap}
      <Lit>{lit.text}</Lit>
      {textOfRuns(runs.slice(word))}
    </>
  );
}

/** A verse as it is recited, in the reader's script. Nothing is shown or loaded while transliteration is off. */
export const Transliteration = memo(function Transliteration({
  verseKey,
  litWord,
  wordsShown = Infinity,
}: TransliterationProps) {
  const { t } = useTranslation();
  const script = useScript();
  const size = useSettings((settings) => settings.transSize);
  const { value: sounds, retry } = useSounds(useShowsTransliteration() ? verseKey : undefined);
  const runs = useMemo(() => sounds && transliterate(sounds.wordsOf(verseKey), script), [sounds, verseKey, script]);

  if (retry) return <Button kind="quiet" label={t('pronunciation.retry')} onPress={retry} />;
  if (!runs) return null;
  return (
    <SoundText testID="transliteration" script={script} size={size} color="inkSoft">
      {withLitWord(runs.slice(0, wordsShown), litWord)}
      {wordsShown < runs.length && (
        <Text aria-hidden testID="transliteration-hidden" style={INVISIBLE}>
          {textOfRuns(runs.slice(wordsShown))}
        </Text>
      )}
    </SoundText>
  );
});
