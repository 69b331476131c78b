import { AccessibilityInfo, Alert, Platform, ToastAndroid } from 'react-native';
import type { DevicePort } from '../core/ports/device';

let lastAlert: string | undefined;

export const toast: DevicePort['toast'] = (title, preset = 'done') => {
  // burnt gives Android milliseconds, where it knows only short and long, so its toasts are all short.
  if (Platform.OS === 'android' && preset === 'error') return ToastAndroid.show(title, ToastAndroid.LONG);
  // An iOS toast has one short line, too little for an error and what to do about it. A repeat is a toast all the same,
  // since on a full phone every page turned fails to save the place.
  if (preset === 'error' && title !== lastAlert) return Alert.alert((lastAlert = title));
  // Android's screen reader says toasts by itself.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(title);
  // Expo Go on iOS lacks burnt's native module, and the import throws there.
  import('burnt').then((burnt) => burnt.toast({ title, preset, duration: 3 })).catch(() => Alert.alert(title));
};
