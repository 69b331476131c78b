import type { AudioSource } from '../../catalog/audio-source';
import { useTranslation } from '../../i18n/translation';
import { useTheme } from '../../ui/theme';
import { joinFacts } from '../common/names';

interface SourceNames {
  /** A reciter's name, or an audio translation's language. */
  short(source: AudioSource): string;
  /** With the word that a voice is synthetic, where it is. */
  full(source: AudioSource): string;
}

export function useSourceNames(): SourceNames {
  const { t } = useTranslation();
  const { direction } = useTheme();
  const short = ({ label, labelArabic, languageName }: AudioSource): string =>
    languageName ?? ((direction === 'rtl' && labelArabic) || label);
  return { short, full: (source) => joinFacts(t, short(source), source.synthetic && t('player.synthetic')) };
}
