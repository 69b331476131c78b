/** Reads one file of the bundled Quran, by the name that its build step gave it. */
export type ReadPiece = (name: string) => Promise<Uint8Array>;

/** Numbered pieces of bundled data, each loaded when first needed. */
export interface Pieces<T> {
  load(part: number): Promise<T>;
  /** The piece if it is in memory, so that a screen can draw it without waiting a frame. */
  peek(part: number): T | undefined;
}

/** Keeps the `keep` pieces last asked for, so that reading the whole Quran does not fill a small phone's memory. */
export function createPieces<T>(fetchPart: (part: number) => Promise<T>, keep = 4): Pieces<T> {
  const held = new Map<number, { promise: Promise<T>; value?: T }>();

  async function fetchAndHold(part: number): Promise<T> {
    try {
      const value = await fetchPart(part);
      const entry = held.get(part);
      if (entry) entry.value = value;
      return value;
    } catch (error) {
      held.delete(part);
      throw error;
    }
  }

  return {
    load(part) {
      const entry = held.get(part) ?? { promise: fetchAndHold(part) };
      held.delete(part);
      held.set(part, entry);
      const [oldest] = held.keys();
      if (held.size > keep) held.delete(oldest);
      return entry.promise;
    },
    peek: (part) => held.get(part)?.value,
  };
}
