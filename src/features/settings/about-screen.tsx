import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { useTranslation } from '../../i18n/translation';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { EnglishCaption } from '../../ui/text';
import { Screen } from '../common/screen';

/** Names and licences, which stay as their owners write them in every language. */
const CREDITS = [
  [
    'text',
    'King Fahd Glorious Quran Printing Complex; quran-json, Risan Bagja Pradana (CC BY-SA 4.0)',
    'https://github.com/risan/quran-json',
  ],
  ['font', 'KFGQPC Uthmanic Script HAFS, King Fahd Glorious Quran Printing Complex', 'https://qurancomplex.gov.sa'],
  [
    'layout',
    'quran-madina-html, Tarek Eldeeb (Waqf General Public License 2.0)',
    'https://github.com/tarekeldeeb/quran-madina-html',
  ],
  ['divisions', 'quran-meta, Quran Center (MIT)', 'https://github.com/quran-center/quran-meta'],
  ['font', 'Noto, The Noto Project Authors (SIL Open Font License 1.1)', 'https://notofonts.github.io'],
  ['icons', 'Lucide (ISC)', 'https://lucide.dev'],
] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('about.title')} scroll>
      <Row label={t('about.mushaf')} />
      <Row label={t('about.privacy')} />
      <Row label={t('about.interface')} />
      <Section title={t('about.credits')}>
        {CREDITS.map(([what, credit, url]) => (
          <Row
            key={url}
            label={t(`about.${what}`)}
            detail={<EnglishCaption>{credit}</EnglishCaption>}
            chevron
            onPress={() => void Linking.openURL(url)}
          />
        ))}
      </Section>
    </Screen>
  );
}
