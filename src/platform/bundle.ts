import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import type { BundlePort } from '../core/ports/bundle';
import { PIECE_ASSETS } from '../quran/generated/assets';

export const bundle: BundlePort = {
  async read(name) {
    // In a release build this needs no network: it gives a file's address for what is inside the app.
    const { localUri, uri } = await Asset.fromModule(PIECE_ASSETS[name]()).downloadAsync();
    return new File(localUri ?? uri).bytes();
  },
};
