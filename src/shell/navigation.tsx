import { DefaultTheme, NavigationContainer, type InitialState, type LinkingOptions } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import type { Services } from '../core/services';
import type { Routes } from '../features/common/routes';
import { useServices } from '../features/common/services';
import { ReaderScreen } from '../features/reader/reader-screen';
import { useTranslation } from '../i18n/translation';
import { FIRST_VERSE } from '../quran/verse-key';
import { useTheme } from '../ui/theme';
import { AudioSetupHost, LATER_SCREENS } from './later-screens';
import { pathFromState, pathOf, stateFromPath } from './links';
import { screenLayout } from './screen-layout';
import { Stack } from './stack';

const linkingOf = ({ device, bookmark }: Services): LinkingOptions<Routes> => ({
  prefixes: [''],
  getInitialURL: async () => pathOf((await device.openingLink()) ?? ''),
  subscribe: (listener) => device.onLink((link) => listener(pathOf(link))),
  getStateFromPath: (path) => stateFromPath(path, bookmark.getState().reading?.verseKey),
  getPathFromState: pathFromState,
});

export function Navigation({ firstRun, recovered }: { firstRun: boolean; recovered: boolean }): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { bookmark, settings } = services;
  const linking = useMemo(() => linkingOf(services), [services]);
  const { colors, dark, direction, reduceMotion } = useTheme();

  const [initialState] = useState((): InitialState | undefined => {
    const verse = bookmark.getState().reading?.verseKey ?? FIRST_VERSE;
    if (recovered) return { routes: [{ name: 'Tabs' }, { name: 'Reader', params: { verse } }] };
    // Android mounts the app afresh in a process that lives on, as when the system's text size changes.
    return firstRun && !settings.getState().onboarded ? { routes: [{ name: 'FirstRun' }] } : undefined;
  });
  const theme = useMemo(() => {
    const { primary, paper: background, surface: card, ink: text, line: border } = colors;
    return { ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, primary, background, card, text, border } };
  }, [colors, dark]);

  return (
    <NavigationContainer
      {...{ linking, initialState, theme, direction }}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <Stack.Navigator
        screenLayout={screenLayout}
        screenOptions={{
          headerShown: false,
          animation: reduceMotion ? 'none' : 'default',
          // From iOS 26 a swipe anywhere would go back, and take over from pages and sliders.
          fullScreenGestureEnabled: false,
        }}
      >
        {LATER_SCREENS.map((screen) => (
          <Stack.Screen key={screen.name} {...screen} />
        ))}
        <Stack.Screen name="Reader" component={ReaderScreen} />
      </Stack.Navigator>
      <AudioSetupHost />
    </NavigationContainer>
  );
}
