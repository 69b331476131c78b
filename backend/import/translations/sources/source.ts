import type { Marks } from '../../judge/marks';

export interface Edition extends Marks {
  /** The pack's id. Readers' settings and notes hold it, so it never changes. */
  id: string;
  /** A BCP 47 tag. */
  language: string;
  translator: string;
  /** Offered after its language's first choice. */
  alternative?: boolean;
}

export interface Source extends Edition {
  /** Its name upstream. */
  key: string;
}

export const ROWWAD = 'Rowwad Translation Center';
