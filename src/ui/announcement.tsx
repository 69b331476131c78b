import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { Text, type TextProps } from './text';

/** Visible text that screen readers say whenever it changes, such as a count of results. */
export function Announcement({ children, ...props }: Omit<TextProps, 'children'> & { children: string }): ReactElement {
  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === 'ios' && children) AccessibilityInfo.announceForAccessibility(children);
  }, [children]);
  return (
    <Text accessibilityLiveRegion="polite" {...props}>
      {children}
    </Text>
  );
}
