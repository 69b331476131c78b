import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../i18n/translation';
import { LETTER_NAMES } from '../../quran/pronunciation/letter-names';
import { CONSONANT_OF, SAKTA } from '../../quran/pronunciation/phonemes';
import { capitalise } from '../../quran/pronunciation/transliterate';
import { Divider } from '../../ui/section';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { space, TOUCH_TARGET, typeScale } from '../../ui/tokens';
import { ArabicLetter } from './arabic-letter';
import { ARTICULATION } from './articulation';
import { SoundText } from './sound-text';
import { useScript } from './use-transliteration';

/** Vowels and signs, shown on a letter: the Arabic, its notation, and the string that explains it. */
const SIGNS = [
  ['بَ بِ بُ', 'ba bi bu', 'sounds.short'],
  ['بَا بِي بُو', 'bā bī bū', 'rules.natural'],
  ['بَآ', 'bâ', 'sounds.held'],
  ['ـۜ', SAKTA, 'sounds.sakta'],
] as const;

interface EntryProps {
  arabic: string;
  written: string;
  /** In notation. */
  name?: string;
  how: string;
}

function Entry({ arabic, written, name, how }: EntryProps): ReactElement {
  const script = useScript();
  return (
    <View accessible role="listitem">
      <Divider />
      <View style={styles.entry}>
        <ArabicLetter>{arabic.replaceAll(' ', '\n')}</ArabicLetter>
        <SoundText
          script={script}
          align="center"
          color="primary"
          size={typeScale.title}
          leading={2.4}
          style={styles.written}
        >
          {written.replaceAll(' ', '\n')}
        </SoundText>
        <View style={styles.texts}>
          {name && (
            <SoundText script={script} align="layout" color="inkSoft" size={typeScale.caption}>
              {capitalise(script.write(name))}
            </SoundText>
          )}
          <Text>{how}</Text>
        </View>
      </View>
    </View>
  );
}

/** Each Arabic letter, how the reader's script writes it, and how to say it. */
export function KeySheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const script = useScript();
  return (
    <Sheet title={t('pronunciation.key')} onClose={onClose}>
      <Text color="inkSoft" style={styles.notice}>
        {t('pronunciation.madeByRule')}
      </Text>
      <View role="list">
        {Object.entries(CONSONANT_OF).map(([arabic, consonant]) => {
          const [how, letter = ''] = ARTICULATION[consonant];
          return (
            <Entry
              key={arabic}
              arabic={arabic}
              written={script.consonants[consonant]}
              name={LETTER_NAMES[arabic]}
              how={t(`pronunciation.sounds.${how}`, { letter })}
            />
          );
        })}
        {SIGNS.map(([arabic, notation, how]) => (
          <Entry key={arabic} arabic={arabic} written={script.write(notation).trim()} how={t(`pronunciation.${how}`)} />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  written: { minWidth: TOUCH_TARGET + space.sm },
  texts: { flex: 1 },
});
