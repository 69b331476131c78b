import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { createSettings, type Settings } from '../../src/core/settings/settings';
import { App, Providers } from '../../src/shell/app';
import { prepareApp } from '../../src/shell/prepare';
import { fakeDevice } from '../fakes/device';
import { BACKEND_URL } from '../fakes/network';
import { fakePorts, type FakePorts } from '../fakes/ports';

// The first test of a file waits for Babel to compile the lazily loaded screens.
configure({ asyncUtilTimeout: 30_000 });

type Options = Partial<FakePorts> & { link?: string; settings?: Partial<Settings> | null; params?: object };

/** Starts past first run, unless `settings` is null. */
async function prepare({ link, settings, params: _, ...given }: Options) {
  const ports = { ...fakePorts(), device: fakeDevice({ link: link && `qurantranslation:/${link}` }), ...given };
  if (settings !== null) await createSettings(ports).set({ onboarded: true, translationsChosen: true, ...settings });
  const app = await prepareApp({ ports, backendUrl: BACKEND_URL });
  return { app, services: { ...app.services, ...ports } };
}

export async function renderApp(options: Options = {}) {
  const { app, services } = await prepare(options);
  render(<App {...app} />);
  await act(async () => {});
  return { ...services, mountAgain: () => (screen.unmount(), render(<App {...app} />)) };
}

const Stack = createNativeStackNavigator();

export async function renderScreen(element: ReactElement, options: Options = {}) {
  const { app, services } = await prepare(options);
  render(
    <Providers {...app}>
      <NavigationContainer>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tested" initialParams={options.params}>
            {() => element}
          </Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </Providers>,
  );
  await act(async () => {});
  return services;
}

/** Nothing lays views out under Jest, and the Reader draws only once it knows its size. */
export async function layOutReader(width = 390, height = 760) {
  fireEvent(await screen.findByTestId('reader'), 'layout', { nativeEvent: { layout: { x: 0, y: 0, width, height } } });
  await act(async () => {});
}

export const press = async (name: string | RegExp, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));
