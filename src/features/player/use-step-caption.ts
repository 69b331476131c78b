import { playsOfEachVerse, type Count } from '../../core/player/options';
import { useTranslation } from '../../i18n/translation';
import { joinFacts } from '../common/names';
import { useSourceNames } from './source-names';
import { usePlayer } from './use-player';

export const countText = (count: Count): string => (count === 'forever' ? '∞' : String(count));

/** What is sounding: how far the repeats have come, or else whose voice it is. */
export function useStepCaption(): string {
  const { t } = useTranslation();
  const names = useSourceNames();
  const { step, source, options } = usePlayer((state) => state);
  if (!step || !source) return '';
  if (step.part === 'pause') return t('player.yourTurn');

  const { repeat } = options;
  const progress = (what: 'playOf' | 'passOf', number: number, total: Count): string | false =>
    total !== 1 && (total === 'forever' || number <= total) && t(`player.${what}`, { number, total: countText(total) });
  const passes = 'eachVerse' in repeat && progress('passOf', step.pass, repeat.count);
  return joinFacts(t, progress('playOf', step.play, playsOfEachVerse(repeat)), passes) || names.short(source);
}
