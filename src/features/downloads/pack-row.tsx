import Download from '@lucide/icons/icons/download';
import Info from '@lucide/icons/icons/info';
import Trash from '@lucide/icons/icons/trash';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PackEntry } from '../../catalog/pack-entry';
import { wireBytes } from '../../core/downloads/pack-state';
import { useTranslation } from '../../i18n/translation';
import { Button, IconButton } from '../../ui/button';
import { Row } from '../../ui/row';
import { Divider } from '../../ui/section';
import { ConfirmSheet } from '../../ui/sheet';
import { space } from '../../ui/tokens';
import { joinFacts } from '../common/names';
import { useServices } from '../common/services';
import { CreditSheet } from './credit-sheet';
import { PackLabel } from './pack-label';
import { authorOf, titleOf } from './pack-names';
import { PackStatus } from './pack-status';
import { useFormatBytes } from './use-format-bytes';
import { usePack, usePackState } from './use-pack';

/** The catalog stays small by leaving the source's notice to the pack itself. */
function PackCredit({ entry, onClose }: { entry: PackEntry; onClose(): void }): ReactElement {
  const { pack } = usePack(entry.kind, entry.id);
  const credit = { author: authorOf(entry), ...entry.credit, ...(pack && 'credit' in pack && pack.credit) };
  return <CreditSheet title={titleOf(entry).name} credit={credit} onClose={onClose} />;
}

/** One pack with all that can be done to it. `entry` is its newest known version. */
export function PackRow({ entry }: { entry: PackEntry }): ReactElement {
  const { t } = useTranslation();
  const { packs } = useServices();
  const formatBytes = useFormatBytes();
  const state = usePackState(entry.kind, entry.id);
  const [sheet, setSheet] = useState<'credit' | 'delete'>();
  const close = () => setSheet(undefined);

  const installed = state?.installed;
  const shown = installed ?? entry;
  const { name } = titleOf(shown);
  const author = authorOf(shown) !== name && authorOf(shown);
  const size = formatBytes(wireBytes(entry));
  const isOutOfDate = state?.status === 'ready' && entry.version > shown.version;
  const fact = installed ? joinFacts(t, formatBytes(installed.sizeBytes), t('downloads.status.ready')) : size;

  function remove(): void {
    close();
    void packs.remove(entry);
  }

  return (
    <View>
      <Row
        label={<PackLabel entry={shown} fact={fact} />}
        trailing={
          <View style={styles.actions}>
            <IconButton
              icon={Info}
              color="inkSoft"
              label={joinFacts(t, t('about.credits'), name, author)}
              onPress={() => setSheet('credit')}
            />
            {state && entry.kind !== 'font' && (
              <IconButton
                icon={Trash}
                color="inkSoft"
                label={joinFacts(t, t('common.delete'), name, author)}
                onPress={() => setSheet('delete')}
              />
            )}
          </View>
        }
      />
      <PackStatus entry={entry} />
      {(!state || isOutOfDate) && (
        <Button
          kind="secondary"
          icon={Download}
          label={t(state ? 'downloads.update' : 'downloads.download', { size })}
          onPress={() => void packs.download(entry)}
          style={styles.fetch}
        />
      )}
      <Divider />
      {sheet === 'credit' && <PackCredit entry={shown} onClose={close} />}
      {sheet === 'delete' && (
        <ConfirmSheet
          title={t('downloads.deleteTitle', { name })}
          message={t('downloads.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={remove}
          onClose={close}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', marginEnd: -space.md },
  fetch: { alignSelf: 'flex-start', marginHorizontal: space.lg, marginBottom: space.md, paddingVertical: space.sm },
});
