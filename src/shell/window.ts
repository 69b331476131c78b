import { setBackgroundColorAsync } from 'expo-system-ui';
import type { Theme } from '../ui/theme';

/** Colours what shows behind the app, as while the phone turns. */
export function dressWindow({ colors }: Theme): void {
  void setBackgroundColorAsync(colors.paper);
}
