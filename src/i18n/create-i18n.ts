// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import { matchLanguage, type Language } from './languages';
import { inSentence } from './values';

export function createI18n(): i18n {
  let current = matchLanguage([]);
  const instance = createInstance({
    resources: {},
    fallbackLng: false,
    load: 'currentOnly',
    interpolation: { escape: (value) => inSentence(String(value), current) },
  });
  instance.on('languageChanged', (code) => (current = matchLanguage([code])));
  void instance.init();
  return instance;
}

/** Loads a language's strings. No other language's are ever loaded. */
export async function loadLanguage(instance: i18n, { code, load }: Language): Promise<void> {
  if (!instance.hasResourceBundle(code, 'translation'))
    instance.addResourceBundle(code, 'translation', (await load()).default);
}
