import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { useTheme } from '../../ui/theme';

/** A match inside a run of text. */
export function Mark({ children }: { children: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <Text testID="match" style={{ backgroundColor: colors.mark, color: colors.ink }}>
      {children}
    </Text>
  );
}
