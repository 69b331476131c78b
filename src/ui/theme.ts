import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import type { Direction } from './direction';
import { paletteColors, type Colors, type PaletteName } from './palettes';

export interface Theme {
  palette: PaletteName;
  dark: boolean;
  colors: Colors;
  /** The interface's language and direction. */
  language: string;
  direction: Direction;
  /** Set where the system's fonts do not suit the language. */
  fontFamily?: string;
  /** Line height as a multiple of the size, since some scripts stand taller than Latin. */
  leading: number;
  reduceMotion: boolean;
}

export const ThemeContext = createContext<Theme>({
  palette: 'madinah',
  dark: false,
  colors: paletteColors('madinah', false),
  language: 'en',
  direction: 'ltr',
  leading: 1.4,
  reduceMotion: false,
});

export const useTheme = (): Theme => useContext(ThemeContext);

type Styles = Parameters<typeof StyleSheet.create>[0];

/** A hook for styles that depend on the theme. They are made once for each theme, not for each component. */
export function makeStyles<const T extends Styles>(create: (theme: Theme) => T): () => T {
  const made = new WeakMap<Theme, T>();
  function stylesFor(theme: Theme): T {
    if (!made.has(theme)) made.set(theme, StyleSheet.create(create(theme)));
    return made.get(theme) as T;
  }
  return function useStyles() {
    return stylesFor(useTheme());
  };
}
