import Download from '@lucide/icons/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from '../../i18n/translation';
import { Row } from '../../ui/row';
import { Divider } from '../../ui/section';
import { useNavigate } from '../common/routes';

export function DownloadPrompt(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigate();
  return (
    <>
      <Divider />
      <Row
        icon={Download}
        label={t('search.download')}
        detail={t('search.onlyDownloaded')}
        chevron
        onPress={() => navigation.navigate('Translations')}
      />
    </>
  );
}
