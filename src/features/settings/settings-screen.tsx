import BookText from '@lucide/icons/icons/book-text';
import Download from '@lucide/icons/icons/download';
import Info from '@lucide/icons/icons/info';
import Languages from '@lucide/icons/icons/languages';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { packState } from '../../core/downloads/pack-state';
import { matchLanguage } from '../../i18n/languages';
import { useTranslation } from '../../i18n/translation';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { joinFacts } from '../common/names';
import { useNavigate } from '../common/routes';
import { Screen } from '../common/screen';
import { useServices, useSettings } from '../common/services';
import { BackupSettings } from '../library/backup-settings';
import { PronunciationSettings } from '../pronunciation/pronunciation-settings';
import { StudySettings } from '../study/study-settings';
import { LookSettings } from './look-settings';
import { SizeSettings } from './size-settings';

export function SettingsScreen(): ReactElement {
  const { t, language } = useTranslation();
  const { navigate } = useNavigate();
  const packs = useStore(useServices().packs);
  const translations = useSettings((settings) => settings.translationIds)
    .map((id) => packState(packs, { kind: 'translation', id })?.entry)
    .map((entry) => entry?.languageName ?? entry?.label);
  return (
    <Screen title={t('settings.title')} scroll>
      <Row
        icon={Languages}
        label={t('settings.language')}
        detail={matchLanguage([language]).name}
        chevron
        onPress={() => navigate('Language')}
      />
      <Row
        icon={BookText}
        label={t('settings.translations')}
        detail={joinFacts(t, ...translations) || t('settings.noTranslation')}
        chevron
        onPress={() => navigate('Translations')}
      />
      <Row icon={Download} label={t('settings.downloads')} chevron onPress={() => navigate('Downloads')} />
      <SizeSettings />
      <PronunciationSettings />
      <StudySettings />
      <LookSettings />
      <BackupSettings />
      <Section title={t('common.appName')}>
        <Row icon={Info} label={t('about.title')} chevron onPress={() => navigate('About')} />
      </Section>
    </Screen>
  );
}
