import { useMemo } from 'react';
import type { PackEntry } from '../../catalog/pack-entry';
import type { TranslationPack } from '../../catalog/translation-pack';
import { useSettings } from '../common/services';
import { authorOf } from './pack-names';
import { usePack } from './use-pack';

export interface ShownTranslation {
  entry: PackEntry;
  pack: TranslationPack;
  translator: string;
}

export function useOpenTranslation(id: string | null | undefined): ShownTranslation | undefined {
  const { entry, pack } = usePack('translation', id);
  return useMemo(() => entry && pack && { entry, pack, translator: authorOf(entry) }, [entry, pack]);
}

/** Those of the reader's chosen translations that are downloaded and open. */
export function useShownTranslations(): ShownTranslation[] {
  const ids = useSettings((settings) => settings.translationIds);
  const first = useOpenTranslation(ids[0]);
  const second = useOpenTranslation(ids[1]);
  return useMemo(() => [first, second].filter((shown) => shown !== undefined), [first, second]);
}
