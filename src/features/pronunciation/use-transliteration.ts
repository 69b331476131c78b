import { JUZS } from '../../quran/divisions';
import { scriptFor, showsTransliteration, type ScriptId } from '../../quran/pronunciation/script-ids';
import { SCRIPTS } from '../../quran/pronunciation/scripts';
import type { Script } from '../../quran/pronunciation/scripts/script';
import { createQuranSounds, type JuzSounds } from '../../quran/pronunciation/sounds-piece';
import type { VerseKey } from '../../quran/verse-key';
import { useTheme } from '../../ui/theme';
import { serviceHook, useSettings } from '../common/services';
import { usePiece, type Loaded } from '../common/use-piece';

const useQuranSounds = serviceHook(({ bundle }) => createQuranSounds(bundle.read));

/** The sounds of a verse's juz. Without a verse, nothing is loaded. */
export const useSounds = (key: VerseKey | undefined): Loaded<JuzSounds> =>
  usePiece(useQuranSounds(), key && JUZS.of(key));

export function useShowsTransliteration(): boolean {
  const { language } = useTheme();
  return useSettings(({ showTranslit }) => showsTransliteration(showTranslit, language));
}

export function useScriptId(): ScriptId {
  const { language } = useTheme();
  return useSettings(({ translitScript }) => scriptFor(translitScript, language));
}

export const useScript = (): Script => SCRIPTS[useScriptId()];

/** True until a verse's transliteration can be drawn, so that a list need not lay its rows out twice. */
export function useTransliterationWaiting(key: VerseKey): boolean {
  const shown = useShowsTransliteration();
  const { value, retry } = useSounds(shown ? key : undefined);
  return shown && !value && !retry;
}
