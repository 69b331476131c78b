import type { ReactElement } from 'react';
import { useTranslation } from '../../i18n/translation';
import { EmptyState } from '../../ui/empty-state';
import { Spinner } from '../../ui/progress';

/** Stands in for a bundled piece that is on its way, or that failed and can be tried again. */
export function NotLoaded({ retry }: { retry?(): void }): ReactElement {
  const { t } = useTranslation();
  if (!retry) return <Spinner />;
  return (
    <EmptyState
      title={t('errors.notLoaded')}
      message={t('errors.checkConnection')}
      action={{ label: t('common.retry'), onPress: retry }}
    />
  );
}
