import { setStringAsync } from 'expo-clipboard';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { Appearance, AppState, Linking } from 'react-native';
import type { DevicePort } from '../core/ports/device';
import { showScheme } from './scheme';
import { toast } from './toast';

let wakeLocks = 0;

export const device: DevicePort = {
  toast,
  languages: () => getLocales().map(({ languageTag }) => languageTag),
  openingLink: () => Linking.getInitialURL(),
  onLink(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
  onActiveChange(listener) {
    const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
    return () => subscription.remove();
  },
  isDark: () => Appearance.getColorScheme() === 'dark',
  onSchemeChange(listener) {
    const subscription = Appearance.addChangeListener(listener);
    return () => subscription.remove();
  },
  showScheme,
  keepAwake() {
    const tag = `reader-${wakeLocks++}`;
    // A browser may refuse the lock, as on a low battery, and reading goes on without it.
    const held = activateKeepAwakeAsync(tag).catch(() => {});
    return () => void held.then(() => deactivateKeepAwake(tag)).catch(() => {});
  },
  async copy(text) {
    if (!(await setStringAsync(text))) throw new Error('The clipboard refused the text');
  },
};
