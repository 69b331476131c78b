import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

/** Puts off drawing a screen that a link placed under another, until the reader goes back to it. */
export function OnceFocused({ children }: { children: ReactNode }): ReactNode {
  const focused = useIsFocused();
  const [seen, setSeen] = useState(focused);
  if (focused && !seen) setSeen(true);
  return seen ? children : null;
}
