import type { PaletteName } from '../palettes';
import type { Ornament } from './figure';
import { andalusian } from './styles/andalusian';
import { madinah } from './styles/madinah';
import { mughal } from './styles/mughal';
import { nusantara } from './styles/nusantara';
import { ottoman } from './styles/ottoman';
import { persian } from './styles/persian';
import { sahel } from './styles/sahel';

const STYLES: Record<PaletteName, () => Ornament> = { madinah, andalusian, ottoman, persian, mughal, nusantara, sahel };
const constructed: Partial<Record<PaletteName, Ornament>> = {};

export const ornamentOf = (palette: PaletteName): Ornament => (constructed[palette] ??= STYLES[palette]());
