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

/** Keyboard shortcuts for the focused screen, by `KeyboardEvent.key`. React Native reports no keys on phones. */
export function useKeys(actions: Readonly<Partial<Record<string, () => void>>>): void {
  const focused = useIsFocused();
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const action = actions[event.key];
    if (!action || isTaken(event)) return;
    event.preventDefault();
    action();
  });
  useEffect(() => {
    if (Platform.OS !== 'web' || !focused) return;
    const listener = (event: KeyboardEvent): void => onKey(event);
    document.addEventListener('keydown', listener);
    return () => document.removeEventListener('keydown', listener);
  }, [focused]);
}
