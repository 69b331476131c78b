import type { Fit } from './fit';

const median = (values: readonly number[]): number => Float64Array.from(values).sort()[values.length >> 1];

// The lengths of very short verses say little, so a few letters are added to all.
const PADDING = 0.15;
const LEAST_SPREAD = 0.05;

function scaled(lengths: readonly number[]): number[] {
  const usual = median(lengths);
  return lengths.map((length) => Math.log(length / usual + PADDING));
}

export interface LengthModel {
  fit: Fit;
  /** How far a row usually is from the expected length, as the logarithm of a ratio. */
  spread: number;
  /** By how many of the edition's usual deviations a row is shorter than its verse leads one to expect. */
  shortfall(row: number): number;
}

/** A translation's length follows that of the Arabic. */
export function modelLengths(lengths: readonly number[], arabicLengths: readonly number[]): LengthModel {
  const [own, arabic] = [scaled(lengths), scaled(arabicLengths)];
  const spread = Math.max(LEAST_SPREAD, 1.48 * median(own.map((length, row) => Math.abs(length - arabic[row]))));
  const deviation = (row: number, verse: number): number => (own[row] - arabic[verse]) / spread;
  return {
    spread,
    // Student's t, whose heavy tails forgive a translator's odd long gloss.
    fit: (row, verse) => -2.5 * Math.log(1 + deviation(row, verse) ** 2 / 4),
    shortfall: (row) => -deviation(row, row),
  };
}
