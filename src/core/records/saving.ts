import { StorageFullError } from '../ports/errors';
import { BULK_PREFIX, type StoragePort } from '../ports/storage';

/** `newer`: a later release stored this value, so it is left as it is. */
export type SaveFailure = 'full' | 'failed' | 'newer';
export type SaveResult = 'saved' | SaveFailure;

class NotSavedError extends Error {
  override readonly name = 'NotSavedError';
  readonly failure: SaveFailure;

  constructor(failure: SaveFailure) {
    super(`The change was not saved: ${failure}`);
    this.failure = failure;
  }
}

export function assertSaved(result: SaveResult): void {
  if (result !== 'saved') throw new NotSavedError(result);
}

export function failureOf(error: unknown): SaveFailure {
  if (error instanceof NotSavedError) return error.failure;
  return error instanceof StorageFullError ? 'full' : 'failed';
}

export const SET_ASIDE_PREFIX = `${BULK_PREFIX}set-aside/`;

/** Keeps a copy of an unreadable value that is about to be replaced. */
export async function setAside(storage: StoragePort, key: string, text: string): Promise<void> {
  const prefix = `${SET_ASIDE_PREFIX}${key}/`;
  const earlier = await storage.getMany(await storage.keys(prefix));
  if (!earlier.includes(text)) await storage.set(`${prefix}${earlier.length + 1}`, text);
}

export type InTurn = <T>(task: () => Promise<T>) => Promise<T>;

/** Runs tasks one at a time, in the order given. A task that fails does not stop the next. */
export function createTurns(): InTurn {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => {});
    return result;
  };
}
