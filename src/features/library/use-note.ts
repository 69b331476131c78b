import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { NoteReading } from '../../core/records/notes';
import { useServices } from '../common/services';

/** The note under a storage key, read when its row appears and again whenever notes change. */
export function useNote(key: string): NoteReading | undefined {
  const { notes } = useServices().records;
  const { entries } = useStore(notes);
  const [reading, setReading] = useState<NoteReading>();
  useEffect(() => {
    let isWanted = true;
    void notes.read([key]).then(([read]) => isWanted && setReading(read));
    return () => {
      isWanted = false;
    };
  }, [notes, key, entries]);
  return reading;
}
