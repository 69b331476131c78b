import type { ReactElement } from 'react';
import { heldPacks, packsOfKind } from '../../core/downloads/pack-state';
import { useTranslation } from '../../i18n/translation';
import { useServices, useSettings } from '../common/services';
import { PackPicker } from './pack-picker';
import { useCatalog } from './use-catalog';

/** Chooses up to two translations and downloads them. Until the reader has chosen, the suggested one is ticked. */
export function TranslationPicker(): ReactElement {
  const { t } = useTranslation();
  const { translationChoice, packs } = useServices();
  const { catalog } = useCatalog();
  const ids = useSettings((settings) => settings.translationIds);
  const awaitsSuggestion = useSettings(translationChoice.awaitsSuggestion);
  const suggestion = translationChoice.suggestion(catalog);
  // An id with no row could never be unticked, so the next tap drops it.
  const rows = [...packsOfKind(catalog, 'translation'), ...heldPacks(packs.getState(), 'translation')];
  const chosen = suggestion ? [suggestion.id] : ids.filter((id) => rows.some((row) => row.id === id));
  return (
    <PackPicker
      kind="translation"
      role="checkbox"
      hint={t('downloads.chooseTwo')}
      reassurance={awaitsSuggestion ? t('downloads.arrivesLater') : undefined}
      chosenIds={chosen}
      onPress={({ id }) =>
        translationChoice.choose(chosen.includes(id) ? chosen.filter((other) => other !== id) : [...chosen, id])
      }
    />
  );
}
