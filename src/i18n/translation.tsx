import type { i18n as I18n, TFunction } from 'i18next';
import {
  createContext,
  useCallback,
  useContext,
  useMemo,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';

interface Translation {
  t: TFunction;
  language: string;
  i18n: I18n;
}

const TranslationContext = createContext<Translation | null>(null);

/** One subscription for the whole app. react-i18next's hook copies the instance for every component that mounts. */
export function TranslationProvider({ i18n, children }: { i18n: I18n; children: ReactNode }): ReactElement {
  const subscribe = useCallback(
    (onChange: () => void) => {
      i18n.on('languageChanged', onChange);
      return () => i18n.off('languageChanged', onChange);
    },
    [i18n],
  );
  const language = useSyncExternalStore(subscribe, () => i18n.language);
  const translation = useMemo(() => ({ t: i18n.getFixedT(language), language, i18n }), [i18n, language]);
  return <TranslationContext value={translation}>{children}</TranslationContext>;
}

export const useTranslation = (): Translation => useContext(TranslationContext) as Translation;
