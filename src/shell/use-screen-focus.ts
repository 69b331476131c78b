import { useEffect, useRef, type ComponentRef, type RefObject } from 'react';
import { Platform, type View } from 'react-native';
import { useScrollKeys } from '../features/common/use-keys';
import { focusScrollerOf } from '../ui/focus-scroller';

/** For keyboards: scroll keys reach the screen in front, and coming back to one returns to the control that left it. */
export function useScreenFocus(inFront: boolean): RefObject<ComponentRef<typeof View> | null> {
  const screen = useRef<ComponentRef<typeof View> & HTMLElement>(null);
  const last = useRef<HTMLElement>(null);
  // A browser scrolls only what holds the focus, and the page itself never scrolls.
  useScrollKeys(() => focusScrollerOf(document.elementFromPoint(innerWidth / 2, innerHeight / 2)));
  useEffect(() => {
    const element = screen.current;
    if (Platform.OS !== 'web' || !inFront || !element) return;
    // The tab bar keeps the focus while it changes the screen.
    if (!document.activeElement?.closest('[role=navigation]')) last.current?.focus({ preventScroll: true });
    const remember = (): void => void (last.current = element.querySelector(':focus-visible:not(input, textarea)'));
    element.addEventListener('focusin', remember);
    return () => element.removeEventListener('focusin', remember);
  }, [inFront]);
  return screen;
}
