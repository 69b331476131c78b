import type { ReadPiece } from '../../quran/pieces';

/** The files that ship inside the app. */
export interface BundlePort {
  read: ReadPiece;
}
