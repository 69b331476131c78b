/** The whole numbers from `first` to `last`, both included. */
export const range = (first: number, last: number): number[] =>
  Array.from({ length: Math.max(0, last - first + 1) }, (_, offset) => first + offset);

/** How many of the ascending `starts` are at or before `value`: the number, from 1, of the span that holds it. */
export function spanHolding(starts: ArrayLike<number>, value: number): number {
  let low = 0;
  let high = starts.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (starts[middle] <= value) low = middle + 1;
    else high = middle;
  }
  return low;
}

export const sum = (values: readonly number[]): number => values.reduce((total, value) => total + value, 0);

export const arabicDigits = (value: number): string =>
  String(value).replace(/\d/g, (digit) => String.fromCharCode(0x660 + Number(digit)));
