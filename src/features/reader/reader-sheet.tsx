import type { ReactElement } from 'react';
import type { VerseKey } from '../../quran/verse-key';
import { TafsirSheet } from '../study/tafsir-sheet';
import { WordSheet } from '../study/word-sheet';
import { GoToSheet } from './go-to-sheet';
import { useReader, type OpenSheet } from './reader-context';
import { VerseSheet } from './verse-sheet';

export function ReaderSheet(open: NonNullable<OpenSheet>): ReactElement {
  const { openSheet, place } = useReader();
  const onClose = (): void => openSheet(null);
  const goThen =
    (next: (verse: VerseKey) => OpenSheet) =>
    (verse: VerseKey): void => {
      place.goTo(verse);
      openSheet(next(verse));
    };

  switch (open.kind) {
    case 'go-to':
      return <GoToSheet onClose={onClose} />;
    case 'actions':
      return <VerseSheet {...open} onClose={onClose} />;
    case 'tafsir':
      return <TafsirSheet {...open} onMove={goThen((verse) => ({ kind: 'tafsir', verse }))} onClose={onClose} />;
    case 'word':
      return (
        <WordSheet
          {...open}
          word={open.word || 1}
          onMove={(word) => openSheet({ ...open, word })}
          onOpenVerse={goThen(() => null)}
          onClose={onClose}
        />
      );
  }
}
