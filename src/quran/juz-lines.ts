import { JUZS } from './divisions';
import type { ReadPiece } from './pieces';
import type { VerseKey } from './verse-key';

/** Reads a piece that has one line for each verse of a juz. */
export async function readJuzLines(read: ReadPiece, kind: string, juz: number): Promise<Map<VerseKey, string>> {
  const name = `${kind}-${juz}`;
  const lines = new TextDecoder().decode(await read(name)).split('\n');
  const keys = JUZS.verses(juz);
  if (lines.length !== keys.length) throw new Error(`The bundled piece ${name} is damaged`);
  return new Map(keys.map((key, index) => [key, lines[index]]));
}
