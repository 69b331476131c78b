/**
 * How well the text in row `row` suits verse `verse`, both being verse indexes. It is a log-likelihood, so fits add up,
 * and only differences between verses for one row mean anything.
 */
export type Fit = (row: number, verse: number) => number;
