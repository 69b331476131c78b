import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { StoragePort } from '../ports/storage';
import type { SaveResult } from '../records/saving';
import { createStoredValue, type ReadableStore } from '../records/stored-value';
import { PackRecordSchema, statusOf, type PackRecord, type PacksState } from './pack-state';

interface Activity {
  running: boolean;
  progress: number;
}

/** The stored records of packs, joined with what is going on now. */
export interface PackStore {
  state: ReadableStore<PacksState>;
  load(): Promise<unknown>;
  /** `change` must be pure. Returning nothing forgets the pack. */
  record(key: string, change: (record: PackRecord | undefined) => PackRecord | undefined): Promise<SaveResult>;
  report(key: string, change: Partial<Activity>): void;
}

const IDLE: Activity = { running: false, progress: 0 };

export function createPackStore(storage: StoragePort): PackStore {
  const schema = v.record(v.string(), PackRecordSchema);
  const records = createStoredValue({ storage, key: 'packs', version: 1, schema, initial: {} });
  const activities = new Map<string, Activity>();
  const { setState, ...state } = createStore<PacksState>(() => ({}));

  function publish(): void {
    const before = state.getState();
    const after = Object.fromEntries(
      Object.entries(records.getState()).map(([key, record]) => {
        const { running, progress } = activities.get(key) ?? IDLE;
        const pack = { ...record, status: statusOf(record, running), progress };
        return [key, shallow(before[key], pack) ? before[key] : pack];
      }),
    );
    if (!shallow(before, after)) setState(after, true);
  }
  records.subscribe(publish);

  return {
    state,
    load: records.load,
    record: (key, change) =>
      records.update((all) => {
        const { [key]: before, ...others } = all;
        const after = change(before);
        return after ? { ...all, [key]: after } : others;
      }),
    report(key, change) {
      activities.set(key, { ...IDLE, ...activities.get(key), ...change });
      publish();
    },
  };
}
