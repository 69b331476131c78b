import { Platform, type ViewProps } from 'react-native';

export const IN_ARABIC = (Platform.OS === 'web' ? { lang: 'ar' } : { accessibilityLanguage: 'ar' }) as ViewProps;

/** Gives drawn Quran text its words, for screen readers. */
export const spokenAs = (text: string | undefined): ViewProps =>
  text ? { ...IN_ARABIC, accessible: true, 'aria-label': text, role: Platform.OS === 'web' ? 'img' : undefined } : {};
