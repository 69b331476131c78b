import { useIsFocused } from '@react-navigation/native';
import { Suspense, useState, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { Spinner } from '../ui/progress';

const WEB = Platform.OS === 'web';

// On the web, the navigators take a covered screen out of the layout. It then forgets how far it was scrolled, and its
// list, finding every row empty, draws them all. These options keep it laid out, and `Layer` hides it instead.
export const STACK_LAYERING = WEB ? ({ presentation: 'transparentModal' } as const) : {};
export const TAB_LAYERING = WEB ? { detachInactiveScreens: false } : {};

function Layer({ children }: { children: ReactNode }): ReactElement {
  const focused = useIsFocused();
  // A screen that a link placed under another is not drawn until the reader goes back to it.
  const [seen, setSeen] = useState(focused);
  if (focused && !seen) setSeen(true);
  return (
    <View style={[styles.fill, WEB && !focused && styles.covered]}>
      <Suspense fallback={<Spinner />}>{seen && children}</Suspense>
    </View>
  );
}

export const screenLayout = ({ children }: { children: ReactNode }): ReactElement => <Layer>{children}</Layer>;

const styles = StyleSheet.create({ fill: { flex: 1 }, covered: { visibility: 'hidden' } as ViewStyle });
