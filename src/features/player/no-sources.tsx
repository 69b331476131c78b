import type { ReactElement } from 'react';
import { useTranslation } from '../../i18n/translation';
import { EmptyState } from '../../ui/empty-state';
import { Spinner } from '../../ui/progress';
import { useCatalog } from '../downloads/use-catalog';

/** Stands in for a list of sources that is loading, did not load, or is empty. */
export function NoSources(): ReactElement {
  const { t } = useTranslation();
  const { catalog, failure, retry } = useCatalog();
  const action = { label: t('common.retry'), onPress: retry };
  if (failure)
    return <EmptyState title={t('downloads.noList')} message={t(`downloads.failure.${failure}`)} action={action} />;
  return catalog ? <EmptyState title={t('player.noSources')} action={action} /> : <Spinner />;
}
