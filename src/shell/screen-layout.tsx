import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { useScreenFocus } from './use-screen-focus';

function Layer({ children }: { children: ReactNode }): ReactElement {
  const focused = useIsFocused();
  // A screen that a link placed under another is not drawn until the reader goes back to it.
  const [seen, setSeen] = useState(focused);
  if (focused && !seen) setSeen(true);
  // A browser keeps such a screen's layout, and passes over it when it paints, and for keys and screen readers.
  const covered = Platform.OS === 'web' && !focused;
  return (
    <View
      ref={useScreenFocus(focused)}
      aria-hidden={covered}
      style={[StyleSheet.absoluteFill, covered && styles.covered]}
    >
      {seen && children}
    </View>
  );
}

export const screenLayout = ({ children }: { children: ReactNode }): ReactElement => <Layer>{children}</Layer>;

const styles = StyleSheet.create({ covered: { contentVisibility: 'hidden' } as ViewStyle });
