import type { BundlePort } from '../core/ports/bundle';
import { PIECE_ASSETS } from '../quran/generated/assets';

export const bundle: BundlePort = {
  async read(name) {
    // On the web, Metro turns an asset into its address.
    const response = await fetch(String(PIECE_ASSETS[name]()));
    // A Wi-Fi sign-in page must never be taken for the Quran's text.
    if (!response.ok || response.headers.get('content-type')?.includes('html')) {
      throw new Error(`Could not load ${name} (status ${response.status})`);
    }
    return new Uint8Array(await response.arrayBuffer());
  },
};
