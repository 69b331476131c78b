import { Platform, type TextProps, type TextStyle } from 'react-native';
import type { Direction } from './direction';

const WEB = Platform.OS === 'web';

/** Phones scale text by the system's setting themselves. A browser does so only for sizes in rem. */
const scalable = (size: number): number => (WEB ? (`${size / 16}rem` as unknown as number) : size);

export const textSize = (size: number, leading: number): TextStyle => ({
  fontSize: scalable(size),
  lineHeight: scalable(Math.round(size * leading)),
});

/** Tells screen readers, and a browser's choice of font, which language a text is in. */
export const languageProps = (language: string, direction: Direction): TextProps =>
  WEB ? ({ lang: language, dir: direction } as TextProps) : { accessibilityLanguage: language };

/** Aligns text to where a `text` line starts. Phones swap left and right inside a right-to-left `layout`. */
export function startAlign(text: Direction, layout: Direction): 'left' | 'right' {
  return text === (WEB ? 'ltr' : layout) ? 'left' : 'right';
}

/** Android takes a paragraph's direction from its first strong character alone. */
export const directionMark = (direction: Direction): string | null =>
  Platform.OS === 'android' ? { ltr: '\u200e', rtl: '\u200f' }[direction] : null;
