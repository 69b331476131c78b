import { DefaultTheme, NavigationContainer, type InitialState, type LinkingOptions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { lazy, useMemo, useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DevicePort } from '../core/ports/device';
import type { Routes } from '../features/common/routes';
import { useServices } from '../features/common/services';
import { AudioSetupHost } from '../features/player/setup-host';
import { ReaderScreen } from '../features/reader/reader-screen';
import { FIRST_VERSE } from '../quran/verse-key';
import { useTheme } from '../ui/theme';
import { pathFromState, pathOf, stateFromPath } from './links';
import { screenLayout, STACK_LAYERING } from './screen-layout';

const Stack = createNativeStackNavigator<Routes>();

const linkingOf = (device: DevicePort): LinkingOptions<Routes> => ({
  prefixes: [''],
  getInitialURL: async () => pathOf((await device.openingLink()) ?? ''),
  subscribe: (listener) => device.onLink((link) => listener(pathOf(link))),
  getStateFromPath: stateFromPath as LinkingOptions<Routes>['getStateFromPath'],
  getPathFromState: pathFromState,
});

type OtherScreens = typeof import('./other-screens');

const NAMES = [
  'Tabs',
  'FirstRun',
  'ReaderSearch',
  'Note',
  'Player',
  'Settings',
  'Language',
  'Translations',
  'Downloads',
  'About',
] as const;

/** A link to a page or a verse waits for none of these. */
const loadedLater = (name: keyof OtherScreens): ComponentType =>
  lazy(async () => ({ default: (await import('./other-screens'))[name] as ComponentType }));

const OTHER_SCREENS = NAMES.map((name) => ({ name, component: loadedLater(name) }));
const AudioSetup = loadedLater('AudioSetup');

export function Navigation({ firstRun, recovered }: { firstRun: boolean; recovered: boolean }): ReactElement {
  const { t } = useTranslation();
  const { bookmark, device } = useServices();
  const linking = useMemo(() => linkingOf(device), [device]);
  const { colors, dark, direction, reduceMotion } = useTheme();

  const [initialState] = useState((): InitialState | undefined => {
    const verse = bookmark.getState().reading?.verseKey ?? FIRST_VERSE;
    if (recovered) return { routes: [{ name: 'Tabs' }, { name: 'Reader', params: { verse } }] };
    return firstRun ? { routes: [{ name: 'FirstRun' }] } : undefined;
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
        screenOptions={{ ...STACK_LAYERING, headerShown: false, animation: reduceMotion ? 'none' : 'default' }}
      >
        {OTHER_SCREENS.map((screen) => (
          <Stack.Screen key={screen.name} {...screen} />
        ))}
        <Stack.Screen name="Reader" component={ReaderScreen} />
      </Stack.Navigator>
      <AudioSetupHost>
        <AudioSetup />
      </AudioSetupHost>
    </NavigationContainer>
  );
}
