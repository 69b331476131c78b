import { Platform } from 'react-native';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { control: 6, sheet: 14 } as const;
export const typeScale = { display: 28, title: 20, heading: 17, body: 16, label: 14, caption: 13 } as const;

export const TOUCH_TARGET = 44;
export const COLUMN_WIDTH = 720;

export const SERIF = Platform.select({
  ios: 'ui-serif',
  android: 'serif',
  default: '"Noto Serif", ui-serif, Cambria, serif',
});

/** Centres a readable column on a wide screen. */
export const column = { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' } as const;
