import X from '@lucide/icons/icons/x';
import { createContext, useCallback, useContext, useEffect, useRef, useState } from 'react';
import type { ComponentRef, ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import type { Undo } from '../../core/records/shelf';
import { useTranslation } from '../../i18n/translation';
import { Announcement } from '../../ui/announcement';
import { Button, IconButton } from '../../ui/button';
import { makeStyles } from '../../ui/theme';
import { radius, space } from '../../ui/tokens';
import { useSaveFailure } from './use-save-failure';

type Delete = (what: string, remove: () => Promise<Undo>) => Promise<void>;

interface Deletion {
  what: string;
  undo: Undo;
}

const DeleteContext = createContext<Delete | null>(null);

export const useDelete = (): Delete => useContext(DeleteContext) as Delete;

function UndoBar({ deletion, onUndo, onClose }: { deletion: Deletion; onUndo(): void; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const bar = useRef<ComponentRef<typeof View>>(null);
  // Otherwise a keyboard would have to go through the whole list to reach Undo.
  useEffect(() => {
    if (Platform.OS === 'web') bar.current?.focus();
  }, [deletion]);
  return (
    <View ref={bar} tabIndex={-1} style={styles.bar}>
      <Announcement variant="caption" style={styles.message}>
        {t('library.deleted', { what: deletion.what })}
      </Announcement>
      <Button kind="quiet" label={t('library.undo')} onPress={onUndo} />
      <IconButton icon={X} size={18} color="inkSoft" label={t('common.close')} onPress={onClose} />
    </View>
  );
}

/** Lets the rows inside delete their records. Each deletion can be undone, last first, until the bar is closed. */
export function WithUndo({ children }: { children: ReactNode }): ReactElement {
  const showFailure = useSaveFailure();
  const [deletions, setDeletions] = useState<readonly Deletion[]>([]);
  const [last] = deletions;

  const deleteRecord = useCallback<Delete>(
    (what, remove) => remove().then((undo) => setDeletions((earlier) => [{ what, undo }, ...earlier]), showFailure),
    [showFailure],
  );
  const undoLast = (): Promise<void> =>
    last.undo().then(() => setDeletions((all) => all.filter((other) => other !== last)), showFailure);

  return (
    <DeleteContext value={deleteRecord}>
      {children}
      {last && <UndoBar deletion={last} onUndo={undoLast} onClose={() => setDeletions([])} />}
    </DeleteContext>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    margin: space.sm,
    paddingStart: space.md,
    borderRadius: radius.control,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
    backgroundColor: colors.highlight,
  },
  message: { flexGrow: 1, flexBasis: 120, paddingVertical: space.xs },
}));
