import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

/** A key belongs to the field being typed in or the open sheet, and Space to the focused control. */
function isTaken({ key, target, altKey, ctrlKey, metaKey }: KeyboardEvent): boolean {
  const owners = `input, textarea, [role=slider]${key === ' ' ? ', button, [aria-checked], [role=tab]' : ''}`;
  return (
    altKey ||
    ctrlKey ||
    metaKey ||
    !!document.querySelector('[aria-modal=true]') ||
    !!(target as Element).closest(owners)
  );
}

/** Hears the keys that are the focused screen's. React Native reports none on phones. */
function useKeyListener(listener: (event: KeyboardEvent) => void): void {
  const focused = useIsFocused();
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    if (!isTaken(event)) listener(event);
  });
  useEffect(() => {
    if (Platform.OS !== 'web' || !focused) return;
    const listener = (event: KeyboardEvent): void => onKey(event);
    document.addEventListener('keydown', listener);
    return () => document.removeEventListener('keydown', listener);
  }, [focused]);
}

/** Keyboard shortcuts, by `KeyboardEvent.key`. */
export function useKeys(actions: Readonly<Partial<Record<string, () => void>>>): void {
  useKeyListener((event) => {
    const action = actions[event.key];
    if (!action) return;
    event.preventDefault();
    action();
  });
}

const SCROLL_KEYS = ['ArrowDown', 'ArrowUp', 'PageDown', 'PageUp', 'Home', 'End'];

/** Calls back before the browser scrolls for a key. */
export function useScrollKeys(onScrollKey: () => void): void {
  useKeyListener(({ key }) => SCROLL_KEYS.includes(key) && onScrollKey());
}
