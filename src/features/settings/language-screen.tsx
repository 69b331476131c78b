import type { ReactElement } from 'react';
import { useTranslation } from '../../i18n/translation';
import { Screen } from '../common/screen';
import { LanguageList } from './language-list';

export function LanguageScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.language')}>
      <LanguageList />
    </Screen>
  );
}
