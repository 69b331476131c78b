import { useEffect, useRef, type ReactElement } from 'react';
import { useTheme } from '../../ui/theme';
import { TOUCH_TARGET } from '../../ui/tokens';
import type { SliderProps } from './slider-props';

/** The browser's own, since the library's web slider takes no keyboard. */
export function Slider({ label, valueText, stride: _, onSlide, onRelease, ...range }: SliderProps): ReactElement {
  const { colors, dark } = useTheme();
  const input = useRef<HTMLInputElement>(null);

  useEffect(() => {
    // React's `onChange` is the DOM's `input`. The DOM's `change` comes on release.
    const element = input.current;
    const release = (): void => onRelease?.(Number(element?.value));
    element?.addEventListener('change', release);
    return () => element?.removeEventListener('change', release);
  }, [onRelease]);

  return (
    <input
      {...range}
      ref={input}
      type="range"
      aria-label={label}
      aria-valuetext={valueText}
      onChange={({ target }) => onSlide(target.valueAsNumber)}
      style={{ height: TOUCH_TARGET, margin: 0, accentColor: colors.primary, colorScheme: dark ? 'dark' : 'light' }}
    />
  );
}
