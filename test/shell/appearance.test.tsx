import { act, screen } from '@testing-library/react-native';
import { NavigationBar } from 'expo-navigation-bar';
import { DeviceEventEmitter, Platform, Text } from 'react-native';
import { useTheme } from '../../src/ui/theme';
import { renderScreen } from '../support/render';

/** Stands in for the native module, which reports a new scheme only after the call that caused it has returned. */
const mockPhone = {
  system: 'light',
  override: 'auto',
  scheme: 'light',
  update() {
    const colorScheme = this.override === 'auto' ? this.system : this.override;
    if (colorScheme === this.scheme) return;
    this.scheme = colorScheme;
    DeviceEventEmitter.emit('appearanceChanged', { colorScheme });
  },
};

jest.unmock('react-native/Libraries/Utilities/useColorScheme');
jest.mock('react-native/Libraries/Utilities/NativeAppearance', () => ({
  default: {
    getColorScheme: () => mockPhone.scheme,
    setColorScheme(override: string) {
      mockPhone.override = override;
      void Promise.resolve().then(() => mockPhone.update());
    },
    addListener() {},
    removeListeners() {},
  },
}));
jest.mock('expo-navigation-bar', () => ({ NavigationBar: { setStyle: jest.fn() } }));

const Scheme = () => <Text>{useTheme().dark ? 'dark' : 'light'}</Text>;

function expectAllToBe(scheme: 'light' | 'dark') {
  expect(screen.getByText(scheme)).toBeVisible();
  expect(mockPhone.scheme).toBe(scheme);
  const buttons = scheme === 'dark' ? 'light' : 'dark';
  expect(jest.mocked(NavigationBar.setStyle).mock.lastCall).toEqual(Platform.select({ android: [buttons] }));
}

test("the phone's own parts take the chosen theme, and all follow the system again afterwards", async () => {
  const { settings } = await renderScreen(<Scheme />, { settings: { theme: 'dark' } });
  expectAllToBe('dark');

  await act(() => settings.set({ theme: 'system' }));
  await act(async () => {});
  expectAllToBe('light');

  mockPhone.system = 'dark';
  await act(async () => mockPhone.update());
  expectAllToBe('dark');

  await act(() => settings.set({ theme: 'light' }));
  await act(async () => {});
  expectAllToBe('light');
});
