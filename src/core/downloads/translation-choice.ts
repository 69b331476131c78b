import type { Catalog } from '../../catalog/catalog';
import type { PackEntry } from '../../catalog/pack-entry';
import type { CatalogService } from '../catalog/catalog-service';
import type { DevicePort } from '../ports/device';
import { MAX_TRANSLATIONS, type SettingsStore } from '../settings/settings';
import { isSameLanguage, packsIn, regionalForm } from './languages';
import { findPack, packsOfKind, packState, type PacksState } from './pack-state';
import type { Packs } from './packs';
import { onReconnect, type Connection } from './reconnect';

export interface TranslationChoice {
  /** Whether the reader has yet to choose, and is one who needs a translation. */
  awaitsSuggestion(): boolean;
  /** What such a reader gets unless they choose otherwise. */
  suggestion(catalog: Catalog | undefined): PackEntry | undefined;
  /** Shows these translations, or the last two of them, and downloads those that the device lacks. */
  choose(ids: readonly string[]): void;
  /** Brings the chosen or suggested translations, now or when the network returns. Finishing first run does this too. */
  ensure(): Promise<void>;
}

interface Options extends Connection {
  device: Pick<DevicePort, 'onActiveChange' | 'languages'>;
  settings: SettingsStore;
  packs: Packs;
  catalog: CatalogService;
}

const refOf = (id: string) => ({ kind: 'translation', id }) as const;
const holds = (packs: PacksState, id: string): boolean => packState(packs, refOf(id)) !== undefined;

/** Keeps the packs on the device in step with the translations that the settings name. */
export function createTranslationChoice(options: Options): TranslationChoice {
  const { settings, packs, catalog, device } = options;
  let wanted = false;

  function languages(): string[] {
    const { uiLanguage } = settings.getState();
    return uiLanguage ? [regionalForm(uiLanguage, device.languages())] : [...device.languages(), 'en'];
  }

  function awaitsSuggestion(): boolean {
    const { translationsChosen, translationIds } = settings.getState();
    return !translationsChosen && translationIds.length === 0 && !isSameLanguage(languages()[0], 'ar');
  }

  function suggestion(known: Catalog | undefined): PackEntry | undefined {
    const entries = awaitsSuggestion() ? packsOfKind(known, 'translation') : [];
    return languages().flatMap((language) => packsIn(entries, language))[0];
  }

  const lacking = () => settings.getState().translationIds.filter((id) => !holds(packs.getState(), id));

  function bring(known: Catalog | undefined): void {
    const suggested = suggestion(known);
    if (suggested) return choose([suggested.id]);
    for (const id of lacking()) void packs.resume(refOf(id));
  }

  async function ensure(): Promise<void> {
    wanted = true;
    await packs.loaded;
    if (!awaitsSuggestion() && lacking().length === 0) return;
    const known = await catalog.load();
    bring(known);
    // A backup from another device may name a pack that is newer than the cached catalog.
    if (known && lacking().some((id) => !findPack(known, refOf(id)))) bring(await catalog.refresh());
  }

  function choose(ids: readonly string[]): void {
    const before = settings.getState().translationIds;
    const translationIds = ids.slice(-MAX_TRANSLATIONS);
    for (const id of translationIds) if (!before.includes(id)) void packs.resume(refOf(id));
    void settings.set({ translationIds, translationsChosen: true });
    // A pack that was tapped by mistake should not go on spending the reader's data.
    for (const id of before) {
      const abandoned = !translationIds.includes(id) && !packState(packs.getState(), refOf(id))?.installed;
      if (abandoned) void packs.remove(refOf(id));
    }
  }

  packs.subscribe((now, before) => {
    const { translationIds } = settings.getState();
    const remaining = translationIds.filter((id) => holds(now, id) || !holds(before, id));
    if (remaining.length < translationIds.length) choose(remaining);
  });
  settings.subscribe(({ onboarded, translationIds }, before) => {
    if (onboarded && (!before.onboarded || translationIds !== before.translationIds)) void ensure();
  });
  catalog.subscribe((known) => wanted && void packs.loaded.then(() => bring(known)));
  onReconnect(options, () => wanted && void ensure());
  if (settings.getState().onboarded) void ensure();

  return { awaitsSuggestion, suggestion, choose, ensure };
}
