import { StorageFullError } from '../../src/core/ports/errors';

/** `killed` stops the app before the operation and `killed-after` just after it: nothing answers from then on. */
export type Fault = 'error' | 'full' | 'killed' | 'killed-after';
export const FAULTS: Fault[] = ['error', 'full', 'killed', 'killed-after'];

type Listener = (keys: readonly string[]) => void;
type Kind = 'reads' | 'writes';

function open(data: Map<string, string>, tabs: Set<Set<Listener>>) {
  const listeners = new Set<Listener>();
  tabs.add(listeners);
  const planned = { reads: new Map<number, Fault>(), writes: new Map<number, Fault>() };
  const lasting: Partial<Record<Kind, Fault>> = {};
  const counts = { reads: 0, writes: 0 };
  const keysRead: string[] = [];
  let killed = false;

  async function operate<T>(kind: Kind, operation: () => T): Promise<T> {
    const fault = planned[kind].get(++counts[kind]) ?? lasting[kind];
    if (fault === 'killed') killed = true;
    if (killed) return new Promise<T>(() => {});
    if (fault === 'error') throw new Error('The store failed');
    if (fault === 'full') throw new StorageFullError('The store is full');
    const result = operation();
    if (fault === 'killed-after') killed = true;
    return killed ? new Promise<T>(() => {}) : result;
  }

  function tell(keys: readonly string[]) {
    for (const tab of tabs) if (tab !== listeners) tab.forEach((listener) => listener(keys));
  }

  const getMany = (keys: readonly string[]) =>
    operate('reads', () => {
      keys.forEach((key) => keysRead.push(key));
      return keys.map((key) => data.get(key) ?? null);
    });

  /** Each entry is a write of its own, as on iOS. */
  async function setMany(entries: readonly (readonly [string, string])[]) {
    for (const [key, value] of entries) await operate('writes', () => data.set(key, value));
    tell(entries.map(([key]) => key));
  }

  return {
    needsSpareCopy: false,
    get: async (key: string) => (await getMany([key]))[0],
    getMany,
    keys: (prefix: string) => operate('reads', () => [...data.keys()].filter((key) => key.startsWith(prefix))),
    set: (key: string, value: string) => setMany([[key, value]]),
    setMany,
    async remove(key: string) {
      await operate('writes', () => data.delete(key));
      tell([key]);
    },
    protect() {
      this.isProtected = true;
    },
    onChangeElsewhere(listener: Listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },

    data,
    counts,
    keysRead,
    isProtected: false,
    /** Spoils the `nth` write from now, or read from now. */
    failWrite: (nth = 1, fault: Fault = 'error') => void planned.writes.set(counts.writes + nth, fault),
    failRead: (nth = 1, fault: Fault = 'error') => void planned.reads.set(counts.reads + nth, fault),
    /** Spoils every write, or every read, until `mend`. */
    failWrites: (fault: Fault = 'error') => void (lasting.writes = fault),
    failReads: () => void (lasting.reads = 'error'),
    mend() {
      lasting.reads = lasting.writes = undefined;
      planned.reads.clear();
      planned.writes.clear();
    },
    /** The same data as the app finds it on its next start. This instance stops answering. */
    restart() {
      killed = true;
      tabs.delete(listeners);
      return open(data, tabs);
    },
    /** The same data from a second browser tab. */
    otherTab: () => open(data, tabs),
  };
}

export const fakeStorage = (initial: Record<string, string> = {}) => open(new Map(Object.entries(initial)), new Set());
export type FakeStorage = ReturnType<typeof fakeStorage>;
