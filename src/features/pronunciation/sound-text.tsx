import type { ReactElement } from 'react';
import type { Script } from '../../quran/pronunciation/scripts/script';
import { ScriptText, type ScriptTextProps } from '../../ui/text';

type SoundTextProps = Omit<ScriptTextProps, 'language' | 'direction'> & { script: Script };

/** Text in one of the transliteration's scripts. */
export function SoundText({ script, ...props }: SoundTextProps): ReactElement {
  return <ScriptText language={script.language} direction="ltr" {...props} />;
}
