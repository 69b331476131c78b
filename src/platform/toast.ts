import { AccessibilityInfo, Alert, Platform } from 'react-native';
import type { DevicePort } from '../core/ports/device';

export const toast: DevicePort['toast'] = (title, preset = 'done') => {
  // Android's screen reader says toasts by itself.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(title);
  // An iOS toast has one short line, too little for an error and what to do about it.
  if (Platform.OS === 'ios' && preset === 'error') return Alert.alert(title);
  // Expo Go on iOS lacks burnt's native module, and the import throws there.
  import('burnt').then((burnt) => burnt.toast({ title, preset, duration: 3 })).catch(() => Alert.alert(title));
};
