import type { FilesPort } from '../ports/files';
import { createTurns, type InTurn } from '../records/saving';

export type InTurnFor = <T>(key: string, task: () => Promise<T>) => Promise<T>;

/** Runs tasks of the same key one at a time. Given `files`, that holds across browser tabs too. */
export function createKeyedTurns(files?: FilesPort): InTurnFor {
  const queues = new Map<string, { inTurn: InTurn; length: number }>();
  return (key, task) => {
    const queue = queues.get(key) ?? { inTurn: createTurns(), length: 0 };
    queues.set(key, queue);
    queue.length++;
    return queue
      .inTurn(() => files?.exclusively(key, task) ?? task())
      .finally(() => --queue.length === 0 && queues.delete(key));
  };
}
