import type { ReactElement } from 'react';
import type { NoteReading } from '../../core/records/notes';
import { useTranslation } from '../../i18n/translation';
import type { Direction } from '../../ui/direction';
import { ScriptText, Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';

/** More than three lines of a wide screen hold. Shaping all of a long note for each row would slow the list. */
const PREVIEW_LENGTH = 400;

/** A note may be in any language, so its first letter gives its direction. */
export function directionOf(text: string, otherwise: Direction): Direction {
  const [letter] = /\p{L}/u.exec(text) ?? [];
  if (!letter) return otherwise;
  return /[\u0590-\u08ff\ufb1d-\ufefc]/.test(letter) ? 'rtl' : 'ltr';
}

export function BodyPreview({ body, lines }: { body: string; lines: number }): ReactElement {
  const { language, direction } = useTheme();
  return (
    <ScriptText language={language} direction={directionOf(body, direction)} leading={1.6} numberOfLines={lines}>
      {body.trim().replace(/\s+/g, ' ').slice(0, PREVIEW_LENGTH)}
    </ScriptText>
  );
}

/** The start of a note, or why it cannot be shown. */
export function NotePreview({ reading, lines }: { reading?: NoteReading; lines: number }): ReactElement {
  const { t } = useTranslation();
  if (reading?.status === 'read') return <BodyPreview body={reading.value.body} lines={lines} />;
  if (!reading || reading.status === 'absent') return <Text> </Text>;
  return <Text color="danger">{t(reading.status === 'newer' ? 'library.note.newer' : 'library.notRead')}</Text>;
}
