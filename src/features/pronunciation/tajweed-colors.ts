import type { TajweedGroup } from '../../quran/pronunciation/tajweed-groups';

type TajweedColors = Record<TajweedGroup, string>;

// The hues are those of printed tajweed mushafs. Hues that colour-blind readers confuse differ in lightness too.
const LIGHT: TajweedColors = {
  silent: '#5E6066',
  hum: '#005C42',
  echo: '#185AAD',
  hold2: '#8A5100',
  hold4: '#7C1C00',
  hold6: '#7D1364',
};
const DARK: TajweedColors = {
  silent: '#A9ADAD',
  hum: '#00C791',
  echo: '#69B9FF',
  hold2: '#F9D378',
  hold4: '#FE8B88',
  hold6: '#FFA8DC',
};

export const tajweedColors = (dark: boolean): TajweedColors => (dark ? DARK : LIGHT);
