import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, useState, useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useServices, useSettings } from '../features/common/services';
import { matchLanguage } from '../i18n/languages';
import { useTranslation } from '../i18n/translation';
import { DirectionView } from '../ui/direction';
import { PALETTE_NAMES, paletteColors } from '../ui/palettes';
import { ThemeContext, type Theme } from '../ui/theme';
import { useInterfaceFont } from './use-interface-font';
import { dressWindow } from './window';

function useReduceMotion(): boolean {
  const [reduce, setReduce] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((enabled) => enabled && setReduce(true));
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduce);
    return () => subscription.remove();
  }, []);
  return reduce;
}

/** Turns the settings and the interface language into the theme. */
export function Themed({ children }: { children: ReactNode }): ReactElement {
  const { language } = useTranslation();
  const { device } = useServices();
  const systemDark = useSyncExternalStore(device.onSchemeChange, device.isDark);
  const chosen = useSettings((settings) => settings.theme);
  const dark = chosen === 'system' ? systemDark : chosen === 'dark';
  const palette = useSettings(
    (settings) => PALETTE_NAMES.find((name) => name === settings.palette) ?? PALETTE_NAMES[0],
  );
  const reduceMotion = useReduceMotion();
  const fontFamily = useInterfaceFont(language);

  const theme = useMemo((): Theme => {
    const { direction, leading } = matchLanguage([language]);
    return {
      palette,
      dark,
      colors: paletteColors(palette, dark),
      language,
      direction,
      fontFamily,
      leading,
      reduceMotion,
    };
  }, [palette, dark, language, fontFamily, reduceMotion]);
  useEffect(() => dressWindow(theme), [theme]);
  useEffect(() => device.showScheme(chosen, dark), [device, chosen, dark]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={dark ? 'light' : 'dark'} />
      <DirectionView direction={theme.direction} style={{ flex: 1, backgroundColor: theme.colors.paper }}>
        {children}
      </DirectionView>
    </ThemeContext>
  );
}
