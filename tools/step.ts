import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { ReadPiece } from '../src/quran/pieces';
import { PROJECT_ROOT } from './source/packages';

/** What the `build` function of a file in `steps/` gives: TypeScript modules (`name.ts`) and pieces (a bare name). */
export type StepOutput = Record<string, string | Uint8Array>;

export const GENERATED_DIR = join(PROJECT_ROOT, 'src', 'quran', 'generated');

export const outputFile = (name: string): string => (name.endsWith('.ts') ? name : `${name}.bin`);

export const readGeneratedPiece: ReadPiece = async (name) =>
  new Uint8Array(readFileSync(join(GENERATED_DIR, outputFile(name))));
