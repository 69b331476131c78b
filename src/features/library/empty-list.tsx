import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { ShelfState } from '../../core/records/shelf';
import { useTranslation } from '../../i18n/translation';
import { FIRST_VERSE } from '../../quran/verse-key';
import { EmptyState } from '../../ui/empty-state';
import { Spinner } from '../../ui/progress';
import { useOpenVerse } from '../common/routes';
import { useServices } from '../common/services';

interface EmptyListProps {
  title: string;
  message: string;
  status?: ShelfState['status'];
  retry?(): void;
}

/** Stands in for a list that is loading, could not be read, or has nothing in it. */
export function EmptyList({ status, retry, ...texts }: EmptyListProps): ReactElement {
  const { t } = useTranslation();
  const { bookmark } = useServices();
  const openVerse = useOpenVerse();
  if (status === 'loading') return <Spinner />;
  const read = (): void => openVerse(bookmark.getState().reading?.verseKey ?? FIRST_VERSE);
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {status === 'failed' && retry ? (
        <EmptyState title={t('library.notRead')} action={{ label: t('common.retry'), onPress: retry }} />
      ) : (
        <EmptyState {...texts} action={{ label: t('firstRun.finish'), onPress: read }} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
