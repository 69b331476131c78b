import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { NoteReading } from '../../core/records/notes';
import { useServices } from '../common/services';

/** The note under a storage key, read when its row appears and again whenever notes change. */
export function useNote(key: string): NoteReading | undefined {
  const { notes } = useServices().records;
  const { entries } = useStore(notes);
  const [last, setLast] = useState<{ key: string; reading: NoteReading }>();
  useEffect(() => {
    let isWanted = true;
    void notes.read([key]).then(([reading]) => isWanted && setLast({ key, reading }));
    return () => {
      isWanted = false;
    };
  }, [notes, key, entries]);
  return last?.key === key ? last.reading : undefined;
}
