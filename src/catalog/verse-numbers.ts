/** The zero of each script's digits: Arabic, Persian, N'Ko, nine of India, Thai, Lao, Burmese, Khmer and full-width. */
const ZEROS = [
  0x30, 0x660, 0x6f0, 0x7c0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0xed0, 0x1040,
  0x17e0, 0xff10,
];

/** For use in a regular expression. */
export const DIGIT = `[${ZEROS.map((zero) => `${String.fromCharCode(zero)}-${String.fromCharCode(zero + 9)}`).join('')}]`;

export function valueOfDigits(digits: string): number {
  let value = 0;
  for (let at = 0; at < digits.length; at++) {
    const code = digits.charCodeAt(at);
    value = value * 10 + code - (ZEROS.find((zero) => code <= zero + 9) as number);
  }
  return value;
}

const LEADING = new RegExp(`^[\\s.\\u00ad]*\\(?(${DIGIT}+)(?:[-–](${DIGIT}+))?(\\)?[.,:\\-]?)(\\s*)(?=(${DIGIT})?)`);

export interface LeadingNumber {
  first: number;
  /** Differs from `first` in a range, such as "92-93". */
  last: number;
  /** With the punctuation and space after it. */
  length: number;
  /** False where it could be the sentence's first word, as in "7 nights". */
  setApart: boolean;
}

export function leadingNumber(text: string): LeadingNumber | undefined {
  const match = LEADING.exec(text);
  if (!match) return undefined;
  const [{ length }, first, last = first, punctuation, space, nextDigit] = match;
  if (nextDigit && !space) return undefined;
  const next = text.charAt(length);
  const setApart = /[.):]/.test(punctuation) || (space !== '' && next !== next.toLowerCase());
  return { first: valueOfDigits(first), last: valueOfDigits(last), length, setApart };
}
