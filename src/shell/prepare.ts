import type { i18n as I18n } from 'i18next';
import { createServices, type AppSetup, type Services } from '../core/services';
import { createI18n, loadLanguage } from '../i18n/create-i18n';
import { matchLanguage, type Language } from '../i18n/languages';
import { partOfVerse } from '../quran/mushaf/part';
import { FIRST_VERSE } from '../quran/verse-key';
import { isRootPath, pathOf, verseOfPath } from './links';

export interface PreparedApp {
  services: Services;
  i18n: I18n;
  firstRun: boolean;
}

/** Reads what the first screen depends on. */
export async function prepareApp(setup: AppSetup): Promise<PreparedApp> {
  const { device } = setup.ports;
  const i18n = createI18n();
  const services = createServices(setup, (failure) => device.toast(i18n.t(`errors.save.${failure}`), 'error'));
  const { settings, bookmark, packs, player, audioDownloads } = services;
  void audioDownloads.load();

  const wanted = (): Language => matchLanguage([settings.getState().uiLanguage ?? '', ...device.languages()]);
  async function followLanguage(): Promise<void> {
    const language = wanted();
    await loadLanguage(i18n, language);
    if (language === wanted() && language.code !== i18n.language) await i18n.changeLanguage(language.code);
  }

  // The first screen asks for the same piece again, and says so if it fails.
  function startLoading(link: string | null | undefined): string {
    const path = pathOf(link ?? '');
    services.mushaf.load(partOfVerse(verseOfPath(path) ?? FIRST_VERSE)).catch(() => {});
    return path;
  }

  const [path] = await Promise.all([
    device.openingLink().then(startLoading),
    settings.load().then(followLanguage),
    bookmark.load(),
    packs.loaded,
    player.load(),
  ]);
  settings.subscribe((now, before) => {
    if (now.uiLanguage !== before.uiLanguage)
      followLanguage().catch(() => device.toast(i18n.t('errors.checkConnection'), 'error'));
  });
  const firstRun = !settings.getState().onboarded && !bookmark.getState().reading && isRootPath(path);
  return { services, i18n, firstRun };
}
