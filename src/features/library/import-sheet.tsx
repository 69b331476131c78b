import BookmarkIcon from '@lucide/icons/icons/bookmark';
import BookOpen from '@lucide/icons/icons/book-open';
import Heart from '@lucide/icons/icons/heart';
import NotebookPen from '@lucide/icons/icons/notebook-pen';
import SettingsIcon from '@lucide/icons/icons/settings';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ImportPreview } from '../../core/backup';
import type { Remark } from '../../core/backup/contents';
import { failureOf, type SaveFailure } from '../../core/records/saving';
import { useTranslation } from '../../i18n/translation';
import { Button } from '../../ui/button';
import { Spinner } from '../../ui/progress';
import { Row, SwitchRow } from '../../ui/row';
import { Divider } from '../../ui/section';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import { useNames } from '../common/names';
import { useServices } from '../common/services';

function Remarks({ remarks }: { remarks: readonly Remark[] }): ReactElement[] {
  const { t } = useTranslation();
  const names = useNames();
  const subjects = new Map<Remark['kind'], Set<string>>();
  for (const { kind, subject } of remarks) subjects.set(kind, (subjects.get(kind) ?? new Set<string>()).add(subject));
  return [...subjects].map(([kind, ofKind]) => (
    <View key={kind} style={styles.text}>
      <Text variant="label">{t(`library.backup.remarks.${kind}`)}</Text>
      <Text variant="caption" color="inkSoft" selectable>
        {[...ofKind].map(names.number).join(kind === 'leftOut' ? '\n' : t('common.separator'))}
      </Text>
    </View>
  ));
}

/** Shows what a file will add, and adds it when the reader agrees. */
export function ImportSheet({ preview, onClose }: { preview: ImportPreview; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const names = useNames();
  const { device } = useServices();
  const { favourites, notes, replacements, bookmark, settings, remarks } = preview;
  const hasSettings = Object.keys(settings).length > 0;
  const adds = favourites.length + notes.length + Object.keys(bookmark).length > 0;
  const hasRecords = adds || replacements.length > 0;
  const [withSettings, setWithSettings] = useState(preview.isRestore);
  const [state, setState] = useState<'asking' | 'importing' | SaveFailure>('asking');

  async function confirm(): Promise<void> {
    setState('importing');
    try {
      await preview.apply(withSettings);
      device.toast(t('library.backup.imported'));
      onClose();
    } catch (error) {
      setState(failureOf(error));
    }
  }

  const footer =
    state === 'importing' ? (
      <Spinner />
    ) : (
      <>
        {state !== 'asking' && (
          <Text role="alert" color="danger">
            {t(`errors.save.${state}`)}
          </Text>
        )}
        <Button label={t('library.backup.confirm')} disabled={!hasRecords && !withSettings} onPress={confirm} />
      </>
    );

  return (
    <Sheet
      title={t('library.backup.import')}
      onClose={() => state !== 'importing' && onClose()}
      footer={(hasRecords || hasSettings) && footer}
    >
      <Text color="inkSoft" style={styles.text}>
        {t(adds ? 'library.backup.willAdd' : 'library.backup.nothingNew')}
      </Text>
      {favourites.length > 0 && <Row icon={Heart} label={t('library.favouriteCount', { count: favourites.length })} />}
      {notes.length > 0 && <Row icon={NotebookPen} label={t('library.noteCount', { count: notes.length })} />}
      {bookmark.reading && (
        <Row icon={BookOpen} label={names.reference(bookmark.reading.verseKey)} detail={t('home.continue')} />
      )}
      {bookmark.marked && (
        <Row icon={BookmarkIcon} label={names.reference(bookmark.marked.verseKey)} detail={t('home.marked')} />
      )}
      {hasSettings && (
        <SwitchRow
          icon={SettingsIcon}
          label={t('library.backup.useSettings')}
          value={withSettings}
          onChange={setWithSettings}
        />
      )}
      {remarks.length > 0 && <Divider />}
      <Remarks remarks={remarks} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ text: { paddingHorizontal: space.lg, paddingVertical: space.sm } });
