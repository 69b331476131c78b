import { useEffect, type ReactElement } from 'react';
import { useTranslation } from '../../i18n/translation';
import { Screen } from '../common/screen';
import { useServices } from '../common/services';
import { TranslationPicker } from './translation-picker';

export function TranslationsScreen(): ReactElement {
  const { t } = useTranslation();
  const { translationChoice } = useServices();
  useEffect(() => void translationChoice.ensure(), [translationChoice]);
  return (
    <Screen title={t('settings.translations')}>
      <TranslationPicker />
    </Screen>
  );
}
