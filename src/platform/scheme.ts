import { NavigationBar } from 'expo-navigation-bar';
import { Appearance, Platform } from 'react-native';
import type { DevicePort } from '../core/ports/device';

export const createShowScheme =
  (
    appearance: Pick<typeof Appearance, 'setColorScheme'>,
    bar: Pick<typeof NavigationBar, 'setStyle'>,
  ): DevicePort['showScheme'] =>
  (chosen, dark) => {
    // By the choice and not by `dark`, since an override hides the system's scheme.
    appearance.setColorScheme(chosen === 'system' ? 'auto' : chosen);
    // React Native styles this bar only when the activity starts.
    if (Platform.OS === 'android') bar.setStyle(dark ? 'light' : 'dark');
  };

export const showScheme = createShowScheme(Appearance, NavigationBar);
