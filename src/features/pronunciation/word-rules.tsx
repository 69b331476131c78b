import type { ReactElement } from 'react';
import { useTranslation } from '../../i18n/translation';
import { rulesByLetter } from '../../quran/pronunciation/spell-out';
import { GROUP_OF_RULE } from '../../quran/pronunciation/tajweed-groups';
import { capitalise } from '../../quran/pronunciation/transliterate';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { useTheme } from '../../ui/theme';
import { typeScale } from '../../ui/tokens';
import { ArabicLetter } from './arabic-letter';
import { RULE_WORDS } from './rule-words';
import { SoundText } from './sound-text';
import { tajweedColors } from './tajweed-colors';
import { useRecited, type WordPlace } from './use-recited';
import { useScript } from './use-transliteration';

/** A section with the tajweed rules on a word in its verse, or nothing if it has none. */
export function WordRules({ verseKey, word }: WordPlace): ReactElement | null {
  const { t } = useTranslation();
  const script = useScript();
  const colors = tajweedColors(useTheme().dark);
  const recited = useRecited(verseKey)[word - 1];
  if (!recited?.rules.length) return null;
  return (
    <Section title={t('pronunciation.tajweed')}>
      {rulesByLetter(recited).map(({ letter, rule }, index) => (
        <Row
          key={index}
          leading={<ArabicLetter color={colors[GROUP_OF_RULE[rule]]}>{letter}</ArabicLetter>}
          label={t(`pronunciation.rules.${RULE_WORDS[rule][1]}`)}
          detail={
            <SoundText script={script} align="layout" color="inkSoft" size={typeScale.caption}>
              {capitalise(script.write(RULE_WORDS[rule][0]))}
            </SoundText>
          }
        />
      ))}
    </Section>
  );
}
