export const STATUSES = ['published', 'unchanged', 'skipped', 'withdrawn', 'absent', 'refused', 'failed'] as const;

export type Status = (typeof STATUSES)[number];

/** What became of one source. */
export interface Outcome {
  /** A kind of pack, or `audio`. */
  kind: string;
  id: string;
  status: Status;
  /** Why, or which verses were withheld. */
  notes?: string[];
}

export interface Report {
  readonly outcomes: readonly Outcome[];
  /** Prints the outcome at once, and counts it in the summary. */
  add(outcome: Outcome): void;
  /** A line about work under way. */
  progress(message: string): void;
}

/** A quiet report prints only what failed. */
export function createReport(print: (line: string) => void, quiet = false): Report {
  const outcomes: Outcome[] = [];
  return {
    outcomes,
    add(outcome) {
      const { status, kind, id, notes = [] } = outcome;
      outcomes.push(outcome);
      if (!quiet || status === 'failed') print([`${status.padEnd(9)} ${kind} ${id}`, ...notes].join('\n            '));
    },
    progress: quiet ? () => {} : print,
  };
}
