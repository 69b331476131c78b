import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import type { BundlePort } from '../core/ports/bundle';
import { PIECE_ASSETS } from '../quran/generated/assets';

async function readPiece(name: string): Promise<Uint8Array> {
  // In a release build this needs no network: it gives a file's address for what is inside the app.
  const { localUri, uri } = await Asset.fromModule(PIECE_ASSETS[name]()).downloadAsync();
  return new File(localUri ?? uri).bytes();
}

/** Android copies a piece to its cache in place, so a second copy would cut the file short under the first reader. */
const underWay = new Map<string, Promise<Uint8Array>>();

export const bundle: BundlePort = {
  read(name) {
    const reading = underWay.get(name) ?? readPiece(name).finally(() => underWay.delete(name));
    underWay.set(name, reading);
    return reading;
  },
};
