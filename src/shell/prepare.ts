import type { i18n as I18n } from 'i18next';
import { createServices, type AppSetup, type Services } from '../core/services';
import { createI18n, loadLanguage } from '../i18n/create-i18n';
import { matchLanguage, type Language } from '../i18n/languages';
import { partOfVerse } from '../quran/mushaf/part';
import { FIRST_VERSE } from '../quran/verse-key';
import { otherScreens } from './later-screens';
import { isRootPath, pathOf, verseOfPath } from './links';

const RETRY_MS = 2000;

export interface PreparedApp {
  services: Services;
  i18n: I18n;
  firstRun: boolean;
}

/** Reads what the first screen depends on. */
export async function prepareApp(setup: AppSetup): Promise<PreparedApp> {
  const { device, clock } = setup.ports;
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

  // Without its words the app cannot even say what is wrong.
  const awaitLanguage = (): Promise<void> =>
    followLanguage().catch(() => new Promise<void>((resolve) => clock.after(RETRY_MS, resolve)).then(awaitLanguage));

  // The first screen asks for the same pieces again, and says so if they fail.
  async function startLoading(link: string | null | undefined): Promise<string> {
    const path = pathOf(link ?? '');
    const verse = verseOfPath(path);
    services.mushaf.load(partOfVerse(verse ?? FIRST_VERSE)).catch(() => {});
    if (!verse) await otherScreens.load(0).catch(() => {});
    return path;
  }

  const [path] = await Promise.all([
    device.openingLink().then(startLoading),
    settings.load().then(awaitLanguage),
    bookmark.load(),
    packs.loaded,
    player.load(),
  ]);
  settings.subscribe(({ uiLanguage }, before) => {
    if (uiLanguage === before.uiLanguage) return;
    followLanguage().catch(() => {
      device.toast(i18n.t('errors.checkConnection'), 'error');
      // So that choosing it again tries again.
      if (settings.getState().uiLanguage === uiLanguage) void settings.set({ uiLanguage: i18n.language });
    });
  });
  const firstRun = !settings.getState().onboarded && !bookmark.getState().reading && isRootPath(path);
  return { services, i18n, firstRun };
}
