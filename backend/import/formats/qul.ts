import Bzip2 from '@foxglove/wasm-bz2';
import { Refusal } from '../errors';

const COMMIT = '56beb97d23a3ca008ff824673723b6e6b4b8c6b0';
const QUL_COPY = `https://raw.githubusercontent.com/IsmailHosenIsmailJames/quran_backend/${COMMIT}/public/quranic_universal_library`;
const MAX_JSON_BYTES = 32 * 1024 * 1024;

export const QUL_CREDIT = {
  publisher: 'Quranic Universal Library (Tarteel)',
  url: 'https://qul.tarteel.ai',
  upstreamVersion: COMMIT.slice(0, 7),
  terms: 'unstated',
} as const;

export const qulUrl = (path: string): string => `${QUL_COPY}/${encodeURI(path)}`;

let bzip2: Promise<Bzip2> | undefined;

/** The files are base64 of bzip2 of JSON. */
export async function decodeQul(file: Buffer): Promise<unknown> {
  const decoder = await (bzip2 ??= Bzip2.init());
  try {
    const json = decoder.decompress(Buffer.from(file.toString(), 'base64'), MAX_JSON_BYTES);
    return JSON.parse(new TextDecoder().decode(json));
  } catch (cause) {
    throw new Refusal('Not a file of the Quranic Universal Library', { cause });
  }
}
