import { assertSaved } from './saving';
import type { Undo } from './shelf';
import type { StoredValue } from './stored-value';

type Change<T> = (current: T) => T;

/** Stores a change and resolves to its undoing. If it cannot be stored, it is taken back and this rejects. */
export async function undoable<T>(update: StoredValue<T>['update'], change: Change<T>, undo: Change<T>): Promise<Undo> {
  const result = await update(change);
  if (result !== 'saved') void update(undo);
  assertSaved(result);
  return () => update(undo).then(assertSaved);
}
