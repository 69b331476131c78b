/** The name of each letter, as phonemes: what is recited for the disjoined letters that open 29 surahs. */
// prettier-ignore
export const LETTER_NAMES: Record<string, string> = {
  'ا': 'ʾalif', 'ب': 'bā', 'ت': 'tā', 'ث': 'ṯā', 'ج': 'jīm', 'ح': 'ḥā', 'خ': 'ḫā', 'د': 'dāl', 'ذ': 'ḏāl', 'ر': 'rā',
  'ز': 'zāy', 'س': 'sīn', 'ش': 'šīn', 'ص': 'ṣād', 'ض': 'ḍād', 'ط': 'ṭā', 'ظ': 'ẓā', 'ع': 'ʿayn', 'غ': 'ġayn', 'ف': 'fā',
  'ق': 'qāf', 'ك': 'kāf', 'ل': 'lām', 'م': 'mīm', 'ن': 'nūn', 'ه': 'hā', 'و': 'wāw', 'ي': 'yā',
  'ء': 'hamzah', 'ٱ': 'ʾalif waṣl', 'ة': 'tā marbūṭah', 'ى': 'ʾalif maqṣūrah',
};
