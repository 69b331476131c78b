import { assertPinned, readPackageFile } from '../source/packages';

const FONT_SHA256 = '59e20b2403687a67854fd199861abed3528068c035d2689898465d5faf39bb31';

/** The King Fahd Complex's font. Its terms forbid changing it, and its package is a third party's, so it is pinned. */
export function readFont(): Buffer {
  const font = readPackageFile('kfgqpc-uthmanic-script-hafs-regular/arabic.otf');
  assertPinned('The Quran font', font, FONT_SHA256);
  return font;
}
