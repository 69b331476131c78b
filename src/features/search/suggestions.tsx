import BookOpen from '@lucide/icons/icons/book-open';
import Ear from '@lucide/icons/icons/ear';
import Hash from '@lucide/icons/icons/hash';
import Languages from '@lucide/icons/icons/languages';
import { memo } from 'react';
import { useTranslation } from '../../i18n/translation';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { useNames } from '../common/names';
import { DownloadPrompt } from './download-prompt';

const YA_SIN = 36;

/** What an empty search shows: a query of each kind, to tap. */
export const Suggestions = memo(function Suggestions({ onPick }: { onPick(query: string): void }) {
  const { t } = useTranslation();
  const names = useNames();
  const examples = [
    { icon: Languages, query: t('search.examples.wordQuery'), detail: t('search.examples.word') },
    { icon: Ear, query: t('search.examples.soundQuery'), detail: t('search.examples.sound') },
    { icon: BookOpen, query: names.surah(YA_SIN), detail: t('search.examples.surah') },
    { icon: Hash, query: names.number('2:255'), detail: t('search.examples.reference') },
  ];
  return (
    <>
      <Section title={t('search.examples.title')}>
        {examples.map(({ icon, query, detail }) => (
          <Row key={detail} icon={icon} label={query} detail={detail} onPress={() => onPick(query)} />
        ))}
      </Section>
      <DownloadPrompt />
    </>
  );
});
