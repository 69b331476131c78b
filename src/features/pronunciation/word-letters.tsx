import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../i18n/translation';
import { spellOut } from '../../quran/pronunciation/spell-out';
import { capitalise } from '../../quran/pronunciation/transliterate';
import { DirectionView } from '../../ui/direction';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { space, typeScale } from '../../ui/tokens';
import { useCramped } from '../../ui/use-cramped';
import { ArabicLetter } from './arabic-letter';
import { SoundText } from './sound-text';
import { useRecited, type WordPlace } from './use-recited';
import { useScript } from './use-transliteration';

/** A section with a word's letters from right to left, each with its name and its sound in this verse. */
export function WordLetters({ verseKey, word }: WordPlace): ReactElement | null {
  const { t } = useTranslation();
  const script = useScript();
  const width = useCramped() ? '50%' : '25%';
  const words = useRecited(verseKey);
  const recited = words[word - 1];
  if (!recited) return null;
  return (
    <Section title={t('pronunciation.letters')}>
      <DirectionView direction="rtl" role="list" style={styles.letters}>
        {spellOut(recited, words[word - 2]).map(({ letter, name, sound }, index) => (
          <View key={index} accessible role="listitem" style={[styles.letter, { width }]}>
            <ArabicLetter>{letter}</ArabicLetter>
            {sound ? (
              <SoundText script={script} align="center" color="primary" style={styles.sound}>
                {script.write(sound)}
              </SoundText>
            ) : (
              <Text variant="caption" color="inkSoft" centered style={styles.silent}>
                {t('pronunciation.rules.silent')}
              </Text>
            )}
            <SoundText script={script} align="center" color="inkSoft" size={typeScale.caption}>
              {capitalise(script.write(name))}
            </SoundText>
          </View>
        ))}
      </DirectionView>
    </Section>
  );
}

const styles = StyleSheet.create({
  letters: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md, paddingHorizontal: space.md },
  letter: { paddingHorizontal: space.xs },
  sound: { fontWeight: '600' },
  silent: { paddingVertical: space.xs },
});
