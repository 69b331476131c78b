import Trash from '@lucide/icons/icons/trash';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Undo } from '../../core/records/shelf';
import { useTranslation } from '../../i18n/translation';
import type { VerseKey } from '../../quran/verse-key';
import { IconButton } from '../../ui/button';
import { Text } from '../../ui/text';
import { space, TOUCH_TARGET } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { joinFacts, useNames } from '../common/names';
import { SwipeAway } from './swipe-away';
import { useDelete } from './undo';
import { useDate } from './use-date';

interface RecordRowProps {
  verseKey: VerseKey;
  time: string;
  /** Stands before the date. */
  kind?: string;
  children?: ReactNode;
  onOpen(): void;
  remove(): Promise<Undo>;
}

/** A row of any of the Library's lists. A swipe deletes it, as does its button. */
export function RecordRow({ verseKey, time, kind, children, onOpen, remove }: RecordRowProps): ReactElement {
  const { t } = useTranslation();
  const what = useNames().reference(verseKey);
  const date = useDate(time);
  const deleteRecord = useDelete();
  const onDelete = (): Promise<void> => deleteRecord(what, remove);
  return (
    <SwipeAway onSwiped={onDelete}>
      <Touchable onPress={onOpen} style={styles.body}>
        <View style={styles.heading}>
          <Text variant="heading">{what}</Text>
          <Text variant="caption" color="inkSoft">
            {joinFacts(t, kind, date)}
          </Text>
        </View>
        {children}
      </Touchable>
      <IconButton
        icon={Trash}
        size={20}
        color="inkSoft"
        label={t('library.deleteItem', { what })}
        onPress={onDelete}
        style={styles.delete}
      />
    </SwipeAway>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.md, outlineOffset: -2 },
  heading: { marginEnd: TOUCH_TARGET - space.sm },
  delete: { position: 'absolute', top: space.sm, end: space.xs },
});
