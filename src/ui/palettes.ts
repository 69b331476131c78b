/** LOOK.md says what each role is for. */
export interface Colors {
  paper: string;
  surface: string;
  line: string;
  ink: string;
  inkSoft: string;
  primary: string;
  onPrimary: string;
  accent: string;
  panel: string;
  onPanel: string;
  gilt: string;
  highlight: string;
  mark: string;
  danger: string;
}

export type ColorRole = keyof Colors;

export const PALETTE_NAMES = ['madinah', 'andalusian', 'ottoman', 'persian', 'mughal', 'nusantara', 'sahel'] as const;

export type PaletteName = (typeof PALETTE_NAMES)[number];

type Table = Record<ColorRole, readonly string[]>;

// prettier-ignore
const LIGHT: Table = {
  //           Madinah    Andalusian Ottoman    Persian    Mughal     Nusantara  Sahel
  paper:     ['#FBF6E9', '#FDF8EE', '#FCFCFA', '#F7FAF5', '#FAF7F4', '#FAF3E3', '#FBF3E2'],
  surface:   ['#F3ECD8', '#F7EBDA', '#EDF2F8', '#E6F2EE', '#F1E9E4', '#F1E6CE', '#F4E6C8'],
  line:      ['#DDD2B4', '#E6D0B6', '#CFDAE8', '#C3DCD5', '#DFCFC7', '#DBC9A6', '#E0C99C'],
  ink:       ['#1E2420', '#29201B', '#171F2E', '#152329', '#281E1C', '#2A2016', '#271F17'],
  inkSoft:   ['#565D52', '#66574C', '#505B6D', '#4A5E62', '#645652', '#645542', '#635441'],
  primary:   ['#0E5A3F', '#9C3D1B', '#17479E', '#04656B', '#962F24', '#6B4117', '#2C3577'],
  onPrimary: ['#FBF6E9', '#FDF8EE', '#FFFFFF', '#F7FAF5', '#FAF7F4', '#FAF3E3', '#FBF3E2'],
  accent:    ['#7C5B17', '#1F4AA0', '#AE3828', '#24409A', '#11654A', '#2F3F7F', '#94451D'],
  panel:     ['#0F4633', '#8A3618', '#153C85', '#1B2F78', '#7E281F', '#4F3113', '#80500C'],
  onPanel:   ['#FBF6E9', '#FDF8EE', '#FFFFFF', '#F2FAF8', '#FAF7F4', '#FAF3E3', '#FFF8E8'],
  gilt:      ['#E2C275', '#F8DDB6', '#FFB4A3', '#F7C552', '#F0DBD0', '#E8C98F', '#FBE3AC'],
  highlight: ['#E6EBD3', '#F9E5D2', '#E2ECFA', '#D9F0EB', '#E1EEE5', '#EFE2C4', '#F6E3B8'],
  mark:      ['#F3DE9B', '#F7DDA3', '#FFDDD3', '#FAE3A0', '#F6DCB0', '#F1D99C', '#F5D88F'],
  danger:    ['#A32A1E', '#A3182F', '#A8201A', '#A32A1E', '#A3123A', '#A32A1E', '#A3221E'],
};

// prettier-ignore
const DARK: Table = {
  paper:     ['#101714', '#1A1310', '#0E141F', '#0C161B', '#191212', '#18130D', '#13131D'],
  surface:   ['#19231E', '#271D18', '#172131', '#142329', '#261C1B', '#251D14', '#1E1E2D'],
  line:      ['#2D3A33', '#42322A', '#2B384E', '#263B42', '#41302E', '#3F3324', '#35344A'],
  ink:       ['#EEE8D8', '#F4E9DA', '#EBEFF5', '#E6F0EC', '#F2EAE5', '#F1E7D2', '#F1E7D4'],
  inkSoft:   ['#AEB5A6', '#C0B0A1', '#ABB6C8', '#A4BAB9', '#C0AFA9', '#BFB096', '#B9B2AB'],
  primary:   ['#8FD0AE', '#F2A47F', '#97BCFA', '#6FD6D2', '#F2A092', '#DDB37A', '#E8B75C'],
  onPrimary: ['#0B2117', '#2C1206', '#0A1A38', '#052224', '#2E0E0A', '#281806', '#271A03'],
  accent:    ['#D6B465', '#9DB9F5', '#FF9F8B', '#F0C25A', '#7FD1AE', '#A7B4F0', '#E9A07A'],
  panel:     ['#16382B', '#562411', '#16305F', '#17265C', '#511D18', '#3D2812', '#262B5C'],
  onPanel:   ['#F3EDDC', '#F8EEDF', '#F2F5FA', '#EAF4F1', '#F6EEE9', '#F4EAD6', '#F5EBD8'],
  gilt:      ['#D6B465', '#EFC79A', '#FFA996', '#F0C25A', '#E8CABD', '#DFBE85', '#E8B75C'],
  highlight: ['#1F3329', '#38251C', '#1B2C49', '#143338', '#1D2F27', '#33281A', '#272843'],
  mark:      ['#4A4020', '#533C1C', '#55302B', '#483D19', '#51381F', '#4D3D1B', '#4D3C1B'],
  danger:    ['#F2998C', '#FF9CA8', '#FF9C9C', '#F2998C', '#FF9CB2', '#F2998C', '#FA9A93'],
};

export function paletteColors(name: PaletteName, dark: boolean): Colors {
  const table = dark ? DARK : LIGHT;
  const colors = {} as Colors;
  for (const role of Object.keys(table) as ColorRole[]) colors[role] = table[role][PALETTE_NAMES.indexOf(name)];
  return colors;
}
