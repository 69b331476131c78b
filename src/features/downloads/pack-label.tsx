import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PackEntry } from '../../catalog/pack-entry';
import { EnglishCaption, ScriptText, Text } from '../../ui/text';
import { space, typeScale } from '../../ui/tokens';
import { authorOf, titleOf } from './pack-names';

/** A pack's language, a tafsir's title, the author and one fact. Each is a text of its own, so directions never mix. */
export function PackLabel({ entry, fact }: { entry: PackEntry; fact: string }): ReactElement {
  const { name, englishName, language, direction } = titleOf(entry);
  const inEnglish = (text: string) => text !== name && <EnglishCaption style={styles.text}>{text}</EnglishCaption>;
  return (
    <>
      <View style={styles.line}>
        <ScriptText
          language={language}
          direction={direction}
          align="layout"
          size={typeScale.heading}
          style={styles.text}
        >
          {name}
        </ScriptText>
        {inEnglish(englishName)}
      </View>
      {entry.kind === 'tafsir' && entry.label !== name && (
        <ScriptText language={language} direction={direction} align="layout">
          {entry.label}
        </ScriptText>
      )}
      <View style={[styles.line, styles.apart]}>
        {inEnglish(authorOf(entry))}
        <Text variant="caption" color="inkSoft" style={styles.text}>
          {fact}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
  apart: { justifyContent: 'space-between' },
  text: { flexShrink: 1 },
});
