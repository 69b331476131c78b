import { useMemo, type ReactElement } from 'react';
import { notationOf } from '../../quran/pronunciation/notation';
import { reciteWord } from '../../quran/pronunciation/recite';
import { writeWord } from '../../quran/pronunciation/transliterate';
import type { ScriptTextProps } from '../../ui/text';
import { SoundText } from './sound-text';
import { useScript } from './use-transliteration';

interface WordTransliterationProps extends Pick<ScriptTextProps, 'size' | 'leading' | 'color' | 'align' | 'style'> {
  /** One of `wordsOf` a verse. */
  text: string;
}

/** A word as it is said alone, in the reader's script. */
export function WordTransliteration({ text, ...props }: WordTransliterationProps): ReactElement {
  const script = useScript();
  const written = useMemo(() => writeWord(notationOf([reciteWord(text)])[0], script), [text, script]);
  return (
    <SoundText script={script} color="inkSoft" align="center" {...props}>
      {written}
    </SoundText>
  );
}
