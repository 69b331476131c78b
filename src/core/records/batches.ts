import type { StoragePort } from '../ports/storage';

/** This many full notes fit the 2 MB that Android reads at once, and take a phone a frame or two to parse. */
const BATCH_SIZE = 200;

export type Pair = readonly [key: string, text: string];

export const inBatches = <T>(items: readonly T[]): T[][] =>
  Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, batch) =>
    items.slice(batch * BATCH_SIZE, (batch + 1) * BATCH_SIZE),
  );

/** Those of the keys that are stored, each with its text. */
export async function readPairs(storage: StoragePort, keys: readonly string[]): Promise<Pair[]> {
  const pairs: Pair[] = [];
  for (const batch of inBatches(keys)) {
    const texts = await storage.getMany(batch);
    texts.forEach((text, index) => text !== null && pairs.push([batch[index], text]));
  }
  return pairs;
}
