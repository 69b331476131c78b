import { NavigationBar } from 'expo-navigation-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Platform } from 'react-native';
import type { Settings } from '../core/settings/settings';
import type { Theme } from '../ui/theme';

/** Colours what shows behind the app, as while the phone turns, and what the phone draws over it, such as alerts. */
export function dressWindow({ colors, dark }: Theme, chosen: Settings['theme']): void {
  // By the setting and not by `dark`, since an override hides the system's scheme from `useColorScheme`.
  Appearance.setColorScheme(chosen === 'system' ? 'auto' : chosen);
  // React Native styles this bar only when the activity starts.
  if (Platform.OS === 'android') NavigationBar.setStyle(dark ? 'light' : 'dark');
  void setBackgroundColorAsync(colors.paper);
}
