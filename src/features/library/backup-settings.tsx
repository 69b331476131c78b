import FileDown from '@lucide/icons/icons/file-down';
import FileUp from '@lucide/icons/icons/file-up';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ImportPreview } from '../../core/backup';
import { timeText } from '../../core/records/entry';
import { useTranslation } from '../../i18n/translation';
import { Spinner } from '../../ui/progress';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import { useServices } from '../common/services';
import { ImportSheet } from './import-sheet';

const loadBackup = () => import('../../core/backup');

export function BackupSettings(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { documents, clock } = services;
  const [isBusy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string>();
  const [preview, setPreview] = useState<ImportPreview>();

  async function save(): Promise<void> {
    setBusy(true);
    const { name, json, unreadNotes } = await (await loadBackup()).exportBackup(services, timeText(clock.now()));
    await documents.saveJson(name, json);
    if (unreadNotes > 0) setProblem(t('library.backup.unreadNotes', { number: unreadNotes }));
  }

  async function pick(): Promise<void> {
    const document = await documents.pick();
    if (!document) return;
    setBusy(true);
    const { previewImport, MAX_FILE_MEGABYTES: megabytes } = await loadBackup();
    const result = await previewImport(services, document, timeText(clock.now()));
    if (typeof result === 'string') setProblem(t(`library.backup.refused.${result}`, { megabytes }));
    else setPreview(result);
  }

  const run = (task: Promise<void>, failure: string): void =>
    void task.catch(() => setProblem(failure)).then(() => setBusy(false));

  return (
    <Section title={t('library.backup.title')}>
      <Row
        icon={FileDown}
        label={t('library.backup.export')}
        detail={t('library.backup.exportDetail')}
        disabled={isBusy}
        onPress={() => run(save(), t('errors.save.failed'))}
      />
      <Row
        icon={FileUp}
        label={t('library.backup.import')}
        detail={t('library.backup.importDetail')}
        disabled={isBusy}
        onPress={() => run(pick(), t('library.backup.refused.unread'))}
      />
      {isBusy && (
        <View style={StyleSheet.absoluteFill}>
          <Spinner />
        </View>
      )}
      {preview && <ImportSheet preview={preview} onClose={() => setPreview(undefined)} />}
      {problem !== undefined && (
        <Sheet title={t('library.backup.title')} onClose={() => setProblem(undefined)}>
          <Text role="alert" style={styles.problem}>
            {problem}
          </Text>
        </Sheet>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ problem: { paddingHorizontal: space.lg, paddingBottom: space.lg } });
