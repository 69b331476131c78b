import { act, screen } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';
import { createShowScheme } from '../../src/platform/scheme';
import { useTheme } from '../../src/ui/theme';
import { fakeDevice } from '../fakes/device';
import { renderScreen } from '../support/render';

/** Stands in for the native module, which reports a new scheme only after the call that caused it has returned. */
const phone = {
  system: 'light',
  override: 'auto',
  scheme: 'light',
  listeners: new Set<() => void>(),
  update() {
    const colorScheme = this.override === 'auto' ? this.system : this.override;
    if (colorScheme === this.scheme) return;
    this.scheme = colorScheme;
    this.listeners.forEach((listener) => listener());
  },
  setColorScheme(override: string) {
    this.override = override;
    void Promise.resolve().then(() => this.update());
  },
};
const bar = { setStyle: jest.fn() };

const device = {
  ...fakeDevice(),
  isDark: () => phone.scheme === 'dark',
  onSchemeChange(listener: () => void) {
    phone.listeners.add(listener);
    return () => void phone.listeners.delete(listener);
  },
  showScheme: createShowScheme(phone, bar),
};

const Scheme = () => <Text>{useTheme().dark ? 'dark' : 'light'}</Text>;

function expectAllToBe(scheme: 'light' | 'dark') {
  expect(screen.getByText(scheme)).toBeVisible();
  expect(phone.scheme).toBe(scheme);
  const buttons = scheme === 'dark' ? 'light' : 'dark';
  expect(bar.setStyle.mock.lastCall).toEqual(Platform.select({ android: [buttons] }));
}

test("the phone's own parts take the chosen theme, and all follow the system again afterwards", async () => {
  const { settings } = await renderScreen(<Scheme />, { device, settings: { theme: 'dark' } });
  expectAllToBe('dark');

  await act(() => settings.set({ theme: 'system' }));
  await act(async () => {});
  expectAllToBe('light');

  phone.system = 'dark';
  await act(async () => phone.update());
  expectAllToBe('dark');

  await act(() => settings.set({ theme: 'light' }));
  await act(async () => {});
  expectAllToBe('light');
});
