import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PackEntry } from '../../catalog/pack-entry';
import { ScriptText, Text } from '../../ui/text';
import { space, typeScale } from '../../ui/tokens';
import { authorOf, titleOf } from './pack-names';

/** A pack's language and author, then one fact such as its size. */
export function PackLabel({ entry, fact }: { entry: PackEntry; fact: string }): ReactElement {
  const { t } = useTranslation();
  const { name, englishName, language, direction } = titleOf(entry);
  const author = authorOf(entry);
  return (
    <>
      <View style={styles.names}>
        <ScriptText
          language={language}
          direction={direction}
          align="layout"
          size={typeScale.heading}
          style={styles.name}
        >
          {name}
        </ScriptText>
        {englishName !== name && (
          <ScriptText
            language="en"
            direction="ltr"
            align="layout"
            size={typeScale.caption}
            color="inkSoft"
            style={styles.name}
          >
            {englishName}
          </ScriptText>
        )}
      </View>
      <Text variant="caption" color="inkSoft">
        {author === name ? fact : t('downloads.authorAndFact', { author, fact })}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  names: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
  name: { flexShrink: 1 },
});
